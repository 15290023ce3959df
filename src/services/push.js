import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** @typedef {Omit<import('../api/schema').components['schemas']['Notification'], 'createdAt'>} PushNotification */

const ANDROID_CHANNEL_ID = 'messages';
const TOKEN_KEY = 'installation-token';

function toPushNotification({ request: { identifier, content } }) {
  const { title, body, data } = content;
  return { id: identifier, title, body, kind: data?.kind, conversationId: data?.conversationId };
}

async function getInstallationToken() {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}

/** @returns {Promise<'granted' | 'denied' | 'undetermined'>} */
async function getPermission() {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android 13 reports `denied` also before the first prompt.
  return !granted && canAskAgain ? 'undetermined' : status;
}

/** Asks for permission. Returns the device token, or null when permission is denied. */
async function register({ channelName }) {
  // Android 13 shows the permission prompt only after a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const { granted } = await Notifications.requestPermissionsAsync();
  return granted ? getInstallationToken() : null;
}

function onReceive(listener) {
  const subscription = Notifications.addNotificationReceivedListener((notification) =>
    listener(toPushNotification(notification)),
  );
  return () => subscription.remove();
}

/** Calls `listener` for the tap that started the app and for each later one. */
function onOpen(listener) {
  function handleResponse(response) {
    // Otherwise the reload after a language change would open the conversation again.
    Notifications.clearLastNotificationResponse();
    listener(toPushNotification(response.notification));
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
}

/** @param {PushNotification} notification */
async function display({ id, title, body, kind, conversationId }) {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { kind, conversationId } },
    trigger: Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL_ID } : null,
  });
}

async function dismissConversation(conversationId) {
  const presented = await Notifications.getPresentedNotificationsAsync();
  await Promise.all(
    presented
      .map(toPushNotification)
      .filter((notification) => notification.conversationId === conversationId)
      .map((notification) => Notifications.dismissNotificationAsync(notification.id)),
  );
}

async function setBadgeCount(count) {
  // On Android a count of zero would dismiss every notification, reminders included.
  if (count > 0 || Platform.OS !== 'android') {
    await Notifications.setBadgeCountAsync(count);
  }
}

/** The PushService. It has no vendor: notifications arrive on the socket and display locally. */
export function createPush() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    register,
    onReceive,
    onOpen,
    display,
    dismissConversation,
    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
    getPermission,
    setBadgeCount,
  };
}
