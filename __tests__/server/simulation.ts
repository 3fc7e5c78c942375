import fc from 'fast-check';
import {v5 as createUuidV5} from 'uuid';
import {removeRecord, upsertRecord} from '../../models/record-changes';
import type {RecordByType} from '../../models/records';
import {buildBoat, buildExpense} from '../support/record-builders';
import {
  dropConnection,
  syncInOrder,
  type PushHooks,
  type SyncDevice,
} from '../support/sync-device';
import {EditHistory} from './edit-history';

export const DEVICE_COUNT = 3;
// Edits choose among this many records, so that they often collide.
const CONTENDED_RECORD_COUNT = 4;

const WEIGHT_BY_OPERATION = {
  createBoat: 4,
  createExpense: 8,
  renameBoat: 3,
  editNotes: 10,
  editNotesOnline: 12,
  editNotesWithLostResponse: 12,
  editAmount: 10,
  moveExpense: 10,
  deleteExpense: 2,
  deleteBoat: 2,
  restart: 3,
  sync: 8,
  syncWithLostRequest: 3,
  syncWithLostResponse: 5,
  syncWithRestart: 3,
  syncWithEdit: 5,
  syncWithCompetingPush: 5,
};

type OperationName = keyof typeof WEIGHT_BY_OPERATION;
type SimulatedType = 'boat' | 'expense';

interface Operation {
  name: OperationName;
  deviceIndex: number;
  recordIndex: number;
}

export const operationArbitrary: fc.Arbitrary<Operation> = fc.noBias(
  fc.record({
    name: fc.oneof(
      ...Object.entries(WEIGHT_BY_OPERATION).map(([name, weight]) => ({
        arbitrary: fc.constant(name as OperationName),
        weight,
      })),
    ),
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    recordIndex: fc.nat(CONTENDED_RECORD_COUNT - 1),
  }),
);

export function listSimulatedRecords(device: SyncDevice) {
  return [...device.listRecords('boat'), ...device.listRecords('expense')];
}

/** Runs operations on devices, and tells `history` what their users saved and saw. */
export class Simulation {
  readonly history = new EditHistory();
  private lastValue = 0;

  constructor(private readonly devices: SyncDevice[]) {}

  /** Gives every device the same boats and expenses. */
  async createSharedRecords() {
    for (const name of ['createBoat', 'createExpense'] as const) {
      for (
        let recordIndex = 0;
        recordIndex < CONTENDED_RECORD_COUNT;
        recordIndex += 1
      ) {
        await this.runOperation({name, deviceIndex: 0, recordIndex});
      }
    }
    await syncInOrder(...this.devices);
  }

  async runOperation(operation: Operation): Promise<unknown> {
    const {name, deviceIndex, recordIndex} = operation;
    const device = this.devices[deviceIndex]!;
    listSimulatedRecords(device).forEach(record =>
      this.history.recordView(deviceIndex, record),
    );
    const boats = device.listRecords('boat');
    const expenses = device.listRecords('expense');
    const boat = boats[recordIndex % boats.length];
    const expense = expenses[recordIndex % expenses.length];
    this.lastValue += 1;
    const value = this.lastValue;
    const id = createUuidV5(String(value), createUuidV5.URL);

    switch (name) {
      case 'createBoat':
        return this.saveFields(deviceIndex, 'boat', id, buildBoat({id}));
      case 'createExpense':
        return (
          boat &&
          this.saveFields(
            deviceIndex,
            'expense',
            id,
            buildExpense({id, boatId: boat.id, amountCents: value}),
          )
        );
      case 'renameBoat':
        return (
          boat &&
          this.saveFields(deviceIndex, 'boat', boat.id, {name: `Boat ${value}`})
        );
      case 'editNotes':
        return (
          expense &&
          this.saveFields(deviceIndex, 'expense', expense.id, {
            notes: `Note ${value}`,
          })
        );
      case 'editNotesOnline':
        return this.runSequence(operation, ['sync', 'editNotes', 'sync']);
      case 'editNotesWithLostResponse':
        return this.runSequence(operation, [
          'editNotes',
          'syncWithLostResponse',
        ]);
      case 'editAmount':
        return (
          expense &&
          this.saveFields(deviceIndex, 'expense', expense.id, {
            amountCents: value,
          })
        );
      case 'moveExpense':
        return expense && this.moveExpense(deviceIndex, expense.id);
      case 'deleteExpense':
        return expense && this.deleteExpense(device, expense.id);
      case 'deleteBoat':
        return boat && this.deleteBoat(device, boat.id);
      case 'restart':
        return device.restartApp();
      default:
        return device.runSync(this.getPushHooks(operation));
    }
  }

  private async runSequence(operation: Operation, names: OperationName[]) {
    for (const name of names) {
      await this.runOperation({...operation, name});
    }
  }

  private getPushHooks(operation: Operation): PushHooks {
    const nextDeviceIndex = (operation.deviceIndex + 1) % DEVICE_COUNT;
    switch (operation.name) {
      case 'syncWithLostRequest':
        return {beforeRequest: dropConnection};
      case 'syncWithLostResponse':
        return {afterResponse: dropConnection};
      case 'syncWithRestart':
        return {
          afterResponse: () =>
            this.runOperation({...operation, name: 'restart'}),
        };
      case 'syncWithEdit':
        return {
          afterResponse: () =>
            this.runOperation({...operation, name: 'editNotes'}),
        };
      case 'syncWithCompetingPush':
        return {
          beforeRequest: () =>
            this.runOperation({
              ...operation,
              name: 'sync',
              deviceIndex: nextDeviceIndex,
            }),
        };
      default:
        return {};
    }
  }

  private saveFields<Type extends SimulatedType>(
    deviceIndex: number,
    type: Type,
    id: string,
    fields: Partial<RecordByType[Type]>,
  ) {
    const device = this.devices[deviceIndex]!;
    this.history.recordSave(deviceIndex, id, fields);
    return device.saveChanges(
      upsertRecord(type, {...device.getRecord(type, id)!, ...fields}),
    );
  }

  private moveExpense(deviceIndex: number, id: string) {
    const boat = this.devices[deviceIndex]!.listRecords('boat').find(
      candidate => !this.history.hasBeenOnBoat(id, candidate.id),
    );
    return (
      boat && this.saveFields(deviceIndex, 'expense', id, {boatId: boat.id})
    );
  }

  private deleteExpense(device: SyncDevice, id: string) {
    this.history.recordDelete(id);
    return device.saveChanges(removeRecord('expense', id));
  }

  private deleteBoat(device: SyncDevice, boatId: string) {
    const expenses = device
      .listRecords('expense')
      .filter(expense => expense.boatId === boatId);
    this.history.recordDelete(
      boatId,
      expenses.map(expense => expense.id),
    );
    return device.deleteBoat(boatId);
  }
}
