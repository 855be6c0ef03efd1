import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import { useSession } from '../session/useSession';
import { useEmailFact } from './Consequences';
import { DeletionForm, DeletionWarning } from './DeletionForm';

/** For an account that has not finished signing up, and so has no profile, posts or chats. */
export function DeleteAccountSheet({ close }) {
  const { t } = useTranslation();
  const me = useSession((session) => session.me);
  const emailFact = useEmailFact();
  if (!me) return null;

  return (
    <Sheet title={t('deletion.title')} onClose={close}>
      <DeletionWarning me={me} />
      <Text variant="secondary">{t('deletion.unfinished')}</Text>
      <Text variant="secondary">{emailFact}</Text>
      <DeletionForm onKeep={close} />
    </Sheet>
  );
}
