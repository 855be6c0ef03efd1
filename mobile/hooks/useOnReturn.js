import { useCallback } from 'react';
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
