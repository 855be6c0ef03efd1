import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { FLOATING_SHADOW } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { appEvents } from '../../services/appEvents';
import { errorText } from '../../services/errorText';
import { haptics } from '../../services/haptics';
import { FadeIn } from '../FadeIn';
import { Icon } from '../Icon';
import { Text } from '../Text';

const SHOWN_MS = 4000;
const UNDER_THE_HEADER = 64;
const ICONS = { success: 'checkmark-circle', info: 'information-circle', danger: 'alert-circle' };

const useToast = create(() => ({ toast: null }));

/** A short line that goes by itself. `tone` is 'success', 'info' or 'danger', which buzzes. */
export function showToast(message, { tone = 'success' } = {}) {
  if (tone === 'danger') haptics.error();
  useToast.setState({ toast: { message, tone } });
}

/** Tells of a failed call, unless its member has gone: Welcome, or someone else, is on screen. */
export function showFailure(error) {
  if (['session_ended', 'unauthorized'].includes(error.code)) return;
  showToast(errorText(error), { tone: 'danger' });
}

appEvents.on('signedOut', () => useToast.setState({ toast: null }));

export function ToastHost() {
  const { toast } = useToast();
  const top = useSafeAreaInsets().top + UNDER_THE_HEADER;
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => useToast.setState({ toast: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  // At the top, where neither the keyboard nor the tab bar can cover it.
  return (
    <View
      aria-live="polite"
      pointerEvents="none"
      className="absolute inset-x-4 items-center"
      style={{ top }}
    >
      {toast ? (
        <FadeIn style={{ maxWidth: '100%' }}>
          <View
            className="flex-row items-center gap-2 rounded-3xl bg-inverse px-4 py-3"
            style={FLOATING_SHADOW}
          >
            <Icon name={ICONS[toast.tone]} size={20} tone="onInverse" />
            <Text variant="label" tone="onInverse" className="shrink">
              {toast.message}
            </Text>
          </View>
        </FadeIn>
      ) : null}
    </View>
  );
}
