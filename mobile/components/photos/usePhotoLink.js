import { useEffect, useRef, useState } from 'react';
import { appEvents } from '../../services/appEvents';
import {
  firstLinkToTry,
  linkOf,
  rememberLoadedLink,
  renewPhoto,
} from '../../services/photos/photoLinks';

/**
 * The link to draw one photo from. It changes only after a failure, so a photo that is on screen
 * never reloads because a list brought newer links. A failed link is renewed once, and again
 * each time the connection returns. `attempt` rises with each try, also of the same link.
 */
export function usePhotoLink(photo, size) {
  const [current, setCurrent] = useState(() => ({ link: firstLinkToTry(photo, size), attempt: 0 }));
  const [hasFailed, setFailed] = useState(false);
  const mayRenew = useRef(true);

  useEffect(() => {
    if (!hasFailed) return undefined;
    return appEvents.on('reconnected', () => {
      mayRenew.current = true;
      setFailed(false);
      setCurrent(({ link, attempt }) => ({ link, attempt: attempt + 1 }));
    });
  }, [hasFailed]);

  function onLoad() {
    mayRenew.current = true;
    rememberLoadedLink(photo.id, size, current.link);
  }

  async function onError() {
    const renewed = mayRenew.current && (await renewPhoto(photo.id).catch(() => null));
    mayRenew.current = false;
    if (renewed) setCurrent({ link: linkOf(renewed, size), attempt: current.attempt + 1 });
    else setFailed(true);
  }

  return { ...current, hasFailed, onLoad, onError };
}
