import { useEffect } from 'react';
import { useSession } from './useSession';

// The phone's clock may differ from the server's, and a timer cannot hold 30 days.
const SHORTEST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 10 * 60 * 1000;

/** The server sends no event when a suspension runs out, so the app asks at that time. */
export function useSuspensionEnd() {
  const until = useSession(({ me }) => me?.suspendedUntil);

  useEffect(() => {
    if (!until) return undefined;
    let timer;
    function wait() {
      // Past the end, the distance from it grows, and so the app asks less and less often.
      const distance = Math.abs(Date.parse(until) - Date.now());
      timer = setTimeout(ask, Math.min(Math.max(distance, SHORTEST_WAIT_MS), LONGEST_WAIT_MS));
    }
    function ask() {
      useSession.getState().refreshMe();
      wait();
    }
    wait();
    return () => clearTimeout(timer);
  }, [until]);
}
