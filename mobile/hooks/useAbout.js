import { useEffect } from 'react';
import { create } from 'zustand';
import { MIN_AGE } from '../../contract/limits';
import { api } from '../services/api';
import { useIsOffline } from '../services/connectivity';

const useAboutStore = create(() => ({ mode: null, minAge: MIN_AGE, contactEmail: null }));

/** What the server says of itself: `{ mode, minAge, contactEmail }`. `mode` is null until then. */
export function useAbout() {
  const isOffline = useIsOffline();
  useEffect(() => {
    if (isOffline) return;
    api.get('/about').then(useAboutStore.setState, () => {
      // Asked again when the connection returns, or by the next screen.
    });
  }, [isOffline]);
  return useAboutStore();
}
