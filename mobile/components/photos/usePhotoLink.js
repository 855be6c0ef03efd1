import { useEffect, useRef, useState } from 'react';
import { appEvents } from '../../services/appEvents';
import {
  firstLinkToTry,
  linkOf,
  photoCacheKey,
  rememberLoadedLink,
  renewPhoto,
} from '../../services/photos/photoLinks';

function firstTry(photo, size) {
  const cacheKey = photoCacheKey(photo.id, size);
  return { cacheKey, link: firstLinkToTry(photo, size), attempt: 0 };
}

function tryAfter({ cacheKey, attempt }, link) {
  return { cacheKey, link, attempt: attempt + 1 };
}

/**
 * The link to draw one photo from. It changes only after a failure, so a photo that is on screen
 * never reloads because a list brought newer links. A failed link is renewed once, and again
 * each time the connection returns. `attempt` rises with each try, also of the same link.
 */
export function usePhotoLink(photo, size) {
  const [current, setCurrent] = useState(() => firstTry(photo, size));
  const lastLoaded = useRef(null);
  // A list recycles the view for other photos.
  if (current.cacheKey !== photoCacheKey(photo.id, size)) setCurrent(firstTry(photo, size));

  useEffect(() => {
    if (!current.hasFailed) return undefined;
    return appEvents.on('reconnected', () => setCurrent(tryAfter(current, current.link)));
  }, [current]);

  function onLoad() {
    lastLoaded.current = current;
    rememberLoadedLink(photo.id, size, current.link);
  }

  async function onError() {
    const mayRenew = !current.isRenewed || lastLoaded.current === current;
    const renewed = mayRenew && (await renewPhoto(photo.id).catch(() => null));
    const next = renewed
      ? { ...tryAfter(current, linkOf(renewed, size)), isRenewed: true }
      : { ...current, hasFailed: true };
    setCurrent((latest) => (latest === current ? next : latest));
  }

  return { ...current, onLoad, onError };
}
