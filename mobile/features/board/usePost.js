import { useCallback, useEffect, useState } from 'react';
import { useFreshData } from '../../hooks/useFreshData';
import { getIfVisible } from '../../services/api';
import { appEvents } from '../../services/appEvents';
import { removeFromFeed, useFeed } from './posts';

/**
 * Gives `post` at once from the feed, and brings it up to date. It is undefined while nothing
 * is known, and null when it is not to be seen.
 */
export function usePost(postId) {
  const [post, setPost] = useState(() => useFeed.getState().items.find(({ id }) => id === postId));

  const load = useCallback(async () => {
    const fresh = await getIfVisible('posts', postId);
    setPost(fresh);
    if (!fresh) removeFromFeed(postId);
  }, [postId]);
  const { error, reload } = useFreshData(load);

  const authorId = post?.author.id;
  useEffect(
    () => appEvents.on('memberBlocked', ({ memberId }) => memberId === authorId && setPost(null)),
    [authorId],
  );

  return { post, error, reload };
}
