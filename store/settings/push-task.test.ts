import {flushPromises} from '../../__tests__/support/flush-promises';
import {
  getOpenSession,
  openTestAccount,
} from '../../__tests__/support/test-account';
import {createFakeServices} from '../../dev/fakes';

async function launchWithPushToken({isOnline}: {isOnline: boolean}) {
  const services = createFakeServices();
  services.pushGateway.setToken('device-token');
  services.connectivity.setOnline(isOnline);
  const {sessionManager} = await openTestAccount({services});
  await flushPromises();
  return {services, api: getOpenSession(sessionManager).api};
}

it('sends the push token to the account at launch', async () => {
  const {api} = await launchWithPushToken({isOnline: true});

  expect((await api.getAccount()).pushToken).toBe('device-token');
});

it('sends the push token on reconnection after an offline launch', async () => {
  const {services, api} = await launchWithPushToken({isOnline: false});

  services.connectivity.setOnline(true);
  await flushPromises();

  expect((await api.getAccount()).pushToken).toBe('device-token');
});
