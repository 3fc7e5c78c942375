import type {TaskContext} from '../store-types';

export interface SyncContext extends TaskContext {
  /** Rejects if the task stopped meanwhile, so that no step follows the closing of its store. */
  awaitWhileRunning<Result>(operation: Promise<Result>): Promise<Result>;
}
