import { memo } from 'react';
import { IconDisc } from '../Icon';
import { Photo } from './Photo';

/** A member's main photo in a circle, or a figure when there is none to show. */
export const Avatar = memo(function Avatar({ photo, size = 56 }) {
  if (!photo) return <IconDisc name="person" size={size} tone="idle" />;
  return <Photo photo={photo} className="rounded-full" style={{ width: size, height: size }} />;
});
