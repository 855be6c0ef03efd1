import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/overlays/Dialog';
import { showToast } from '../../components/overlays/Toast';
import { Text } from '../../components/Text';
import { useAbout } from '../../hooks/useAbout';

/** The server sends no mail, so a password is reset by its operator. */
export function ForgotPasswordDialog({ close }) {
  const { t } = useTranslation();
  const { mode, contactEmail } = useAbout();
  const withoutContact = mode ? t('account.forgot.noContact') : t('common.errors.offline');

  function writeEmail() {
    Linking.openURL(`mailto:${contactEmail}`).catch(() =>
      showToast(t('account.forgot.noMailApp'), { tone: 'danger' }),
    );
  }

  return (
    <Dialog
      icon="key-outline"
      title={t('account.forgot.title')}
      message={contactEmail ? t('account.forgot.message') : withoutContact}
      onDismiss={close}
    >
      {contactEmail ? (
        <>
          <Text selectable variant="strong" className="mb-3 text-center">
            {contactEmail}
          </Text>
          <Button icon="mail-outline" label={t('account.forgot.write')} onPress={writeEmail} />
        </>
      ) : null}
      <Button variant="secondary" label={t('common.close')} onPress={() => close()} />
    </Dialog>
  );
}
