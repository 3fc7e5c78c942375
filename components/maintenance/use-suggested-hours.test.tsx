import {screen} from '@testing-library/react-native';
import {
  chooseOption,
  fillDateField,
  fillTextField,
  openPickerField,
  pressButton,
  pressControl,
} from '../../__tests__/support/interactions';
import {
  buildBoat,
  buildEngine,
  buildReading,
  buildReminder,
  ENGINE_ID,
} from '../../__tests__/support/record-builders';
import {renderApp} from '../../__tests__/support/render-app';
import {generateId} from '../../dev/fakes/generate-id';

beforeEach(() =>
  renderApp({
    records: {
      boat: [buildBoat()],
      engine: [
        buildEngine({position: 'Port', hours: 100, hoursDate: '2027-06-01'}),
        buildEngine({id: generateId(), position: 'Starboard', hours: 80}),
      ],
      engineHoursReading: [buildReading({date: '2027-06-10', hours: 140})],
      reminder: [
        buildReminder({engineId: ENGINE_ID, dueHours: 95, repeatHours: 150}),
      ],
    },
  }),
);

function getHoursField() {
  return screen.getByLabelText(/^Engine hours/);
}

async function chooseEngine(name: string) {
  await openPickerField('Engine');
  await chooseOption(name);
}

describe('Mark done', () => {
  beforeEach(() => pressButton(/^Done: Oil change/));

  it('takes the hours of an earlier service date', async () => {
    await fillDateField('Date', '2027-06-05');

    expect(getHoursField()).toHaveDisplayValue('100.0');
  });

  it('has no hours for a date before the first reading', async () => {
    await fillDateField('Date', '2027-05-01');

    expect(getHoursField()).toHaveDisplayValue('');
  });

  it('keeps typed hours when the date changes', async () => {
    await fillTextField(/^Engine hours/, '112');

    await fillDateField('Date', '2027-06-05');

    expect(getHoursField()).toHaveDisplayValue('112');
  });
});

describe('Log service with a ticked reminder', () => {
  beforeEach(async () => {
    await pressButton('Log service');
    await chooseEngine('Port');
    await pressControl('checkbox', 'Oil change');
  });

  it('takes the current hours of its engine', () => {
    expect(getHoursField()).toHaveDisplayValue('140.0');
  });

  it('does not carry those hours to another engine', async () => {
    await chooseEngine('Starboard');

    expect(getHoursField()).toHaveDisplayValue('');
  });
});
