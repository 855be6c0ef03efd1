import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { goBack } from '../../components/Header';
import { EmptyView } from '../../components/StateViews';
import { useOnceShown } from '../../hooks/useOnceShown';
import { ChatList } from './list/ChatList';
import { roomRoute } from './openConversation';
import { offerRecoveredPhotos } from './recoveredPhotos';
import { Room } from './room/Room';
import { useCloseWhenLeft } from './useCloseWhenLeft';

/** The window width from which a list and a room fit beside the sidebar. */
const SIDE_BY_SIDE_FROM = 940;
const LIST_WIDTH = 340;

const useIsSideBySide = () => useWindowDimensions().width >= SIDE_BY_SIDE_FROM;
const pushRoom = (roomId) => router.navigate(roomRoute(roomId));
const switchRoom = (id) => router.setParams({ id });

/** Either part may be left out. The other keeps its state, so turning a tablet loses nothing. */
function SideBySide({ list, children }) {
  const listWidth = children ? { width: LIST_WIDTH } : { flex: 1 };
  return (
    <View className="flex-1 flex-row">
      {list ? <View style={listWidth}>{list}</View> : null}
      {list && children ? <View className="w-px bg-line" /> : null}
      {children ? <View className="flex-1 bg-chat-page">{children}</View> : null}
    </View>
  );
}

function OpenRoom({ roomId, isBesideList, onClose }) {
  const isClosing = useCloseWhenLeft(roomId, onClose);
  useOnceShown(
    useCallback(() => {
      offerRecoveredPhotos(roomId);
    }, [roomId]),
  );
  return isClosing ? null : <Room roomId={roomId} isBesideList={isBesideList} onClose={onClose} />;
}

export function ChatsScreen() {
  const { t } = useTranslation();
  const [roomId, setRoomId] = useState(null);
  const closeRoom = useCallback(() => setRoomId(null), []);
  const isSideBySide = useIsSideBySide();
  const opening = isSideBySide ? { openRoomId: roomId, onOpen: setRoomId } : { onOpen: pushRoom };
  const room = roomId ? (
    <OpenRoom key={roomId} roomId={roomId} isBesideList onClose={closeRoom} />
  ) : (
    <EmptyView icon="chatbubble-ellipses-outline" title={t('chat.chooseRoom')} />
  );
  return <SideBySide list={<ChatList {...opening} />}>{isSideBySide && room}</SideBySide>;
}

export function RoomScreen() {
  const { id } = useLocalSearchParams();
  const isSideBySide = useIsSideBySide();
  return (
    <SideBySide list={isSideBySide && <ChatList canGoBack openRoomId={id} onOpen={switchRoom} />}>
      <OpenRoom key={id} roomId={id} isBesideList={isSideBySide} onClose={goBack} />
    </SideBySide>
  );
}
