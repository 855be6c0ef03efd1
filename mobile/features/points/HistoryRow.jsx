import dayjs from 'dayjs';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon, IconDisc } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { nameOf } from '../../services/memberName';

const ICONS = {
  purchase: 'card-outline',
  first_message: 'chatbubble-outline',
  refund: 'return-down-back-outline',
  admin: 'gift-outline',
};

function wordsFor(t, { delta, reason, cause, roomId, partner, createdAt }) {
  const direction = delta > 0 ? 'gained' : 'spent';
  const isRoomRefund = reason === 'refund' && roomId !== null;
  return {
    title: t(`points.${direction}.${isRoomRefund ? 'returned' : reason}`),
    amount: t(`points.${direction}.delta`, { points: Math.abs(delta) }),
    name: partner ? nameOf(partner) : null,
    cause: isRoomRefund ? t(`points.cause.${cause}`) : null,
    time: dayjs(createdAt).format('lll'),
  };
}

function Summary({ entry, words }) {
  const isGain = entry.delta > 0;
  return (
    <>
      <IconDisc name={ICONS[entry.reason]} tone={isGain ? 'success' : 'neutral'} />
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="strong" className="shrink">
            {words.title}
          </Text>
          <Text variant="strong" tone={isGain ? 'success' : 'title'}>
            {words.amount}
          </Text>
        </View>
        {words.name ? (
          <View className="flex-row items-center gap-0.5">
            <Text variant="label" tone="link" numberOfLines={1} className="shrink">
              {words.name}
            </Text>
            <Icon name="chevron-forward" size={14} tone="link" />
          </View>
        ) : null}
        {words.cause ? <Text variant="secondary">{words.cause}</Text> : null}
        <Text variant="secondary">{words.time}</Text>
      </View>
    </>
  );
}

export function HistoryRow({ entry }) {
  const { t } = useTranslation();
  const words = wordsFor(t, entry);
  if (!entry.roomId) {
    return (
      <Card accessible className="flex-row items-center gap-3">
        <Summary entry={entry} words={words} />
      </Card>
    );
  }
  return (
    <Touchable
      label={Object.values(words).filter(Boolean).join(', ')}
      accessibilityHint={t('points.opensChat')}
      className="flex-row items-center gap-3 rounded-2xl bg-card p-4"
      onPress={() => router.navigate(`/room/${entry.roomId}`)}
    >
      <Summary entry={entry} words={words} />
    </Touchable>
  );
}
