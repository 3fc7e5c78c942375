import {buildReminder, TODAY} from '../../__tests__/support/record-builders';
import type {Reminder} from '../records';
import {compareReminderStatuses, getReminderStatus} from './reminder-state';

describe('getReminderStatus', () => {
  it.each([
    ['2027-06-22', 7, 'upcoming'],
    ['2027-06-21', 7, 'due'],
    ['2027-06-14', 7, 'due'],
    ['2027-06-13', 7, 'overdue'],
    ['2027-06-15', 0, 'upcoming'],
    ['2027-06-14', 0, 'due'],
  ])(
    'on 14 June, due %s with %d lead days is %s',
    (dueDate, leadDays, expected) => {
      const reminder = buildReminder({dueDate, leadDays});

      expect(getReminderStatus(reminder, TODAY, null).state).toBe(expected);
    },
  );

  it.each([
    [100, 89.9, 'upcoming'],
    [100, 90, 'due'],
    [100, 99.6, 'due'],
    [100, 100, 'overdue'],
    [100, 170, 'overdue'],
    [256.1, 246.1, 'due'],
  ])(
    'due at %d h with the engine at %d h is %s',
    (dueHours, currentHours, expected) => {
      const reminder = buildReminder({dueDate: null, dueHours});

      expect(getReminderStatus(reminder, TODAY, currentHours).state).toBe(
        expected,
      );
    },
  );

  it('takes the state by hours when that is more urgent', () => {
    const reminder = buildReminder({dueDate: '2027-06-15', dueHours: 100});

    expect(getReminderStatus(reminder, TODAY, 110).state).toBe('overdue');
  });

  it('takes the state by date when that is more urgent', () => {
    const reminder = buildReminder({dueDate: '2027-06-01', dueHours: 100});

    expect(getReminderStatus(reminder, TODAY, 95).state).toBe('overdue');
  });

  it('is upcoming by hours while the engine is missing', () => {
    const reminder = buildReminder({dueDate: null, dueHours: 0});

    expect(getReminderStatus(reminder, TODAY, null).state).toBe('upcoming');
  });
});

describe('compareReminderStatuses, with the engine at 100 h', () => {
  function sortTitles(reminders: Partial<Reminder>[]) {
    return reminders
      .map(fields =>
        getReminderStatus(
          buildReminder({dueDate: null, ...fields}),
          TODAY,
          100,
        ),
      )
      .sort(compareReminderStatuses)
      .map(({reminder}) => reminder.title);
  }

  it('sorts a reminder that is overdue by hours as yesterday', () => {
    expect(
      sortTitles([
        {title: 'today', dueDate: TODAY},
        {title: 'hours', dueDate: '2028-01-01', dueHours: 50},
        {title: 'two days ago', dueDate: '2027-06-12'},
      ]),
    ).toEqual(['two days ago', 'hours', 'today']);
  });

  it('sorts a reminder that is due by hours as today', () => {
    expect(
      sortTitles([
        {title: 'tomorrow', dueDate: '2027-06-15'},
        {title: 'hours', dueHours: 105},
        {title: 'yesterday', dueDate: '2027-06-13'},
      ]),
    ).toEqual(['yesterday', 'hours', 'tomorrow']);
  });

  it('keeps a due date that is earlier than the hours imply', () => {
    expect(
      sortTitles([
        {title: 'June', dueDate: '2027-06-01'},
        {title: 'May', dueDate: '2027-05-01', dueHours: 50},
      ]),
    ).toEqual(['May', 'June']);
  });

  it('puts upcoming hours-only reminders last, by hours left', () => {
    expect(
      sortTitles([
        {title: '1000 h', dueHours: 1000},
        {title: '200 h', dueHours: 200},
        {title: 'dated', dueDate: '2035-01-01'},
      ]),
    ).toEqual(['dated', '200 h', '1000 h']);
  });
});
