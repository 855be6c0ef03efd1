import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { BareScreen } from '../BareScreen';
import { EmptyView } from '../StateViews';

/** iOS refuses the call until its window is attached, which is no news worth flashing. */
const EXPLAIN_AFTER_MS = 1000;

export function UnprotectedCover() {
  const { t } = useTranslation();
  const [isExplained, setExplained] = useState(false);
  useAnnouncement(isExplained && t('capture.unprotected.title'));

  useEffect(() => {
    const timer = setTimeout(() => setExplained(true), EXPLAIN_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View className="absolute inset-0 bg-page">
      {isExplained ? (
        <BareScreen>
          <EmptyView
            icon="shield-outline"
            tone="warning"
            title={t('capture.unprotected.title')}
            message={t('capture.unprotected.message')}
          />
        </BareScreen>
      ) : null}
    </View>
  );
}
