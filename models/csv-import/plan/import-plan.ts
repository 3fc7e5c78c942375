import type {TFunction} from 'i18next';
import type {CsvRecordType} from '../../csv/columns';
import {addDays, getIsoDate, type IsoDateTime} from '../../dates';
import {createEngine} from '../../engines/engine-form';
import {convertToLifetimeHours, getMeterOffset} from '../../engines/hour-meter';
import {cleanText} from '../../field-schemas';
import {
  MAX_TITLE_LENGTH,
  type Boat,
  type Engine,
  type RecordByType,
} from '../../records';
import type {AdjustmentCode} from '../import-errors';
import type {ParsedRow, ParsedTable, SkippedLine} from '../parse-table';
import {assignBoats} from './boat-assignments';
import {
  RECORD_BUILDERS,
  type EngineUse,
  type ResolvedEngineUse,
} from './build-records';
import {createDuplicateMatcher} from './duplicates';
import {
  assignEngines,
  getEngineKey,
  NEW_ENGINE,
  type EngineAssignment,
} from './engine-assignments';

/** The user's answers about the boats and engines that a file names. */
export interface TargetChoices {
  boatIdByName?: ReadonlyMap<string, string | null>;
  engineTargetByKey?: ReadonlyMap<string, string>;
  /** After a meter replacement, the file has the new meter's hours, not lifetime hours. */
  usesMeterHours?: boolean;
}

export interface ImportRequest<Type extends CsvRecordType = CsvRecordType> {
  parsedTable: ParsedTable<Type>;
  /** The boat of the rows that name none. */
  boatId: string;
  choices: TargetChoices;
}

export interface AccountRecords<Type extends CsvRecordType = CsvRecordType> {
  boats: readonly Boat[];
  enginesByBoatId: ReadonlyMap<string, readonly Engine[]>;
  storedRecords: readonly RecordByType[Type][];
}

interface PlanEnvironment {
  t: TFunction;
  now: IsoDateTime;
  generateId: () => string;
}

export interface PlannedRow<Type extends CsvRecordType = CsvRecordType> {
  lineNumber: number;
  record: RecordByType[Type];
  adjustments: readonly AdjustmentCode[];
}

/** What an import would do. Each row of the file is in one of the three lists. */
export interface ImportPlan<Type extends CsvRecordType = CsvRecordType> {
  recordType: Type;
  newRows: PlannedRow<Type>[];
  duplicateRows: PlannedRow<Type>[];
  skippedLines: SkippedLine[];
  newEngines: Engine[];
  boatIdByName: ReadonlyMap<string, string | null>;
  engineAssignments: EngineAssignment[];
  /** Null when none of the file's engines has had its meter replaced. */
  usesMeterHours: boolean | null;
}

type BoatEngineUse = EngineUse & {boatId: string};

interface BoatRow<Type extends CsvRecordType> {
  row: ParsedRow<Type>;
  boatId: string | null;
  engineUses: BoatEngineUse[];
}

