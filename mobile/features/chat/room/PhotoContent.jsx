import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconDisc } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Photo } from '../../../components/photos/Photo';
import { showPhotoViewer } from '../../../components/photos/PhotoViewer';
import { UploadProgress } from '../../../components/photos/UploadProgress';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { reportAction } from './messageMenu';

const WIDTH = 220;
const HEIGHT = { min: 120, max: 290 };
const COVER = { width: WIDTH, height: HEIGHT.min };

/** Known before the photo has loaded, so that no row moves when it does. */
function boxFor({ width, height }) {
  const fitted = Math.round((WIDTH * height) / width);
  return { width: WIDTH, height: Math.min(Math.max(fitted, HEIGHT.min), HEIGHT.max) };
}

/** A tap opens it, or with `onRetry` sends it again. */
export function PhotoContent({ message, label, isOwn, className, onRetry, onLongPress }) {
  const { t } = useTranslation();
  const { photo, localPhoto, status, progress, uploadedPhoto } = message;

  function view() {
    const action = isOwn ? null : reportAction(message);
    showPhotoViewer({ photos: [photo], private: true, action });
  }

  return (
    <View className={`shrink overflow-hidden ${className}`} style={boxFor(photo ?? localPhoto)}>
      <Touchable
        label={label}
        disabled={!photo && !onRetry}
        className="flex-1"
        onPress={onRetry ?? view}
        onLongPress={onLongPress}
      >
        <Photo private photo={photo} localUri={localPhoto?.uri} className="flex-1" />
      </Touchable>
      {status === 'sending' ? (
        <UploadProgress label={t('room.uploading')} share={uploadedPhoto ? 1 : progress} />
      ) : null}
    </View>
  );
}

/** Fetches nothing of the photo. It is short, to leave room for who sent it. */
export function CoveredPhoto({ message, label, className, onUncover, onLongPress }) {
  const { t } = useTranslation();
  return (
    <View className={`shrink overflow-hidden bg-line ${className}`} style={COVER}>
      <Touchable
        label={`${label}. ${t('room.covered.title')}, ${t('room.covered.hint')}`}
        className="flex-1 items-center justify-center px-2"
        onPress={() => onUncover(message.id)}
        onLongPress={onLongPress}
      >
        <IconDisc name="eye-off-outline" tone="neutral" />
        <Text capped variant="label" tone="title" className="mt-2">
          {t('room.covered.title')}
        </Text>
        <Text capped variant="caption" tone="body">
          {t('room.covered.hint')}
        </Text>
      </Touchable>
      <View className="absolute right-0.5 top-0.5">
        <IconButton {...reportAction(message)} tone="neutral" size={32} />
      </View>
    </View>
  );
}
