import { checkEmail, checkPassword } from '../../../contract/credentials';
import { PASSWORD_LENGTH } from '../../../contract/limits';
import { textProblemText } from '../../services/errorText';
import { i18n } from '../../services/i18n';

// Each gives the text to show beside its field, or null.

export function emailProblem(typed) {
  const { problem } = checkEmail(typed);
  return problem && i18n.t(`account.emailProblems.${problem}`);
}

export function newPasswordProblem(typed) {
  return textProblemText(checkPassword(typed).problem, PASSWORD_LENGTH);
}

export function knownPasswordProblem(typed) {
  return typed === '' ? i18n.t('account.passwordMissing') : null;
}
