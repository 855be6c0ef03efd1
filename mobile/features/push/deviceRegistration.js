import AsyncStorage from '@react-native-async-storage/async-storage';
import { api } from '../../services/api';
import { appEvents } from '../../services/appEvents';
import { i18n } from '../../services/i18n';
import { watchDeviceToken } from '../../services/push';
import { createSerialQueue } from '../../services/serialQueue';

// Holds this phone's token from a sign-out until the server has stopped pushing to it.
const TOKEN_TO_STOP_KEY = 'pushTokenToStop';
const ignore = () => {};

let device = null;

/** A late request to stop would undo the next member's registration, so the two take turns. */
const enqueue = createSerialQueue();

/** Ends the pushes of a session that was signed out, perhaps before this launch. Needs no session. */
export function stopPushesAfterSignOut() {
  return enqueue(async () => {
    const token = await AsyncStorage.getItem(TOKEN_TO_STOP_KEY);
    if (!token) return;
    await api.post('/push/stop', { token });
    await AsyncStorage.removeItem(TOKEN_TO_STOP_KEY);
  }).catch(ignore);
}

/** Tells the server of this phone's token and language, and again after a try that failed. */
export function keepDeviceRegistered() {
  let registered = null;

  async function send(fields) {
    await api.put('/me/device-token', fields);
    // The registration has taken the token from the earlier session.
    const tokenToStop = await AsyncStorage.getItem(TOKEN_TO_STOP_KEY);
    if (tokenToStop === fields.token) await AsyncStorage.removeItem(TOKEN_TO_STOP_KEY);
  }

  function register() {
    const fields = { ...device, language: i18n.language };
    if (!device || JSON.stringify(fields) === registered) return;
    registered = JSON.stringify(fields);
    enqueue(() => send(fields)).catch(() => {
      registered = null;
    });
  }

  i18n.on('languageChanged', register);
  const stopListening = appEvents.on('reconnected', register);
  const stopWatching = watchDeviceToken((latest) => {
    device = latest;
    register();
  });
  return () => {
    i18n.off('languageChanged', register);
    stopListening();
    stopWatching();
  };
}

appEvents.on('reconnected', stopPushesAfterSignOut);

appEvents.on('signedOut', ({ reason }) => {
  const token = device?.token;
  device = null;
  if (token && reason === 'signOut') {
    AsyncStorage.setItem(TOKEN_TO_STOP_KEY, token).then(stopPushesAfterSignOut, ignore);
  }
});
