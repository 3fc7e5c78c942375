import {
  compareStrings,
  groupByKey,
  insertSorted,
} from '../../models/collections';
import type {RecordByType, RecordType} from '../../models/records';
import {EMPTY_TABLE} from '../bucket-table';
import type {RootState} from '../store-types';
import {getRecord, listRecords, type RecordTable} from './record-tables';

export function selectRecord<Type extends RecordType>(
  state: RootState,
  type: Type,
  id: string | null | undefined,
): RecordByType[Type] | undefined {
  return id ? getRecord(state.records[type], id) : undefined;
}

/** Selects all records of a type, in no particular order. The array is memoized. */
export function selectRecords<Type extends RecordType>(
  state: RootState,
  type: Type,
): readonly RecordByType[Type][] {
  return listRecords(state.records[type]);
}

interface RecordDifference<Data> {
  /** An edited record is removed in its old version and added in its new one. */
  removedRecords: ReadonlySet<Data>;
  addedRecords: Data[];
}

/** Creates a selector that updates its previous result with only the records that changed since. */
function createIncrementalSelector<Type extends RecordType, Result>(
  type: Type,
  emptyResult: Result,
  updateResult: (
    result: Result,
    difference: RecordDifference<RecordByType[Type]>,
  ) => Result,
): (state: RootState) => Result {
  let previousTable: RecordTable<Type> = EMPTY_TABLE;
  let result = emptyResult;
  return state => {
    const table: RecordTable<Type> = state.records[type];
    if (table !== previousTable) {
      const removedRecords = new Set(
        listRecordsMissingFrom(previousTable, table),
      );
      const addedRecords = listRecordsMissingFrom(table, previousTable);
      if (removedRecords.size > 0 || addedRecords.length > 0) {
        result = updateResult(result, {removedRecords, addedRecords});
      }
      previousTable = table;
    }
    return result;
  };
}

/** Creates a selector of the records of a type, grouped by a key such as `boatId`. An unchanged group keeps its array. */
export function createGroupedRecordsSelector<Type extends RecordType, Key>(
  type: Type,
  getKey: (record: RecordByType[Type]) => Key,
): (state: RootState) => ReadonlyMap<Key, readonly RecordByType[Type][]> {
  return createIncrementalSelector(
    type,
    new Map<Key, RecordByType[Type][]>(),
    (previousGroups, {removedRecords, addedRecords}) => {
      const groups = new Map(previousGroups);
      const addedGroups = groupByKey(addedRecords, getKey);
      const changedKeys = new Set([
        ...Array.from(removedRecords, getKey),
        ...addedGroups.keys(),
      ]);
      for (const key of changedKeys) {
        const group = (groups.get(key) ?? [])
          .filter(record => !removedRecords.has(record))
          .concat(addedGroups.get(key) ?? []);
        if (group.length > 0) {
          groups.set(key, group);
        } else {
          groups.delete(key);
        }
      }
      return groups;
    },
  );
}

/** Creates a selector of the records of a type, newest first. */
export function createNewestFirstSelector<Type extends RecordType>(
  type: Type,
  getDate: (record: RecordByType[Type]) => string,
): (state: RootState) => readonly RecordByType[Type][] {
  function compareRecords(
    first: RecordByType[Type],
    second: RecordByType[Type],
  ): number {
    return (
      compareStrings(getDate(second), getDate(first)) ||
      compareStrings(first.id, second.id)
    );
  }

  return createIncrementalSelector<Type, RecordByType[Type][]>(
    type,
    [],
    (sortedRecords, {removedRecords, addedRecords}) =>
      insertSorted(
        removedRecords.size > 0
          ? sortedRecords.filter(record => !removedRecords.has(record))
          : sortedRecords,
        addedRecords,
        compareRecords,
      ),
  );
}

/** Lists the records of `table` that `otherTable` lacks or has in another version. */
function listRecordsMissingFrom<Type extends RecordType>(
  table: RecordTable<Type>,
  otherTable: RecordTable<Type>,
): RecordByType[Type][] {
  const changedBuckets = table.filter(
    (bucket, index) => bucket !== otherTable[index],
  );
  const otherBuckets = otherTable.filter(
    (bucket, index) => bucket !== table[index],
  );
  const otherRecords = new Set(listRecords(otherBuckets));
  return listRecords(changedBuckets).filter(
    record => !otherRecords.has(record),
  );
}
