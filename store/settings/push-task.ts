import {isAnyOf} from '@reduxjs/toolkit';
import {isRequestError} from '../../services/api-errors';
import type {Unsubscribe} from '../../services/subscription';
import {
  authorizationChanged,
  connectivityChanged,
  foregroundEntered,
  selectCanReachServer,
} from '../device/device-slice';
import type {TaskContext} from '../store-types';

/** Sends the device's push token to the account, once a launch, when the server can be reached. */
export function startPushTask({
  api,
  getState,
  services,
  startListening,
}: TaskContext): Unsubscribe {
  const stopListening = startListening({
    matcher: isAnyOf(
      authorizationChanged,
      connectivityChanged,
      foregroundEntered,
    ),
    effect: registerDevice,
  });

  async function registerDevice(): Promise<void> {
    if (!selectCanReachServer(getState())) {
      return;
    }
    try {
      const pushToken = await services.pushGateway.register();
      if (pushToken !== null) {
        await api.updateAccount({pushToken});
      }
      stopListening();
    } catch (error) {
      if (!isRequestError(error)) {
        services.crashReports.recordError(error, 'push.register');
      }
    }
  }

  registerDevice();
  return stopListening;
}
