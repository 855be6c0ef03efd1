import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { closeAllOverlays } from '../../components/overlays/OverlayHost';
import { appEvents } from '../../services/appEvents';
import { onForeground } from '../../services/foreground';
import { dismissNotifications, onNotificationTapped, showBadge } from '../../services/push';
import { useUnreadTotal } from '../chat/chatSession';
import { roomRoute } from '../chat/openConversation';
import { useSession } from '../session/useSession';
import { keepDeviceRegistered } from './deviceRegistration';
import { askPermissionOnce, checkPermission, usePushPermission } from './pushPermission';

const CHAT_PATHS = /^\/(chats$|room\/)/;

function openRoomOf(payload) {
  if (payload?.type !== 'message' || typeof payload.roomId !== 'string') return;
  closeAllOverlays();
  router.navigate(roomRoute(payload.roomId));
}

/** Looks after push for as long as a member is signed in. It draws nothing. */
export function PushWatcher() {
  const isOn = useSession((session) => session.me?.pushOn);
  const unreadTotal = useUnreadTotal();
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

  useEffect(() => {
    showBadge(unreadTotal);
  }, [unreadTotal]);

  useEffect(() => onNotificationTapped(openRoomOf), []);

  return null;
}

appEvents.on('signedOut', ({ reason }) => {
  if (reason === 'expired') return;
  dismissNotifications();
  showBadge(0);
});
