import { confirm } from '../../components/overlays/Dialog';
import { hasSucceeded, showToast } from '../../components/overlays/Toast';
import { api } from '../../services/api';
import { cachedList } from '../../services/cache/lists';
import { markGone, POSTS } from '../../services/cache/records';
import { i18n } from '../../services/i18n';

export const useFeed = cachedList('/posts', { table: POSTS });
export const postsBy = (author) => cachedList('/posts', { query: { author }, table: POSTS });

/** Asks first, and gives true once the post is gone. */
export async function deletePost(post) {
  const isSure = await confirm({
    icon: 'trash-outline',
    destructive: true,
    title: i18n.t('board.delete.title'),
    message: i18n.t('board.delete.message'),
    confirmLabel: i18n.t('board.delete.confirm'),
  });
  if (!isSure || !(await hasSucceeded(api.delete(`/posts/${post.id}`)))) return false;

  markGone(POSTS, [post.id]);
  showToast(i18n.t('board.delete.done'));
  return true;
}
