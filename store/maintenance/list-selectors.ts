import {createSelector} from '@reduxjs/toolkit';
import type {TFunction} from 'i18next';
import {
  buildServiceHistory,
  SERVICE_KINDS,
} from '../../models/maintenance/service-history';
import type {ReminderStatus} from '../../models/maintenance/reminder-state';
import {buildUpcomingList} from '../../models/maintenance/upcoming-list';
import type {ServiceRecord} from '../../models/records';
import {createSearchFilter, normalizeSearchText} from '../../models/search';
import {selectBoatSearchTexts} from '../records/boat-search';
import {filterByBoat, selectSelectedBoatId} from '../records/boat-selection';
import {
  createNewestFirstSelector,
  selectRecords,
} from '../records/record-selectors';
import {selectDefaultCurrency} from '../settings/settings-slice';
import type {RootState} from '../store-types';
import {selectVisibleReminderStatuses} from './reminder-selectors';

const filterStatuses = createSearchFilter((status: ReminderStatus) => [
  status.reminder.title,
]);
const filterServices = createSearchFilter((service: ServiceRecord) => [
  service.title,
  service.notes,
]);

const selectQuery = (_state: RootState, query: string): string => query;

/** The searchable name of each boat and the position of each engine, by ID. */
const selectOwnerTextById = createSelector(
  [selectBoatSearchTexts, (state: RootState) => selectRecords(state, 'engine')],
  (textByBoatId, engines): ReadonlyMap<string, string> =>
    new Map([
      ...textByBoatId,
      ...engines.map(
        ({id, position}) => [id, normalizeSearchText(position ?? '')] as const,
      ),
    ]),
);

/** The selected boats' open reminders whose title, boat or engine matches `query`. */
export const selectUpcomingList = createSelector(
  [selectVisibleReminderStatuses, selectOwnerTextById, selectQuery],
  (statuses, ownerTextById, query) =>
    buildUpcomingList(
      filterStatuses(statuses, query, [
        {getKey: ({reminder}) => reminder.boatId, textByKey: ownerTextById},
        {getKey: ({reminder}) => reminder.engineId, textByKey: ownerTextById},
      ]),
    ),
);

const selectServices = createNewestFirstSelector(
  'service',
  service => service.date,
);

/** The selected boats' services whose title, notes, kind, boat or engine matches `query`. */
export const selectServiceHistory = createSelector(
  [
    selectServices,
    selectSelectedBoatId,
    selectOwnerTextById,
    selectDefaultCurrency,
    selectQuery,
    (_state: RootState, _query: string, t: TFunction) => t,
  ],
  (services, boatId, ownerTextById, defaultCurrency, query, t) => {
    const textByKind = new Map(
      SERVICE_KINDS.map(kind => [
        kind,
        normalizeSearchText(t(`maintenance.kinds.${kind}`)),
      ]),
    );
    const matches = filterServices(filterByBoat(services, boatId), query, [
      {getKey: service => service.boatId, textByKey: ownerTextById},
      {getKey: service => service.engineId, textByKey: ownerTextById},
      {getKey: service => service.kind, textByKey: textByKind},
    ]);
    return buildServiceHistory(matches, defaultCurrency);
  },
);
