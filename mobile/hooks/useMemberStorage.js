import { useEffect, useMemo, useState } from 'react';
import { memberStorage } from '../services/memberStorage';

/**
 * One value of `memberStorage`. `kept` is what it held as the screen opened: undefined until it has
 * been read, and null for nothing. `keep(value)` replaces it on the phone.
 */
export function useMemberStorage(memberId, name) {
  const [found, setFound] = useState(null);
  const { read, keep } = useMemo(() => {
    const storage = memberStorage(memberId);
    return {
      read: () => storage.read(name),
      // A screen is drawn once more, with no member, as the session ends.
      keep: (value) => memberId && storage.write(name, value),
    };
  }, [memberId, name]);
  useEffect(() => {
    read().then((value) => setFound({ read, value }));
  }, [read]);
  return { kept: found?.read === read ? found.value : undefined, keep };
}
