import {screen} from '@testing-library/react-native';
import {
  chooseDialogAction,
  chooseOption,
  fillTextField,
  openPickerField,
  performAction,
  pressButton,
  pressControl,
} from '../../__tests__/support/interactions';
import {
  buildBoat,
  buildReminder,
} from '../../__tests__/support/record-builders';
import {relaunchApp, renderApp} from '../../__tests__/support/render-app';
import {TEST_EMAIL} from '../../__tests__/support/test-account';
import {createFakeServices} from '../../dev/fakes';
import {LAUNCH_RECONCILIATION_DELAY_MS} from '../../store/notifications/notifications-task';

async function openSettings({isOnline = true} = {}) {
  const services = createFakeServices();
  services.connectivity.setOnline(isOnline);
  services.notifications.setPermission(true);
  await renderApp({
    services,
    records: {boat: [buildBoat()], reminder: [buildReminder()]},
  });
  await performAction(() =>
    services.clock.advanceBy(LAUNCH_RECONCILIATION_DELAY_MS),
  );
  await pressButton('Settings');
  return services;
}

it('shows the app version', async () => {
  await openSettings();

  expect(screen.getByText('Hullkeep 1.0.0')).toBeVisible();
});

it('keeps a unit chosen offline through a relaunch', async () => {
  const services = await openSettings({isOnline: false});
  await chooseOption('US gallons');

  await performAction(() => services.lifecycle.setForeground(false));
  await relaunchApp(services);
  await pressButton('Settings');

  expect(screen.getByRole('radio', {name: 'US gallons'})).toBeChecked();
});

it('sends a currency chosen offline to the server on reconnection', async () => {
  const services = await openSettings({isOnline: false});
  await openPickerField('Default currency');
  await fillTextField('Search currencies', 'danish');
  await chooseOption(/DKK/);

  await performAction(() => services.connectivity.setOnline(true));

  expect(services.server.createSession(TEST_EMAIL).user.currency).toBe('DKK');
});

it('cancels reminder alerts when their toggle is turned off', async () => {
  const services = await openSettings();
  expect(services.notifications.listScheduled()).toHaveLength(2);

  await pressControl('switch', 'Maintenance reminders');

  expect(services.notifications.listScheduled()).toEqual([]);
});

describe('Sign out', () => {
  it('warns about changes that are not backed up', async () => {
    const services = await openSettings({isOnline: false});

    await pressButton('Sign out');

    expect(services.dialogs.getOpenDialog()?.message).toMatch(
      /^Some changes aren’t backed up yet/,
    );
  });

  it('cancels the alerts', async () => {
    const services = await openSettings();
    await pressButton('Sign out');

    await chooseDialogAction(services, 'Sign out');

    expect(services.notifications.listScheduled()).toEqual([]);
  });
});

describe('Delete account', () => {
  it('ends on Sign-in with a confirmation', async () => {
    const services = await openSettings();
    await pressButton('Delete account');

    await chooseDialogAction(services, 'Delete account');

    expect(
      screen.getByRole('heading', {name: 'Account deleted'}),
    ).toBeVisible();
  });

  it('asks for a connection while offline', async () => {
    const services = await openSettings({isOnline: false});
    await pressButton('Delete account');

    await chooseDialogAction(services, 'Delete account');

    expect(
      screen.getByText(/^Deleting your account needs a connection/),
    ).toBeOnTheScreen();
  });
});
