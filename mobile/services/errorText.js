import dayjs from 'dayjs';
import { checkText } from '../../contract/text';
import { i18n } from './i18n';

/** What to tell a member about a failed call: an ApiError, or a socket frame's `error`. */
export function errorText({ code, until }) {
  if (code === 'suspended' && until) {
    return i18n.t('common.suspendedUntil', { date: dayjs(until).format('LLL') });
  }
  return i18n.t([`common.errors.${code}`, 'common.errors.internal']);
}

/** What to tell a member about a problem that `checkText` found under `rule`; null for none. */
export function textProblemText(problem, { min, max }) {
  return problem ? i18n.t(`common.textProblems.${problem}`, { min, max }) : null;
}

/** What is wrong with `typed` under one of the contract's TEXT_RULES, in words; null for nothing. */
export function problemWithText(typed, rule) {
  return textProblemText(checkText(typed, rule).problem, rule);
}
