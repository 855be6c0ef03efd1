import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BareScreen } from '../../components/BareScreen';
import { closeAllOverlays } from '../../components/overlays/OverlayHost';
import { EmptyView } from '../../components/StateViews';
import { reportCrash } from '../../services/crashReports';

/** The router draws this in place of the whole app when a view throws. The session goes on. */
export function CrashScreen({ error, retry }) {
  const { t } = useTranslation();

  useEffect(() => {
    reportCrash(error);
    // If an overlay threw, it would throw again on every retry.
    closeAllOverlays();
  }, [error]);

  return (
    <BareScreen>
      <EmptyView
        icon="alert-circle-outline"
        tone="danger"
        title={t('crashes.title')}
        message={t('crashes.message')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: () => retry() }}
      />
    </BareScreen>
  );
}
