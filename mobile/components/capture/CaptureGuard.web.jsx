import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { appEvents } from '../../services/appEvents';
import { preference } from '../../services/storage';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

const sawNotice = preference('sawCaptureNotice');

/** A browser cannot block captures. The app says so until that is acknowledged, or sign-in. */
export function CaptureGuard({ children }) {
  const { t } = useTranslation();
  const [isSeen, setSeen] = useState(true);

  useEffect(() => {
    sawNotice.read().then((stored) => setSeen(stored !== null));
  }, []);

  useEffect(() => appEvents.on('signedIn', acknowledge), []);

  function acknowledge() {
    setSeen(true);
    sawNotice.write('yes');
  }

  return (
    <>
      {isSeen ? null : (
        <View
          role="status"
          className="flex-row items-center justify-center gap-2.5 bg-warning-fill py-1.5 pl-4 pr-2"
        >
          <Icon name="shield-outline" size={20} tone="warning" />
          <Text capped variant="secondary" tone="body" className="shrink">
            {t('capture.browser')}
          </Text>
          <IconButton
            icon="close"
            tone="warning"
            label={t('capture.understood')}
            onPress={acknowledge}
          />
        </View>
      )}
      <View className="flex-1">{children}</View>
    </>
  );
}
