import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { Text } from '../../components/Text';

const ICONS = {
  purchase: 'card-outline',
  first_message: 'chatbubble-outline',
  refund: 'return-down-back-outline',
  admin: 'gift-outline',
};

export function HistoryRow({ entry: { delta, reason, createdAt } }) {
  const { t } = useTranslation();
  const isGain = delta > 0;
  const direction = isGain ? 'gained' : 'spent';
  return (
    <Card accessible className="flex-row items-center gap-3">
      <IconDisc name={ICONS[reason]} tone={isGain ? 'success' : 'neutral'} />
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="strong" className="shrink">
            {t(`points.${direction}.${reason}`)}
          </Text>
          <Text variant="strong" tone={isGain ? 'success' : 'title'}>
            {t(`points.${direction}.delta`, { points: Math.abs(delta) })}
          </Text>
        </View>
        <Text variant="secondary">{dayjs(createdAt).format('lll')}</Text>
      </View>
    </Card>
  );
}
