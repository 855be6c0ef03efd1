import { router, usePathname, useSegments } from 'expo-router';
import { useEffect, useRef } from 'react';
import { Linking } from 'react-native';
import { useSession } from './useSession';

const ROOM_PATH = /\/room\/[\w-]+/;

/** The guards turn away a link to a room while nobody is signed in. This opens it afterwards. */
export function RoomLinkWatcher() {
  const wanted = useRef(null);
  const pathname = usePathname();
  const isAmongMembers = useSegments()[0] === '(member)';
  const stage = useSession(({ me }) => me?.stage);

  useEffect(() => {
    function remember(url) {
      if (!useSession.getState().me) wanted.current = url?.match(ROOM_PATH)?.[0];
    }
    Linking.getInitialURL().then(remember);
    const subscription = Linking.addEventListener('url', ({ url }) => remember(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    const path = wanted.current;
    if (!path || !stage || (stage === 'ready' && !isAmongMembers)) return;
    wanted.current = null;
    // An unfinished account has no rooms.
    if (stage === 'ready' && path !== pathname) router.navigate(path);
  }, [stage, isAmongMembers, pathname]);

  return null;
}
