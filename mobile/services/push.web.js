// Push goes to phones only. The switch on My still governs the member's phones from here.
const stopNothing = () => {};

export const getPushPermission = async () => 'unavailable';
export const askPushPermission = getPushPermission;
export const watchDeviceToken = () => stopNothing;
export const onNotificationTapped = () => stopNothing;
export const dismissNotifications = async () => {};
export const showBadge = async () => {};
