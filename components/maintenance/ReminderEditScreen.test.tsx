import {screen} from '@testing-library/react-native';
import {
  chooseDialogAction,
  chooseOption,
  fillDateField,
  fillTextField,
  pressButton,
} from '../../__tests__/support/interactions';
import {
  openMaintenanceForm,
  openReminder,
} from '../../__tests__/support/maintenance-interactions';
import {
  BOAT_ID,
  buildBoat,
  buildEngine,
  buildOtherBoat,
  buildReminder,
  ENGINE_ID,
} from '../../__tests__/support/record-builders';
import {renderApp} from '../../__tests__/support/render-app';
import {listStoredRecords} from '../../__tests__/support/stored-records';
import type {TestAccountOptions} from '../../__tests__/support/test-account';
import type {Reminder} from '../../models/records';

async function openNewReminder(records: TestAccountOptions['records'] = {}) {
  const services = await renderApp({
    records: {boat: [buildBoat()], engine: [buildEngine()], ...records},
  });
  await openMaintenanceForm(services, 'New reminder');
  await fillTextField('Title', 'Oil change');
  return services;
}

async function openExistingReminder(fields: Partial<Reminder> = {}) {
  const services = await renderApp({
    records: {
      boat: [buildBoat()],
      engine: [buildEngine()],
      reminder: [buildReminder(fields)],
    },
  });
  await openReminder('Oil change');
  return services;
}

it('saves an oil change from its two intervals alone', async () => {
  const services = await openNewReminder();
  await fillTextField('Every (months)', '12');
  await fillTextField('Every (hours)', '150');

  await pressButton('Save');

  expect(listStoredRecords(services, 'reminder')).toMatchObject([
    {
      boatId: BOAT_ID,
      engineId: ENGINE_ID,
      dueDate: '2028-06-14',
      dueHours: 250,
      repeatMonths: 12,
      repeatHours: 150,
      leadDays: 7,
    },
  ]);
});

it('updates the filled due date with each typed digit', async () => {
  await openNewReminder();

  await fillTextField('Every (months)', '1');
  await fillTextField('Every (months)', '12');

  expect(
    screen.getByRole('button', {name: 'Due date: 14 Jun 2028'}),
  ).toBeVisible();
});

it('keeps a chosen due date when the interval changes', async () => {
  await openNewReminder();
  await fillTextField('Every (months)', '6');
  await fillDateField('Due date', '2027-10-01');

  await fillTextField('Every (months)', '12');

  expect(
    screen.getByRole('button', {name: 'Due date: 1 Oct 2027'}),
  ).toBeVisible();
});

it('keeps a saved due date when its interval is removed', async () => {
  await openExistingReminder({dueDate: '2028-06-14', repeatMonths: 12});

  await fillTextField('Every (months)', '');

  expect(
    screen.getByRole('button', {name: 'Due date: 14 Jun 2028'}),
  ).toBeVisible();
});

it('fills the due hours once a boat with an engine is chosen', async () => {
  await openNewReminder({boat: [buildBoat(), buildOtherBoat()]});
  await fillTextField('Every (hours)', '150');

  await chooseOption('Sea Lark');

  expect(screen.getByLabelText('Due at (hours)')).toHaveDisplayValue('250');
});

it('chooses the only engine when hours are added to a reminder without one', async () => {
  await openExistingReminder();

  await fillTextField('Due at (hours)', '300');

  expect(
    screen.getByRole('button', {name: 'Engine: Yanmar 3YM30'}),
  ).toBeVisible();
});

it('offers to add an engine in place of the hours of a boat without one', async () => {
  await openNewReminder({engine: []});

  expect(screen.getByRole('button', {name: /^Add an engine/})).toBeVisible();
});

it('refuses a reminder without a due value', async () => {
  await openNewReminder();

  await pressButton('Save');

  expect(screen.getByText('Set a due date, due hours or both.')).toBeVisible();
});

it('clears that error when due hours are entered', async () => {
  await openNewReminder();
  await pressButton('Save');

  await fillTextField('Due at (hours)', '300');

  expect(screen.queryByText('Set a due date, due hours or both.')).toBeNull();
});

describe('after the meter was replaced at 900 h and reads 30', () => {
  const engine = buildEngine({
    hours: 930,
    meterReplacements: [{date: '2027-01-01', offsetHours: 900}],
  });

  it('fills the due hours as the new meter will show them', async () => {
    await openNewReminder({engine: [engine]});

    await fillTextField('Every (hours)', '20');

    expect(screen.getByLabelText('Due at (hours)')).toHaveDisplayValue('50');
  });

  it('stores 50 on the meter as 950 h, with 20 h left', async () => {
    const services = await openNewReminder({engine: [engine]});
    await fillTextField('Due at (hours)', '50');

    await pressButton('Save');

    expect(listStoredRecords(services, 'reminder')).toMatchObject([
      {dueHours: 950},
    ]);
    expect(screen.getByText('20 h left')).toBeVisible();
  });
});

it('asks before Mark done discards unsaved edits', async () => {
  const services = await openExistingReminder();
  await fillTextField('Title', 'Oil and filter');

  await pressButton('Mark done');

  expect(services.dialogs.getOpenDialog()?.title).toBe('Discard your changes?');
});

it('deletes the reminder after confirmation', async () => {
  const services = await openExistingReminder();

  await pressButton('Delete reminder');
  await chooseDialogAction(services, 'Delete');

  expect(listStoredRecords(services, 'reminder')).toEqual([]);
});
