import { useCallback, useState } from 'react';
import { appEvents } from '../services/appEvents';
import { onForeground } from '../services/foreground';
import { useOnceShown } from './useOnceShown';

/**
 * Runs `load`, from `useCallback`, whenever the screen comes to the front, and while it is there
 * whenever the app or the connection returns.
 */
export function useOnReturn(load) {
  useOnceShown(
    useCallback(() => {
      load();
      const stops = [appEvents.on('reconnected', load), onForeground(load)];
      return () => stops.forEach((stop) => stop());
    }, [load]),
  );
}

/** As `useOnReturn`, for an async `load` that may fail. Gives the last try's `error`, and `reload`. */
export function useFreshData(load) {
  const [error, setError] = useState(null);
  const reload = useCallback(() => {
    setError(null);
    load().catch(setError);
  }, [load]);
  useOnReturn(reload);
  return { error, reload };
}
