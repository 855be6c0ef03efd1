import { useNavigation } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { create } from 'zustand';
import { TEXT_RULES } from '../../../../contract/limits';
import { searchKey } from '../../../../contract/text';
import { afterPaint } from '../../../services/afterPaint';
import { useChat } from '../chatSession';

const TYPING_PAUSE_MS = 200;

/** What was typed, once the typing has paused. An emptied field counts at once. */
export function useSettledSearch(typed) {
  const search = [...searchKey(typed)].slice(0, TEXT_RULES.search.max).join('');
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(search), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [search]);
  return search && settled;
}

/** Gives the store for a PagedList of the rooms under a chip and a search. */
export function useRoomView({ show, search }) {
  const { roomList } = useChat();
  const navigation = useNavigation();
  const view = useMemo(() => roomList.view({ show, search }), [roomList, show, search]);
  const listStore = useMemo(() => create(() => view.store.getState()), [view]);

  useEffect(() => view.follow(), [view]);
  useEffect(() => {
    const catchUp = () => listStore.setState(view.store.getState());
    catchUp();
    return view.store.subscribe(() => {
      // Under a room, it lets the new bubble be drawn first.
      if (navigation.isFocused()) catchUp();
      else afterPaint(catchUp);
    });
  }, [view, listStore, navigation]);
  return listStore;
}
