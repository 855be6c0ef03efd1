import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CentredText } from '../../components/CentredText';
import { showToast } from '../../components/overlays/Toast';
import { useAbout } from '../../hooks/useAbout';

/** The operator's address and a button that writes to it, or a line for when there is none. */
export function OperatorContact() {
  const { t } = useTranslation();
  const { mode, contactEmail } = useAbout();

  function writeEmail() {
    Linking.openURL(`mailto:${contactEmail}`).catch(() =>
      showToast(t('account.contact.noMailApp'), { tone: 'danger' }),
    );
  }

  if (!contactEmail) {
    const text = mode ? t('account.contact.none') : t('common.errors.offline');
    return <CentredText variant="strong">{text}</CentredText>;
  }
  return (
    <View className="gap-3">
      <CentredText selectable variant="strong">
        {contactEmail}
      </CentredText>
      <Button
        variant="tinted"
        icon="mail-outline"
        label={t('account.contact.write')}
        onPress={writeEmail}
      />
    </View>
  );
}

/** For what only the operator can help with. `message` says what that is. */
export function ContactCard({ message }) {
  return (
    <Card className="gap-3">
      <CentredText variant="secondary">{message}</CentredText>
      <OperatorContact />
    </Card>
  );
}
