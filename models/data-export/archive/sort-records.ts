import {compareStrings} from '../../collections';
import {sortAttachments} from '../../files/attachments';
import {sortPhotos} from '../../photos/photos';
import type {ExportRecords} from '../export-records';

/** Orders each type oldest first, so that repeated exports give the same rows and names. */
export function sortRecords(records: ExportRecords): ExportRecords {
  return {
    boat: sortByDate(records.boat, boat => boat.createdAt),
    engine: sortByDate(records.engine, engine => engine.createdAt),
    engineHoursReading: sortByDate(
      records.engineHoursReading,
      ({date}) => date,
    ),
    reminder: sortByDate(records.reminder, reminder => reminder.dueDate),
    service: sortByDate(records.service, service => service.date),
    trip: sortByDate(records.trip, trip => trip.startAt),
    expense: sortByDate(records.expense, expense => expense.date),
    document: sortByDate(records.document, document => document.issueDate),
    photo: sortPhotos(records.photo),
    attachment: sortAttachments(records.attachment),
  };
}

function sortByDate<Item extends {id: string}>(
  items: readonly Item[],
  getDate: (item: Item) => string | null,
): Item[] {
  return [...items].sort(
    (first, second) =>
      compareStrings(getDate(first) ?? '', getDate(second) ?? '') ||
      compareStrings(first.id, second.id),
  );
}
