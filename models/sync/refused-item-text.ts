import type {TFunction} from 'i18next';
import {formatHours, getMakeAndModel} from '../engines/engine-text';
import type {Formatters} from '../formatters';
import {formatRoute} from '../trips/trip-route';
import type {RefusedItem} from './backup-status';

/** What tells the record apart from others of its type, if anything does. */
export function getRefusedItemName(
  {type, record}: RefusedItem,
  t: TFunction,
  formatters: Formatters,
): string | null {
  switch (type) {
    case 'boat':
      return record.name;
    case 'engine':
      return record.position ?? getMakeAndModel(record);
    case 'engineHoursReading':
      return formatHours(record.hours, t, formatters);
    case 'reminder':
    case 'service':
    case 'document':
      return record.title;
    case 'trip':
      return formatRoute(record);
    case 'expense':
      return formatters.formatMoney(record.amountCents, record.currency);
    case 'photo':
      return formatters.formatDateTime(record.takenAt);
    case 'attachment':
      return record.fileName;
  }
}
