import {screen} from '@testing-library/react-native';
import {
  chooseDialogAction,
  pressButton,
} from '../../__tests__/support/interactions';
import {buildBoat} from '../../__tests__/support/record-builders';
import {
  launchApp,
  renderApp,
  terminateApp,
} from '../../__tests__/support/render-app';
import {TEST_NAMESPACE} from '../../__tests__/support/stored-records';
import {createSignedInServices} from '../../__tests__/support/test-account';

const records = {boat: [buildBoat()]};

describe('unreadable storage', () => {
  async function restoreDamagedPhone() {
    const services = await renderApp({records});
    await terminateApp();
    await services.openStorage(TEST_NAMESPACE).setMany({root: '{"damaged'});
    await launchApp(services);
    await pressButton('Restore from backup');
    await chooseDialogAction(services, 'Restore');
    return services;
  }

  it('opens the records when a retry succeeds', async () => {
    const services = await createSignedInServices({records});
    services.storage.setReadFailure(true);
    await launchApp(services);
    services.storage.setReadFailure(false);

    await pressButton('Try again');

    expect(screen.getByRole('radio', {name: 'Sea Lark'})).toBeVisible();
  });

  it('restores the records from the backup', async () => {
    await restoreDamagedPhone();

    expect(await screen.findByRole('radio', {name: 'Sea Lark'})).toBeVisible();
  });

  it('keeps the damaged bytes after a restore', async () => {
    const services = await restoreDamagedPhone();

    expect(services.storage.getSnapshot()[TEST_NAMESPACE].root).toBe(
      '{"damaged',
    );
  });
});

describe('a rendering error', () => {
  async function openFailingScreen() {
    const services = await createSignedInServices({records});
    services.views.DateTimePicker = () => {
      throw new Error('DateTimePicker failed to render');
    };
    await launchApp(services);
    await pressButton('Add expense');
    return services;
  }

  // React logs every error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.mocked(console.error).mockRestore());

  it('is reported', async () => {
    const services = await openFailingScreen();

    expect(services.crashReports.listReports()).toMatchObject([
      {operation: 'render'},
    ]);
  });

  it('leads back to Home', async () => {
    await openFailingScreen();

    await pressButton('Back to Home');

    expect(screen.getByRole('radio', {name: 'Sea Lark'})).toBeVisible();
  });
});
