import dayjs from 'dayjs';
import { checkText } from '../../contract/text';
import { i18n } from './i18n';

function waitText(seconds) {
  if (seconds < 60) return i18n.t('common.wait.seconds', { count: seconds });
  const minutes = Math.ceil(seconds / 60);
  if (minutes <= 90) return i18n.t('common.wait.minutes', { count: minutes });
  return i18n.t('common.wait.hours', { count: Math.ceil(minutes / 60) });
}

/** What to tell a member about a failed call: an ApiError, or a socket frame's `error`. */
export function errorText({ code, reason, match, until, retryAfter }) {
  if (code === 'suspended' && until) {
    return i18n.t('common.suspendedUntil', { date: dayjs(until).format('LLL') });
  }
  if (code === 'rate_limited' && retryAfter) {
    return i18n.t('common.rateLimitedFor', { wait: waitText(retryAfter) });
  }
  const keys = [
    `common.refusedText.${reason}`,
    `account.refusals.${reason ?? code}`,
    `common.errors.${code}`,
    'common.errors.internal',
  ];
  return i18n.t(keys, { match });
}

/** What to tell a member about a problem that `checkText` found under `rule`; null for none. */
export function textProblemText(problem, { min, max }) {
  return problem ? i18n.t(`common.textProblems.${problem}`, { min, max }) : null;
}

/** What is wrong with `typed` under one of the contract's TEXT_RULES, in words; null for nothing. */
export function problemWithText(typed, rule) {
  return textProblemText(checkText(typed, rule).problem, rule);
}
