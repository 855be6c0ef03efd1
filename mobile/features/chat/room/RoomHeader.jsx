import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BackHeader, TabHeader } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Avatar } from '../../../components/photos/Avatar';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { nameOf } from '../../../services/memberName';
import { showRoomMenu } from '../roomActions';
import { HistoryProgress } from './HistoryProgress';

/** It takes only what it shows of the room, so that a new message does not draw it again. */
export const RoomHeader = memo(function RoomHeader({
  roomId,
  partner,
  hasProfile,
  isBesideList,
  onClose,
}) {
  const { t } = useTranslation();
  const Header = isBesideList ? TabHeader : BackHeader;
  const actions = (
    <>
      <HistoryProgress roomId={roomId} />
      <IconButton
        icon="ellipsis-vertical"
        label={t('chat.menu')}
        onPress={() => showRoomMenu(roomId)}
      />
    </>
  );
  return (
    <View className="border-b border-line">
      <Header actions={actions} onBack={onClose}>
        <Partner partner={partner} hasProfile={hasProfile} />
      </Header>
    </View>
  );
});

function Partner({ partner, hasProfile }) {
  const { t } = useTranslation();
  const name = nameOf(partner);
  const identity = (
    <View className="flex-row items-center gap-3">
      <Avatar photo={partner.photo} size={40} />
      <View className="flex-1">
        <Text capped role="heading" variant="strong" numberOfLines={1}>
          {name}
        </Text>
        {hasProfile ? (
          <Text capped variant="caption" numberOfLines={1}>
            {t('chat.viewProfile')}
          </Text>
        ) : null}
      </View>
    </View>
  );
  if (!hasProfile) return identity;
  return (
    <Touchable
      label={`${name}, ${t('chat.viewProfile')}`}
      className="justify-center"
      onPress={() => router.push(`/profile/${partner.id}`)}
    >
      {identity}
    </Touchable>
  );
}
