import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, TAB_BAR_CLEARANCE } from '../constants/layout';
import { useIsWide } from './useIsWide';

/** The space that scrolling content leaves at its end for the home bar and the tab bar. */
export function useBottomClearance() {
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const isWide = useIsWide();
  return useSafeAreaInsets().bottom + (isInTab && !isWide ? TAB_BAR_CLEARANCE : GUTTER);
}
