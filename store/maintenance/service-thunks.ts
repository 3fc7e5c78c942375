import {toIsoDateTime} from '../../models/dates';
import {buildAttachmentChanges} from '../../models/files/attachments';
import {
  buildCompletionChanges,
  buildReopenChanges,
} from '../../models/maintenance/reminder-completion';
import {isReminderOpen} from '../../models/maintenance/reminder-state';
import type {ServiceLinks} from '../../models/maintenance/service-form';
import type {Change} from '../../models/record-changes';
import type {ServiceRecord} from '../../models/records';
import {selectSourceSaveChanges} from '../expenses/source-changes';
import {selectOwnerAttachments} from '../files/file-selectors';
import {commitChanges} from '../records/commit-changes';
import {selectRecord} from '../records/record-selectors';
import type {AppThunk} from '../store-types';
import {
  selectCorrectionChanges,
  selectServiceCompletions,
} from './service-selectors';

/**
 * Saves a new service and completes its reminders. After a failed write the
 * first attempt is still in the state, and a second call replaces its results.
 */
export function addService(
  service: ServiceRecord,
  links: ServiceLinks,
): AppThunk<Promise<void>> {
  return (dispatch, getState, {services}) => {
    const state = getState();
    const {reminderIds, repeatOrigin} = links;
    const createdAt = toIsoDateTime(services.clock.getNow());
    const storedService = selectRecord(state, 'service', service.id) ?? service;
    const completionChanges = reminderIds
      .flatMap(id => selectRecord(state, 'reminder', id) ?? [])
      .filter(
        reminder =>
          isReminderOpen(reminder) ||
          reminder.completedByServiceId === service.id,
      )
      .flatMap(reminder =>
        buildCompletionChanges(reminder, service, {repeatOrigin, createdAt}),
      );
    const reopenChanges = selectServiceCompletions(state, service.id)
      .filter(({reminder}) => !reminderIds.includes(reminder.id))
      .flatMap(completion => buildReopenChanges(completion, storedService));
    return dispatch(
      commitService(service, links, [...completionChanges, ...reopenChanges]),
    );
  };
}

export function updateService(
  service: ServiceRecord,
  links: ServiceLinks,
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const reminderChanges = selectCorrectionChanges(getState(), service);
    return dispatch(commitService(service, links, reminderChanges));
  };
}

/** Stores the service, its expense, its receipts and `reminderChanges` atomically. */
function commitService(
  service: ServiceRecord,
  {addsExpense, receipts}: ServiceLinks,
  reminderChanges: readonly Change[],
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const state = getState();
    const serviceChanges = selectSourceSaveChanges(
      state,
      {type: 'service', record: service},
      addsExpense,
    );
    const receiptChanges = buildAttachmentChanges(
      {ownerType: 'service', ownerId: service.id, boatId: service.boatId},
      selectOwnerAttachments(state, service.id),
      receipts,
    );
    return dispatch(
      commitChanges([...serviceChanges, ...receiptChanges, ...reminderChanges]),
    );
  };
}
