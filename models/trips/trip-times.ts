import {toIsoDateTime, toLocalDate, type IsoDateTime} from '../dates';
import type {Trip} from '../records';

const MS_PER_MINUTE = 60_000;
const UTC_OFFSET_INDEX = 'YYYY-MM-DDTHH:mm:ss'.length;

export type TripTimes = Pick<Trip, 'startAt' | 'endAt'>;

/** Negative when the end is before the start, and null without an end. */
export function getDurationMinutes({startAt, endAt}: TripTimes): number | null {
  // Not moment, because this runs for every trip.
  return endAt === null
    ? null
    : (Date.parse(endAt) - Date.parse(startAt)) / MS_PER_MINUTE;
}

/** The pickers have no seconds, so an end in the same minute must not be earlier than the start. */
export function truncateToMinute(date: Date): Date {
  return new Date(Math.floor(date.getTime() / MS_PER_MINUTE) * MS_PER_MINUTE);
}

/**
 * The picker returns times in the device's zone. A correction to a time that
 * was recorded in another zone takes the offset of `recordedTime` instead.
 */
export function keepRecordedOffset(
  pickedTime: IsoDateTime,
  recordedTime: IsoDateTime,
): IsoDateTime {
  const isDeviceZone =
    toIsoDateTime(toLocalDate(recordedTime)) === recordedTime;
  return isDeviceZone
    ? pickedTime
    : pickedTime.slice(0, UTC_OFFSET_INDEX) +
        recordedTime.slice(UTC_OFFSET_INDEX);
}
