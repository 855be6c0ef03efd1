import { confirm } from '../../components/overlays/Dialog';
import { showFailure, showToast } from '../../components/overlays/Toast';
import { api } from '../../services/api';
import { appEvents } from '../../services/appEvents';
import { i18n } from '../../services/i18n';
import { createPagedStore } from '../../services/pagedStore';

export const useFeed = createPagedStore((cursor) => api.get('/posts', { cursor }));

export function removeFromFeed(postId) {
  useFeed.getState().removeItems(({ id }) => id === postId);
}

/** Asks first, and gives true once the post is gone. */
export async function deletePost(post) {
  const isSure = await confirm({
    icon: 'trash-outline',
    destructive: true,
    title: i18n.t('board.delete.title'),
    message: i18n.t('board.delete.message'),
    confirmLabel: i18n.t('board.delete.confirm'),
  });
  if (!isSure) return false;
  try {
    await api.delete(`/posts/${post.id}`);
  } catch (error) {
    showFailure(error);
    return false;
  }
  removeFromFeed(post.id);
  showToast(i18n.t('board.delete.done'));
  return true;
}

appEvents.on('memberBlocked', ({ memberId }) => {
  useFeed.getState().removeItems(({ author }) => author.id === memberId);
});

// Posts come back, or change, anywhere in the pages, so all of them are fetched again.
for (const event of ['memberUnblocked', 'profileSaved']) {
  appEvents.on(event, () => {
    const feed = useFeed.getState();
    if (feed.status === 'ready') feed.refresh();
  });
}
