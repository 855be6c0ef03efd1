import { useEffect, useState } from 'react';
import { useIsOffline } from '../../services/connectivity';
import { useSession } from './useSession';

const AFTER_RECONNECTING_MS = 250;
const AFTER_FAILURE_MS = 5000;

/** Resumes a kept sign-in at launch, and tries again by itself. `isDone` at once if there is none. */
export function useResume() {
  const [isDone, setDone] = useState(() => useSession.getState().me !== null);
  const [error, setError] = useState(null);
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isDone || error) return;
    const { resume } = useSession.getState();
    resume().then(() => setDone(true), setError);
  }, [isDone, error]);

  useEffect(() => {
    if (isDone || !error || isOffline) return undefined;
    const delay = error.code === 'offline' ? AFTER_RECONNECTING_MS : AFTER_FAILURE_MS;
    const timer = setTimeout(() => setError(null), delay);
    return () => clearTimeout(timer);
  }, [isDone, error, isOffline]);

  async function giveUp() {
    await useSession.getState().giveUpResuming();
    setDone(true);
  }

  return { isDone, error, retry: () => setError(null), giveUp };
}
