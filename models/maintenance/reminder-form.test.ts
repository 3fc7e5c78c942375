import {
  BOAT_ID,
  buildReminder,
  ENGINE_ID,
} from '../../__tests__/support/record-builders';
import {createI18n} from '../../translations';
import {createFormatters} from '../formatters';
import {
  createReminderFormSchema,
  getReminderFormValues,
  type ReminderFormValues,
} from './reminder-form';

const formatters = createFormatters({
  formatTag: 'de-DE',
  uses24HourClock: true,
});
const context = {t: createI18n('en', formatters).t, formatTag: 'de-DE'};

function listErrors(overrides: Partial<ReminderFormValues>) {
  const {error} = createReminderFormSchema(context, 0).safeParse({
    title: 'Oil change',
    boatId: BOAT_ID,
    engineId: ENGINE_ID,
    repeatMonths: '',
    dueDate: '2027-09-01',
    repeatHours: '',
    dueHours: '',
    leadDays: '7',
    ...overrides,
  });
  return error?.issues.map(({path, message}) => `${path.join()}: ${message}`);
}

it.each([
  [{dueDate: null}, 'dueDate: Set a due date, due hours or both.'],
  [
    {dueDate: null, dueHours: '250', repeatMonths: '12'},
    'dueDate: Choose the date on which it is next due.',
  ],
  [{repeatHours: '150'}, 'dueHours: Enter the hours at which it is next due.'],
  [
    {dueHours: '250', engineId: null},
    'dueHours: Choose an engine to count hours on.',
  ],
  [{dueHours: '-5'}, 'dueHours: Enter 0 or more.'],
  [{dueHours: '250', repeatHours: '0'}, 'repeatHours: Enter 1 or more.'],
  [{repeatMonths: '1,5'}, 'repeatMonths: Enter a whole number.'],
  [{leadDays: '61'}, 'leadDays: Enter 60 or less.'],
  [{leadDays: ''}, 'leadDays: Enter the number of days, or 0.'],
])('refuses %j', (overrides, expectedError) => {
  expect(listErrors(overrides)).toEqual([expectedError]);
});

it('reports a missing title and a missing due value together', () => {
  expect(listErrors({title: ' ', dueDate: null})).toEqual([
    'title: Enter a title.',
    'dueDate: Set a due date, due hours or both.',
  ]);
});

it.each([
  [1250, 0],
  [950.5, 900],
  [880, 900],
  [150, -400],
])(
  'keeps unedited due hours of %d with a meter offset of %d',
  (dueHours, meterOffset) => {
    const reminder = buildReminder({engineId: ENGINE_ID, dueHours});
    const values = getReminderFormValues(reminder, meterOffset, formatters);

    expect(
      createReminderFormSchema(context, meterOffset).parse(values).dueHours,
    ).toBe(dueHours);
  },
);
