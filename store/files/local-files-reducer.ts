import type {UnknownAction} from '@reduxjs/toolkit';
import type {LocalFile} from '../../models/local-file';
import {EMPTY_TABLE, updateValues, type BucketTable} from '../bucket-table';
import {changesCommitted} from '../records/commit-changes';

export function localFilesReducer(
  table: BucketTable<LocalFile> = EMPTY_TABLE,
  action: UnknownAction,
): BucketTable<LocalFile> {
  if (changesCommitted.match(action)) {
    const additions = action.payload.filter(
      change => change.operation === 'addLocalFile',
    );
    return updateValues(
      table,
      additions,
      (localFile, addition) => localFile ?? addition.localFile,
    );
  }
  return table;
}
