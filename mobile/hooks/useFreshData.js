import { useCallback, useEffect, useState } from 'react';
import { appEvents } from '../services/appEvents';
import { useOnceShown } from './useOnceShown';

/**
 * Runs `load`, an async function from `useCallback`, whenever the screen comes to the front or the
 * connection returns. Gives the `error` of the last try, and `reload`.
 */
export function useFreshData(load) {
  const [error, setError] = useState(null);

  const reload = useCallback(() => {
    setError(null);
    load().catch(setError);
  }, [load]);
  useOnceShown(reload);
  useEffect(() => appEvents.on('reconnected', reload), [reload]);

  return { error, reload };
}
