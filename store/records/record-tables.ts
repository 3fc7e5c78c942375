import {groupByKey} from '../../models/collections';
import type {RecordEntry} from '../../models/record-entry';
import {
  RECORD_TYPES,
  type RecordByType,
  type RecordType,
} from '../../models/records';
import {
  createTableQuery,
  EMPTY_TABLE,
  getValue,
  updateValues,
  type BucketTable,
} from '../bucket-table';

export type RecordTable<Type extends RecordType = RecordType> = BucketTable<
  RecordEntry<RecordByType[Type]>
>;
export type RecordTables = {readonly [Type in RecordType]: RecordTable<Type>};

export const EMPTY_RECORD_TABLES = Object.fromEntries(
  RECORD_TYPES.map(type => [type, EMPTY_TABLE]),
) as Record<RecordType, BucketTable<never>>;

export function getRecord<Data>(
  table: BucketTable<RecordEntry<Data>>,
  id: string,
): Data | undefined {
  const entry = getValue(table, id);
  return entry?.isDeleted ? undefined : entry?.data;
}

const queryRecords = createTableQuery((entries: RecordEntry<unknown>[]) =>
  entries.filter(entry => !entry.isDeleted).map(entry => entry.data),
);

/** Lists records in no particular order. The array is stable while the table is. */
export function listRecords<Data>(
  table: BucketTable<RecordEntry<Data>>,
): readonly Data[] {
  return queryRecords(table) as readonly Data[];
}

/** Applies `updates` to the tables of their types. Returns `tables` itself when nothing changes. */
export function updateEntries<Update extends {type: RecordType; id: string}>(
  tables: RecordTables,
  updates: readonly Update[],
  getNextEntry: (
    entry: RecordEntry | undefined,
    update: Update,
  ) => RecordEntry | undefined,
): RecordTables {
  let nextTables = tables;
  for (const [type, typeUpdates] of groupByKey(
    updates,
    update => update.type,
  )) {
    const nextTable = updateValues<RecordEntry, Update>(
      tables[type],
      typeUpdates,
      getNextEntry,
    );
    if (nextTable !== tables[type]) {
      nextTables = {...nextTables, [type]: nextTable};
    }
  }
  return nextTables;
}
