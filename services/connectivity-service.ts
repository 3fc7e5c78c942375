import type {Unsubscribe} from './subscription';

export interface ConnectivityService {
  /** Calls `listener` with the current state, then after each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
