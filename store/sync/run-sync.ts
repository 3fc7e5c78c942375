import {toIsoDateTime} from '../../models/dates';
import {overlayFields} from '../../models/record-changes';
import type {ApiSchemas} from '../../models/records';
import {accountSettingsReceived} from '../settings/settings-slice';
import {pullRecords} from './pull-records';
import {pushRecords} from './push-records';
import type {SyncContext} from './sync-context';
import {transferFinished} from './sync-slice';

const MAX_ROUND_COUNT = 5;

/** Pulls, then pushes, and repeats both after a conflict. */
async function exchangeRecords(context: SyncContext): Promise<void> {
  for (let round = 1; round <= MAX_ROUND_COUNT; round += 1) {
    await pullRecords(context);
    if ((await pushRecords(context)) === 'finished') {
      return;
    }
  }
  throw new Error(`Pushes still conflict after ${MAX_ROUND_COUNT} pulls`);
}

export async function syncRecords(context: SyncContext): Promise<void> {
  const {awaitWhileRunning, dispatch, flushStorage, getState, services} =
    context;
  const initialCursor = getState().sync.cursorRevision;
  await exchangeRecords(context);
  if (getState().sync.cursorRevision !== initialCursor) {
    dispatch(transferFinished(toIsoDateTime(services.clock.getNow())));
  }
  await awaitWhileRunning(flushStorage());
}

/** Sends the settings that were edited on this device and adopts the others. */
export async function syncAccountSettings({
  api,
  awaitWhileRunning,
  dispatch,
  getState,
}: SyncContext): Promise<void> {
  const {account, pendingFields} = getState().settings;
  const {fuelUnit, lengthUnit, currency} = await awaitWhileRunning(
    pendingFields.length > 0
      ? api.updateAccount(
          overlayFields<ApiSchemas['AccountUpdate']>(
            {},
            account,
            pendingFields,
          ),
        )
      : api.getAccount(),
  );
  dispatch(accountSettingsReceived({fuelUnit, lengthUnit, currency}));
}
