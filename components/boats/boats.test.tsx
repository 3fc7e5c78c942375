import {screen} from '@testing-library/react-native';
import {openBoatDetail} from '../../__tests__/support/boat-interactions';
import {
  chooseDialogAction,
  fillTextField,
  openTab,
  performAction,
  pressButton,
} from '../../__tests__/support/interactions';
import {
  buildBoat,
  buildExpense,
  buildOtherBoat,
  buildReminder,
} from '../../__tests__/support/record-builders';
import {renderApp} from '../../__tests__/support/render-app';
import {listStoredRecords} from '../../__tests__/support/stored-records';
import type {TestAccountOptions} from '../../__tests__/support/test-account';

const ARCHIVED_AT = '2027-06-01T12:00:00+00:00';

async function renderBoatList(records: TestAccountOptions['records']) {
  await renderApp({
    records: {boat: [buildBoat(), buildOtherBoat()], ...records},
  });
  await pressButton('Boats');
}

async function renderBoatDetail({records, settings}: TestAccountOptions = {}) {
  const services = await renderApp({
    records: {boat: [buildBoat()], ...records},
    settings,
  });
  await openBoatDetail();
  return services;
}

describe('Boat list', () => {
  it("shows a boat's model, spend and counts on its card", async () => {
    await renderBoatList({
      boat: [buildBoat({make: 'Hallberg-Rassy', model: '342'})],
      reminder: [buildReminder({dueDate: '2027-06-01'})],
      expense: [buildExpense({amountCents: 5000})],
    });

    expect(screen.getByRole('button', {name: /^Sea Lark/})).toHaveTextContent(
      /Hallberg-Rassy 342.*€50.00 this year.*1 overdue/,
    );
  });

  it('shows totals below the cards', async () => {
    await renderBoatList({reminder: [buildReminder({dueDate: '2027-06-01'})]});

    expect(screen.getByText('2 boats · 1 overdue')).toBeOnTheScreen();
  });

  it('filters by home port', async () => {
    await renderBoatList({
      boat: [buildBoat({homePort: 'Sønderborg'}), buildOtherBoat()],
    });

    await fillTextField('Search boats', 'sonderborg');

    expect(screen.getByText('Sea Lark')).toBeOnTheScreen();
    expect(screen.queryByText('Kittiwake')).toBeNull();
  });

  it('says when nothing matches the search', async () => {
    await renderBoatList({});

    await fillTextField('Search boats', 'Nautilus');

    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  });

  it('opens from another tab when every boat is archived', async () => {
    await renderApp({records: {boat: [buildBoat({archivedAt: ARCHIVED_AT})]}});
    await openTab('Maintenance');

    await pressButton('Show archived boats');

    expect(screen.getByRole('heading', {name: 'Boats'})).toBeVisible();
  });

  it('groups archived boats under a heading', async () => {
    await renderBoatList({
      boat: [buildBoat(), buildOtherBoat({archivedAt: ARCHIVED_AT})],
    });

    expect(screen.getByRole('heading', {name: 'Archived'})).toBeOnTheScreen();
  });
});

describe('Boat detail', () => {
  it('shows the length in the unit from Settings', async () => {
    await renderBoatDetail({
      records: {boat: [buildBoat({lengthM: 10.3})]},
      settings: {lengthUnit: 'ft'},
    });

    expect(screen.getByText('33.79 ft')).toBeVisible();
  });

  it('promotes the starter schedule while the boat has no reminders', async () => {
    await renderBoatDetail();

    expect(screen.getByText('No reminders yet')).toBeVisible();
  });

  it('offers to copy reminders when there is another boat', async () => {
    await renderBoatDetail({
      records: {
        boat: [buildBoat(), buildOtherBoat()],
        reminder: [buildReminder()],
      },
    });

    expect(screen.getByText('Copy reminders')).toBeVisible();
  });

  it('does not offer to copy reminders to an archived boat', async () => {
    await renderBoatDetail({
      records: {
        boat: [buildBoat(), buildOtherBoat({archivedAt: ARCHIVED_AT})],
        reminder: [buildReminder()],
      },
    });

    expect(screen.queryByText('Copy reminders')).toBeNull();
  });

  it('archives from the delete confirmation', async () => {
    const services = await renderBoatDetail();

    await pressButton('Delete boat');
    await chooseDialogAction(services, 'Archive instead');

    expect(screen.getByText(/^Archived on 14 Jun 2027/)).toBeVisible();
  });

  it('keeps the boat when the deletion is cancelled', async () => {
    const services = await renderBoatDetail();

    await pressButton('Delete boat');
    await performAction(() => services.dialogs.cancelDialog());

    expect(listStoredRecords(services, 'boat')).toMatchObject([
      {archivedAt: null},
    ]);
  });

  it("schedules a restored boat's alerts", async () => {
    const services = await renderBoatDetail({
      records: {
        boat: [buildBoat({archivedAt: ARCHIVED_AT})],
        reminder: [buildReminder()],
      },
    });

    await pressButton(/^Restore boat/);

    expect(services.notifications.listScheduled()).toHaveLength(2);
  });

  it('does not report success when the write fails', async () => {
    const services = await renderBoatDetail();
    services.storage.setWriteFailure(true);

    await pressButton(/^Archive boat/);

    expect(screen.getByRole('button', {name: 'Try again'})).toBeVisible();
    expect(screen.queryByText('Sea Lark archived')).toBeNull();
  });
});

describe('Boat edit', () => {
  it('returns to Boat detail with the change', async () => {
    await renderBoatDetail();

    await pressButton('Edit');
    await fillTextField('Home port', 'Kiel');
    await pressButton('Save');

    expect(screen.getByText('Kiel')).toBeVisible();
  });

  it.each([
    ['Name', ' ', 'Enter the boat’s name.'],
    ['Year', '09', 'Enter a year such as 2009.'],
  ])('refuses %s "%s"', async (label, text, expectedError) => {
    await renderApp();

    await pressButton('Add your first boat');
    await fillTextField(label, text);
    await pressButton('Save');

    expect(screen.getByText(expectedError)).toBeVisible();
  });

  it('does not round a length that was not edited', async () => {
    const services = await renderBoatDetail({
      records: {boat: [buildBoat({lengthM: 10.3})]},
      settings: {lengthUnit: 'ft'},
    });

    await pressButton('Edit');
    await fillTextField('Name', 'Skylark');
    await pressButton('Save');

    expect(listStoredRecords(services, 'boat')).toMatchObject([
      {name: 'Skylark', lengthM: 10.3},
    ]);
  });
});
