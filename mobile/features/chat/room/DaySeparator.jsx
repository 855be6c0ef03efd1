import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { separatorDate } from '../wording';

export function DaySeparator({ time }) {
  // Draws it again when the language changes.
  useTranslation();
  return (
    <View className="flex-row items-center gap-3 pb-4 pt-2">
      <View className="h-px flex-1 bg-line" />
      <View className="shrink rounded-full bg-field px-3 py-1">
        <Text variant="caption" className="text-center font-medium">
          {separatorDate(time)}
        </Text>
      </View>
      <View className="h-px flex-1 bg-line" />
    </View>
  );
}
