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
import { PasswordField } from '../auth/CredentialFields';
import { knownPasswordProblem, newPasswordProblem } from '../auth/credentialProblems';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const nextRef = useRef(null);
  const form = useForm({
    initialValues: { current: '', next: '' },
    check: ({ current, next }) => ({
      current: knownPasswordProblem(current),
      next: newPasswordProblem(next),
    }),
    send,
    fieldByCode: { wrong_credentials: 'current' },
  });
  const leaveSaved = useDiscardGuard(form.isChanged);

  async function send(passwords) {
    await api.put('/me/password', passwords);
    showToast(t('settings.password.changed'));
    leaveSaved();
  }

  // The shared text for a wrong password also blames the email, which is not asked for here.
  const isWrong = form.errors.current && form.values.current !== '';

  return (
    <Screen scroll width="narrow" header={<BackHeader title={t('settings.password.title')} />}>
      <Card className="gap-4">
        <PasswordField
          label={t('settings.password.current')}
          enterKeyHint="next"
          onSubmitEditing={() => nextRef.current.focus()}
          {...form.textField('current')}
          error={isWrong ? t('settings.password.wrong') : form.errors.current}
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
