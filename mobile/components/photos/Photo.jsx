import { memo } from 'react';
import { View } from 'react-native';
import { serverUrl } from '../../services/api';
import { Icon } from '../Icon';
import { Picture } from './Picture';
import { usePhotoLink } from './usePhotoLink';

/**
 * Fills the box that `className` or `style` gives it, so nothing moves when it loads.
 *
 *   photo     the server's Photo, or null for the placeholder alone
 *   localUri  a picked photo; with `photo` too, it stays underneath while that loads
 *   size      'thumb' or 'full'; a full photo shows its thumbnail until it has loaded
 *   private   keeps it off the disk: for every photo from a chat
 *   label     what a screen reader says; leave it out inside a labelled control
 */
export const Photo = memo(function Photo({
  photo,
  localUri,
  size = 'thumb',
  fit = 'cover',
  private: isPrivate = false,
  label,
  className = '',
  style,
}) {
  const sizes = size === 'full' && !localUri ? ['thumb', 'full'] : [size];
  const semantics = label ? { accessible: true, role: 'img', 'aria-label': label } : {};
  const ground = fit === 'cover' ? 'bg-line' : '';
  return (
    <View className={`overflow-hidden ${ground} ${className}`} style={style} {...semantics}>
      {localUri ? (
        <Picture
          source={{ uri: localUri }}
          recyclingKey={localUri}
          contentFit={fit}
          cachePolicy="none"
        />
      ) : null}
      {photo
        ? sizes.map((layer) => (
            <ServerPicture
              key={layer}
              photo={photo}
              size={layer}
              showsFailure={layer === sizes[0] && !localUri}
              contentFit={fit}
              cachePolicy={isPrivate ? 'memory' : 'memory-disk'}
            />
          ))
        : null}
    </View>
  );
});

function ServerPicture({ photo, size, showsFailure, ...props }) {
  const { cacheKey, link, attempt, hasFailed, onLoad, onError } = usePhotoLink(photo, size);
  if (hasFailed) {
    return showsFailure ? (
      <View className="absolute inset-0 items-center justify-center">
        <Icon name="image-outline" size={24} tone="muted" />
      </View>
    ) : null;
  }
  return (
    <Picture
      key={attempt}
      source={{ uri: serverUrl(link), cacheKey }}
      recyclingKey={cacheKey}
      onLoad={onLoad}
      onError={onError}
      {...props}
    />
  );
}
