import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/overlays/Dialog';
import { showOverlay } from '../../components/overlays/OverlayHost';
import { SettingsRow } from '../../components/SettingsRow';
import { useAbout } from '../../hooks/useAbout';
import { OperatorContact } from './OperatorContact';

export function HelpDialog({ version, close }) {
  const { t } = useTranslation();
  return (
    <Dialog
      icon="help-buoy-outline"
      title={t('settings.help.title')}
      message={`${t('common.appName')} · ${version}`}
      onDismiss={close}
    >
      <View className="mb-2">
        <OperatorContact />
      </View>
      <Button variant="secondary" label={t('common.close')} onPress={() => close()} />
    </Dialog>
  );
}

export function HelpRow() {
  const { t } = useTranslation();
  const { contactEmail } = useAbout();
  const version = t('settings.help.version', { version: Constants.expoConfig?.version });
  return (
    <SettingsRow
      icon="help-buoy-outline"
      label={t('settings.help.title')}
      detail={contactEmail}
      value={version}
      onPress={() => showOverlay(HelpDialog, { version })}
    />
  );
}
