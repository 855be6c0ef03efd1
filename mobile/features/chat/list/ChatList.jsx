import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader, TabHeader } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { TextField } from '../../../components/TextField';
import { ChatRow } from './ChatRow';
import { RoomChips } from './RoomChips';
import { useRoomView, useSettledSearch } from './useRoomView';

function emptyView({ show, search, showAll, t }) {
  const allChats = show ? { label: t('chat.chips.showAll'), onPress: showAll } : undefined;
  if (search) {
    return {
      icon: 'search-outline',
      title: t('chat.search.emptyTitle'),
      message: t('chat.search.emptyMessage'),
      action: allChats,
    };
  }
  const profiles = { label: t('chat.empty.action'), onPress: () => router.navigate('/profiles') };
  return {
    icon: 'chatbubbles-outline',
    title: t(show ? `chat.empty.${show}.title` : 'chat.empty.title'),
    message: t(show ? `chat.empty.${show}.message` : 'chat.empty.message'),
    action: allChats ?? profiles,
  };
}

/** The member's rooms, with chips and search. `canGoBack` is for where it stands outside its tab. */
export function ChatList({ openRoomId, onOpen, canGoBack = false }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(null);
  const isSearching = typed !== null;
  const [show, setShow] = useState(null);
  const search = useSettledSearch(typed ?? '');
  const store = useRoomView({ show, search });
  const Header = canGoBack ? BackHeader : TabHeader;

  const drawRoom = useCallback(
    ({ item }) => <ChatRow room={item} isOpen={item.id === openRoomId} onOpen={onOpen} />,
    [openRoomId, onOpen],
  );

  const header = (
    <>
      <Header
        title={t('common.tabs.chats')}
        actions={
          <IconButton
            icon={isSearching ? 'close' : 'search'}
            label={isSearching ? t('chat.search.close') : t('chat.search.open')}
            onPress={() => setTyped(isSearching ? null : '')}
          />
        }
      />
      {isSearching ? (
        <TextField
          hideLabel
          autoFocus
          icon="search"
          label={t('chat.search.field')}
          placeholder={t('chat.search.field')}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          className="mx-4 mb-2"
          value={typed}
          onChangeText={setTyped}
        />
      ) : null}
      <RoomChips show={show} onChoose={setShow} />
    </>
  );

  return (
    <Screen header={header}>
      <PagedList
        key={`${show}:${search}`}
        testID="chat-list"
        store={store}
        empty={emptyView({ show, search, showAll: () => setShow(null), t })}
        renderItem={drawRoom}
      />
    </Screen>
  );
}
