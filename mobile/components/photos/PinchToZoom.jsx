import { useMemo } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const LARGEST_SCALE = 4;

/** Enlarges its child under two fingers, and lets go with them, so that swiping stays free. */
export function PinchToZoom({ children }) {
  const scale = useSharedValue(1);
  const origin = useSharedValue([0, 0, 0]);

  const pinch = useMemo(
    () =>
      Gesture.Pinch()
        .onStart(({ focalX, focalY }) => origin.set([focalX, focalY, 0]))
        .onUpdate((event) => scale.set(Math.min(Math.max(event.scale, 1), LARGEST_SCALE)))
        .onFinalize(() => scale.set(withTiming(1))),
    [origin, scale],
  );
  const zoom = useAnimatedStyle(() => ({
    transformOrigin: origin.get(),
    transform: [{ scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={pinch} touchAction="pan-x">
      <Animated.View style={{ flex: 1, overflow: 'hidden' }}>
        <Animated.View style={[{ flex: 1 }, zoom]}>{children}</Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}
