import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { api } from '../../services/api';
import { appEvents } from '../../services/appEvents';
import { removeFromFeed, useFeed } from './posts';

/**
 * Gives `post` at once from the feed, and brings it up to date. It is undefined while nothing
 * is known, and null when it is not to be seen.
 */
export function usePost(postId) {
  const [post, setPost] = useState(() => useFeed.getState().items.find(({ id }) => id === postId));
  const [error, setError] = useState(null);

  const reload = useCallback(() => {
    let isWanted = true;
    setError(null);
    api.get(`/posts/${encodeURIComponent(postId)}`).then(
      (fresh) => isWanted && setPost(fresh),
      (failure) => {
        if (failure.code !== 'not_found') return setError(failure);
        setPost(null);
        removeFromFeed(postId);
      },
    );
    return () => {
      isWanted = false;
    };
  }, [postId]);
  useFocusEffect(reload);
  useEffect(() => appEvents.on('reconnected', reload), [reload]);

  const authorId = post?.author.id;
  useEffect(
    () => appEvents.on('memberBlocked', ({ memberId }) => memberId === authorId && setPost(null)),
    [authorId],
  );

  return { post, error, reload };
}
