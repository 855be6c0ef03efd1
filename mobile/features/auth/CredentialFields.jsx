import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { PASSWORD_LENGTH } from '../../../contract/limits';
import { TextField } from '../../components/TextField';

/** `isNew` has a password manager suggest a password; otherwise it fills in the saved one. */
export function PasswordField({ isNew = false, ...props }) {
  const { t } = useTranslation();
  return (
    <TextField
      password
      icon="lock-closed-outline"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? t('account.passwordHint', { min: PASSWORD_LENGTH.min }) : undefined}
      enterKeyHint="go"
      {...props}
    />
  );
}

export function EmailField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('account.email')}
      icon="mail-outline"
      inputMode="email"
      // Password managers pair a password with a user name, and only suggest for "email".
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      {...props}
    />
  );
}

/** The `email` and `password` of a form. */
export function CredentialFields({ form, isNew }) {
  const { t } = useTranslation();
  const passwordRef = useRef(null);
  return (
    <>
      <EmailField
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={() => passwordRef.current.focus()}
        {...form.textField('email')}
      />
      <PasswordField
        ref={passwordRef}
        label={t('account.password')}
        isNew={isNew}
        onSubmitEditing={form.submit}
        {...form.textField('password')}
      />
    </>
  );
}
