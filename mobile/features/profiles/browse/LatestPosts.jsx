import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { RetryNotice } from '../../../components/StateViews';
import { Text } from '../../../components/Text';
import { useOnReturn } from '../../../hooks/useOnReturn';
import { PostRow } from '../../board/PostCard';
import { postsBy } from '../../board/posts';

const MOST_POSTS = 3;

/** A member's newest posts; nothing when there are none. */
export function LatestPosts({ memberId }) {
  const { t } = useTranslation();
  const { items: posts, status, error, load } = useStore(postsBy(memberId));
  useOnReturn(load);

  if (status === 'error' && error.code !== 'offline') {
    return <RetryNotice message={t('profiles.postsFailed')} onRetry={load} />;
  }
  if (posts.length === 0) return null;
  return (
    <View className="gap-3">
      <Text variant="section" className="px-1 pt-2">
        {t('profiles.latestPosts')}
      </Text>
      {posts.slice(0, MOST_POSTS).map(({ id }) => (
        <PostRow key={id} postId={id} />
      ))}
    </View>
  );
}
