import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import type {
  LocalNotification,
  NotificationService,
} from '../notification-service';
import {createPressDispatcher} from './notification-presses';

const CHANNEL_ID = 'alerts';

/** Registers Notifee's foreground and background event handlers. */
export function createNotificationService(): NotificationService {
  const pressDispatcher = createPressDispatcher();
  return {
    async createChannel(displayName) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: displayName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
    },
    hasPermission,
    async requestPermission() {
      await notifee.requestPermission();
      return hasPermission();
    },
    openSettings: () =>
      Platform.OS === 'ios'
        ? Linking.openSettings()
        : notifee.openNotificationSettings(),
    async scheduleNotification(notification, deliveryTime) {
      pressDispatcher.resetPress(notification.id);
      await notifee.createTriggerNotification(buildNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: deliveryTime.getTime(),
        alarmManager: {type: await selectAlarmType()},
      });
    },
    async displayNotification(notification) {
      pressDispatcher.resetPress(notification.id);
      await notifee.displayNotification(buildNotification(notification));
    },
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancelScheduled: notificationIds =>
      notifee.cancelTriggerNotifications(notificationIds),
    cancelAll: () => notifee.cancelAllNotifications(),
    onPress: pressDispatcher.addHandler,
  };
}

async function hasPermission(): Promise<boolean> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  const isAuthorized =
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL;
  return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL_ID));
}

/** Android silently drops an exact alarm that the user has not permitted. */
async function selectAlarmType(): Promise<AlarmType> {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

function buildNotification({
  id,
  title,
  body,
  data,
}: LocalNotification): Notification {
  if (Platform.OS === 'ios') {
    return {id, title, body, data, ios: {sound: 'default'}};
  }
  const bodyHtml = convertTextToHtml(body);
  return {
    id,
    title: convertTextToHtml(title),
    body: bodyHtml,
    data,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
      ...(body && {style: {type: AndroidStyle.BIGTEXT, text: bodyHtml}}),
    },
  };
}

/** On Android, Notifee parses a notification's text as HTML. */
function convertTextToHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('\n', '<br>');
}
