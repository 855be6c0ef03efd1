import { useNavigation } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

/** One room's entry in a store. It waits while the list is covered, so typing redraws no row. */
export function useWhileUncovered(store, roomId) {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (redraw) => {
      const stops = [
        store.subscribe(() => navigation.isFocused() && redraw()),
        navigation.addListener('focus', redraw),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => store.getState()[roomId]);
}
