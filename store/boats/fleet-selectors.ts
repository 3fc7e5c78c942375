import {createSelector} from '@reduxjs/toolkit';
import {compareUrgency, type BoatSummary} from '../../models/boats/fleet';
import {selectDocumentCountsByBoatId} from '../documents/document-selectors';
import {selectYearSpendByBoat} from '../expenses/summary-selectors';
import {selectReminderCountsByBoatId} from '../maintenance/reminder-selectors';
import {selectBoats} from '../records/boat-selection';

/** Every boat: the most urgent first, equally urgent ones by name, archived ones last. */
export const selectBoatSummaries = createSelector(
  [
    selectBoats,
    selectReminderCountsByBoatId,
    selectDocumentCountsByBoatId,
    selectYearSpendByBoat,
  ],
  (boats, reminderCounts, documentCounts, yearSpend): readonly BoatSummary[] =>
    boats
      .map(boat => ({
        boat,
        counts: {
          overdue: reminderCounts.get(boat.id)?.overdue ?? 0,
          due: reminderCounts.get(boat.id)?.due ?? 0,
          expired: documentCounts.get(boat.id)?.expiredCount ?? 0,
          expiring: documentCounts.get(boat.id)?.expiresSoonCount ?? 0,
        },
        yearSpend: yearSpend.get(boat.id) ?? [],
      }))
      .sort(compareUrgency),
);
