import {screen} from '@testing-library/react-native';
import {
  HOURS_FIELD_LABEL,
  renderEngineEdit,
  renderNewEngine,
} from '../../__tests__/support/engine-screens';
import {
  chooseDialogAction,
  chooseOption,
  fillTextField,
  pressButton,
} from '../../__tests__/support/interactions';
import {
  buildEngine,
  buildReading,
  buildReminder,
  buildService,
  buildTrip,
  ENGINE_ID,
} from '../../__tests__/support/record-builders';
import {listStoredRecords} from '../../__tests__/support/stored-records';

describe('Engine edit', () => {
  it('adds an engine', async () => {
    await renderNewEngine({engine: []});

    await fillTextField('Make', 'Yamaha');
    await fillTextField('Power (hp)', '9,9');
    await chooseOption('Petrol');
    await fillTextField('Engine hours', '1,262.4');
    await pressButton('Save');

    expect(screen.getByRole('button', {name: /^Yamaha/})).toHaveTextContent(
      /Petrol · 9.9 hp.*1,262.4 h/,
    );
  });

  it('asks for a position when a twin would have the same name', async () => {
    await renderNewEngine();

    await pressButton('Save');

    expect(
      screen.getByText(/^Give each engine its own position/),
    ).toBeVisible();
  });

  it('changes only the edited field', async () => {
    const engine = buildEngine({hours: 1262.4, horsepower: 1200});
    const services = await renderEngineEdit({engine: [engine]});

    await fillTextField('Serial number', 'E12345');
    await pressButton('Save');

    expect(listStoredRecords(services, 'engine')).toMatchObject([
      {...engine, serialNo: 'E12345'},
    ]);
  });

  it('names the hours-only reminders before a deletion', async () => {
    const services = await renderEngineEdit({
      reminder: [
        buildReminder({
          title: 'Valve clearance',
          engineId: ENGINE_ID,
          dueDate: null,
          dueHours: 500,
        }),
        buildReminder({
          title: 'Oil change',
          engineId: ENGINE_ID,
          dueHours: 250,
        }),
      ],
    });

    await pressButton('Delete engine');

    expect(services.dialogs.getOpenDialog()?.message).toMatch(
      /is deleted too:\nValve clearance$/,
    );
  });

  it('deletes the engine without its services', async () => {
    const services = await renderEngineEdit({
      service: [buildService({engineId: ENGINE_ID, engineHours: 120})],
    });

    await pressButton('Delete engine');
    await chooseDialogAction(services, 'Delete');

    expect(listStoredRecords(services, 'engine')).toEqual([]);
    expect(listStoredRecords(services, 'service')).toMatchObject([
      {engineHours: 120},
    ]);
  });
});

describe('readings', () => {
  const typo = buildReading({hours: 1250});

  it("corrects the engine's hours with a reading", async () => {
    await renderEngineEdit({engineHoursReading: [typo]});

    await pressButton(/^14 Jun 2027/);
    await fillTextField(HOURS_FIELD_LABEL, '125');
    await pressButton('Save');
    await pressButton('Cancel');

    expect(screen.getByText('125.0 h')).toBeVisible();
  });

  it('keeps a corrected first reading when Engine edit is saved afterwards', async () => {
    const services = await renderEngineEdit();

    await pressButton(/^1 Jun 2027/);
    await fillTextField(HOURS_FIELD_LABEL, '10');
    await pressButton('Save');
    await pressButton('Save');

    expect(listStoredRecords(services, 'engine')).toMatchObject([{hours: 10}]);
  });

  it('deletes a reading', async () => {
    const services = await renderEngineEdit({engineHoursReading: [typo]});

    await pressButton(/^14 Jun 2027/);
    await pressButton('Delete reading');
    await chooseDialogAction(services, 'Delete');

    expect(listStoredRecords(services, 'engineHoursReading')).toEqual([]);
  });

  it('opens the trip that holds a reading', async () => {
    await renderEngineEdit({
      trip: [
        buildTrip({
          toName: 'Marstal',
          engineHours: [{engineId: ENGINE_ID, hours: 104}],
        }),
      ],
    });

    await pressButton(/^11 Jun 2027/);

    expect(screen.getByDisplayValue('Marstal')).toBeVisible();
  });

  it('points out a highest reading that is not the latest', async () => {
    await renderEngineEdit({
      engineHoursReading: [buildReading({date: '2027-03-01', hours: 950})],
    });

    expect(screen.getByText(/but a later one is lower/)).toBeVisible();
  });

  it('renders only the visible part of 2,000 readings', async () => {
    await renderEngineEdit({
      engineHoursReading: Array.from({length: 1999}, (_, index) =>
        buildReading({hours: 101 + index}),
      ),
    });

    await pressButton('Show all 2,000 readings');

    expect(screen.getAllByText('Meter reading').length).toBeLessThan(100);
  });
});
