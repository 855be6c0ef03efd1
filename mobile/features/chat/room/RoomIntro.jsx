import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useRoom } from '../chatSession';
import { PartnerSummary } from '../PartnerSummary';
import { QuotedPost } from '../QuotedPost';
import { DaySeparator } from './DaySeparator';

/** What stands above a room's first message: who this is, and the post that it came from. */
export const RoomIntro = memo(function RoomIntro({ roomId, startedAt }) {
  const { partner, partnerProfile, originPost } = useRoom(roomId) ?? {};
  return (
    <View className="gap-2 pt-4">
      {partnerProfile || originPost ? (
        <Card testID="room-intro" className="w-full max-w-96 gap-3 self-center border border-line">
          {partnerProfile ? <Profile partner={partner} profile={partnerProfile} /> : null}
          {originPost ? <OriginPost post={originPost} /> : null}
        </Card>
      ) : null}
      <DaySeparator time={startedAt} />
    </View>
  );
});

function Profile({ partner, profile }) {
  return (
    <>
      <PartnerSummary {...profile} title={partner.nickname} photo={partner.photo} />
      {profile.statusMessage ? (
        <Text variant="secondary" tone="body" numberOfLines={4}>
          {profile.statusMessage}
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
