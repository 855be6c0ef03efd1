import { memo, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { BackHeader } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { MissingView } from '../../../components/StateViews';
import { useOnceShown } from '../../../hooks/useOnceShown';
import { afterPaint } from '../../../services/afterPaint';
import { useChat, useRoom } from '../chatSession';
import { RoomFooter } from './RoomFooter';
import { RoomHeader } from './RoomHeader';
import { Timeline } from './Timeline';

export const Room = memo(function Room({ roomId, isBesideList, onClose }) {
  const chat = useChat();
  const room = useRoom(roomId);

  useEffect(() => {
    if (!chat.memberId) return undefined;
    return afterPaint(() => chat.histories.open(roomId));
  }, [chat, roomId]);
  useOnceShown(
    useCallback(() => {
      if (chat.memberId) chat.rooms.refresh(roomId);
      return chat.receipts.show(roomId);
    }, [chat, roomId]),
  );

  // What was written to this partner in Compose, and never sent, becomes the room's draft.
  const partnerId = room?.partner.id;
  useEffect(() => {
    if (partnerId) chat.firstMessages.moveToRoom(partnerId, roomId);
  }, [chat, partnerId, roomId]);

  if (!room) {
    return (
      <Screen ground="chatPage" header={<BackHeader onBack={onClose} />}>
        <UnknownRoom roomId={roomId} onClose={onClose} />
      </Screen>
    );
  }
  return (
    <Screen
      ground="chatPage"
      width="wide"
      showsOffline={!isBesideList}
      header={
        <RoomHeader
          roomId={roomId}
          partner={room.partner}
          hasProfile={Boolean(room.partnerProfile)}
          isBesideList={isBesideList}
          onClose={onClose}
        />
      }
      footer={<RoomFooter room={room} />}
    >
      <Timeline room={room} />
    </Screen>
  );
});

function UnknownRoom({ roomId, onClose }) {
  const { t } = useTranslation();
  const { rooms } = useChat();
  const error = useStore(rooms.store, ({ errorById }) => errorById[roomId]);
  return (
    <MissingView
      isGone={error?.code === 'not_found'}
      error={error}
      onRetry={() => rooms.refresh(roomId)}
      icon="chatbubbles-outline"
      title={t('room.roomGone')}
      onBack={onClose}
    />
  );
}
