import { useCallback } from 'react';
import { useStore } from 'zustand';
import { getIfVisible } from '../services/api';
import { markGone, MEMBERS, POSTS, records } from '../services/cache/records';
import { tick } from '../services/cache/session';
import { useFreshData } from './useFreshData';

/** Whatever is known of a member, in sight or not, such as a chat partner. Asks for nothing. */
export const useMember = (id) => useStore(records, ({ members }) => members.get(id));

/** A cached record: undefined while nothing is known, and null when it is not to be seen. */
function useVisible(table, id) {
  return useStore(records, (tables) => {
    const isVisible = table.isVisible(id);
    return isVisible === false ? null : isVisible && tables[table.name].get(id);
  });
}

function useFetched(table, id) {
  const load = useCallback(async () => {
    if (!id) return;
    const askedAt = tick();
    const record = await getIfVisible(table.collection, id);
    if (record) table.keep([record], askedAt);
    else markGone(table, [id], askedAt);
  }, [table, id]);
  return useFreshData(load);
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
