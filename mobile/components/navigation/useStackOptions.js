import { useReducedMotion } from 'react-native-reanimated';

/** Screens draw their own headers. */
export function useStackOptions() {
  return { headerShown: false, animation: useReducedMotion() ? 'none' : 'default' };
}
