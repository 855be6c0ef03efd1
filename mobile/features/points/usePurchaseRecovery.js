import { useEffect } from 'react';
import { AppState } from 'react-native';
import { appEvents } from '../../services/appEvents';
import { recoverPurchases } from './purchases';

/** Looks for unfinished purchases after sign-in, and whenever the app or the connection returns. */
export function usePurchaseRecovery() {
  useEffect(() => {
    recoverPurchases();
    const stopListening = appEvents.on('reconnected', recoverPurchases);
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') recoverPurchases();
    });
    return () => {
      stopListening();
      foreground.remove();
    };
  }, []);
}