export function buildImportPlan<Type extends CsvRecordType>(
  {parsedTable, boatId: defaultBoatId, choices}: ImportRequest<Type>,
  {boats, enginesByBoatId, storedRecords}: AccountRecords<Type>,
  environment: PlanEnvironment,
): ImportPlan<Type> {
  const {recordType, rows} = parsedTable;
  const {t, now, generateId} = environment;
  const boatIdByName = assignBoats(
    rows.map(row => row.draft.boatName),
    boats,
    defaultBoatId,
    choices.boatIdByName,
  );
  const boatRows = listBoatRows(parsedTable, boatIdByName, defaultBoatId);
  const allEngineUses = boatRows.flatMap(row => row.engineUses);
  const engineAssignments = assignEngines(
    allEngineUses,
    enginesByBoatId,
    t,
    choices.engineTargetByKey,
  );
  const storedEngines = [...enginesByBoatId.values()].flat();
  const {engineByKey, newEngines} = resolveEngines(
    engineAssignments,
    allEngineUses,
    storedEngines,
    environment,
  );
  const hasReplacedMeter = [...engineByKey.values()].some(
    engine => engine.meterReplacements.length > 0,
  );
  const usesMeterHours = hasReplacedMeter
    ? (choices.usesMeterHours ??
      allEngineUses.some(use =>
        isBelowMeterOffset(use, engineByKey.get(getEngineKey(use))),
      ))
    : null;

  function resolveEngineUse(use: BoatEngineUse): ResolvedEngineUse {
    const engine = engineByKey.get(getEngineKey(use));
    return {
      engineId: engine?.id ?? null,
      hours:
        usesMeterHours && use.hours !== null
          ? convertToLifetimeHours(
              use.hours,
              engine,
              use.date ?? getIsoDate(now),
            )
          : use.hours,
    };
  }

  const isDuplicate = createDuplicateMatcher(
    recordType,
    storedRecords,
    new Set(storedEngines.map(engine => engine.id)),
  );
  const newRows: PlannedRow<Type>[] = [];
  const duplicateRows: PlannedRow<Type>[] = [];
  const skippedLines = [...parsedTable.skippedLines];
  const usedEngineIds = new Set<string | null>();
  for (const {row, boatId, engineUses: uses} of boatRows) {
    const {lineNumber, draft, adjustments} = row;
    if (boatId === null) {
      skippedLines.push({lineNumber, errorCode: 'unassignedBoat'});
      continue;
    }
    const engineUses = uses.map(resolveEngineUse);
    const record = RECORD_BUILDERS[recordType].buildRecord(draft, {
      id: generateId(),
      boatId,
      now,
      engineUses,
    });
    if (isDuplicate(record)) {
      duplicateRows.push({lineNumber, record, adjustments});
    } else if (engineUses.some(use => use.engineId === null)) {
      skippedLines.push({lineNumber, errorCode: 'unassignedEngine'});
    } else {
      newRows.push({lineNumber, record, adjustments});
      engineUses.forEach(use => usedEngineIds.add(use.engineId));
    }
  }
  skippedLines.sort((first, second) => first.lineNumber - second.lineNumber);

  return {
    recordType,
    newRows,
    duplicateRows,
    skippedLines,
    newEngines: newEngines.filter(engine => usedEngineIds.has(engine.id)),
    boatIdByName,
    engineAssignments,
    usesMeterHours,
  };
}

function listBoatRows<Type extends CsvRecordType>(
  {recordType, rows}: ParsedTable<Type>,
  boatIdByName: ReadonlyMap<string, string | null>,
  defaultBoatId: string,
): BoatRow<Type>[] {
  return rows.map(row => {
    const {boatName} = row.draft;
    const boatId =
      boatName === null ? defaultBoatId : boatIdByName.get(boatName);
    if (!boatId) {
      return {row, boatId: null, engineUses: []};
    }
    const uses = RECORD_BUILDERS[recordType].listEngineUses(row.draft);
    return {row, boatId, engineUses: uses.map(use => ({...use, boatId}))};
  });
}

function resolveEngines(
  assignments: readonly EngineAssignment[],
  uses: readonly EngineUse[],
  storedEngines: readonly Engine[],
  {now, generateId}: PlanEnvironment,
): {engineByKey: Map<string, Engine>; newEngines: Engine[]} {
  const engineByKey = new Map<string, Engine>();
  const newEngines: Engine[] = [];
  // A new engine's 0 hours are a reading too, and must not come after the imported ones.
  const hoursDate = uses.reduce(
    (earliest, {date}) => (date !== null && date < earliest ? date : earliest),
    getIsoDate(now),
  );
  for (const {key, boatId, engineName, target} of assignments) {
    let engine = storedEngines.find(({id}) => id === target);
    if (target === NEW_ENGINE) {
      const position =
        engineName && cleanText(engineName.slice(0, MAX_TITLE_LENGTH));
      engine = {
        ...createEngine(generateId(), boatId, now),
        position,
        hoursDate,
      };
      newEngines.push(engine);
    }
    if (engine) {
      engineByKey.set(key, engine);
    }
  }
  return {engineByKey, newEngines};
}

/** After the day of a replacement, such hours can only come from the new meter. */
function isBelowMeterOffset(
  {hours, date}: EngineUse,
  engine: Engine | undefined,
): boolean {
  return (
    hours !== null &&
    date !== null &&
    hours < getMeterOffset(engine, addDays(date, -1))
  );
}

export function needsEngineChoice({skippedLines}: ImportPlan): boolean {
  return skippedLines.some(line => line.errorCode === 'unassignedEngine');
}

export function listAdjustedRows({newRows}: ImportPlan): PlannedRow[] {
  return newRows.filter(row => row.adjustments.length > 0);
}
