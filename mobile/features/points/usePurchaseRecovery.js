import { useEffect } from 'react';
import { appEvents } from '../../services/appEvents';
import { onForeground } from '../../services/foreground';
import { recoverPurchases } from './purchases';

/** Looks for unfinished purchases after sign-in, and whenever the app or the connection returns. */
export function usePurchaseRecovery() {
  useEffect(() => {
    recoverPurchases();
    const stopListening = appEvents.on('reconnected', recoverPurchases);
    const stopWatching = onForeground(recoverPurchases);
    return () => {
      stopListening();
      stopWatching();
    };
  }, []);
}
