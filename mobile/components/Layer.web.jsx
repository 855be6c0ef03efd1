import { StyleSheet, View } from 'react-native';

const styles = StyleSheet.create({
  layer: { contain: 'strict' },
  // Not `display: none`, under which its lists would measure every row as 0 high.
  hidden: { contentVisibility: 'hidden', zIndex: -1 },
});

export function Layer({ isShown, children }) {
  return (
    <View
      aria-hidden={!isShown}
      style={[StyleSheet.absoluteFill, styles.layer, !isShown && styles.hidden]}
    >
      {children}
    </View>
  );
}
