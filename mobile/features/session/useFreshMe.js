import { useOnceShown } from '../../hooks/useOnceShown';
import { useSession } from './useSession';

function refreshMe() {
  useSession.getState().refreshMe();
}

/** Fetches `me` again on focus: a suspension ends, and a birthday comes, without any word from the server. */
export function useFreshMe() {
  useOnceShown(refreshMe);
  return useSession(({ me }) => me);
}
