import { View } from 'react-native';
import { IconDisc } from './Icon';
import { Text } from './Text';

/** One fact beside an icon disc. */
export function FactRow({ icon, tone, text }) {
  return (
    <View className="max-w-full flex-row items-center gap-3">
      <IconDisc name={icon} size={32} tone={tone} />
      <Text className="shrink">{text}</Text>
    </View>
  );
}
