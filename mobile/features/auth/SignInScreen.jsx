import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { useForm } from '../../hooks/useForm';
import { useAbout } from '../../hooks/useAbout';
import { rememberedEmail, useSession } from '../session/useSession';
import { CredentialFields } from './CredentialFields';
import { emailProblem, knownPasswordProblem } from './credentialProblems';
import { useTypedSignIn } from './entering';
import { FormCard } from './FormCard';
import { KeepSignedInBox } from './KeepSignedInBox';

export function SignInScreen() {
  const { t } = useTranslation();
  const { mode } = useAbout();
  const form = useForm({
    initialValues: { email: '', password: '', keepSignedIn: false },
    check: ({ email, password }) => ({
      email: emailProblem(email),
      password: knownPasswordProblem(password),
    }),
    send: useSession((session) => session.signIn),
    fieldByCode: { wrong_credentials: 'password' },
  });

  const { setValues } = form;
  useEffect(() => {
    rememberedEmail.read().then((remembered) => {
      if (remembered) setValues((values) => ({ ...values, email: values.email || remembered }));
    });
  }, [setValues]);

  function openForgotPassword() {
    const { email, keepSignedIn } = form.values;
    useTypedSignIn.setState({ email, keepSignedIn });
    router.navigate('/forgot-password');
  }

  return (
    <Screen scroll width="narrow" header={<BackHeader />}>
      <FormCard
        icon="chatbubbles"
        title={t('account.signIn.heading')}
        message={t('account.signIn.message')}
      >
        <CredentialFields form={form} />
        <KeepSignedInBox form={form} />
        <SubmitButton form={form} label={t('account.signIn.title')} />
        <Button
          compact
          variant="ghost"
          label={t('account.forgot.title')}
          className="-my-2 self-center"
          onPress={openForgotPassword}
        />
      </FormCard>
      {mode === 'demo' ? <Notice icon="flask" message={t('account.signIn.demo')} /> : null}
      <Button
        compact
        variant="ghost"
        label={t('account.signIn.toSignUp')}
        className="self-center"
        onPress={() => router.replace('/sign-up')}
      />
    </Screen>
  );
}
