import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAbout } from '../../hooks/useAbout';
import { useSession } from './useSession';

/** Only a confirmed address can reset the password, so it is suggested in one line. */
export function ConfirmEmailHint() {
  const { t } = useTranslation();
  const isUnconfirmed = useSession(({ me }) => me?.emailConfirmed === false);
  const { mail } = useAbout();
  if (!isUnconfirmed || !mail) return null;

  const label = t('settings.email.suggestion');
  return (
    <Touchable
      label={label}
      className="flex-row items-center gap-2.5 rounded-xl bg-disc/60 px-3 py-2"
      onPress={() => router.navigate('/settings/email')}
    >
      <Icon name="mail-unread-outline" size={20} tone="link" />
      <Text variant="label" tone="link" className="flex-1">
        {label}
      </Text>
      <Icon name="chevron-forward" size={16} tone="link" />
    </Touchable>
  );
}
