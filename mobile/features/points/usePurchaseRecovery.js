import { useEffect } from 'react';
import { appEvents } from '../../services/appEvents';
import { onPurchasesChanged } from '../../services/billing';
import { onForeground } from '../../services/foreground';
import { backoffMs } from '../../services/socket/backoff';
import { creditPurchases, useCrediting } from './crediting';

const RETRY_PAUSES = { firstPauseMs: 1000, longestPauseMs: 60_000 };

function retryFailedChecks(check) {
  let timer;
  const stopWatching = useCrediting.subscribe(({ failedTries }, before) => {
    if (failedTries === before.failedTries) return;
    clearTimeout(timer);
    if (failedTries > 0) timer = setTimeout(check, backoffMs(failedTries, RETRY_PAUSES));
  });
  return () => {
    stopWatching();
    clearTimeout(timer);
  };
}

/** Credits unfinished purchases after sign-in, and whenever there is reason to look again. */
export function usePurchaseRecovery() {
  useEffect(() => {
    const check = () => creditPurchases();
    const stops = [
      appEvents.on('reconnected', check),
      onForeground(check),
      onPurchasesChanged(check),
      retryFailedChecks(check),
    ];
    check();
    return () => stops.forEach((stop) => stop());
  }, []);
}
