import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../IconButton';
import { OverlayFrame } from '../overlays/OverlayFrame';
import { showOverlay } from '../overlays/OverlayHost';
import { Text } from '../Text';
import { Carousel } from './Carousel';

/**
 * Shows `{ photos, index, private }` on the whole screen. It offers no saving or sharing.
 * An optional `action`, `{ icon, label, onPress }`, closes it and gets the photo on screen.
 */
export function showPhotoViewer(options) {
  return showOverlay(PhotoViewer, options);
}

function PhotoViewer({ photos, index = 0, private: isPrivate, action, close }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [shownIndex, setShownIndex] = useState(index);

  function act() {
    close();
    action.onPress(photos[shownIndex]);
  }

  return (
    <OverlayFrame label={t('common.photoViewer')} onDismiss={close}>
      <StatusBar style="light" />
      <View
        className="flex-1 bg-scrim"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-center justify-between p-2">
          <IconButton
            icon="close"
            tone="onPhoto"
            label={t('common.close')}
            onPress={() => close()}
          />
          {photos.length > 1 ? (
            <Text variant="label" tone="onScrim">{`${shownIndex + 1} / ${photos.length}`}</Text>
          ) : null}
          <View className="w-11">
            {action ? (
              <IconButton icon={action.icon} tone="onPhoto" label={action.label} onPress={act} />
            ) : null}
          </View>
        </View>
        <Carousel
          photos={photos}
          initialIndex={index}
          onIndexChange={setShownIndex}
          fit="contain"
          private={isPrivate}
          className="flex-1"
        />
      </View>
    </OverlayFrame>
  );
}
