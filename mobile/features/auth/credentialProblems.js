import {
  checkCode,
  checkEmail,
  checkNewEmail,
  checkPassword,
  CODE_DIGITS,
} from '../../../contract/credentials';
import { PASSWORD_LENGTH } from '../../../contract/limits';
import { ApiError } from '../../services/api';
import { textProblemText } from '../../services/errorText';
import { i18n } from '../../services/i18n';

const HANGUL_LETTER = /[ㄱ-ㅣ]/;

// Each of these checks gives the text to show beside its field, or null.

export function emailProblem(typed) {
  const { problem } = checkEmail(typed);
  return problem && i18n.t(`account.emailProblems.${problem}`);
}

export function newEmailProblem(typed) {
  const { problem } = checkNewEmail(typed);
  if (!problem) return null;
  if (HANGUL_LETTER.test(typed)) return i18n.t('account.emailProblems.hangul');
  return i18n.t(`account.emailProblems.${problem}`);
}

export function codeProblem(typed) {
  return checkCode(typed).problem && i18n.t('account.code.malformed', { digits: CODE_DIGITS });
}

export function newPasswordProblem(typed) {
  return textProblemText(checkPassword(typed).problem, PASSWORD_LENGTH);
}

export function knownPasswordProblem(typed) {
  return typed === '' ? i18n.t('account.passwordMissing') : null;
}

/** For `catch`, where no email was asked for: the usual text of a wrong password blames both. */
export const asPasswordError = (field) => (error) => {
  if (error.code !== 'wrong_credentials') throw error;
  throw new ApiError({ code: 'invalid', field, reason: 'wrong_password' });
};
