import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, TAB_BAR_CLEARANCE } from '../constants/layout';
import { useIsWide } from './useIsWide';

export const IsInTabContext = createContext(false);

/** The space that scrolling content leaves at its end for the home bar and the tab bar. */
export function useBottomClearance() {
  const isInTab = use(IsInTabContext);
  const isWide = useIsWide();
  return useSafeAreaInsets().bottom + (isInTab && !isWide ? TAB_BAR_CLEARANCE : GUTTER);
}
