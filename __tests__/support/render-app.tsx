import {render, screen} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {App} from '../../App';
import type {FakeServices} from '../../dev/fakes';
import {flushPendingWork} from './interactions';
import {createSignedInServices, type TestAccountOptions} from './test-account';

const PHONE_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, left: 0, right: 0, bottom: 34},
};

/** Launches the app on a phone in whatever state that phone is. */
export async function launchApp(services: FakeServices) {
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await flushPendingWork();
  return services;
}

/** Launches the app signed in, on Home. */
export async function renderApp(options?: TestAccountOptions) {
  return launchApp(await createSignedInServices(options));
}

export async function terminateApp() {
  screen.unmount();
  await flushPendingWork();
}

export async function relaunchApp(services: FakeServices) {
  await terminateApp();
  await launchApp(services);
}
