import {
  chooseDialogAction,
  fillTextField,
  performAction,
  pressButton,
} from '../../__tests__/support/interactions';
import {openService} from '../../__tests__/support/maintenance-interactions';
import {
  buildBoat,
  buildReminder,
} from '../../__tests__/support/record-builders';
import {renderApp} from '../../__tests__/support/render-app';
import {listStoredRecords} from '../../__tests__/support/stored-records';
import type {FakeServices} from '../../dev/fakes';
import {isReminderOpen} from '../../models/maintenance/reminder-state';

const oilChange = buildReminder({dueDate: '2027-10-15', repeatMonths: 12});
let services: FakeServices;

function listOpenReminders() {
  return listStoredRecords(services, 'reminder').filter(isReminderOpen);
}

describe('deleting a service with an expense and a reminder', () => {
  beforeEach(async () => {
    services = await renderApp({
      records: {boat: [buildBoat()], reminder: [oilChange]},
    });
    await pressButton(/^Done: Oil change/);
    await fillTextField('Cost', '240');
    await pressButton('Save');
    await openService('Oil change');
    await pressButton('Delete service');
  });

  it('reopens the reminder in place of its successor on request', async () => {
    await chooseDialogAction(services, 'Delete both');
    await chooseDialogAction(services, 'Reopen');

    expect(listOpenReminders()).toMatchObject([{id: oilChange.id}]);
  });

  it('keeps the successor when the reminder is left done', async () => {
    await chooseDialogAction(services, 'Delete both');
    await chooseDialogAction(services, 'Leave done');

    expect(listOpenReminders()).toMatchObject([{dueDate: '2028-10-15'}]);
  });

  it.each([
    ['Delete both', []],
    ['Keep the expense', [{amountCents: 24000, sourceType: 'manual'}]],
  ])('follows the answer "%s"', async (label, expectedExpenses) => {
    await chooseDialogAction(services, label);
    await chooseDialogAction(services, 'Leave done');

    expect(listStoredRecords(services, 'expense')).toMatchObject(
      expectedExpenses,
    );
  });

  it('deletes nothing when the second question is cancelled', async () => {
    await chooseDialogAction(services, 'Delete both');
    await performAction(() => services.dialogs.cancelDialog());

    expect(listStoredRecords(services, 'service')).toHaveLength(1);
  });
});

it('does not offer to reopen a reminder that has been done again since', async () => {
  services = await renderApp({
    records: {boat: [buildBoat()], reminder: [oilChange]},
  });
  for (const title of ['First change', 'Second change']) {
    await pressButton(/^Done: Oil change/);
    await fillTextField('Title', title);
    await pressButton('Save');
  }
  await openService('First change');

  await pressButton('Delete service');
  await chooseDialogAction(services, 'Delete');

  expect(services.dialogs.getOpenDialog()).toBeNull();
});
