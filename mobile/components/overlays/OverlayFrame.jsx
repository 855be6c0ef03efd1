import { useEffect, useEffectEvent, useRef } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { FadeIn } from '../FadeIn';
import { KeyboardAvoidingView } from '../keyboard';
import { holdBrowserBack } from '../navigation/holdBrowserBack';
import { closeAllOverlays } from './OverlayHost';
import { onDismissKey, takeInput } from './overlayInput';

const FILL = { flex: 1 };

/** What all overlays share: a named dialog that a back button, or Escape, dismisses. */
export function OverlayFrame({ label, onDismiss, children }) {
  const frameRef = useRef(null);
  const dismiss = useEffectEvent(() => onDismiss());
  // No new window opens, so a phone's screen reader would not say that anything has.
  useAnnouncement(label);

  useEffect(() => {
    takeInput(frameRef.current);
    return onDismissKey(() => dismiss());
  }, []);
  useEffect(() => holdBrowserBack(() => dismiss(), closeAllOverlays), []);

  return (
    <View
      ref={frameRef}
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={() => onDismiss()}
      className="flex-1 web:outline-none"
    >
      <FadeIn style={FILL}>{children}</FadeIn>
    </View>
  );
}

/** Dims the app, and gives its children the part of the window that the keyboard leaves. */
export function Scrim({ onPress, children }) {
  const paddingTop = useSafeAreaInsets().top;
  return (
    <KeyboardAvoidingView behavior="padding" style={FILL}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        className="absolute inset-0 bg-scrim/50 web:cursor-default"
        onPress={() => onPress()}
      />
      <View pointerEvents="box-none" style={[FILL, { paddingTop }]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

export function CentredPanel({ maxWidth, children }) {
  return (
    <View pointerEvents="box-none" className="flex-1 items-center justify-center px-4 py-6">
      <View
        className="w-full shrink overflow-hidden rounded-[20px] border border-line bg-card"
        style={{ maxWidth }}
      >
        {children}
      </View>
    </View>
  );
}
