import type {UnknownAction} from '@reduxjs/toolkit';
import {applyLocalChange} from '../../models/record-entry';
import {changesCommitted} from './commit-changes';
import {
  EMPTY_RECORD_TABLES,
  updateEntries,
  type RecordTables,
} from './record-tables';

// Not a slice: Immer would freeze every stored record on the first change.
export function recordsReducer(
  tables: RecordTables = EMPTY_RECORD_TABLES,
  action: UnknownAction,
): RecordTables {
  if (changesCommitted.match(action)) {
    const recordChanges = action.payload.filter(
      change => change.operation !== 'addLocalFile',
    );
    return updateEntries(tables, recordChanges, applyLocalChange);
  }
  return tables;
}
