import type {CsvRecordType} from '../../csv/columns';
import type {SharedFields} from '../../expenses/expense-source';
import type {RecordByType} from '../../records';

/** Returns a function that is true for a key as many times as `keys` holds it. */
export function createKeyMatcher(
  keys: readonly string[],
): (key: string) => boolean {
  const countByKey = new Map<string, number>();
  for (const key of keys) {
    countByKey.set(key, (countByKey.get(key) ?? 0) + 1);
  }
  return key => {
    const count = countByKey.get(key) ?? 0;
    if (count > 0) {
      countByKey.set(key, count - 1);
    }
    return count > 0;
  };
}

function joinKey(...values: (string | number | null)[]): string {
  return values.join('\0');
}

export function getPaymentKey({
  boatId,
  date,
  amountCents,
  currency,
}: SharedFields): string {
  return joinKey(boatId, date, amountCents, currency);
}

interface DuplicateRule<Item> {
  getKey(record: Item): string;
  /** Further values that must be equal. A stored record for which it returns null matches any. */
  getDetailKey(record: Item, engineIds: ReadonlySet<string>): string | null;
}

/** An exported file cannot name an engine that was deleted. */
function getEngineDetailKey(
  {engineId}: {engineId: string | null},
  engineIds: ReadonlySet<string>,
): string | null {
  return engineId !== null && engineIds.has(engineId) ? engineId : null;
}

const DUPLICATE_RULES: {
  [Type in CsvRecordType]: DuplicateRule<RecordByType[Type]>;
} = {
  service: {
    getKey: ({boatId, date, title, costCents, engineHours, notes}) =>
      joinKey(boatId, date, title, costCents, engineHours, notes),
    getDetailKey: getEngineDetailKey,
  },
  expense: {
    getKey: getPaymentKey,
    // The expense of a service or trip is the same payment under any wording.
    getDetailKey: ({sourceType, category, notes}) =>
      sourceType === 'manual' ? joinKey(category, notes) : null,
  },
  trip: {
    // Without the UTC offset, which depends on where the phone was at each import.
    getKey: trip =>
      joinKey(
        trip.boatId,
        trip.startAt.slice(0, 'YYYY-MM-DDTHH:mm'.length),
        trip.fromName,
        trip.toName,
        trip.fuelUsed,
        trip.fuelCostCents,
        trip.notes,
      ),
    getDetailKey: () => null,
  },
  reminder: {
    getKey: ({boatId, title, dueDate, dueHours}) =>
      joinKey(boatId, title, dueDate, dueHours),
    getDetailKey: getEngineDetailKey,
  },
};

/**
 * Returns a function that tells whether a record is already stored. Each stored
 * record matches once, so two identical rows are both imported, and never again.
 */
export function createDuplicateMatcher<Type extends CsvRecordType>(
  recordType: Type,
  storedRecords: readonly RecordByType[Type][],
  engineIds: ReadonlySet<string>,
): (record: RecordByType[Type]) => boolean {
  const {getKey, getDetailKey} = DUPLICATE_RULES[recordType];
  const matchKey = createKeyMatcher(
    storedRecords.map(record =>
      joinKey(getKey(record), getDetailKey(record, engineIds)),
    ),
  );
  return record => {
    const key = getKey(record);
    return (
      matchKey(joinKey(key, getDetailKey(record, engineIds))) ||
      matchKey(joinKey(key, null))
    );
  };
}
