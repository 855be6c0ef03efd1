import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { api } from '../services/api';
import { markGone, MEMBERS, POSTS, records } from '../services/cache/records';
import { tick } from '../services/cache/session';
import { useOnReturn } from './useOnReturn';

/** Whatever is known of a member, in sight or not, such as a chat partner. Asks for nothing. */
export const useMember = (id) => useStore(records, ({ members }) => members.get(id));

/** A cached record: undefined while nothing is known, and null when it is not to be seen. */
function useVisible(table, id) {
  return useStore(records, (tables) => {
    const isVisible = table.isVisible(id);
    return isVisible === false ? null : isVisible && tables[table.name].get(id);
  });
}

/** Brings one record of the cache up to date. Throws when the server cannot say. */
export async function fetchRecord(table, id) {
  const askedAt = tick();
  try {
    table.keep([await api.get(`/${table.collection}/${encodeURIComponent(id)}`)], askedAt);
  } catch (error) {
    if (error.code !== 'not_found') throw error;
    markGone(table, [id], askedAt);
  }
}

/** Fetches a record on each return. Gives the last try's `error`, and `reload`. */
function useFetched(table, id) {
  const [error, setError] = useState(null);
  const reload = useCallback(() => {
    setError(null);
    if (id) fetchRecord(table, id).catch(setError);
  }, [table, id]);
  useOnReturn(reload);
  return { error, reload };
}

/** A post with its `author`, as `useVisible` gives it. Asks for nothing. */
export function useCachedPost(id) {
  const post = useVisible(POSTS, id);
  const author = useMember(post?.authorId);
  return post && { ...post, author };
}

/** Gives `post` at once from the cache, and checks it on each return. `id` may be undefined. */
export function usePost(id) {
  return { post: useCachedPost(id), ...useFetched(POSTS, id) };
}

/** Gives `profile` likewise. Until `isWhole`, it has only what a card or a post's author has. */
export function useProfile(id) {
  const profile = useVisible(MEMBERS, id);
  return { profile, isWhole: Boolean(profile?.photos), ...useFetched(MEMBERS, id) };
}
