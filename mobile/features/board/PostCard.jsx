import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Photo } from '../../components/photos/Photo';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCachedPost } from '../../hooks/useRecords';
import { dayAndTime } from '../chat/wording';
import { Byline, bylineFacts, OnlyYouMark, onlyYouReason, PostPhotos } from './PostParts';

const LINES_IN_FEED = 5;
const LINES_IN_ROW = 2;

function PostLink({ post, className = '', children }) {
  const { t } = useTranslation();
  const { id, author, text, photos } = post;
  const reason = onlyYouReason(post);
  const spoken = [
    author.nickname,
    ...bylineFacts(t, post),
    reason && t(`board.onlyYou.${reason}`),
    reason && t('board.onlyYou.message'),
    text,
    ...photos.map(({ hidden }) => hidden && t('photos.hidden')),
    photos.length > 0 && t('board.photoCount', { count: photos.length }),
  ];
  return (
    <Touchable
      label={spoken.filter(Boolean).join(', ')}
      className={`gap-3 rounded-2xl bg-card p-4 ${className}`}
      onPress={() => router.navigate(`/post/${id}`)}
    >
      {children}
    </Touchable>
  );
}

export const PostCard = memo(function PostCard({ postId }) {
  const post = useCachedPost(postId);
  if (!post) return null;
  return (
    <PostLink post={post}>
      <Byline post={post} />
      <OnlyYouMark post={post} />
      {post.text ? <Text numberOfLines={LINES_IN_FEED}>{post.text}</Text> : null}
      <PostPhotos photos={post.photos} />
    </PostLink>
  );
});

/** A post in brief, for under its author's profile. */
export function PostRow({ postId }) {
  const { t } = useTranslation();
  const post = useCachedPost(postId);
  if (!post) return null;
  const { text, photos, createdAt } = post;
  return (
    <PostLink post={post} className="flex-row items-center">
      <View className="flex-1 gap-1">
        <Text variant="caption">{dayAndTime(createdAt)}</Text>
        <OnlyYouMark post={post} />
        <Text numberOfLines={LINES_IN_ROW}>
          {text || t('board.photoCount', { count: photos.length })}
        </Text>
      </View>
      {photos.length > 0 ? <Photo photo={photos[0]} className="h-16 w-16 rounded-xl" /> : null}
    </PostLink>
  );
}
