import { api } from '../../services/api';
import { appEvents } from '../../services/appEvents';
import { watchDeviceToken } from '../../services/push';

/** Tells the server of this phone's token, and again after a try that found no connection. */
export function keepDeviceRegistered() {
  let device = null;
  let registeredToken = null;

  function register() {
    if (!device || device.token === registeredToken) return;
    registeredToken = device.token;
    api.put('/me/device-token', device).catch(() => {
      registeredToken = null;
    });
  }

  const stopListening = appEvents.on('reconnected', register);
  const stopWatching = watchDeviceToken((latest) => {
    device = latest;
    register();
  });
  return () => {
    stopListening();
    stopWatching();
  };
}
