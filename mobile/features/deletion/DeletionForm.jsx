import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DELETION_WORDS } from '../../../contract/choices';
import { isDeletionWord } from '../../../contract/credentials';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SubmitButton } from '../../components/SubmitButton';
import { TextField } from '../../components/TextField';
import { useForm } from '../../hooks/useForm';
import { useSession } from '../session/useSession';

export function DeletionWarning({ me }) {
  const { t } = useTranslation();
  const message = t('deletion.finalDetail', { email: me.email });
  return <Notice tone="danger" title={t('deletion.final')} message={message} />;
}

export function DeletionForm({ onKeep }) {
  const { t, i18n } = useTranslation();
  const word = DELETION_WORDS[i18n.language];
  const form = useForm({
    initialValues: { confirmation: '' },
    check: ({ confirmation }) => ({
      confirmation: isDeletionWord(confirmation) ? null : t('deletion.wrongWord', { word }),
    }),
    send: ({ confirmation }) => useSession.getState().deleteAccount(confirmation),
  });

  return (
    <View className="gap-3">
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
        onPress={() => onKeep()}
      />
    </View>
  );
}
