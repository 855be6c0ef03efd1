import { useTranslation } from 'react-i18next';
import { DELETION_WORDS } from '../../../contract/choices';
import { isDeletionWord } from '../../../contract/credentials';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { BackHeader, goBack } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { TextField } from '../../components/TextField';
import { useForm } from '../../hooks/useForm';
import { ApiError } from '../../services/api';
import { useSession } from '../session/useSession';
import { Consequences } from './Consequences';
import { wipeDeletedAccounts } from './deletedAccounts';

async function deleteAccount({ confirmation }) {
  try {
    await useSession.getState().deleteAccount(confirmation);
  } catch (error) {
    if (error.code !== 'offline') throw error;
    // It may be only the reply that was lost.
    await wipeDeletedAccounts();
    if (useSession.getState().me) throw new ApiError({ code: 'deletion_unconfirmed' });
  }
}

export function DeleteAccountScreen() {
  const { t, i18n } = useTranslation();
  const me = useSession((session) => session.me);
  const word = DELETION_WORDS[i18n.language];
  const form = useForm({
    initialValues: { confirmation: '' },
    check: ({ confirmation }) => ({
      confirmation: isDeletionWord(confirmation) ? null : t('deletion.wrongWord', { word }),
    }),
    send: deleteAccount,
  });
  if (!me) return null;

  return (
    <Screen scroll width="narrow" header={<BackHeader title={t('deletion.title')} />}>
      <Notice
        tone="danger"
        title={t('deletion.final')}
        message={t('deletion.finalDetail', { email: me.email })}
      />
      <Consequences me={me} />
      <Card className="gap-3">
        <TextField
          label={t('deletion.typeWord', { word })}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          {...form.textField('confirmation')}
        />
        <SubmitButton
          form={form}
          variant="danger"
          icon="trash-outline"
          label={t('deletion.confirm')}
        />
        <Button
          variant="secondary"
          label={t('deletion.keep')}
          disabled={form.isBusy}
          onPress={goBack}
        />
      </Card>
    </Screen>
  );
}
