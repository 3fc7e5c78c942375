import isEqual from 'fast-deep-equal';
import type {AppServices} from '../../services/app-services';
import type {LocalNotification} from '../../services/notification-service';

export interface PlannedNotification {
  notification: LocalNotification;
  deliveryTime: Date;
}

interface SchedulerOptions {
  services: Pick<AppServices, 'clock' | 'crashReports' | 'notifications'>;
  channelName: string;
  /** Returns the future notifications, and any past one that is still current. */
  getPlan: () => readonly PlannedNotification[];
}

/** Runs its operations one at a time, and reports their failures instead of throwing. */
export interface NotificationScheduler {
  /** Sends the system only what differs from the previous plan. */
  applyChanges(): void;
  /** Sends the whole plan, because the system can lose an alarm that it still lists. */
  recreateAll(): void;
  displayNotification(notification: LocalNotification): void;
  /** No call to the system starts after this. */
  stop(): void;
}

export function createNotificationScheduler({
  services: {clock, crashReports, notifications},
  channelName,
  getPlan,
}: SchedulerOptions): NotificationScheduler {
  let sentById = new Map<string, PlannedNotification>();
  let lastOperation = Promise.resolve();
  let hasChannel = false;
  let isReconciliationQueued = false;
  let isRecreationRequired = false;
  let isStopped = false;

  function reportError(error: unknown): void {
    crashReports.recordError(error, 'notifications.schedule');
  }

  function enqueueOperation(operation: () => Promise<void>): void {
    lastOperation = lastOperation
      .then(() => (isStopped || hasChannel ? undefined : createChannel()))
      .then(() => (isStopped ? undefined : operation()))
      .catch(reportError);
  }

  async function createChannel(): Promise<void> {
    await notifications.createChannel(channelName);
    hasChannel = true;
  }

  function enqueueReconciliation(): void {
    isReconciliationQueued = true;
    // The first queued operation reconciles for all that were queued with it.
    enqueueOperation(async () => {
      if (isReconciliationQueued) {
        isReconciliationQueued = false;
        await reconcileNotifications();
      }
    });
  }

  function enqueueDisplay(notification: LocalNotification): void {
    enqueueOperation(() => notifications.displayNotification(notification));
  }

  async function reconcileNotifications(): Promise<void> {
    const pendingIds = await notifications.listScheduledIds();
    if (isStopped) {
      return;
    }
    const previousById = isRecreationRequired ? null : sentById;
    isRecreationRequired = false;
    sentById = new Map();

    const plan = getPlan();
    const now = clock.getNow();
    const futurePlan = plan.filter(({deliveryTime}) => deliveryTime > now);
    // Android can defer an inexact alarm, or lose one that it still lists.
    const undeliveredPlan = plan.filter(
      ({notification, deliveryTime}) =>
        deliveryTime <= now && pendingIds.includes(notification.id),
    );
    const futureIds = futurePlan.map(({notification}) => notification.id);
    const obsoleteIds = pendingIds.filter(id => !futureIds.includes(id));
    // Cancelling first keeps the count below the system's limit.
    if (obsoleteIds.length > 0) {
      await notifications.cancelScheduled(obsoleteIds);
    }
    for (const {notification} of undeliveredPlan) {
      enqueueDisplay(notification);
    }
    for (const planned of futurePlan) {
      const {id} = planned.notification;
      if (pendingIds.includes(id) && isEqual(previousById?.get(id), planned)) {
        sentById.set(id, planned);
      } else if (!isStopped) {
        await sendNotification(planned).catch(reportError);
      }
    }
  }

  async function sendNotification(planned: PlannedNotification): Promise<void> {
    const {notification, deliveryTime} = planned;
    await notifications.scheduleNotification(notification, deliveryTime);
    sentById.set(notification.id, planned);
  }

  return {
    applyChanges: enqueueReconciliation,
    recreateAll() {
      isRecreationRequired = true;
      enqueueReconciliation();
    },
    displayNotification: enqueueDisplay,
    stop() {
      isStopped = true;
    },
  };
}
