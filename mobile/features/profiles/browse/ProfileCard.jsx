import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Photo } from '../../../components/photos/Photo';
import { PhotoTag } from '../../../components/photos/PhotoTag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useMember } from '../../../hooks/useRecords';
import { Activity } from './Activity';

const PLACEHOLDER_ROWS = 3;

export const ProfileCard = memo(function ProfileCard({ memberId }) {
  const { t } = useTranslation();
  const card = useMember(memberId);
  if (!card) return null;
  const ageBand = t(`common.ageBands.${card.ageBand}`);
  const region = t(`common.regions.${card.regionCode}`);
  const gender = t(`common.genders.${card.gender}`);
  const activity = t(`profiles.activity.${card.activity}`);
  const chatMark = card.roomId && t('profiles.hasChat');
  return (
    <Touchable
      testID="profile-card"
      label={[card.nickname, chatMark, ageBand, region, activity, gender]
        .filter(Boolean)
        .join(', ')}
      className="overflow-hidden rounded-2xl bg-card"
      onPress={() => router.navigate(`/profile/${card.id}`)}
    >
      <Photo photo={card.photo} className="aspect-square" />
      <View className="gap-0.5 p-3">
        <Text capped variant="strong" numberOfLines={1}>
          {card.nickname}
        </Text>
        {/* Drawn on the photo, but placed here so that the words follow the order of the label. */}
        {chatMark ? (
          <View className="absolute inset-x-0 -top-14 h-14">
            <PhotoTag icon="chatbubble" label={chatMark} />
          </View>
        ) : null}
        <Text capped variant="caption">{`${ageBand} · ${region}`}</Text>
        <Activity activity={card.activity} variant="caption" numberOfLines={1} />
      </View>
    </Touchable>
  );
});

/** Blank cards of the real ones' size, so that nothing moves when the first page arrives. */
export function PlaceholderCards({ columns }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="flex-row flex-wrap"
    >
      {Array.from({ length: columns * PLACEHOLDER_ROWS }, (_, index) => (
        <View key={index} className="p-1.5" style={{ width: `${100 / columns}%` }}>
          <View className="overflow-hidden rounded-2xl bg-card">
            <View className="aspect-square bg-line" />
            <View className="h-[84px] justify-center gap-2 px-3">
              <View className="h-3.5 w-1/2 rounded-full bg-line" />
              <View className="h-3 w-3/4 rounded-full bg-field" />
            </View>
          </View>
        </View>
      ))}
    </View>
  );
}
