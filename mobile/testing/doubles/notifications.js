// expo-notifications on a phone. Unless a test says otherwise, the member has refused them.
const tapListeners = new Set();
const tokenListeners = new Set();
let lastTap = null;

const subscribe = (listeners) => (listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};
const deviceToken = () => ({ type: process.env.EXPO_OS, data: notifications.token });

export const notifications = {
  reset() {
    lastTap = null;
    Object.assign(this, { granted: false, canAskAgain: false, willAllow: false, prompts: 0 });
    Object.assign(this, { token: 'device-token', channels: [], tray: [], badge: 0 });
  },
  tap(data) {
    lastTap = { notification: { request: { content: { data } } } };
    tapListeners.forEach((listener) => listener(lastTap));
  },
  changeToken(token) {
    this.token = token;
    tokenListeners.forEach((listener) => listener(deviceToken()));
  },
};

async function getPermissionsAsync() {
  return { granted: notifications.granted, canAskAgain: notifications.canAskAgain };
}

export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync,
  async requestPermissionsAsync() {
    // As on Android 13, which shows no prompt until a channel exists.
    if (notifications.canAskAgain && notifications.channels.length > 0) {
      notifications.prompts += 1;
      notifications.granted = notifications.willAllow;
    }
    return getPermissionsAsync();
  },
  async getDevicePushTokenAsync() {
    if (!notifications.token) throw new Error('Push is not set up in this build');
    notifications.changeToken(notifications.token);
    return deviceToken();
  },
  async setNotificationChannelAsync(id) {
    notifications.channels.push(id);
  },
  setNotificationHandler({ handleNotification }) {
    notifications.handleInForeground = handleNotification;
  },
  addPushTokenListener: subscribe(tokenListeners),
  addNotificationResponseReceivedListener: subscribe(tapListeners),
  getLastNotificationResponse: () => lastTap,
  clearLastNotificationResponse() {
    lastTap = null;
  },
  async setBadgeCountAsync(count) {
    notifications.badge = count;
  },
  async dismissAllNotificationsAsync() {
    notifications.tray = [];
  },
};
