import {screen} from '@testing-library/react-native';
import {
  HOURS_FIELD_LABEL,
  renderEngineEdit,
  renderUpdateHours,
} from '../../__tests__/support/engine-screens';
import {
  chooseDialogAction,
  fillDateField,
  fillTextField,
  pressButton,
} from '../../__tests__/support/interactions';
import {
  buildEngine,
  buildReminder,
  buildService,
  ENGINE_ID,
} from '../../__tests__/support/record-builders';
import {listStoredRecords} from '../../__tests__/support/stored-records';
import {generateId} from '../../dev/fakes/generate-id';

const NEW_METER_ENGINE = buildEngine({
  hours: 900,
  meterReplacements: [{date: '2027-06-05', offsetHours: 900}],
});

/** A service on 10 June, and the reminder that is due 100 h after it. */
function buildServiceWithSuccessor(engineHours: number) {
  return {
    service: [
      buildService({engineId: ENGINE_ID, date: '2027-06-10', engineHours}),
    ],
    reminder: [
      buildReminder({
        engineId: ENGINE_ID,
        dueHours: engineHours + 100,
        repeatHours: 100,
      }),
    ],
  };
}

describe('Update hours', () => {
  it('saves from Home in two taps', async () => {
    await renderUpdateHours();

    await fillTextField(HOURS_FIELD_LABEL, '112.5');
    await pressButton('Save');

    expect(screen.getByText('112.5 h')).toBeVisible();
  });

  it('focuses the field', async () => {
    await renderUpdateHours();

    expect(screen.getByLabelText(HOURS_FIELD_LABEL)).toHaveProp(
      'autoFocus',
      true,
    );
  });

  it('shows the previous reading', async () => {
    await renderUpdateHours();

    expect(
      screen.getByText('Previous reading: 100.0 h on 1 Jun'),
    ).toBeVisible();
  });

  it('warns about lower hours', async () => {
    await renderUpdateHours();

    await fillTextField(HOURS_FIELD_LABEL, '99.9');

    expect(
      screen.getByText('Hours lower than recorded (100.0 h)'),
    ).toBeVisible();
  });

  it('saves lower hours', async () => {
    const services = await renderUpdateHours();

    await fillTextField(HOURS_FIELD_LABEL, '99.9');
    await pressButton('Save');

    expect(listStoredRecords(services, 'engineHoursReading')).toMatchObject([
      {hours: 99.9},
    ]);
  });

  it.each([
    ['', 'Enter the hours on the meter.'],
    ['120.25', 'Use at most 1 decimal place.'],
    ['12o', 'Enter a number.'],
  ])('refuses "%s"', async (text, expectedError) => {
    await renderUpdateHours();

    await fillTextField(HOURS_FIELD_LABEL, text);
    await pressButton('Save');

    expect(screen.getByText(expectedError)).toBeVisible();
  });

  it('refuses a future date', async () => {
    await renderUpdateHours();

    await fillDateField('Date', '2027-06-15');
    await pressButton('Save');

    expect(screen.getByText('Choose today or an earlier date.')).toBeVisible();
  });

  it('saves no reading for an engine that is left blank', async () => {
    const starboardEngine = buildEngine({
      id: generateId(),
      position: 'Starboard',
    });
    const services = await renderUpdateHours({
      engine: [buildEngine({position: 'Port'}), starboardEngine],
    });

    await fillTextField('Engine hours · Starboard', '498.7');
    await pressButton('Save');

    expect(listStoredRecords(services, 'engineHoursReading')).toMatchObject([
      {engineId: starboardEngine.id, hours: 498.7},
    ]);
  });

  it('saves one reading when a failed write is retried', async () => {
    const services = await renderUpdateHours();
    await fillTextField(HOURS_FIELD_LABEL, '120');
    services.storage.setWriteFailure(true);
    await pressButton('Save');

    services.storage.setWriteFailure(false);
    await pressButton('Save');

    expect(listStoredRecords(services, 'engineHoursReading')).toHaveLength(1);
  });
});

describe('Meter replaced', () => {
  it("stores the old meter's hours as the offset", async () => {
    const services = await renderEngineEdit();

    await pressButton(/^Meter replaced/);
    await fillTextField('Old meter’s last reading', '900');
    await pressButton('Save');

    expect(listStoredRecords(services, 'engine')).toMatchObject([
      {meterReplacements: [{date: '2027-06-14', offsetHours: 900}]},
    ]);
  });

  it('adds the offset to a later reading', async () => {
    await renderUpdateHours({engine: [NEW_METER_ENGINE]});

    await fillTextField(HOURS_FIELD_LABEL, '30');
    await pressButton('Save');

    expect(screen.getByText('930.0 h')).toBeVisible();
  });

  it('counts a reminder down from lifetime hours', async () => {
    await renderUpdateHours({
      engine: [NEW_METER_ENGINE],
      reminder: [
        buildReminder({engineId: ENGINE_ID, dueDate: null, dueHours: 950}),
      ],
    });

    await fillTextField(HOURS_FIELD_LABEL, '30');
    await pressButton('Save');

    expect(screen.getByText(/in 20 h/)).toBeVisible();
  });

  it('converts due hours that were already counted from the new meter', async () => {
    const services = await renderEngineEdit({
      engine: [buildEngine({hours: 900})],
      ...buildServiceWithSuccessor(30),
    });

    await pressButton(/^Meter replaced/);
    await fillDateField('Replaced on', '2027-06-05');
    await pressButton('Save');

    expect(listStoredRecords(services, 'reminder')).toMatchObject([
      {dueHours: 1030},
    ]);
  });

  it('converts due hours back when it is undone', async () => {
    const services = await renderEngineEdit({
      engine: [NEW_METER_ENGINE],
      ...buildServiceWithSuccessor(930),
    });

    await pressButton('Undo');
    await chooseDialogAction(services, 'Undo');

    expect(listStoredRecords(services, 'reminder')).toMatchObject([
      {dueHours: 130},
    ]);
  });

  it('can be undone', async () => {
    const services = await renderEngineEdit({engine: [NEW_METER_ENGINE]});

    await pressButton('Undo');
    await chooseDialogAction(services, 'Undo');

    expect(listStoredRecords(services, 'engine')).toMatchObject([
      {meterReplacements: []},
    ]);
  });
});
