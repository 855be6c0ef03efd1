import { View } from 'react-native';
import { IconDisc } from '../../components/Icon';
import { Text } from '../../components/Text';

export function CardHeading({ icon, tone, title, detail }) {
  return (
    <View className="flex-row items-center gap-3">
      <IconDisc name={icon} tone={tone} />
      <View className="flex-1">
        <Text role="heading" variant="strong" tone={tone === 'danger' ? 'danger' : 'title'}>
          {title}
        </Text>
        <Text variant="caption">{detail}</Text>
      </View>
    </View>
  );
}
