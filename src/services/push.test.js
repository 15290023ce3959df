import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPush } from './push';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const push = createPush();
const notification = {
  id: 'first',
  title: 'Elif',
  body: 'Merhaba',
  kind: 'message',
  conversationId: 'chat',
};

/** Displays `pushNotification` and returns it as expo-notifications reports it. */
async function displayNotification(pushNotification) {
  await push.display(pushNotification);
  return { request: Notifications.scheduleNotificationAsync.mock.lastCall[0] };
}

function registerWithPermission(granted) {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted });
  return push.register({ channelName: 'Messages' });
}

test('register returns the same token each time', async () => {
  const token = await registerWithPermission(true);

  expect(token).toHaveLength(36);
  expect(await registerWithPermission(true)).toBe(token);
});

test('register returns null when permission is denied', async () => {
  expect(await registerWithPermission(false)).toBeNull();
});

test.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('a denied status with canAskAgain %s is %s', async (canAskAgain, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain,
  });

  expect(await push.getPermission()).toBe(expected);
});

test('displays at once, on Android in the channel that register created', async () => {
  await registerWithPermission(true);
  const channelId = Notifications.setNotificationChannelAsync.mock.lastCall?.[0];

  const { request } = await displayNotification(notification);

  expect(request.trigger).toEqual(Platform.select({ android: { channelId }, ios: null }));
});

test('onReceive reports a displayed notification', async () => {
  const listener = jest.fn();
  push.onReceive(listener);

  Notifications.addNotificationReceivedListener.mock.lastCall[0](
    await displayNotification(notification),
  );

  expect(listener).toHaveBeenCalledWith(notification);
});

test('onOpen reports the tap that started the app, and consumes it', async () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: await displayNotification(notification),
  });
  const listener = jest.fn();

  push.onOpen(listener);

  expect(listener).toHaveBeenCalledWith(notification);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('dismissConversation leaves the notifications of other conversations', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    await displayNotification(notification),
    await displayNotification({ ...notification, id: 'second', conversationId: 'other' }),
  ]);

  await push.dismissConversation('chat');

  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['first']]);
});

test('a badge count of zero is not sent to Android', async () => {
  await push.setBadgeCount(3);
  await push.setBadgeCount(0);

  expect(Notifications.setBadgeCountAsync.mock.calls.flat()).toEqual(
    Platform.select({ android: [3], ios: [3, 0] }),
  );
});
