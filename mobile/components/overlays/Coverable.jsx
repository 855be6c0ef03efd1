import { StyleSheet, View } from 'react-native';

/** Only the top layer takes touches, keys and the screen reader. */
export function Coverable({ isCovered, children }) {
  return (
    // Not collapsable, or a phone would move every screen to a new parent as an overlay opens.
    <View
      collapsable={false}
      aria-hidden={isCovered}
      inert={isCovered}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
