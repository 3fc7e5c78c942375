import type {CsvRecordType} from '../../csv/columns';
import type {IsoDate, IsoDateTime} from '../../dates';
import {getTripReadingDate} from '../../engines/engine-hours';
import {createReminder} from '../../maintenance/reminder-form';
import type {RecordByType} from '../../records';
import type {DraftByType} from '../drafts';

/** A draft's mention of an engine. `date` is null for hours that are not a reading. */
export interface EngineUse {
  engineName: string | null;
  hours: number | null;
  date: IsoDate | null;
}

/** An `EngineUse` with its engine, null while unassigned, and its lifetime hours. */
export interface ResolvedEngineUse {
  engineId: string | null;
  hours: number | null;
}

interface RecordInput {
  id: string;
  boatId: string;
  now: IsoDateTime;
  engineUses: readonly ResolvedEngineUse[];
}

interface RecordBuilder<Type extends CsvRecordType> {
  listEngineUses(draft: DraftByType[Type]): EngineUse[];
  buildRecord(draft: DraftByType[Type], input: RecordInput): RecordByType[Type];
}

function listSingleUse(use: EngineUse): EngineUse[] {
  return use.engineName === null && use.hours === null ? [] : [use];
}

export const RECORD_BUILDERS: {[Type in CsvRecordType]: RecordBuilder<Type>} = {
  service: {
    listEngineUses: ({engineName, engineHours, date}) =>
      listSingleUse({engineName, hours: engineHours, date}),
    buildRecord: (
      {boatName: _boatName, engineName: _engineName, ...fields},
      {id, boatId, engineUses: [use]},
    ) => ({
      ...fields,
      id,
      boatId,
      engineId: use?.engineId ?? null,
      engineHours: use?.hours ?? null,
      reminderId: null,
      expenseId: null,
    }),
  },
  expense: {
    listEngineUses: () => [],
    buildRecord: ({boatName: _boatName, ...fields}, {id, boatId}) => ({
      ...fields,
      id,
      boatId,
      sourceType: 'manual',
      sourceId: null,
    }),
  },
  trip: {
    listEngineUses: draft =>
      draft.engineHours.map(reading => ({
        ...reading,
        date: getTripReadingDate(draft),
      })),
    buildRecord: (
      {boatName: _boatName, ...fields},
      {id, boatId, engineUses},
    ) => ({
      ...fields,
      id,
      boatId,
      engineHours: listHighestReadings(engineUses),
      expenseId: null,
    }),
  },
  reminder: {
    listEngineUses: ({engineName, dueHours}) =>
      listSingleUse({engineName, hours: dueHours, date: null}),
    buildRecord: (
      {boatName: _boatName, engineName: _engineName, ...fields},
      {id, boatId, now, engineUses: [use]},
    ) => ({
      ...createReminder({id, boatId, engineId: use?.engineId ?? null}, now),
      ...fields,
      dueHours: use?.hours ?? null,
    }),
  },
};

/** Two columns for one engine are its readings at the start and the end of the trip. */
function listHighestReadings(
  uses: readonly ResolvedEngineUse[],
): RecordByType['trip']['engineHours'] {
  const hoursByEngineId = new Map<string, number>();
  for (const {engineId, hours} of uses) {
    if (engineId !== null && hours !== null) {
      hoursByEngineId.set(
        engineId,
        Math.max(hours, hoursByEngineId.get(engineId) ?? 0),
      );
    }
  }
  return Array.from(hoursByEngineId, ([engineId, hours]) => ({
    engineId,
    hours,
  }));
}
