import {screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {performAction, pressButton} from '../../__tests__/support/interactions';
import {
  BOAT_ID,
  buildBoat,
  buildExpense,
  buildService,
} from '../../__tests__/support/record-builders';
import {
  launchApp,
  relaunchApp,
  renderApp,
} from '../../__tests__/support/render-app';
import {listStoredRecords} from '../../__tests__/support/stored-records';
import {launchDevicePair} from '../../__tests__/support/sync-device';
import {attachReceipt} from '../../__tests__/support/sync-files';
import {TEST_EMAIL} from '../../__tests__/support/test-account';
import {createFakeServices, type FakeServices} from '../../dev/fakes';
import {createAccount} from '../../models/account';
import {ApiError} from '../../services/api-errors';
import {SessionStorage} from '../../store/session/session-storage';

const RESPONSE_DELAY_MS = 100;
const SERVER_FAILURE = new ApiError(503, 'unavailable');
const records = {boat: [buildBoat()]};

function createOfflineServices() {
  const services = createFakeServices();
  services.connectivity.setOnline(false);
  return services;
}

describe('the restore screen', () => {
  async function signInOnNewPhone(services = createFakeServices()) {
    const {token, user} = services.server.createSession(TEST_EMAIL);
    await new SessionStorage(services).activateAccount(
      createAccount(user, 0),
      token,
    );
    return services;
  }

  function receivePage({clock}: FakeServices) {
    return performAction(() => clock.advanceBy(RESPONSE_DELAY_MS));
  }

  async function restoreFirstOfTwoPages() {
    const expense = Array.from({length: 249}, () => buildExpense());
    const {server} = await launchDevicePair({...records, expense});
    server.setResponseDelay(RESPONSE_DELAY_MS);
    const services = await launchApp(
      await signInOnNewPhone(createFakeServices({server})),
    );
    await receivePage(services);
    return services;
  }

  it('says nothing of restoring or of a first boat before the first page', async () => {
    const services = await signInOnNewPhone();
    services.server.setResponseDelay(RESPONSE_DELAY_MS);

    await launchApp(services);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText(/Restoring|first boat/)).toBeNull();
  });

  it('lets a new account through to its first boat', async () => {
    await launchApp(await signInOnNewPhone());

    expect(
      screen.getByRole('button', {name: 'Add your first boat'}),
    ).toBeOnTheScreen();
  });

  it('shows the progress', async () => {
    await restoreFirstOfTwoPages();

    expect(screen.getByText('50%')).toBeOnTheScreen();
  });

  it('needs only the remaining page after a relaunch', async () => {
    const services = await restoreFirstOfTwoPages();

    await relaunchApp(services);
    await receivePage(services);

    expect(screen.getByRole('tab', {name: 'Home'})).toBeOnTheScreen();
    expect(listStoredRecords(services, 'expense')).toHaveLength(249);
  });

  it('finishes after Try again', async () => {
    const services = await signInOnNewPhone();
    services.server.setFailure(SERVER_FAILURE);
    await launchApp(services);
    services.server.setFailure(null);

    await pressButton('Try again');

    expect(screen.getByRole('tab', {name: 'Home'})).toBeOnTheScreen();
  });

  it('stays away once the user has chosen local data', async () => {
    const services = await launchApp(
      await signInOnNewPhone(createOfflineServices()),
    );

    await pressButton('Use what’s on this phone');
    await performAction(() => services.lifecycle.setForeground(false));
    await relaunchApp(services);

    expect(screen.getByRole('tab', {name: 'Home'})).toBeOnTheScreen();
  });

  it('does not offer a first boat with local data alone', async () => {
    await launchApp(await signInOnNewPhone(createOfflineServices()));

    await pressButton('Use what’s on this phone');

    expect(screen.getByText('Your records aren’t here yet')).toBeOnTheScreen();
    expect(screen.queryByText('Add your first boat')).toBeNull();
  });
});

describe('the backup screen', () => {
  async function openWithRejectedBoat() {
    const services = createFakeServices();
    services.server.setRejection(BOAT_ID, 'record_limit_reached');
    await renderApp({services, records});
    await pressButton('Backup status: Backup incomplete');
    return services;
  }

  it('says when everything was backed up', async () => {
    await renderApp({records});

    await pressButton('Backup status: Backed up');

    expect(screen.getByText('14 Jun 2027, 10:00')).toBeOnTheScreen();
  });

  it('counts the waiting changes while offline', async () => {
    await renderApp({services: createOfflineServices(), records});

    await pressButton('Backup status: Offline');

    expect(screen.getByText('1 change waiting')).toBeOnTheScreen();
  });

  it('says that the server cannot be reached', async () => {
    const services = createFakeServices();
    services.server.setFailure(SERVER_FAILURE);
    await renderApp({services, records});

    await pressButton(/^Backup status/);

    expect(screen.getByText('Can’t reach your backup')).toBeOnTheScreen();
  });

  it('offers to sign in after a 401', async () => {
    const services = await renderApp({records});
    await pressButton(/^Backup status/);
    services.server.revokeTokens(TEST_EMAIL);
    await pressButton('Back up now');
    await pressButton('Continue offline');

    await pressButton('Sign in');

    expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
  });

  it('names a refused record and the reason', async () => {
    await openWithRejectedBoat();

    expect(
      screen.getByRole('button', {name: /^Boat · Sea Lark/}),
    ).toHaveTextContent(/Your backup is full/);
  });

  it('opens a refused record', async () => {
    await openWithRejectedBoat();

    await pressButton(/^Boat · Sea Lark/);

    expect(screen.getByDisplayValue('Sea Lark')).toBeOnTheScreen();
  });

  it('sends a refused record again on Back up now', async () => {
    const {server} = await openWithRejectedBoat();
    server.setRejection(BOAT_ID, null);

    await pressButton('Back up now');

    expect(screen.getByRole('heading', {name: 'Backed up'})).toBeOnTheScreen();
  });

  it('names a refused file and the reason', async () => {
    const service = buildService();
    const {phone} = await launchDevicePair({...records, service: [service]});
    await attachReceipt(phone, service);
    await phone.sessionManager.closeSession();
    phone.services.fileTransfer.setFailure(new ApiError(413, 'quota_exceeded'));
    phone.services.connectivity.setOnline(true);
    await launchApp(phone.services);

    await pressButton(/^Backup status/);

    expect(
      screen.getByRole('button', {name: /^File · Invoice.pdf/}),
    ).toHaveTextContent(/no room for more files/);
  });
});

describe('pulling a list down', () => {
  function getRefreshControlProps() {
    return screen.UNSAFE_getAllByType(RefreshControl)[0]!.props;
  }

  it('shows the spinner until the sync ends', async () => {
    const {clock, server} = await renderApp({records});
    server.setResponseDelay(RESPONSE_DELAY_MS);

    await performAction(getRefreshControlProps().onRefresh);
    expect(getRefreshControlProps().refreshing).toBe(true);
    server.setResponseDelay(0);
    await performAction(() => clock.advanceBy(RESPONSE_DELAY_MS));

    expect(getRefreshControlProps().refreshing).toBe(false);
  });

  it('says so while offline', async () => {
    await renderApp({services: createOfflineServices(), records});

    await performAction(getRefreshControlProps().onRefresh);

    expect(screen.getByText(/^You’re offline\. Try again/)).toBeOnTheScreen();
  });
});
