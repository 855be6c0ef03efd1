import { countGraphemes } from 'unicode-segmenter/grapheme';
import { DELETION_WORDS } from './choices.js';
import { MAX_EMAIL_LENGTH, PASSWORD_LENGTH } from './limits.js';
import { searchKey } from './text.js';

const EMAIL = /^[^\s@\p{C}]+@[^\s@.\p{C}]+(\.[^\s@.\p{C}]+)+$/u;
const MAX_PASSWORD_CODE_UNITS = PASSWORD_LENGTH.max * 16;

/** Gives the email as it is stored and compared, and a problem: null, 'empty' or 'not_an_email'. */
export function checkEmail(typed) {
  const trimmed = typed.trim();
  if (trimmed === '') return { email: '', problem: 'empty' };
  if (trimmed.length > MAX_EMAIL_LENGTH) return { email: trimmed, problem: 'not_an_email' };
  const email = trimmed.normalize('NFC').toLowerCase();
  return { email, problem: EMAIL.test(email) ? null : 'not_an_email' };
}

/**
 * Gives the password as it is hashed, and a problem: null, 'too_short' or 'too_long'.
 * It is never trimmed, but keyboards differ in how they compose Hangul, so it is normalised.
 */
export function checkPassword(typed) {
  if (typed.length > MAX_PASSWORD_CODE_UNITS) return { password: typed, problem: 'too_long' };
  const password = typed.normalize('NFC');
  const length = countGraphemes(password);
  if (length < PASSWORD_LENGTH.min) return { password, problem: 'too_short' };
  if (length > PASSWORD_LENGTH.max) return { password, problem: 'too_long' };
  return { password, problem: null };
}

export function isDeletionWord(typed) {
  return Object.values(DELETION_WORDS).some((word) => searchKey(word) === searchKey(typed));
}
