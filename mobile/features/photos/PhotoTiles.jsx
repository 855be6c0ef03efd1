import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { LoadingView } from '../../components/StateViews';
import { Text } from '../../components/Text';
import { FieldError } from '../../components/TextField';
import { errorText } from '../../services/errorText';
import { PhotoTile } from './PhotoTile';

/**
 * Edits `photos`, from `usePhotoDrafts`. With `hasMainPhoto` every place is drawn, the first one
 * large; without it, the photos there are go two to a row.
 */
export function PhotoTiles({ photos, hasMainPhoto = false, error }) {
  const { t } = useTranslation();
  const taken = photos.drafts.length + photos.resizing;
  const uploadError = photos.drafts.find((draft) => draft.error)?.error;
  const cannotAdd = taken >= photos.max || photos.resizing > 0;
  const limit = t('photos.limit', { max: photos.max });

  const places = Array.from({ length: hasMainPhoto ? photos.max : taken }, (_, index) => {
    const draft = photos.drafts[index];
    if (!draft) {
      const onPress = cannotAdd ? undefined : photos.add;
      return <EmptyPlace key={index} isResizing={index < taken} onPress={onPress} />;
    }
    return <PhotoTile key={draft.key} position={index + 1} {...{ draft, photos, hasMainPhoto }} />;
  });

  return (
    <View className="gap-2">
      {hasMainPhoto ? <MainAndRest places={places} /> : <Pairs places={places} />}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Button
          compact
          variant="tinted"
          icon="camera-outline"
          label={t('photos.add')}
          accessibilityHint={limit}
          disabled={cannotAdd}
          onPress={() => photos.add()}
        />
        <Text variant="secondary">{limit}</Text>
      </View>
      {photos.drafts.some(({ photo }) => photo?.hidden) ? (
        <Notice icon="eye-off" message={t('photos.hiddenHint')} />
      ) : null}
      <FieldError
        text={uploadError ? t('photos.uploadFailed', { reason: errorText(uploadError) }) : error}
      />
    </View>
  );
}

/** Goes by the form's button, whose press it answers. */
export function LostPhotoNotice({ photos }) {
  const { t } = useTranslation();
  return photos.hasLostPhoto ? <Notice tone="warning" message={t('photos.lost')} /> : null;
}

function MainAndRest({ places: [main, ...rest] }) {
  return (
    <View className="aspect-[3/2] flex-row gap-2">
      <View className="flex-[2]">{main}</View>
      <View className="flex-1 gap-2">{rest}</View>
    </View>
  );
}

function Pairs({ places }) {
  if (places.length === 0) return null;
  return (
    <View className="-m-1 flex-row flex-wrap">
      {places.map((place) => (
        <View key={place.key} className="aspect-square w-1/2 p-1">
          {place}
        </View>
      ))}
    </View>
  );
}

/** A larger target for the thumb. Screen readers and keyboards have the button under the tiles. */
function EmptyPlace({ isResizing, onPress }) {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      disabled={!onPress}
      className="flex-1 items-center justify-center rounded-xl border-2 border-dashed border-idle bg-field active:opacity-70"
      onPress={() => onPress()}
    >
      {isResizing ? <LoadingView compact /> : <Icon name="add" size={28} />}
    </Pressable>
  );
}
