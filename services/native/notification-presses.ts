import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import type {NotificationData} from '../notification-service';
import type {Unsubscribe} from '../subscription';

type PressHandler = (data: NotificationData) => void;

export interface PressDispatcher {
  addHandler(handler: PressHandler): Unsubscribe;
  /** Accepts another press for an ID that is being reused. */
  resetPress(notificationId: string): void;
}

/**
 * Notifee can report one press as a foreground event, a background event and
 * the initial notification. The dispatcher delivers it once.
 */
export function createPressDispatcher(): PressDispatcher {
  const handlers = new Set<PressHandler>();
  const pressedIds = new Set<string>();
  let undeliveredData: NotificationData | null = null;
  let hasReadInitialNotification = false;

  function dispatchPress(notification: Notification | undefined): void {
    if (!notification?.id || pressedIds.has(notification.id)) {
      return;
    }
    pressedIds.add(notification.id);
    const data = (notification.data ?? {}) as NotificationData;
    undeliveredData = handlers.size === 0 ? data : null;
    handlers.forEach(handler => handler(data));
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      dispatchPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    addHandler(handler) {
      handlers.add(handler);
      if (undeliveredData) {
        handler(undeliveredData);
        undeliveredData = null;
      }
      // Android reads it from the activity, which a headless start lacks.
      if (!hasReadInitialNotification) {
        hasReadInitialNotification = true;
        notifee
          .getInitialNotification()
          .then(initial => dispatchPress(initial?.notification));
      }
      return () => handlers.delete(handler);
    },
    resetPress: notificationId => pressedIds.delete(notificationId),
  };
}
