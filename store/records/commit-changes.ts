import {createAction} from '@reduxjs/toolkit';
import type {Change} from '../../models/record-changes';
import type {AppThunk} from '../store-types';

export const changesCommitted = createAction<readonly Change[]>(
  'records/changesCommitted',
);

/**
 * Applies `changes` in one action and resolves once they are in storage. After
 * a failed write it rejects, and the changes stay in memory for the next write.
 */
export function commitChanges(
  changes: readonly Change[],
): AppThunk<Promise<void>> {
  return (dispatch, _getState, {flushStorage}) => {
    dispatch(changesCommitted(changes));
    return flushStorage();
  };
}
