import { useFocusEffect } from 'expo-router';
import { useSession } from './useSession';

function refreshMe() {
  useSession.getState().refreshMe();
}

/** Fetches `me` again on focus: a suspension ends, and a birthday comes, without any word from the server. */
export function useFreshMe() {
  useFocusEffect(refreshMe);
  return useSession(({ me }) => me);
}
