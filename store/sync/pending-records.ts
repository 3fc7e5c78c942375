import {weakMapMemoize} from '@reduxjs/toolkit';
import {isEntryPending, type RecordEntry} from '../../models/record-entry';
import {RECORD_TYPES} from '../../models/records';
import type {PendingRecord} from '../../models/sync/push-batch';
import {createTableQuery} from '../bucket-table';
import type {RecordTables} from '../records/record-tables';

/** Creates a memoized query over every record type, owners first. */
function createEntryQuery(
  isMatch: (entry: RecordEntry) => boolean,
): (tables: RecordTables) => readonly PendingRecord[] {
  const queries = RECORD_TYPES.map(type => {
    const queryTable = createTableQuery((entries: RecordEntry[]) =>
      entries.filter(isMatch).map(entry => ({type, id: entry.data.id, entry})),
    );
    return (tables: RecordTables) => queryTable(tables[type]);
  });
  return weakMapMemoize((tables: RecordTables) =>
    ([] as PendingRecord[]).concat(...queries.map(query => query(tables))),
  );
}

/** Includes the rejected records. */
export const listPendingRecords = createEntryQuery(isEntryPending);

export const listRejectedRecords = createEntryQuery(
  entry => entry.rejectionReason !== undefined,
);
