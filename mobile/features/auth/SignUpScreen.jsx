import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useForm } from '../../hooks/useForm';
import { LEGAL_PAGES, openLegalPage } from '../about/legalPages';
import { CredentialFields } from './CredentialFields';
import { newEmailProblem, newPasswordProblem } from './credentialProblems';
import { signUp } from './entering';
import { FormCard } from './FormCard';
import { KeepSignedInBox } from './KeepSignedInBox';
import { SignUpSteps } from './SignUpSteps';

export function SignUpScreen() {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { email: '', password: '', keepSignedIn: false },
    check: ({ email, password }) => ({
      email: newEmailProblem(email),
      password: newPasswordProblem(password),
    }),
    send: signUp,
    fieldByCode: { email_taken: 'email' },
  });

  return (
    <Screen scroll width="narrow" header={<BackHeader />}>
      <SignUpSteps step="account" />
      <FormCard
        icon="person-add"
        title={t('account.signUp.title')}
        message={t('account.signUp.message')}
      >
        <CredentialFields isNew form={form} />
        <KeepSignedInBox form={form} />
        <Agreement />
        <SubmitButton form={form} label={t('account.signUp.submit')} />
      </FormCard>
      <Button
        compact
        variant="ghost"
        label={t('account.signUp.toSignIn')}
        className="self-center"
        onPress={() => router.replace('/sign-in')}
      />
    </Screen>
  );
}

function Agreement() {
  const { t } = useTranslation();
  return (
    <View className="-mb-2 border-t border-line pt-4">
      <Text variant="secondary" className="text-center">
        {t('account.signUp.agreement')}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-x-3">
        {LEGAL_PAGES.map(({ name }) => (
          <Touchable
            key={name}
            role="link"
            label={t(`settings.legal.${name}`)}
            className="items-center justify-center"
            onPress={() => openLegalPage(name)}
          >
            <Text variant="label" tone="link" className="underline">
              {t(`settings.legal.${name}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
