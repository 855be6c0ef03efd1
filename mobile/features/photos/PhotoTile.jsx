import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Photo } from '../../components/photos/Photo';
import { HiddenTag, PhotoTag } from '../../components/photos/PhotoTag';
import { UploadProgress } from '../../components/photos/UploadProgress';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

/** One photo of a form, with its upload's state and the discs that move and remove it. */
export function PhotoTile({ draft, position, photos, hasMainPhoto }) {
  const { t } = useTranslation();
  const isFirst = position === 1;
  const isMain =
    hasMainPhoto && draft.photo && draft === photos.drafts.find(({ photo }) => !photo?.hidden);

  return (
    <View className="flex-1 overflow-hidden rounded-xl">
      <Photo
        photo={draft.localUri ? null : draft.photo}
        localUri={draft.localUri}
        size={isFirst ? 'full' : 'thumb'}
        label={t('common.photoPosition', { position, total: photos.drafts.length })}
        className="flex-1"
      />
      {draft.error ? (
        <RetryCover position={position} onPress={() => photos.retry(draft.key)} />
      ) : null}
      {!draft.photo && !draft.error ? (
        <UploadProgress label={t('photos.uploading', { position })} share={draft.progress} />
      ) : null}
      {draft.photo?.hidden ? <HiddenTag /> : null}
      {isMain ? <PhotoTag icon="star" label={t('photos.main')} /> : null}
      {isFirst ? null : (
        <IconButton
          icon={hasMainPhoto ? 'star' : 'arrow-back'}
          tone="onPhoto"
          size={28}
          label={t(hasMainPhoto ? 'photos.makeMain' : 'photos.moveFirst', { position })}
          className="absolute left-0 top-0"
          onPress={() => photos.moveToFront(draft.key)}
        />
      )}
      <IconButton
        icon="close"
        tone="onPhoto"
        size={28}
        label={t('photos.remove', { position })}
        className="absolute right-0 top-0"
        onPress={() => photos.remove(draft.key)}
      />
    </View>
  );
}

function RetryCover({ position, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable
      label={t('photos.retryUpload', { position })}
      className="absolute inset-0 items-center justify-center bg-scrim/70 px-1 pt-6"
      onPress={onPress}
    >
      <Icon name="refresh" tone="onScrim" />
      <Text variant="label" tone="onScrim" maxFontSizeMultiplier={1.3} className="text-center">
        {t('common.retry')}
      </Text>
    </Touchable>
  );
}
