import {fireEvent, screen} from '@testing-library/react-native';
import {
  fillTextField,
  performAction,
  pressButton,
} from '../../__tests__/support/interactions';
import {buildBoat} from '../../__tests__/support/record-builders';
import {launchApp, renderApp} from '../../__tests__/support/render-app';
import {TEST_EMAIL} from '../../__tests__/support/test-account';
import {createFakeServices, type FakeServices} from '../../dev/fakes';
import {ApiError} from '../../services/api-errors';

const UNREACHABLE_MESSAGE =
  'Hullkeep can’t be reached. Check your connection and try again.';

async function requestCode(
  services = createFakeServices(),
  emailText = TEST_EMAIL,
) {
  await launchApp(services);
  await fillTextField('E-mail address', emailText);
  await pressButton('Send code');
  return {services, code: services.server.getLoginCode(TEST_EMAIL)};
}

function fillCell(cellIndex: number, text: string) {
  const cell = screen.getAllByLabelText('Sign-in code')[cellIndex];
  return performAction(() => {
    fireEvent(cell, 'change', {nativeEvent: {text}});
    fireEvent.changeText(cell, text);
  });
}

function listRequestsTo(services: FakeServices, route: string) {
  return services.server
    .listRequests()
    .filter(request => request.route === route);
}

function findHome() {
  return screen.findByRole('button', {name: 'Add your first boat'});
}

describe('the address', () => {
  it('is trimmed and lower-cased', async () => {
    await requestCode(createFakeServices(), ' Skipper@Example.com ');

    expect(screen.getByText('skipper@example.com')).toBeVisible();
  });

  it('gets an inline error when it is incomplete', async () => {
    await requestCode(createFakeServices(), 'skipper@example');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter an e-mail address such as you@example.com.',
    );
  });

  it('gets a retry message after 10 s without a response', async () => {
    const services = createFakeServices();
    services.server.setResponseDelay(60_000);
    await requestCode(services);

    await performAction(() => services.clock.advanceBy(10_000));

    expect(screen.getByRole('alert')).toHaveTextContent(UNREACHABLE_MESSAGE);
  });

  it('gets an explanation when it is rate limited', async () => {
    const services = createFakeServices();
    services.server.setFailure(new ApiError(429, 'rate_limited'));

    await requestCode(services);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Too many attempts/);
  });
});

describe('the code', () => {
  it('signs in after the sixth typed digit', async () => {
    const {code} = await requestCode();

    for (const [cellIndex, digit] of [...code].entries()) {
      await fillCell(cellIndex, digit);
    }

    expect(await findHome()).toBeVisible();
  });

  it('is verified once when it is autofilled into one cell', async () => {
    const {services, code} = await requestCode();

    await fillCell(0, code);

    expect(listRequestsTo(services, 'POST /auth/verify')).toHaveLength(1);
  });

  it('signs in when it is pasted with spaces', async () => {
    const {code} = await requestCode();

    await fillCell(0, `${code.slice(0, 3)} ${code.slice(3)}\n`);

    expect(await findHome()).toBeVisible();
  });

  it('replaces typed digits when it is pasted', async () => {
    const {code} = await requestCode();
    await fillCell(0, '7');

    await fillCell(1, code);

    expect(await findHome()).toBeVisible();
  });

  it('gets an inline error when it is wrong', async () => {
    const {code} = await requestCode();

    await fillCell(0, code === '000000' ? '111111' : '000000');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^That code is wrong or has expired/,
    );
  });

  it('can be sent again after a lost connection without retyping', async () => {
    const {services, code} = await requestCode();
    services.connectivity.setOnline(false);
    await fillCell(0, code);
    services.connectivity.setOnline(true);

    await pressButton('Try again');

    expect(await findHome()).toBeVisible();
  });

  it('shows the time until a new one can be requested', async () => {
    const {services} = await requestCode();

    await performAction(() => services.clock.advanceBy(1000));

    expect(screen.getByText('Send a new code in 0:44')).toBeVisible();
  });

  it('can be requested again after the countdown', async () => {
    const {services} = await requestCode();
    for (let second = 0; second < 45; second += 1) {
      await performAction(() => services.clock.advanceBy(1000));
    }

    await pressButton('Send a new code');

    expect(listRequestsTo(services, 'POST /auth/request')).toHaveLength(2);
  });

  it("gives a new account the region's units and currency", async () => {
    const {services, code} = await requestCode(
      createFakeServices({locale: {countryCode: 'US', currency: 'USD'}}),
    );

    await fillCell(0, code);

    expect(services.server.createSession(TEST_EMAIL).user).toMatchObject({
      fuelUnit: 'gal',
      lengthUnit: 'ft',
      currency: 'USD',
    });
  });
});

describe('when the sign-in cannot be stored', () => {
  async function signInWithFailedWrite() {
    const {services, code} = await requestCode();
    services.storage.setWriteFailure(true);
    // Without a delay, React would not render the states in between.
    services.storage.setWriteDelay(50);
    await fillCell(0, code);
    await performAction(() => services.clock.advanceBy(50));
    services.storage.setWriteFailure(false);
    services.storage.setWriteDelay(0);
  }

  it('says so', async () => {
    await signInWithFailedWrite();

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^Couldn’t save the sign-in/,
    );
  });

  it('signs in on a retry, although the code is used', async () => {
    await signInWithFailedWrite();

    await pressButton('Try again');

    expect(await findHome()).toBeVisible();
  });
});

describe('after a 401', () => {
  function refuseTokenRenewal(services: FakeServices) {
    services.server.revokeTokens(TEST_EMAIL);
    return performAction(() => {
      services.lifecycle.setForeground(false);
      services.clock.advanceTo(new Date('2027-08-01T10:00'));
      services.lifecycle.setForeground(true);
    });
  }

  it('shows the records after "Continue offline"', async () => {
    await refuseTokenRenewal(await renderApp({records: {boat: [buildBoat()]}}));

    await pressButton('Continue offline');

    expect(screen.getByRole('radio', {name: 'Sea Lark'})).toBeVisible();
  });

  it("says when another account's sign-in cannot be stored", async () => {
    const services = await renderApp();
    await refuseTokenRenewal(services);
    await fillTextField('E-mail address', 'mate@example.com');
    await pressButton('Send code');
    services.storage.setWriteFailure(true);
    services.storage.setWriteDelay(50);

    await fillCell(0, services.server.getLoginCode('mate@example.com'));
    await performAction(() => services.clock.advanceBy(50));

    expect(screen.getByText(/^Couldn’t save the sign-in/)).toBeOnTheScreen();
  });

  it("keeps an open form's input through a new sign-in", async () => {
    const services = await renderApp();
    await pressButton('Add your first boat');
    await fillTextField('Name', 'Sea Lark');
    await refuseTokenRenewal(services);

    await pressButton('Send code');
    await fillCell(0, services.server.getLoginCode(TEST_EMAIL));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sea Lark');
  });
});
