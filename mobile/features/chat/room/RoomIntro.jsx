import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Avatar } from '../../../components/photos/Avatar';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useRoom } from '../chatSession';
import { QuotedPost } from '../QuotedPost';
import { DaySeparator } from './DaySeparator';

/** What stands above a room's first message: who this is, and the post that it came from. */
export const RoomIntro = memo(function RoomIntro({ roomId, startedAt }) {
  const { partner, partnerProfile, originPost } = useRoom(roomId) ?? {};
  return (
    <View className="gap-2 pt-4">
      {partnerProfile || originPost ? (
        <Card testID="room-intro" className="w-full max-w-96 gap-3 self-center border border-line">
          {partnerProfile ? <PartnerSummary partner={partner} profile={partnerProfile} /> : null}
          {originPost ? <OriginPost post={originPost} /> : null}
        </Card>
      ) : null}
      <DaySeparator time={startedAt} />
    </View>
  );
});

function PartnerSummary({ partner, profile: { ageBand, regionCode, statusMessage } }) {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row items-center gap-3">
        <Avatar photo={partner.photo} size={56} />
        <View className="flex-1">
          <Text variant="strong">{partner.nickname}</Text>
          <Text variant="secondary">
            {`${t(`common.ageBands.${ageBand}`)} · ${t(`common.regions.${regionCode}`)}`}
          </Text>
        </View>
      </View>
      {statusMessage ? (
        <Text variant="secondary" tone="body" numberOfLines={4}>
          {statusMessage}
        </Text>
      ) : null}
    </>
  );
}

function OriginPost({ post: { id, text, photo } }) {
  const { t } = useTranslation();
  const caption = t('room.origin');
  return (
    <Touchable
      label={`${caption}: ${text || t('chat.photo')}`}
      onPress={() => router.push(`/post/${id}`)}
    >
      <QuotedPost caption={caption} text={text} photo={photo} />
    </Touchable>
  );
}
