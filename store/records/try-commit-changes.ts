import type {Change} from '../../models/record-changes';
import {commitChanges} from './commit-changes';
import type {AppThunk} from '../store-types';

/** For changes made outside a form. Never rejects: a failed write shows as `hasUnstoredChanges`. */
export function tryCommitChanges(
  changes: readonly Change[],
): AppThunk<Promise<void>> {
  return dispatch => dispatch(commitChanges(changes)).catch(() => undefined);
}
