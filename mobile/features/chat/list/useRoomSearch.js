import { useNavigation } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { create } from 'zustand';
import { TEXT_RULES } from '../../../../contract/limits';
import { checkText, searchKey } from '../../../../contract/text';
import { afterPaint } from '../../../services/afterPaint';
import { api } from '../../../services/api';
import { useChat } from '../chatSession';

const TYPING_PAUSE_MS = 200;

/**
 * A paged list of the rooms whose partner's nickname has `search` in it. Rooms that are loaded
 * answer at once, offline too. Those that the server finds join them, and stay live like them.
 */
function createSearch({ rooms, roomList }, search) {
  const key = searchKey(search);
  const isMatch = ({ partner }) => !partner.deleted && searchKey(partner.nickname).includes(key);
  const matches = () => roomList.store.getState().items.filter(isMatch);
  const { status, hasMore } = roomList.store.getState();
  const mayFindMore = status !== 'ready' || hasMore;
  let cursor = null;

  const store = create((set, get) => {
    async function loadMore() {
      if (!get().hasMore || get().loadingMore) return;
      set({ loadingMore: true, error: null });
      try {
        const page = await rooms.fetchRooms(() => api.get('/rooms', { search, cursor }));
        cursor = page.nextCursor;
        set({ items: matches(), hasMore: Boolean(cursor), loadingMore: false });
      } catch (error) {
        set({ error, loadingMore: false });
      }
    }
    return {
      items: matches(),
      status: 'ready',
      error: null,
      hasMore: mayFindMore && !checkText(search, TEXT_RULES.search).problem,
      refreshing: false,
      loadingMore: false,
      load: loadMore,
      refresh: loadMore,
      loadMore,
    };
  });
  return { store, catchUp: () => store.setState({ items: matches() }) };
}

/** Gives the store for a PagedList: all rooms, or those that match what was typed. */
export function useRoomSearch(typed) {
  const chat = useChat();
  const navigation = useNavigation();
  const [settled, setSettled] = useState('');
  const search = searchKey(typed) && settled;

  useEffect(() => {
    const timer = setTimeout(() => setSettled(searchKey(typed)), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const list = useMemo(
    () => (search ? createSearch(chat, search) : createWholeList(chat)),
    [chat, search],
  );
  useEffect(() => {
    list.catchUp();
    return chat.roomList.store.subscribe(() => {
      // Under a room, it lets the new bubble be drawn first.
      if (navigation.isFocused()) list.catchUp();
      else afterPaint(list.catchUp);
    });
  }, [chat, list, navigation]);
  return { store: list.store, search };
}

function createWholeList({ roomList }) {
  const { refresh, loadMore } = roomList;
  // The chat loads it when the session starts, for the badge on the tab.
  const store = create(() => ({ ...roomList.store.getState(), load() {}, refresh, loadMore }));
  return { store, catchUp: () => store.setState(roomList.store.getState()) };
}
