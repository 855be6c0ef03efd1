import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { FADE_MS } from '../constants/layout';

/** Reanimated skips the fade when the system asks for reduced motion. */
export function FadeIn({ style, ...props }) {
  const opacity = useSharedValue(0);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withTiming(1, { duration: FADE_MS }));
  }, [opacity]);
  return <Animated.View style={[style, fade]} {...props} />;
}
