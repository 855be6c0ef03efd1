import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { checkEmail, checkNewEmail } from '../../../contract/credentials';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { useDiscardGuard } from '../../components/navigation/useDiscardGuard';
import { showToast } from '../../components/overlays/Toast';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { useForm } from '../../hooks/useForm';
import { api } from '../../services/api';
import { checkingLostReply } from '../../services/lostReply';
import { EmailField, PasswordField } from '../auth/CredentialFields';
import {
  asPasswordError,
  codeProblem,
  knownPasswordProblem,
  newEmailProblem,
} from '../auth/credentialProblems';
import { FormCard } from '../auth/FormCard';
import { askForCode, CodeField, DemoMailNotice, ResendButton } from '../auth/MailedCode';
import { useSession } from '../session/useSession';

const askForEmailCode = (request) => askForCode('/me/email/code', request);

const enterCode = checkingLostReply(
  async ({ code }) => useSession.getState().setMe(await api.post('/me/email/confirm', { code })),
  async ({ email }) => {
    const me = await useSession.getState().fetchMe();
    return me.email === email && me.emailConfirmed;
  },
);

export function CurrentEmailCard({ me, canMail, onSent }) {
  const { t } = useTranslation();
  const form = useForm({
    check: () => ({
      form: checkNewEmail(me.email).problem && t('settings.email.undeliverable'),
    }),
    send: () => askForEmailCode({}).then(() => onSent({})),
  });
  const isConfirmed = me.emailConfirmed;
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <IconDisc
          name={isConfirmed ? 'checkmark-circle' : 'mail-outline'}
          tone={isConfirmed ? 'success' : 'accent'}
        />
        <View className="flex-1">
          <Text variant="strong">{me.email}</Text>
          {canMail ? (
            <Text variant="secondary">
              {isConfirmed ? t('settings.email.confirmed') : t('settings.email.unconfirmed')}
            </Text>
          ) : null}
        </View>
      </View>
      {canMail && !isConfirmed ? (
        <>
          <Text variant="secondary">{t('settings.email.why')}</Text>
          <SubmitButton form={form} label={t('settings.email.confirm')} />
        </>
      ) : null}
    </Card>
  );
}

export function ChangeEmailCard({ onSent }) {
  const { t } = useTranslation();
  const passwordRef = useRef(null);
  const form = useForm({
    initialValues: { email: '', password: '' },
    check: ({ email, password }) => ({
      email: newEmailProblem(email),
      password: knownPasswordProblem(password),
    }),
    async send(request) {
      await askForEmailCode(request).catch(asPasswordError('password'));
      onSent(request);
    },
  });
  useDiscardGuard(form.isChanged);

  return (
    <Card className="gap-4">
      <Text role="heading" variant="strong">
        {t('settings.email.change')}
      </Text>
      <EmailField
        label={t('settings.email.next')}
        autoComplete="email"
        onSubmitEditing={() => passwordRef.current.focus()}
        {...form.textField('email')}
      />
      <PasswordField
        ref={passwordRef}
        label={t('settings.password.current')}
        onSubmitEditing={form.submit}
        {...form.textField('password')}
      />
      <SubmitButton form={form} variant="tinted" label={t('account.code.send')} />
    </Card>
  );
}

export function EmailCodeStep({ me, request, onDone }) {
  const { t } = useTranslation();
  const { email } = checkEmail(request.email ?? me.email);
  const form = useForm({
    initialValues: { code: '' },
    check: ({ code }) => ({ code: codeProblem(code) }),
    async send({ code }) {
      await enterCode({ code, email });
      showToast(request.email ? t('settings.email.changed') : t('settings.email.nowConfirmed'));
      onDone();
    },
  });
  return (
    <>
      <FormCard
        icon="mail-unread"
        title={t('account.code.title')}
        message={t('settings.email.sent', { email })}
      >
        <CodeField form={form} enterKeyHint="go" onSubmitEditing={form.submit} />
        <SubmitButton form={form} label={t('settings.email.submit')} />
        <ResendButton resend={() => askForEmailCode(request)} />
      </FormCard>
      <DemoMailNotice />
    </>
  );
}
