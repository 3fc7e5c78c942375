import notifee, {EventType} from '@notifee/react-native';
import {createPressDispatcher} from './notification-presses';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const notification = {id: 'alert-1', data: {reminderId: 'reminder-1'}};
const handler = jest.fn();

beforeEach(() => {
  handler.mockClear();
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
});

function emitBackgroundEvent(type: EventType) {
  const [handleEvent] = jest.mocked(notifee.onBackgroundEvent).mock.lastCall;
  return handleEvent({type, detail: {notification}});
}

it('delivers the data of a pressed notification', async () => {
  createPressDispatcher().addHandler(handler);

  await emitBackgroundEvent(EventType.PRESS);

  expect(handler).toHaveBeenCalledWith({reminderId: 'reminder-1'});
});

it('ignores a delivery event', async () => {
  createPressDispatcher().addHandler(handler);

  await emitBackgroundEvent(EventType.DELIVERED);

  expect(handler).not.toHaveBeenCalled();
});

it('delivers an earlier press to the first handler only', async () => {
  const dispatcher = createPressDispatcher();
  await emitBackgroundEvent(EventType.PRESS);

  const removeHandler = dispatcher.addHandler(handler);
  removeHandler();
  dispatcher.addHandler(handler);

  expect(handler).toHaveBeenCalledTimes(1);
});

it('delivers the notification that launched the app', async () => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue({notification});

  const data = await new Promise(createPressDispatcher().addHandler);

  expect(data).toEqual({reminderId: 'reminder-1'});
});

it('delivers a press once when it is also the initial notification', async () => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue({notification});
  createPressDispatcher().addHandler(handler);

  await emitBackgroundEvent(EventType.PRESS);

  expect(handler).toHaveBeenCalledTimes(1);
});

it('delivers another press after the ID is reused', async () => {
  const dispatcher = createPressDispatcher();
  dispatcher.addHandler(handler);
  await emitBackgroundEvent(EventType.PRESS);

  dispatcher.resetPress('alert-1');
  await emitBackgroundEvent(EventType.PRESS);

  expect(handler).toHaveBeenCalledTimes(2);
});
