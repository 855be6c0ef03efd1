import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { BackHeader } from '../../components/Header';
import { useDiscardGuard } from '../../components/navigation/useDiscardGuard';
import { showToast } from '../../components/overlays/Toast';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { useForm } from '../../hooks/useForm';
import { api } from '../../services/api';
import { checkingLostReply } from '../../services/lostReply';
import { PasswordField } from '../auth/CredentialFields';
import {
  asPasswordError,
  knownPasswordProblem,
  newPasswordProblem,
} from '../auth/credentialProblems';

/** The server checks the current password before it refuses an unchanged one. */
async function isCurrentPassword(password) {
  try {
    await api.put('/me/password', { current: password, next: password });
  } catch (error) {
    if (error.code === 'wrong_credentials') return false;
    if (error.reason !== 'same_password') throw error;
  }
  return true;
}

const changePassword = checkingLostReply(
  (passwords) => api.put('/me/password', passwords),
  ({ next }) => isCurrentPassword(next),
);

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const nextRef = useRef(null);
  const form = useForm({
    initialValues: { current: '', next: '' },
    check: ({ current, next }) => ({
      current: knownPasswordProblem(current),
      next: newPasswordProblem(next) ?? (next === current && t('account.refusals.same_password')),
    }),
    send,
  });
  const leaveSaved = useDiscardGuard(form.isChanged);

  async function send(passwords) {
    await changePassword(passwords).catch(asPasswordError('current'));
    showToast(t('settings.password.changed'));
    leaveSaved();
  }

  return (
    <Screen scroll width="narrow" header={<BackHeader title={t('settings.password.title')} />}>
      <Card className="gap-4">
        <PasswordField
          label={t('settings.password.current')}
          enterKeyHint="next"
          onSubmitEditing={() => nextRef.current.focus()}
          {...form.textField('current')}
        />
        <PasswordField
          isNew
          ref={nextRef}
          label={t('settings.password.next')}
          onSubmitEditing={form.submit}
          {...form.textField('next')}
        />
        <SubmitButton form={form} label={t('settings.password.title')} />
        <Text variant="secondary" className="text-center">
          {t('settings.password.otherDevices')}
        </Text>
      </Card>
    </Screen>
  );
}
