import { create } from 'zustand';
import { announce } from '../../services/announce';
import { memberOf } from '../../services/cache/records';
import { resetAtSignOut } from '../../services/cache/session';
import { i18n } from '../../services/i18n';

export const useBanner = resetAtSignOut(create(() => ({ message: null })));

export const hideBanner = () => useBanner.setState({ message: null });

export const useWideAction = create(() => ({ width: 0 }));

/** The `onLayout` of an action in a tab's header that is wider than an icon. */
export function keepBannerClear({ nativeEvent }) {
  useWideAction.setState({ width: nativeEvent.layout.width });
}

/** Speaks a message that has arrived, and gives it a banner if the engine says that it needs one. */
export function tellOfArrival(message, { needsBanner }) {
  announce(i18n.t('chat.newMessageFrom', { name: memberOf(message.senderId)?.nickname }));
  if (needsBanner) useBanner.setState({ message });
}
