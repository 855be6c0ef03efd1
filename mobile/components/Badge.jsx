import { View } from 'react-native';
import { Text } from './Text';

const LARGEST_SHOWN = 99;

/** A count in a blue pill; nothing at 0. */
export function Badge({ count, className = '' }) {
  if (!count) return null;
  return (
    <View className={`min-w-5 items-center rounded-full bg-primary px-1.5 py-0.5 ${className}`}>
      <Text capped variant="caption" tone="onPrimary" className="font-bold">
        {count > LARGEST_SHOWN ? `${LARGEST_SHOWN}+` : count}
      </Text>
    </View>
  );
}
