import {toIsoDateTime} from '../../models/dates';
import {createReminder} from '../../models/maintenance/reminder-form';
import {RecordDeletedError, upsertRecord} from '../../models/record-changes';
import {
  removeDuplicateDrafts,
  type ReminderDraft,
} from '../../models/templates/reminder-drafts';
import {selectOpenReminders} from '../maintenance/reminder-selectors';
import {commitChanges} from '../records/commit-changes';
import {selectRecord} from '../records/record-selectors';
import type {AppThunk} from '../store-types';

/** Adds the drafts that no open reminder covers, in one write, so that calling it again adds nothing. */
export function addReminders(
  drafts: readonly ReminderDraft[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    const state = getState();
    const orphanedDraft = drafts.find(
      draft => !selectRecord(state, 'boat', draft.boatId),
    );
    if (orphanedDraft) {
      throw new RecordDeletedError('boat', orphanedDraft.boatId);
    }

    const now = toIsoDateTime(services.clock.getNow());
    const changes = removeDuplicateDrafts(
      drafts,
      selectOpenReminders(state),
    ).map(draft => {
      const {boatId, engineId} = draft;
      const blankReminder = createReminder(
        {id: services.generateId(), boatId, engineId},
        now,
      );
      return upsertRecord('reminder', {...blankReminder, ...draft});
    });
    await dispatch(commitChanges(changes));
  };
}
