import {createSelector} from '@reduxjs/toolkit';
import type {
  ReportRecords,
  ServiceReceipt,
} from '../../models/data-export/service-history/report';
import {sortAttachments} from '../../models/files/attachments';
import {selectToday} from '../device/device-slice';
import {
  selectBoatEngines,
  selectCurrentHoursByEngineId,
} from '../engines/engine-selectors';
import {selectAttachmentsByOwnerId} from '../files/file-selectors';
import {selectReminderStatuses} from '../maintenance/reminder-selectors';
import {filterByBoat} from '../records/boat-selection';
import {
  createNewestFirstSelector,
  selectRecord,
} from '../records/record-selectors';
import {selectAccountSettings} from '../settings/settings-slice';
import type {RootState} from '../store-types';

/** Newest first. */
export const selectBoatServices = createSelector(
  [
    createNewestFirstSelector('service', service => service.date),
    (_state: RootState, boatId: string) => boatId,
  ],
  (services, boatId) => filterByBoat(services, boatId),
);

/** The receipts of a boat's services and of their linked expenses, newest service first. */
export const selectServiceReceipts = createSelector(
  [selectBoatServices, selectAttachmentsByOwnerId],
  (services, attachmentsByOwnerId): ServiceReceipt[] =>
    services.flatMap(service =>
      [service.id, service.expenseId]
        .filter(ownerId => ownerId !== null)
        .flatMap(ownerId =>
          sortAttachments(attachmentsByOwnerId.get(ownerId) ?? []),
        )
        .map(file => ({service, file})),
    ),
);

export const selectBoatReminderStatuses = createSelector(
  [selectReminderStatuses, (_state: RootState, boatId: string) => boatId],
  (statuses, boatId) =>
    statuses.filter(({reminder}) => reminder.boatId === boatId),
);

/** Not memoized: call it when exporting. Throws when the boat does not exist. */
export function selectReportRecords(
  state: RootState,
  boatId: string,
): ReportRecords {
  const boat = selectRecord(state, 'boat', boatId);
  if (!boat) {
    throw new Error(`No boat has boatId ${boatId}`);
  }
  return {
    boat,
    engines: selectBoatEngines(state, boatId),
    currentHoursByEngineId: selectCurrentHoursByEngineId(state),
    services: selectBoatServices(state, boatId),
    receipts: selectServiceReceipts(state, boatId),
    reminderStatuses: selectBoatReminderStatuses(state, boatId),
    settings: selectAccountSettings(state),
    today: selectToday(state),
  };
}
