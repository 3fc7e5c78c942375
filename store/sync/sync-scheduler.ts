import {toIsoDateTime} from '../../models/dates';
import {getRetryDelayMs} from '../../models/sync/retry-delay';
import {isRequestError} from '../../services/api-errors';
import type {Unsubscribe} from '../../services/subscription';
import {
  selectCanReachServer,
  selectHasUnstoredChanges,
} from '../device/device-slice';
import type {TaskContext} from '../store-types';
import {syncAccountSettings, syncRecords} from './run-sync';
import {syncFailed, syncStarted, syncSucceeded} from './sync-activity-slice';
import type {SyncContext} from './sync-context';

/** Runs one sync at a time, and retries a failed one with backoff. */
export class SyncScheduler {
  private readonly context: SyncContext;
  private cancelTimer: Unsubscribe | undefined;
  private isRequested = false;
  private isAccountRequested = false;
  private isRunning = false;
  private isStopped = false;

  constructor(context: TaskContext) {
    this.context = {
      ...context,
      awaitWhileRunning: async operation => {
        const result = await operation;
        if (this.isStopped) {
          throw new Error('The sync task has stopped');
        }
        return result;
      },
    };
  }

  /** Syncs records and edited settings: now, or after the running sync. */
  requestSync(): void {
    this.isRequested = true;
    if (!this.isRunning) {
      this.runRequestedSyncs();
    }
  }

  /** Also fetches the account's settings. */
  requestFullSync(): void {
    this.isAccountRequested = true;
    this.requestSync();
  }

  /** Replaces any sync that is scheduled. */
  scheduleSync(delayMs: number): void {
    this.cancelTimer?.();
    this.cancelTimer = this.context.services.clock.startTimer(
      () => this.requestSync(),
      delayMs,
    );
  }

  stopSyncing(): void {
    this.isStopped = true;
    this.cancelTimer?.();
  }

  private async runRequestedSyncs(): Promise<void> {
    this.isRunning = true;
    while (
      this.isRequested &&
      !this.isStopped &&
      selectCanReachServer(this.context.getState())
    ) {
      this.isRequested = false;
      this.cancelTimer?.();
      await this.runSync().catch(error => this.handleFailure(error));
    }
    this.isRunning = false;
  }

  private async runSync(): Promise<void> {
    const {dispatch, getState, services} = this.context;
    dispatch(syncStarted());
    await syncRecords(this.context);
    if (
      this.isAccountRequested ||
      getState().settings.pendingFields.length > 0
    ) {
      this.isAccountRequested = false;
      await syncAccountSettings(this.context);
    }
    dispatch(syncSucceeded(toIsoDateTime(services.clock.getNow())));
  }

  private handleFailure(error: unknown): void {
    if (this.isStopped) {
      return;
    }
    const {dispatch, getState, services} = this.context;
    // The storage engine reports its own failures.
    if (!isRequestError(error) && !selectHasUnstoredChanges(getState())) {
      services.crashReports.recordError(error, 'sync');
    }
    dispatch(syncFailed());
    this.isAccountRequested = true;
    this.scheduleSync(
      getRetryDelayMs(getState().syncActivity.failureCount, Math.random()),
    );
  }
}
