import type {TFunction} from 'i18next';
import type {LocalNotification} from '../../services/notification-service';
import type {Alert, AlertSubject} from './alerts';

const MAX_LINE_COUNT = 5;

/** What a tap on a notification opens. */
export type NotificationTarget = {
  screen:
    | 'reminder'
    | 'document'
    | 'engineHours'
    | 'reminderList'
    | 'documentList'
    | 'home';
  /** Empty for several alerts. */
  recordId: string;
  /** Empty for alerts of several boats. */
  boatId: string;
};

export interface ContentContext {
  t: TFunction;
  /** Names the boat, and the engine where it has several. */
  getOwnerName: (subject: AlertSubject) => string;
}

interface Content {
  title: string;
  body: string;
  data: NotificationTarget;
}

const SCREEN_BY_KIND: Record<Alert['kind'], NotificationTarget['screen']> = {
  dueDate: 'reminder',
  hours: 'reminder',
  forecast: 'engineHours',
  expiry: 'document',
};

/** Builds one notification for `alerts`. A single alert keeps its own title. */
export function buildNotification(
  id: string,
  alerts: readonly Alert[],
  context: ContentContext,
): LocalNotification {
  const [firstAlert] = alerts;
  return firstAlert && alerts.length === 1
    ? {id, ...buildSingleContent(firstAlert, context)}
    : {id, ...buildGroupContent(alerts, context)};
}

function buildSingleContent(
  alert: Alert,
  {t, getOwnerName}: ContentContext,
): Content {
  const {id, boatId, title} = alert.subject;
  return {
    title,
    body: t('notifications.singleBody', {
      owner: getOwnerName(alert.subject),
      message: formatAlertMessage(alert, t),
    }),
    data: {screen: SCREEN_BY_KIND[alert.kind], recordId: id, boatId},
  };
}

function buildGroupContent(
  alerts: readonly Alert[],
  {t, getOwnerName}: ContentContext,
): Content {
  const lines: string[] = alerts.slice(0, MAX_LINE_COUNT).map(alert =>
    t('notifications.groupLine', {
      title: alert.subject.title,
      owner: getOwnerName(alert.subject),
      message: formatAlertMessage(alert, t),
    }),
  );
  if (alerts.length > MAX_LINE_COUNT) {
    lines.push(
      t('notifications.groupMore', {count: alerts.length - MAX_LINE_COUNT}),
    );
  }
  return {
    title: t('notifications.groupTitle', {count: alerts.length}),
    body: lines.join('\n'),
    data: {
      screen: getListScreen(alerts),
      recordId: '',
      boatId: getCommonBoatId(alerts),
    },
  };
}

function formatAlertMessage(alert: Alert, t: TFunction): string {
  switch (alert.kind) {
    case 'dueDate':
    case 'expiry':
      return alert.daysLeft === 0
        ? t(`notifications.${alert.kind}.today`)
        : t(`notifications.${alert.kind}.inDays`, {count: alert.daysLeft});
    case 'hours':
      return formatHoursMessage(alert.hoursLeft, t);
    case 'forecast':
      return t('notifications.forecast');
  }
}

function formatHoursMessage(hoursLeft: number, t: TFunction): string {
  return hoursLeft > 0
    ? t('notifications.hours.due', {hours: hoursLeft})
    : t('notifications.hours.overdue');
}

/** Only Home lists both reminders and documents. */
function getListScreen(alerts: readonly Alert[]): NotificationTarget['screen'] {
  const expiryCount = alerts.filter(alert => alert.kind === 'expiry').length;
  if (expiryCount === 0) {
    return 'reminderList';
  }
  return expiryCount === alerts.length ? 'documentList' : 'home';
}

function getCommonBoatId(alerts: readonly Alert[]): string {
  const [boatId = '', otherBoatId] = new Set(
    alerts.map(alert => alert.subject.boatId),
  );
  return otherBoatId ? '' : boatId;
}
