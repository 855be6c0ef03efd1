import { Platform, StyleSheet, View } from 'react-native';

// A hidden layer stays in the layout. Out of it, its lists would measure every row as 0 high.
const styles = StyleSheet.create(
  Platform.select({
    web: { layer: { contain: 'strict' }, hidden: { contentVisibility: 'hidden', zIndex: -1 } },
    default: { layer: {}, hidden: { opacity: 0, pointerEvents: 'none' } },
  }),
);

/**
 * Fills its parent, as one of several of which one `isShown`. The others keep their state, size and
 * scroll position, but cannot be seen, touched or read out.
 */
export function Layer({ isShown, children }) {
  return (
    <View
      aria-hidden={!isShown}
      collapsable={false}
      style={[StyleSheet.absoluteFill, styles.layer, !isShown && styles.hidden]}
    >
      {children}
    </View>
  );
}
