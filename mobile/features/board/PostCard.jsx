import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCachedPost } from '../../hooks/useRecords';
import { dayAndTime } from '../chat/wording';
import { Byline, PostPhotos } from './PostParts';

const LINES_IN_FEED = 5;

export const PostCard = memo(function PostCard({ postId }) {
  const { t } = useTranslation();
  const post = useCachedPost(postId);
  if (!post) return null;
  const { id, author, text, photos, createdAt } = post;
  const photoCount = photos.length > 0 && t('board.photoCount', { count: photos.length });
  const spoken = [author.nickname, dayAndTime(createdAt), text, photoCount];
  return (
    <Touchable
      label={spoken.filter(Boolean).join(', ')}
      className="gap-3 rounded-2xl bg-card p-4"
      onPress={() => router.navigate(`/post/${id}`)}
    >
      <Byline post={post} />
      {text ? <Text numberOfLines={LINES_IN_FEED}>{text}</Text> : null}
      <PostPhotos photos={photos} />
    </Touchable>
  );
});
