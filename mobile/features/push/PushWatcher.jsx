import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { closeAllOverlays } from '../../components/overlays/OverlayHost';
import { api } from '../../services/api';
import { appEvents } from '../../services/appEvents';
import { onForeground } from '../../services/foreground';
import { dismissNotifications, onNotificationTapped, watchDeviceToken } from '../../services/push';
import { roomRoute } from '../chat/openConversation';
import { useSession } from '../session/useSession';
import { askPermissionOnce, checkPermission, usePushPermission } from './pushPermission';

const CHAT_PATHS = /^\/(chats$|room\/)/;

/** Tells the server of this phone's token, and again after a try that found no connection. */
function keepDeviceRegistered() {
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

function openRoomOf(payload) {
  if (payload?.type !== 'message' || typeof payload.roomId !== 'string') return;
  closeAllOverlays();
  router.navigate(roomRoute(payload.roomId));
}

/** Looks after push for as long as a member is signed in. It draws nothing. */
export function PushWatcher() {
  const isOn = useSession((session) => session.me?.pushOn);
  const { permission } = usePushPermission();
  // Among chats it is plain what notifications are for; right after sign-up it is not.
  const isAmongChats = CHAT_PATHS.test(usePathname());

  useEffect(() => {
    checkPermission();
    // The member may come back from the system's settings.
    return onForeground(checkPermission);
  }, []);

  useEffect(() => {
    if (isOn && isAmongChats && permission === 'askable') askPermissionOnce();
  }, [isOn, isAmongChats, permission]);

  // With push off too: it takes the phone from an earlier session that was never signed out.
  useEffect(() => {
    if (permission === 'granted') return keepDeviceRegistered();
  }, [permission]);

  useEffect(() => onNotificationTapped(openRoomOf), []);

  return null;
}

appEvents.on('signedOut', ({ reason }) => {
  if (reason !== 'expired') dismissNotifications();
});
