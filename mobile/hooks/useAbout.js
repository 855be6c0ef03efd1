import { useEffect } from 'react';
import { create } from 'zustand';
import { MIN_AGE } from '../../contract/limits';
import { api } from '../services/api';
import { useIsOffline } from '../services/connectivity';

const useAboutStore = create(() => ({
  mode: null,
  minAge: MIN_AGE,
  contactEmail: null,
  mail: null,
  mailPage: null,
}));

/** What the server says of itself at /about. `mode` and `mail` are null until it has answered. */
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
