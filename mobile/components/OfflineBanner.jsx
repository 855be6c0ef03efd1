import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsOffline } from '../services/connectivity';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  useAnnouncement(isOffline && t('common.offline'));
  if (!isOffline) return null;
  return (
    <View
      role="status"
      className="mx-4 mb-2 flex-row items-center justify-center gap-2 rounded-full bg-warning-fill px-4 py-1.5"
    >
      <Icon name="cloud-offline" size={16} tone="warning" />
      <Text capped variant="label" tone="warning">
        {t('common.offline')}
      </Text>
    </View>
  );
}
