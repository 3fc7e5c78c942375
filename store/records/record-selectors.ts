import {createSelector} from '@reduxjs/toolkit';
import {
  compareStrings,
  groupByKey,
  mergeSorted,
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

/** Creates a selector of the records of a type, grouped by a key such as `boatId`. */
export function createGroupedRecordsSelector<Type extends RecordType, Key>(
  type: Type,
  getKey: (record: RecordByType[Type]) => Key,
): (state: RootState) => ReadonlyMap<Key, readonly RecordByType[Type][]> {
  return createSelector(
    [(state: RootState) => selectRecords(state, type)],
    records => groupByKey(records, getKey),
  );
}

/**
 * Creates a selector of the records of a type, newest first. After a change it
 * merges only the changed records into the previous result.
 */
export function createNewestFirstSelector<Type extends RecordType>(
  type: Type,
  getDate: (record: RecordByType[Type]) => string,
): (state: RootState) => readonly RecordByType[Type][] {
  let previousTable: RecordTable<Type> = EMPTY_TABLE;
  let sortedRecords: RecordByType[Type][] = [];

  function compareRecords(
    first: RecordByType[Type],
    second: RecordByType[Type],
  ): number {
    return (
      compareStrings(getDate(second), getDate(first)) ||
      compareStrings(first.id, second.id)
    );
  }

  return state => {
    const table: RecordTable<Type> = state.records[type];
    if (table === previousTable) {
      return sortedRecords;
    }
    const removedRecords = new Set(
      listRecordsMissingFrom(previousTable, table),
    );
    const addedRecords = listRecordsMissingFrom(table, previousTable);
    if (removedRecords.size > 0) {
      sortedRecords = sortedRecords.filter(
        record => !removedRecords.has(record),
      );
    }
    if (addedRecords.length > 0) {
      sortedRecords = mergeSorted(
        sortedRecords,
        addedRecords.sort(compareRecords),
        compareRecords,
      );
    }
    previousTable = table;
    return sortedRecords;
  };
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
