import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader, goBack } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { useAbout } from '../../hooks/useAbout';
import { useForm } from '../../hooks/useForm';
import { ContactCard, OperatorContact } from '../about/OperatorContact';
import { EmailField, PasswordField } from './CredentialFields';
import { codeProblem, emailProblem, newPasswordProblem } from './credentialProblems';
import { resetPassword, useTypedSignIn } from './entering';
import { FormCard } from './FormCard';
import { KeepSignedInBox } from './KeepSignedInBox';
import { askForCode, CodeField, DemoMailNotice, ResendButton } from './MailedCode';

const askForPasswordCode = (email) => askForCode('/auth/password-code', { email });

export function ForgotPasswordScreen() {
  const { t } = useTranslation();
  const { mail } = useAbout();
  const [sentTo, setSentTo] = useState(null);
  const header = <BackHeader onBack={sentTo ? () => setSentTo(null) : goBack} />;

  if (mail === false) {
    return (
      <Screen scroll width="narrow" header={header}>
        <FormCard icon="key" title={t('account.forgot.title')} message={t('account.forgot.noMail')}>
          <OperatorContact />
        </FormCard>
      </Screen>
    );
  }
  return (
    <Screen scroll width="narrow" header={header}>
      {sentTo ? <NewPasswordStep email={sentTo} /> : <EmailStep onSent={setSentTo} />}
      <ContactCard message={t('account.forgot.unconfirmed')} />
    </Screen>
  );
}

function EmailStep({ onSent }) {
  const { t } = useTranslation();
  const typedEmail = useTypedSignIn(({ email }) => email);
  const form = useForm({
    initialValues: { email: typedEmail },
    check: ({ email }) => ({ email: emailProblem(email) }),
    async send({ email }) {
      await askForPasswordCode(email);
      useTypedSignIn.setState({ email });
      onSent(email.trim());
    },
  });
  return (
    <FormCard icon="key" title={t('account.forgot.title')} message={t('account.forgot.message')}>
      <EmailField enterKeyHint="send" onSubmitEditing={form.submit} {...form.textField('email')} />
      <SubmitButton form={form} label={t('account.code.send')} />
    </FormCard>
  );
}

function NewPasswordStep({ email }) {
  const { t } = useTranslation();
  const passwordRef = useRef(null);
  const keepSignedIn = useTypedSignIn((typed) => typed.keepSignedIn);
  const form = useForm({
    initialValues: { code: '', password: '', keepSignedIn },
    check: ({ code, password }) => ({
      code: codeProblem(code),
      password: newPasswordProblem(password),
    }),
    send: (values) => resetPassword({ email, ...values }),
  });
  return (
    <>
      <FormCard title={t('account.code.title')} message={t('account.forgot.sent', { email })}>
        <CodeField
          form={form}
          enterKeyHint="next"
          onSubmitEditing={() => passwordRef.current.focus()}
        />
        <PasswordField
          isNew
          ref={passwordRef}
          label={t('settings.password.next')}
          onSubmitEditing={form.submit}
          {...form.textField('password')}
        />
        <KeepSignedInBox form={form} />
        <SubmitButton form={form} label={t('account.forgot.submit')} />
        <ResendButton resend={() => askForPasswordCode(email)} />
      </FormCard>
      <DemoMailNotice />
    </>
  );
}
