import fc from 'fast-check';
import {selectHasUnsyncedData} from '../../store/sync/sync-selectors';
import {syncInOrder} from '../support/sync-device';
import {
  DEVICE_COUNT,
  listSimulatedRecords,
  operationArbitrary,
  Simulation,
} from './simulation';
import {startTestServer, type TestServer} from './test-server';

const OPERATION_COUNT = Number(process.env.SYNC_OPERATION_COUNT || 1000);
const SEED = Number(process.env.SYNC_SEED || 1);
const OPERATIONS_PER_ACCOUNT = 50;

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stopProcess());

it(`converges without losing a saved change in ${OPERATION_COUNT} random operations`, async () => {
  const operationsArbitrary = fc.array(operationArbitrary, {
    minLength: OPERATIONS_PER_ACCOUNT,
    maxLength: OPERATIONS_PER_ACCOUNT,
  });

  const property = fc.asyncProperty(operationsArbitrary, async operations => {
    const session = await server.createSession();
    const devices = await Promise.all(
      Array.from({length: DEVICE_COUNT}, () => server.launchDevice(session)),
    );
    const simulation = new Simulation(devices);
    await simulation.createSharedRecords();

    for (const operation of operations) {
      await simulation.runOperation(operation);
    }
    const newDevice = await server.launchDevice(session);
    await syncInOrder(...devices, ...devices, newDevice);

    const restoredRecords = listSimulatedRecords(newDevice);
    expect(simulation.history.listViolations(restoredRecords)).toEqual([]);
    for (const device of devices) {
      expect(listSimulatedRecords(device)).toEqual(restoredRecords);
      expect(selectHasUnsyncedData(device.store.getState())).toBe(false);
      expect(device.services.crashReports.listReports()).toEqual([]);
    }
  });

  await fc.assert(property, {
    seed: SEED,
    numRuns: Math.ceil(OPERATION_COUNT / OPERATIONS_PER_ACCOUNT),
    endOnFailure: true,
  });
});
