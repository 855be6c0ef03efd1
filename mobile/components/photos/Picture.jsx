import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

/** One layer of a Photo, filling its box. It is decoration: the box has the label. */
export function Picture(props) {
  return (
    <Image
      accessible={false}
      accessibilityLabel=""
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}
