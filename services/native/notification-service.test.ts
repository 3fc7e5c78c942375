import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createNotificationService} from './notification-service';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const notifications = createNotificationService();
const notification = {
  id: 'alert-1',
  title: 'Oil change',
  body: 'Belts & <hoses>\nAnodes',
  data: {},
};

it.each([
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
  ['DENIED', false],
  ['NOT_DETERMINED', false],
])('maps the authorization status %s to %s', async (status, expected) => {
  jest
    .mocked(notifee.getNotificationSettings)
    .mockResolvedValue({authorizationStatus: AuthorizationStatus[status]});

  expect(await notifications.hasPermission()).toBe(expected);
});

it('has no permission while the channel is blocked', async () => {
  jest
    .mocked(notifee.getNotificationSettings)
    .mockResolvedValue({authorizationStatus: AuthorizationStatus.AUTHORIZED});
  jest.mocked(notifee.isChannelBlocked).mockResolvedValueOnce(true);

  expect(await notifications.hasPermission()).toBe(false);
});

it.each([
  ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
])('maps the exact alarm setting %s to %s', async (setting, expectedType) => {
  jest
    .mocked(notifee.getNotificationSettings)
    .mockResolvedValue({android: {alarm: AndroidNotificationSetting[setting]}});

  await notifications.scheduleNotification(
    notification,
    new Date(2027, 5, 17, 9),
  );

  const [, trigger] = jest.mocked(notifee.createTriggerNotification).mock
    .lastCall;
  expect(trigger.alarmManager).toEqual({type: AlarmType[expectedType]});
});

it.each([
  ['android', 'Belts &amp; &lt;hoses><br>Anodes'],
  ['ios', 'Belts & <hoses>\nAnodes'],
])('displays user text literally on %s', async (platform, expectedBody) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await notifications.displayNotification(notification);

  expect(notifee.displayNotification).toHaveBeenLastCalledWith(
    expect.objectContaining({body: expectedBody}),
  );
});
