import { BlurView } from 'expo-blur';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { Dialog } from '../overlays/Dialog';

/** Blurs the whole window, so no room, preview, photo or viewer can be left out. */
export function ScreenshotBlur({ onDismiss }) {
  const { t } = useTranslation();
  return (
    <View style={StyleSheet.absoluteFill}>
      <BlurView intensity={100} style={StyleSheet.absoluteFill} />
      <Dialog
        icon="eye-off-outline"
        title={t('capture.detected.title')}
        message={t('capture.detected.message')}
        onDismiss={onDismiss}
      >
        <Button label={t('capture.understood')} onPress={onDismiss} />
      </Dialog>
    </View>
  );
}
