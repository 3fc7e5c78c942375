import type {Unsubscribe} from './subscription';

export interface LifecycleService {
  /** Calls `listener` when the app enters the foreground or the background. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Opens the app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}
