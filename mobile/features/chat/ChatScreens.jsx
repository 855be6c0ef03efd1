import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { goBack } from '../../components/Header';
import { EmptyView } from '../../components/StateViews';
import { ChatList } from './list/ChatList';
import { roomRoute } from './openConversation';
import { Room } from './room/Room';

/** The window width from which a list and a room fit beside the sidebar. */
const SIDE_BY_SIDE_FROM = 940;
const LIST_WIDTH = 340;

const useIsSideBySide = () => useWindowDimensions().width >= SIDE_BY_SIDE_FROM;
const pushRoom = (roomId) => router.navigate(roomRoute(roomId));
const switchRoom = (id) => router.setParams({ id });

function SideBySide({ list, children }) {
  return (
    <View className="flex-1 flex-row">
      {list ? (
        <View className="border-r border-line" style={{ width: LIST_WIDTH }}>
          {list}
        </View>
      ) : null}
      <View className="flex-1 bg-chat-page">{children}</View>
    </View>
  );
}

export function ChatsScreen() {
  const { t } = useTranslation();
  const [roomId, setRoomId] = useState(null);
  if (!useIsSideBySide()) return <ChatList onOpen={pushRoom} />;
  return (
    <SideBySide list={<ChatList openRoomId={roomId} onOpen={setRoomId} />}>
      {roomId ? (
        <Room key={roomId} roomId={roomId} isBesideList onClose={() => setRoomId(null)} />
      ) : (
        <EmptyView icon="chatbubble-ellipses-outline" title={t('chat.chooseRoom')} />
      )}
    </SideBySide>
  );
}

export function RoomScreen() {
  const { id } = useLocalSearchParams();
  const isSideBySide = useIsSideBySide();
  return (
    <SideBySide list={isSideBySide && <ChatList canGoBack openRoomId={id} onOpen={switchRoom} />}>
      <Room key={id} roomId={id} isBesideList={isSideBySide} onClose={goBack} />
    </SideBySide>
  );
}
