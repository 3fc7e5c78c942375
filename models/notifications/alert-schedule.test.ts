import {
  buildDocument,
  buildReminder,
  TODAY,
} from '../../__tests__/support/record-builders';
import {addDays} from '../dates';
import {getReminderStatus} from '../maintenance/reminder-state';
import type {Reminder} from '../records';
import {buildAlertSchedule, type AlertSources} from './alert-schedule';

function buildStatus(fields: Partial<Reminder>) {
  return getReminderStatus(buildReminder(fields), TODAY, 100);
}

function buildSchedule(sources: Partial<AlertSources>, time = '10:00') {
  return buildAlertSchedule(
    {
      statuses: [],
      documents: [],
      forecastDaysByReminderId: new Map(),
      forecastAlertDates: {},
      settings: {maintenance: true, documents: true},
      ...sources,
    },
    new Date(`${TODAY}T${time}`),
  );
}

function listDates(sources: Partial<AlertSources>, time?: string) {
  return buildSchedule(sources, time).groups.map(group => group.date);
}

it('alerts on the lead date and on the due date', () => {
  const statuses = [buildStatus({dueDate: '2027-06-24'})];

  expect(listDates({statuses})).toEqual(['2027-06-17', '2027-06-24']);
});

it('skips a lead date in the past', () => {
  const statuses = [buildStatus({dueDate: '2027-06-17'})];

  expect(listDates({statuses})).toEqual(['2027-06-17']);
});

it('has one alert for 0 lead days', () => {
  const statuses = [buildStatus({dueDate: '2027-06-24', leadDays: 0})];

  expect(buildSchedule({statuses}).groups).toMatchObject([
    {date: '2027-06-24', alerts: [{daysLeft: 0}]},
  ]);
});

it.each([
  ['08:59', [TODAY]],
  ['09:00', []],
])('at %s on the due date schedules %j', (time, expectedDates) => {
  const statuses = [buildStatus({dueDate: TODAY})];

  expect(listDates({statuses}, time)).toEqual(expectedDates);
});

it('alerts 30 days before an expiry date and on it', () => {
  const documents = [buildDocument({expiryDate: '2027-08-01'})];

  expect(listDates({documents})).toEqual(['2027-07-02', '2027-08-01']);
});

it('keeps the earliest 48 dates of 500 reminders and 125 documents', () => {
  const statuses = Array.from({length: 500}, (_, index) =>
    buildStatus({dueDate: addDays(TODAY, 500 - index)}),
  );
  const documents = Array.from({length: 125}, (_, index) =>
    buildDocument({expiryDate: addDays(TODAY, index)}),
  );

  const dates = listDates({statuses, documents});

  expect([dates.length, dates[0], dates.at(-1)]).toEqual([
    48,
    '2027-06-15',
    '2027-08-01',
  ]);
});

it.each([
  [{maintenance: true, documents: false}, ['2027-06-15']],
  [{maintenance: false, documents: true}, ['2027-06-16']],
])('follows the settings %j', (settings, expectedDates) => {
  const statuses = [buildStatus({dueDate: '2027-06-15'})];
  const documents = [buildDocument({expiryDate: '2027-06-16'})];

  expect(listDates({statuses, documents, settings})).toEqual(expectedDates);
});

describe('a forecast alert', () => {
  const {id} = buildReminder();

  function buildSources(forecastDays: number, dueHours = 150) {
    return {
      statuses: [buildStatus({id, dueDate: null, dueHours})],
      forecastDaysByReminderId: new Map([[id, forecastDays]]),
    };
  }

  it('is scheduled the lead days before the estimate', () => {
    expect(listDates(buildSources(21))).toEqual(['2027-06-28']);
  });

  it('is scheduled for the next morning when the estimate is within the lead days', () => {
    expect(listDates(buildSources(5))).toEqual(['2027-06-15']);
  });

  it('follows the estimate until it is delivered', () => {
    const {forecastAlertDates} = buildSchedule(buildSources(21));

    expect(listDates({...buildSources(14), forecastAlertDates})).toEqual([
      '2027-06-21',
    ]);
  });

  it('is not scheduled again after its delivery', () => {
    const forecastAlertDates = {[`${id}/150`]: TODAY};

    expect(
      buildSchedule({...buildSources(21), forecastAlertDates}),
    ).toMatchObject({
      groups: [],
      forecastAlertDates,
    });
  });

  it('is scheduled again for changed due hours', () => {
    const forecastAlertDates = {[`${id}/150`]: TODAY};

    expect(listDates({...buildSources(21, 200), forecastAlertDates})).toEqual([
      '2027-06-28',
    ]);
  });

  it('is not scheduled once the reminder is due by hours', () => {
    expect(listDates(buildSources(21, 105))).toEqual([]);
  });

  it('is not stored as scheduled while maintenance alerts are off', () => {
    const settings = {maintenance: false, documents: true};

    expect(
      buildSchedule({...buildSources(21), settings}).forecastAlertDates,
    ).toEqual({});
  });
});
