import {screen} from '@testing-library/react-native';
import {
  chooseOption,
  fillTextField,
  performAction,
  pressButton,
} from '../../__tests__/support/interactions';
import {
  buildBoat,
  buildDocument,
  buildEngine,
  buildOtherBoat,
  buildReading,
  buildReminder,
  ENGINE_ID,
} from '../../__tests__/support/record-builders';
import {
  launchApp,
  renderApp,
  terminateApp,
} from '../../__tests__/support/render-app';
import type {TestAccountOptions} from '../../__tests__/support/test-account';
import {createFakeServices, type FakeServices} from '../../dev/fakes';
import {LAUNCH_RECONCILIATION_DELAY_MS} from '../../store/notifications/notifications-task';

const TOMORROW = '2027-06-15';
const oilChange = buildReminder({dueDate: TOMORROW});
const anodes = buildReminder({title: 'Anodes', dueDate: TOMORROW});
const insurance = buildDocument({expiryDate: TOMORROW});
let services: FakeServices;

async function receiveNotification(records: TestAccountOptions['records']) {
  services = createFakeServices();
  services.notifications.setPermission(true);
  await renderApp({services, records: {boat: [buildBoat()], ...records}});
  await performAction(() =>
    services.clock.advanceBy(LAUNCH_RECONCILIATION_DELAY_MS),
  );
  await performAction(() =>
    services.clock.advanceTo(new Date(`${TOMORROW}T09:00`)),
  );
}

function pressNotification() {
  return performAction(() =>
    services.notifications.pressNotification(`alerts-${TOMORROW}`),
  );
}

it('opens the reminder of a single alert', async () => {
  await receiveNotification({reminder: [oilChange]});

  await pressNotification();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Oil change');
});

it('opens the document of an expiry alert', async () => {
  await receiveNotification({document: [insurance]});

  await pressNotification();

  expect(
    screen.getByRole('heading', {name: 'Hull and liability'}),
  ).toBeVisible();
});

it('opens Update hours for a forecast alert', async () => {
  await receiveNotification({
    engine: [buildEngine()],
    engineHoursReading: [buildReading({hours: 126})],
    reminder: [buildReminder({engineId: ENGINE_ID, dueHours: 142})],
  });

  await pressNotification();

  expect(screen.getByRole('heading', {name: 'Update hours'})).toBeVisible();
});

it('opens Upcoming for a reminder that has been done since', async () => {
  await receiveNotification({reminder: [oilChange]});
  await pressButton('Done: Oil change');
  await pressButton('Save');

  await pressNotification();

  expect(screen.getByRole('radio', {name: 'Upcoming'})).toBeChecked();
});

it('lists the reminders of a group although another boat was selected', async () => {
  await receiveNotification({
    boat: [buildBoat(), buildOtherBoat()],
    reminder: [oilChange, anodes],
  });
  await chooseOption('Kittiwake');

  await pressNotification();

  expect(screen.getByText('2 reminders · 2 due')).toBeVisible();
});

it('returns to Home for a group of a reminder and a document', async () => {
  await receiveNotification({reminder: [oilChange], document: [insurance]});
  await pressButton('Boats');

  await pressNotification();

  expect(screen.getByRole('heading', {name: 'Next due'})).toBeVisible();
});

it.each([
  ['Edit reminder', [oilChange]],
  ['Maintenance', [oilChange, anodes]],
])('opens %s from a cold start', async (heading, reminders) => {
  await receiveNotification({reminder: reminders});
  await terminateApp();
  await pressNotification();

  await launchApp(services);

  expect(screen.getByRole('heading', {name: heading})).toBeVisible();
});

describe('while a form is open', () => {
  async function pressNotificationAboveForm() {
    await pressButton('Log service');
    await fillTextField('Title', 'Water pump');
    await pressNotification();
  }

  it('keeps the form below the opened reminder', async () => {
    await receiveNotification({reminder: [oilChange]});
    await pressNotificationAboveForm();

    await pressButton('Cancel');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Water pump');
  });

  it('shows the list of a group once the form is saved', async () => {
    await receiveNotification({reminder: [oilChange, anodes]});
    await pressNotificationAboveForm();

    await pressButton('Save');

    expect(screen.getByRole('heading', {name: 'Maintenance'})).toBeVisible();
  });
});
