import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { create } from 'zustand';

/** A little longer than the 300 ms within which Android counts two taps as a double tap. */
export const SHIELD_MS = 350;
/** How far from the first tap a second one may land. The next control's centre is further away. */
const REACH = 32;

const useShield = create(() => ({ spot: null }));
let lastTouch = null;

const isNear = (touch, spot) =>
  Boolean(spot) && Math.abs(touch.x - spot.x) < REACH && Math.abs(touch.y - spot.y) < REACH;

/**
 * Briefly covers the spot that was last touched, so that the second tap of a double tap cannot
 * press whatever the first one has brought there. The rest of the screen still takes taps.
 */
export function shieldLastTouch() {
  if (lastTouch) useShield.setState({ spot: { ...lastTouch } });
}

/**
 * Runs the `action` of a press behind the shield. If it gives a promise, the shield comes back when
 * that settles, since a reply can change the screen under a finger that is still tapping.
 */
export function pressOnce(action) {
  const pressed = lastTouch;
  shieldLastTouch();
  action()?.finally?.(() => {
    if (isNear(lastTouch, pressed)) shieldLastTouch();
  });
}

/** Notes each touch as it begins, and takes those on the shielded spot away from the controls. */
function captureTouch({ nativeEvent: { pageX: x, pageY: y } }) {
  lastTouch = { x, y };
  const isShielded = isNear(lastTouch, useShield.getState().spot);
  // The time starts again, so that the shield is still there when this finger lifts.
  if (isShielded) shieldLastTouch();
  return isShielded;
}

/**
 * Goes round the whole app. Capturing stops a tap that a phone received before it had drawn the
 * cover; the cover stops one on a text field, and a browser's click, which cannot be captured.
 */
export function DoubleTapShield({ children }) {
  return (
    <View className="flex-1" onStartShouldSetResponderCapture={captureTouch}>
      {children}
      <Cover />
    </View>
  );
}

function Cover() {
  const { spot } = useShield();
  const { width, height } = useWindowDimensions();

  useEffect(() => {
    if (!spot) return undefined;
    const timer = setTimeout(() => useShield.setState({ spot: null }), SHIELD_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  if (!spot) return null;
  const left = Math.max(spot.x - REACH, 0);
  const top = Math.max(spot.y - REACH, 0);
  return (
    <View
      aria-hidden
      testID="double-tap-shield"
      // A double click on it would select the whole page.
      className="web:select-none"
      collapsable={false}
      style={{
        position: 'absolute',
        left,
        top,
        width: Math.min(spot.x + REACH, width) - left,
        height: Math.min(spot.y + REACH, height) - top,
      }}
    />
  );
}
