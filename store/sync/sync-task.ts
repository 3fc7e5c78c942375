import {isAnyOf} from '@reduxjs/toolkit';
import type {ServerEvent} from '../../services/event-socket-service';
import type {Unsubscribe} from '../../services/subscription';
import {
  authorizationChanged,
  backgroundEntered,
  connectivityChanged,
  foregroundEntered,
  selectCanReachServer,
  selectIsForeground,
  storageWriteRecovered,
} from '../device/device-slice';
import {changesCommitted} from '../records/commit-changes';
import {accountSettingsEdited} from '../settings/settings-slice';
import type {TaskContext} from '../store-types';
import {openEventConnection} from './event-connection';
import {syncRequested} from './sync-activity-slice';
import {SyncScheduler} from './sync-scheduler';
import {selectWaitingChangeCount} from './sync-selectors';

/** Lets a form close first, and joins changes that follow each other. */
export const SYNC_DELAY_MS = 1000;

/** Decides when to sync, and holds the event socket open while the app is in the foreground. */
export function startSyncTask(context: TaskContext): Unsubscribe {
  const {getState, startListening} = context;
  const scheduler = new SyncScheduler(context);
  let closeConnection: Unsubscribe | undefined;

  function handleEvent({type, revision = Infinity}: ServerEvent): void {
    if (type !== 'records.changed') {
      // After `account.deleted`, the request's 401 erases the account's data.
      scheduler.requestFullSync();
    } else if (revision !== getState().sync.cursorRevision) {
      scheduler.requestSync();
    }
  }

  function updateConnection(): void {
    if (selectCanReachServer(getState()) && selectIsForeground(getState())) {
      closeConnection ??= openEventConnection(context, {
        // Events before this moment were missed.
        onOpen: () => scheduler.requestFullSync(),
        onEvent: handleEvent,
      });
    } else {
      closeConnection?.();
      closeConnection = undefined;
    }
  }

  function resumeSync(): void {
    updateConnection();
    scheduler.requestFullSync();
  }

  startListening({
    matcher: isAnyOf(
      changesCommitted,
      accountSettingsEdited,
      storageWriteRecovered,
    ),
    effect: () => scheduler.scheduleSync(SYNC_DELAY_MS),
  });
  startListening({
    matcher: isAnyOf(
      authorizationChanged,
      connectivityChanged,
      foregroundEntered,
      syncRequested,
    ),
    effect: resumeSync,
  });
  startListening({
    actionCreator: backgroundEntered,
    effect() {
      updateConnection();
      // Timers do not run while the app is suspended.
      if (selectWaitingChangeCount(getState()) > 0) {
        scheduler.requestSync();
      }
    },
  });
  resumeSync();

  return () => {
    scheduler.stopSyncing();
    closeConnection?.();
  };
}
