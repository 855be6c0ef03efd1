import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { FLOATING_SHADOW, LIST_GAP, TAB_BAR_CLEARANCE } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { resetAtSignOut } from '../../services/cache/session';
import { errorText } from '../../services/errorText';
import { haptics } from '../../services/haptics';
import { FadeIn } from '../FadeIn';
import { Icon } from '../Icon';
import { KeyboardStickyView } from '../keyboard';
import { Text } from '../Text';

const SHOWN_MS = 4000;
const ICONS = { success: 'checkmark-circle', danger: 'alert-circle' };

const useToast = resetAtSignOut(create(() => ({ toast: null, footer: null })));

/** A short line that goes by itself. `tone` is 'success' or 'danger', which buzzes. */
export function showToast(message, { tone = 'success' } = {}) {
  if (tone === 'danger') haptics.error();
  useToast.setState({ toast: { message, tone } });
}

/** Tells of a failed call, unless its member has gone: Welcome, or someone else, is on screen. */
export function showFailure(error) {
  if (['session_ended', 'unauthorized'].includes(error.code)) return;
  showToast(errorText(error), { tone: 'danger' });
}

/** Gives whether `request` succeeded, and tells of its failure. */
export async function hasSucceeded(request) {
  try {
    await request;
    return true;
  } catch (error) {
    showFailure(error);
    return false;
  }
}

export const hideToast = () => useToast.setState({ toast: null });

/** Gives an `onLayout` for a screen's footer. While that screen is in front, toasts stay above it. */
export function useToastsAbove() {
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      const footer = { height };
      useToast.setState({ footer });
      // The next screen may have put its own there already.
      return () => useToast.setState((state) => (state.footer === footer ? { footer: null } : {}));
    }, [height]),
  );
  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
}

export function ToastHost() {
  const toast = useToast((state) => state.toast);
  const clearance = useToast(({ footer }) =>
    Math.max(TAB_BAR_CLEARANCE, footer ? footer.height + LIST_GAP : 0),
  );
  const bottom = useSafeAreaInsets().bottom + clearance;
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  // Above the tab bar, the footer and the keyboard, and away from the top, where lists change.
  return (
    <View aria-live="polite" pointerEvents="none" className="absolute inset-x-4" style={{ bottom }}>
      {toast ? (
        <KeyboardStickyView>
          <FadeIn style={{ maxWidth: '100%', alignSelf: 'center' }}>
            <View
              testID="toast"
              className="flex-row items-center gap-2 rounded-3xl bg-inverse px-4 py-3"
              style={FLOATING_SHADOW}
            >
              <Icon name={ICONS[toast.tone]} size={20} tone="onInverse" />
              <Text variant="label" tone="onInverse" className="shrink">
                {toast.message}
              </Text>
            </View>
          </FadeIn>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
