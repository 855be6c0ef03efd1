import * as Notifications from 'expo-notifications';
import { i18n } from './i18n';

/** The default channel in app.config.js. */
const CHANNEL_ID = 'messages';
const ignore = () => {};

// The open app shows a new message by itself.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: false,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

async function readPermission(ask) {
  // Android 13 shows no prompt until a channel exists. On iOS this call does nothing.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('push.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  const { granted, canAskAgain } = await ask();
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'refused';
}

/** Both give 'granted', 'askable', 'refused' (only the system's settings help) or 'unavailable'. */
export const getPushPermission = () =>
  readPermission(Notifications.getPermissionsAsync).catch(() => 'unavailable');
export const askPushPermission = () =>
  readPermission(Notifications.requestPermissionsAsync).catch(() => 'unavailable');

/**
 * Hands `listener` the phone's own `{ token, platform }`, now and whenever it changes, and gives a
 * function that stops. In a build where push is not set up, the listener is never called.
 */
export function watchDeviceToken(listener) {
  let subscription;
  let isStopped = false;

  function tell({ data, type }) {
    if (!isStopped) listener({ token: data, platform: type });
  }

  async function start() {
    subscription = Notifications.addPushTokenListener(tell);
    tell(await Notifications.getDevicePushTokenAsync());
  }

  start().catch(ignore);
  return () => {
    isStopped = true;
    subscription?.remove();
  };
}

/** Hands `listener` the payload of each tapped notification once, even one tapped earlier. */
export function onNotificationTapped(listener) {
  function take(response) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  take(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export const dismissNotifications = () =>
  Notifications.dismissAllNotificationsAsync().catch(ignore);

/** The number on the app's icon. A notification raises it, and only the app can lower it. */
export const showBadge = (count) => Notifications.setBadgeCountAsync(count).catch(ignore);
