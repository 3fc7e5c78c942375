import type {Unsubscribe} from './subscription';

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  data: NotificationData;
}

export interface NotificationService {
  /** Creates or renames the Android channel. Call it before scheduling or displaying. */
  createChannel(displayName: string): Promise<void>;
  /** False also before the first request and while the Android channel is blocked. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Replaces a pending notification with the same ID. Rejects a past `deliveryTime`. */
  scheduleNotification(
    notification: LocalNotification,
    deliveryTime: Date,
  ): Promise<void>;
  displayNotification(notification: LocalNotification): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancelScheduled(notificationIds: string[]): Promise<void>;
  /** Removes pending and displayed notifications. */
  cancelAll(): Promise<void>;
  /** Also delivers, once, a press that happened before `handler` was added. */
  onPress(handler: (data: NotificationData) => void): Unsubscribe;
}
