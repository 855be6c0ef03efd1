import { ResourceSavingView } from 'expo-router/react-navigation';
import { StyleSheet, View } from 'react-native';

/**
 * Fills its parent, as one of several of which one `isShown`. The others keep their state, size and
 * scroll position, but cannot be seen, touched or read out.
 */
export function Layer({ isShown, children }) {
  return (
    <View
      aria-hidden={!isShown}
      collapsable={false}
      pointerEvents={isShown ? 'auto' : 'none'}
      style={StyleSheet.absoluteFill}
    >
      {/* Moves them out of the window: iOS ignores a tap on the status bar if two lists are in it. */}
      <ResourceSavingView visible={isShown}>{children}</ResourceSavingView>
    </View>
  );
}
