import type {TFunction} from 'i18next';
import {countDaysBetween, type IsoDate} from '../../models/dates';

/** "Read today", "Read yesterday" or "Read 3 days ago". A planned trip's future reading counts as today. */
export function formatReadingAge(
  date: IsoDate,
  today: IsoDate,
  t: TFunction,
): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount <= 0) {
    return t('engines.readingAge.today');
  }
  return dayCount === 1
    ? t('engines.readingAge.yesterday')
    : t('engines.readingAge.daysAgo', {count: dayCount});
}
