export {
  dismissNotifications,
  onNotificationTapped,
  showBadge,
  watchDeviceToken,
} from '../../services/push.web';

export const getPushPermission = async () => 'refused';
export const askPushPermission = getPushPermission;
