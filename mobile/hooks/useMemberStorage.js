import { useCallback, useEffect, useState } from 'react';
import { memberStorage } from '../services/memberStorage';

/**
 * One value of `memberStorage`. `kept` is what it held as the screen opened: undefined until it has
 * been read, and null for nothing. `keep(value)` replaces it on the phone.
 */
export function useMemberStorage(memberId, name) {
  // Opened once: a screen ends with its member's session, and the storage then ignores writes.
  const [storage] = useState(() => memberStorage(memberId));
  const [kept, setKept] = useState();
  const keep = useCallback((value) => storage.write(name, value), [storage, name]);

  useEffect(() => {
    storage.read(name).then(setKept);
  }, [storage, name]);

  return { kept, keep };
}
