import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader, TabHeader } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { TextField } from '../../../components/TextField';
import { ChatRow } from './ChatRow';
import { useRoomSearch } from './useRoomSearch';

/** The member's rooms, with search. `canGoBack` is for where it stands outside its tab. */
export function ChatList({ openRoomId, onOpen, canGoBack = false }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(null);
  const isSearching = typed !== null;
  const { store, search } = useRoomSearch(typed ?? '');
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
    </>
  );

  const noMatches = {
    icon: 'search-outline',
    title: t('chat.search.emptyTitle'),
    message: t('chat.search.emptyMessage'),
  };
  const noRooms = {
    icon: 'chatbubbles-outline',
    title: t('chat.empty.title'),
    message: t('chat.empty.message'),
    action: { label: t('chat.empty.action'), onPress: () => router.navigate('/profiles') },
  };

  return (
    <Screen header={header}>
      <PagedList
        key={search}
        store={store}
        empty={search ? noMatches : noRooms}
        renderItem={drawRoom}
      />
    </Screen>
  );
}
