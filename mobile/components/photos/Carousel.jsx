import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { Pager } from './Pager';
import { Photo } from './Photo';
import { PinchToZoom } from './PinchToZoom';

/**
 * Full-size photos to swipe through, with arrows for those who cannot swipe. It fills the box
 * that `className` or `style` gives it. `onPressPhoto` gets the photo's index; without it, photos zoom.
 */
export function Carousel({
  photos,
  initialIndex = 0,
  onPressPhoto,
  onIndexChange,
  fit,
  private: isPrivate,
  ...boxProps
}) {
  const { t } = useTranslation();
  const pagerRef = useRef(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const shownIndex = Math.min(pageIndex, photos.length - 1);

  function followPage(index) {
    setPageIndex(index);
    onIndexChange?.(index);
  }

  function drawPage(photo, index) {
    const label = t('common.photoPosition', { position: index + 1, total: photos.length });
    const picture = { photo, fit, size: 'full', private: isPrivate, className: 'flex-1' };
    if (!onPressPhoto) {
      return (
        <PinchToZoom key={photo.id}>
          <Photo label={label} {...picture} />
        </PinchToZoom>
      );
    }
    return (
      <Touchable
        key={photo.id}
        label={label}
        className="flex-1"
        onPress={() => onPressPhoto(index)}
      >
        <Photo {...picture} />
      </Touchable>
    );
  }

  const arrow = (step, icon, label) => (
    <IconButton
      icon={icon}
      label={label}
      tone="onPhoto"
      size={32}
      onPress={() => pagerRef.current.showPage(shownIndex + step)}
    />
  );

  return (
    <View {...boxProps}>
      <Pager ref={pagerRef} initialPage={initialIndex} onPageChange={followPage}>
        {photos.map(drawPage)}
      </Pager>
      <View className="absolute left-1 top-1/2 -mt-[22px]">
        {shownIndex > 0 ? arrow(-1, 'chevron-back', t('common.previousPhoto')) : null}
      </View>
      <View className="absolute right-1 top-1/2 -mt-[22px]">
        {shownIndex < photos.length - 1 ? arrow(1, 'chevron-forward', t('common.nextPhoto')) : null}
      </View>
      {photos.length > 1 ? <Dots photos={photos} shownIndex={shownIndex} /> : null}
    </View>
  );
}

function Dots({ photos, shownIndex }) {
  return (
    <View pointerEvents="none" className="absolute inset-x-0 bottom-3 items-center">
      <View className="flex-row gap-1.5 rounded-full bg-scrim/40 px-2 py-1.5">
        {photos.map(({ id }, index) => (
          <View
            key={id}
            className={`h-1.5 rounded-full ${index === shownIndex ? 'w-4 bg-on-scrim' : 'w-1.5 bg-on-scrim/60'}`}
          />
        ))}
      </View>
    </View>
  );
}
