import {toIsoDateTime} from '../../models/dates';
import {overlayFields} from '../../models/record-changes';
import type {ApiSchemas} from '../../models/records';
import {accountSettingsReceived} from '../settings/settings-slice';
import {listPendingRecords} from './pending-records';
import {pullRecords} from './pull-records';
import {pushRecords} from './push-records';
import type {SyncContext} from './sync-context';
import {transferFinished} from './sync-slice';

const MAX_STALLED_ROUND_COUNT = 5;

function countPendingRecords({getState}: SyncContext): number {
  return listPendingRecords(getState().records).length;
}

/** Pulls, then pushes, and repeats both after a conflict. */
async function exchangeRecords(context: SyncContext): Promise<void> {
  let stalledRoundCount = 0;
  while (stalledRoundCount < MAX_STALLED_ROUND_COUNT) {
    const pendingCount = countPendingRecords(context);
    await pullRecords(context);
    if ((await pushRecords(context)) === 'finished') {
      return;
    }
    if (countPendingRecords(context) >= pendingCount) {
      stalledRoundCount += 1;
    }
  }
  throw new Error(
    `Pushes conflicted without progress in ${MAX_STALLED_ROUND_COUNT} rounds`,
  );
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
