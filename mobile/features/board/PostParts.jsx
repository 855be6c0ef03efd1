import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../components/Notice';
import { Avatar } from '../../components/photos/Avatar';
import { Photo } from '../../components/photos/Photo';
import { HiddenTag } from '../../components/photos/PhotoTag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { dayAndTime } from '../chat/wording';

const LONE_PHOTO_RATIO = { min: 1, max: 2 };

/** What a byline says after the nickname. */
export const bylineFacts = (t, { author, createdAt }) => [
  t(`common.ageBands.${author.ageBand}`),
  t(`common.regions.${author.regionCode}`),
  dayAndTime(createdAt),
];

/** Why a post is shown only to its author; null for one that others see. */
export function onlyYouReason({ hidden, writtenAsTeen }) {
  if (hidden) return 'hidden';
  return writtenAsTeen ? 'writtenAsTeen' : null;
}

export function OnlyYouMark({ post }) {
  const { t } = useTranslation();
  const reason = onlyYouReason(post);
  if (!reason) return null;
  return (
    <Notice
      icon="eye-off"
      title={t(`board.onlyYou.${reason}`)}
      message={t('board.onlyYou.message')}
    />
  );
}

export function Byline({ post }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <Avatar photo={post.author.photo} size={44} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={1}>
          {post.author.nickname}
        </Text>
        <Text variant="caption">{bylineFacts(t, post).join(' · ')}</Text>
      </View>
    </View>
  );
}

/** Photos go two to a row, under a first one that takes a whole row when their number is odd. */
function boxOf(photos, index) {
  if (photos.length === 1) {
    const { min, max } = LONE_PHOTO_RATIO;
    const ratio = photos[0].width / photos[0].height;
    return { isWide: true, aspectRatio: Math.min(Math.max(ratio, min), max) };
  }
  const isWide = index === 0 && photos.length % 2 === 1;
  return { isWide, aspectRatio: isWide ? 2 : 1 };
}

/** With `onPressPhoto`, which gets an index, each photo is a button. */
export function PostPhotos({ photos, onPressPhoto }) {
  const { t } = useTranslation();
  if (photos.length === 0) return null;

  function drawPhoto(photo, index) {
    const { isWide, aspectRatio } = boxOf(photos, index);
    const size = isWide ? 'full' : 'thumb';
    const picture = (
      <>
        <Photo photo={photo} size={size} className="rounded-xl" style={{ aspectRatio }} />
        {photo.hidden ? <HiddenTag /> : null}
      </>
    );
    // Keyed by place, so that a recycled post keeps its views.
    return (
      <View key={index} className={`p-0.5 ${isWide ? 'w-full' : 'w-1/2'}`}>
        {onPressPhoto ? (
          <Touchable
            label={t('common.photoPosition', { position: index + 1, total: photos.length })}
            onPress={() => onPressPhoto(index)}
          >
            {picture}
          </Touchable>
        ) : (
          picture
        )}
      </View>
    );
  }

  return <View className="-m-0.5 flex-row flex-wrap">{photos.map(drawPhoto)}</View>;
}
