import {buildReminder, TODAY} from '../../__tests__/support/record-builders';
import {createI18n} from '../../translations';
import {createFormatters} from '../formatters';
import {getReminderStatus} from './reminder-state';
import {
  formatDaysLeft,
  formatHoursLeft,
  formatRepeatInterval,
  formatStateDetail,
} from './reminder-text';

const formatters = createFormatters({
  formatTag: 'en-GB',
  uses24HourClock: true,
});
const {t} = createI18n('en', formatters);

it.each([
  [-400, '13 months over'],
  [-1, '1 day over'],
  [0, 'Due today'],
  [13, '13 days left'],
  [14, '2 weeks left'],
  [67, '2 months left'],
  [366, '12 months left'],
  [730, '2 years left'],
])('formats %d days left as "%s"', (daysLeft, expected) => {
  expect(formatDaysLeft(daysLeft, t)).toBe(expected);
});

it.each([
  [-12.4, '12.4 h over'],
  [0, 'Hours reached'],
  [1500, '1,500 h left'],
])('formats %d hours left as "%s"', (hoursLeft, expected) => {
  expect(formatHoursLeft(hoursLeft, t)).toBe(expected);
});

it.each([
  [12, 150, 'every 150\u00a0h or 12 months'],
  [1, null, 'every month'],
  [null, 100, 'every 100\u00a0h'],
  [null, null, null],
])(
  'formats %s months and %s hours as %j',
  (repeatMonths, repeatHours, expected) => {
    expect(formatRepeatInterval({repeatMonths, repeatHours}, t)).toBe(expected);
  },
);

it.each([
  ['2027-10-15', 87.6, 'by 12.4 h'],
  ['2027-06-11', 105, 'by 3 days'],
  ['2027-06-19', 500, 'in 5 days'],
  [TODAY, null, 'today'],
  ['2027-08-20', 500, '20 Aug'],
  [null, 500, 'in 400 h'],
])(
  'at 100 h, describes due %s or at %s h as "%s"',
  (dueDate, dueHours, expected) => {
    const status = getReminderStatus(
      buildReminder({dueDate, dueHours}),
      TODAY,
      100,
    );

    expect(formatStateDetail(status, TODAY, t, formatters)).toBe(expected);
  },
);
