import {
  buildEngine,
  buildReminder,
  TODAY,
} from '../../__tests__/support/record-builders';
import {convertToLifetimeHours} from '../engines/hour-meter';
import type {Reminder} from '../records';
import {estimateEngineUsage, forecastDaysLeft} from './hours-forecast';
import {getReminderStatus} from './reminder-state';

function estimateUsage(hoursByDate: Record<string, number>) {
  const readings = Object.entries(hoursByDate).map(([date, hours]) => ({
    date,
    hours,
  }));
  return estimateEngineUsage(readings, TODAY);
}

describe('estimateEngineUsage', () => {
  it('averages steady use, whatever the order of the readings', () => {
    expect(
      estimateUsage({'2027-06-11': 140, '2027-05-22': 100, '2027-06-01': 120}),
    ).toEqual({
      hoursPerDay: 2,
      lastReadingAgeDays: 3,
    });
  });

  it('continues across a replaced meter', () => {
    const engine = buildEngine({
      meterReplacements: [{date: '2027-06-01', offsetHours: 900}],
    });

    const usage = estimateUsage({
      '2027-05-25': 890,
      [TODAY]: convertToLifetimeHours(30, engine, TODAY),
    });

    expect(usage?.hoursPerDay).toBe(2);
  });

  it.each([
    ['older than 90 days', {'2027-03-15': 1}],
    ['in the future', {'2027-07-01': 900}],
    ['of 0', {'2027-05-01': 0}],
  ])('ignores a reading %s', (_name, ignoredReading) => {
    const usage = estimateUsage({
      ...ignoredReading,
      '2027-06-04': 100,
      [TODAY]: 110,
    });

    expect(usage?.hoursPerDay).toBe(1);
  });

  it('accepts a last reading that is 30 days old', () => {
    expect(estimateUsage({'2027-05-05': 100, '2027-05-15': 110})).toEqual({
      hoursPerDay: 1,
      lastReadingAgeDays: 30,
    });
  });

  it.each([
    ['no reading', {}],
    ['a single reading', {[TODAY]: 100}],
    ['one weekend', {'2027-06-12': 100, '2027-06-13': 112}],
    [
      'a laid-up boat whose meter stands still',
      {'2027-04-01': 100, [TODAY]: 100},
    ],
    [
      'a laid-up boat last read 31 days ago',
      {'2027-04-01': 100, '2027-05-14': 140},
    ],
    ['more than 24 hours a day', {'2027-06-01': 120, [TODAY]: 1250}],
  ])('gives no estimate for %s', (_name, hoursByDate) => {
    expect(estimateUsage(hoursByDate)).toBeNull();
  });
});

describe('forecastDaysLeft, at 100 h and 2 h a day, read 3 days ago', () => {
  function forecastReminder(fields: Partial<Reminder>) {
    const status = getReminderStatus(
      buildReminder({dueDate: null, ...fields}),
      TODAY,
      100,
    );
    return forecastDaysLeft(status, {hoursPerDay: 2, lastReadingAgeDays: 3});
  }

  it('counts from the last reading', () => {
    expect(forecastReminder({dueHours: 148})).toBe(21);
  });

  it('returns 0 when the hours may have been reached since that reading', () => {
    expect(forecastReminder({dueHours: 102})).toBe(0);
  });

  it.each([
    ['is overdue', {dueHours: 90}],
    ['has an earlier due date', {dueHours: 148, dueDate: '2027-07-01'}],
    ['has no due hours', {dueDate: '2027-07-01'}],
    ['is more than ten years away', {dueHours: 999_999}],
  ])('returns null for a reminder that %s', (_name, fields) => {
    expect(forecastReminder(fields)).toBeNull();
  });
});
