import type {ClockService} from '../../services/clock-service';
import type {
  LocalNotification,
  NotificationData,
  NotificationService,
} from '../../services/notification-service';
import type {Unsubscribe} from '../../services/subscription';
import {createEmitter} from './emitter';

// Android's limit, which is lower than the 64 of iOS.
const MAX_PENDING_COUNT = 50;

export interface ScheduledNotification {
  notification: LocalNotification;
  deliveryTime: Date;
}

export interface FakeNotifications extends NotificationService {
  /** Sets the user's answer to the system prompt, which appears only once. */
  setPermissionResponse(isGranted: boolean): void;
  /** Changes the permission as the system settings do. */
  setPermission(isGranted: boolean): void;
  getPermissionRequestCount(): number;
  getSettingsOpenCount(): number;
  /** Lists pending notifications, earliest first. */
  listScheduled(): ScheduledNotification[];
  listDisplayed(): LocalNotification[];
  pressNotification(notificationId: string): void;
  onDisplay(listener: (notification: LocalNotification) => void): Unsubscribe;
}

interface PendingNotification extends ScheduledNotification {
  cancelTimer: Unsubscribe;
}

export function createFakeNotifications(
  clock: ClockService,
): FakeNotifications {
  const pending = new Map<string, PendingNotification>();
  const displayed = new Map<string, LocalNotification>();
  const displays = createEmitter<LocalNotification>();
  const presses = createEmitter<NotificationData>();
  const undeliveredPresses: NotificationData[] = [];
  let hasChannel = false;
  let isGranted: boolean | null = null;
  let permissionResponse = true;
  let permissionRequestCount = 0;
  let settingsOpenCount = 0;

  function checkChannel({id}: LocalNotification): void {
    if (!hasChannel) {
      throw new Error(`Notification "${id}" was sent before createChannel`);
    }
  }

  function cancelPending(notificationId: string): void {
    pending.get(notificationId)?.cancelTimer();
    pending.delete(notificationId);
  }

  function deliverNotification(notification: LocalNotification): void {
    if (isGranted) {
      displayed.set(notification.id, notification);
      displays.emit(notification);
    }
  }

  return {
    async createChannel() {
      hasChannel = true;
    },
    hasPermission: async () => isGranted === true,
    async requestPermission() {
      permissionRequestCount += 1;
      isGranted ??= permissionResponse;
      return isGranted;
    },
    async openSettings() {
      settingsOpenCount += 1;
    },
    async scheduleNotification(notification, deliveryTime) {
      const {id} = notification;
      const delayMs = deliveryTime.getTime() - clock.getNow().getTime();
      checkChannel(notification);
      if (!(delayMs > 0)) {
        throw new Error(`deliveryTime ${deliveryTime} is not in the future`);
      }
      if (!pending.has(id) && pending.size >= MAX_PENDING_COUNT) {
        throw new Error(
          `Notification "${id}" exceeds the limit of ${MAX_PENDING_COUNT} pending`,
        );
      }
      cancelPending(id);
      const cancelTimer = clock.startTimer(() => {
        pending.delete(id);
        deliverNotification(notification);
      }, delayMs);
      pending.set(id, {notification, deliveryTime, cancelTimer});
    },
    async displayNotification(notification) {
      checkChannel(notification);
      deliverNotification(notification);
    },
    listScheduledIds: async () => [...pending.keys()],
    cancelScheduled: async ids => ids.forEach(cancelPending),
    async cancelAll() {
      [...pending.keys()].forEach(cancelPending);
      displayed.clear();
    },
    onPress(handler) {
      const unsubscribe = presses.subscribe(handler);
      undeliveredPresses.splice(0).forEach(data => handler(data));
      return unsubscribe;
    },

    setPermissionResponse(value) {
      permissionResponse = value;
    },
    setPermission(value) {
      isGranted = value;
    },
    getPermissionRequestCount: () => permissionRequestCount,
    getSettingsOpenCount: () => settingsOpenCount,
    listScheduled: () =>
      [...pending.values()]
        .map(({notification, deliveryTime}) => ({notification, deliveryTime}))
        .sort(
          (first, second) =>
            first.deliveryTime.getTime() - second.deliveryTime.getTime(),
        ),
    listDisplayed: () => [...displayed.values()],
    pressNotification(notificationId) {
      const notification = displayed.get(notificationId);
      if (!notification) {
        throw new Error(`Notification "${notificationId}" is not displayed`);
      }
      displayed.delete(notificationId);
      if (presses.hasListeners()) {
        presses.emit(notification.data);
      } else {
        undeliveredPresses.push(notification.data);
      }
    },
    onDisplay: displays.subscribe,
  };
}
