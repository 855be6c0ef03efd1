import { useEffect } from 'react';
import { AppState } from 'react-native';
import { showToast } from '../../components/overlays/Toast';
import { api } from '../../services/api';
import { appEvents } from '../../services/appEvents';
import { onForeground } from '../../services/foreground';
import { i18n } from '../../services/i18n';
import { useSession } from '../session/useSession';

/** Tells of first messages' refunds once, whether they come now or came while the member was away. */
export function useRefundNotice() {
  useEffect(() => {
    let toldThrough = 0;

    async function tell() {
      const { count, points, through } = await api.get('/points/refund-notice');
      if (count === 0 || AppState.currentState !== 'active') return;
      if (through > toldThrough) showToast(i18n.t('points.refundNotice', { count, points }));
      toldThrough = Math.max(toldThrough, through);
      await api.post('/points/refund-notice/seen', { through });
    }

    function check() {
      tell().catch(() => {
        // The server keeps the notice until it hears that it was shown.
      });
    }

    const stops = [
      appEvents.on('reconnected', check),
      onForeground(check),
      useSession.subscribe(({ me }, before) => {
        if (me?.pointBalance > before.me?.pointBalance) check();
      }),
    ];
    check();
    return () => stops.forEach((stop) => stop());
  }, []);
}
