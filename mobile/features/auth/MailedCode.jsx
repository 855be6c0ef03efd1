import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { CODE_DIGITS } from '../../../contract/credentials';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/overlays/Toast';
import { SubmitButton } from '../../components/SubmitButton';
import { TextField } from '../../components/TextField';
import { useAbout } from '../../hooks/useAbout';
import { useForm } from '../../hooks/useForm';
import { api, serverUrl } from '../../services/api';
import { i18n } from '../../services/i18n';

/** Has the server mail a code, in the app's language. */
export const askForCode = (path, body) => api.post(path, { ...body, language: i18n.language });

/** The `code` of a form. */
export function CodeField({ form, ...props }) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('account.code.label')}
      hint={t('account.code.hint', { digits: CODE_DIGITS })}
      icon="keypad-outline"
      inputMode="numeric"
      autoComplete="one-time-code"
      {...form.textField('code')}
      {...props}
    />
  );
}

export function ResendButton({ resend }) {
  const { t } = useTranslation();
  const form = useForm({
    async send() {
      await resend();
      showToast(t('account.code.resent'));
    },
  });
  return (
    <SubmitButton
      compact
      form={form}
      variant="ghost"
      label={t('account.code.resend')}
      className="-my-2 self-center"
    />
  );
}

/** Draws nothing unless the server is a demo with no mail server. */
export function DemoMailNotice() {
  const { t } = useTranslation();
  const { mailPage } = useAbout();
  if (!mailPage) return null;
  const onPress = () => Linking.openURL(serverUrl(`${mailPage}?lang=${i18n.language}`));
  const action = { role: 'link', icon: 'open-outline', label: t('account.code.demoMail'), onPress };
  return <Notice icon="flask" message={t('account.code.demo')} action={action} />;
}
