import {useEffect, useState, type ReactNode} from 'react';
import type {LocalNotification} from '../../../services/notification-service';
import type {FakeNotifications} from '../../fakes/notifications';

const DISPLAY_DURATION_MS = 6_000;

export function NotificationBanner({
  notifications,
}: {
  notifications: FakeNotifications;
}): ReactNode {
  const [notification, setNotification] = useState<LocalNotification | null>(
    null,
  );
  useEffect(() => notifications.onDisplay(setNotification), [notifications]);
  useEffect(() => {
    const timerId = setTimeout(
      () => setNotification(null),
      DISPLAY_DURATION_MS,
    );
    return () => clearTimeout(timerId);
  }, [notification]);

  function openNotification(notificationId: string): void {
    setNotification(null);
    notifications.pressNotification(notificationId);
  }

  return (
    notification && (
      <div role="status" aria-label="Notification" className="system-banner">
        <button onClick={() => openNotification(notification.id)}>
          <small>Hullkeep</small>
          <strong>{notification.title}</strong>
          {notification.body}
        </button>
      </div>
    )
  );
}
