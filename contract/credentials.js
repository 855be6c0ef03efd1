import { countGraphemes } from 'unicode-segmenter/grapheme';
import { DELETION_WORDS } from './choices.js';
import { MAX_EMAIL_LENGTH, PASSWORD_LENGTH } from './limits.js';
import { searchKey } from './text.js';

const EMAIL = /^[^\s@\p{C}]+@[^\s@.\p{C}]+(\.[^\s@.\p{C}]+)+$/u;
// RFC 5321's dot-string. Few mail servers take anything but ASCII before the @.
const LOCAL_PART = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*$/;
const MAX_LOCAL_PART_LENGTH = 64;
// Korean domains are written in whole syllables.
const DOMAIN_LABEL = /^(?!-)[a-z\d가-힣-]{1,63}(?<!-)$/;
const TOP_LEVEL_DOMAIN = /^([a-z]{2,}|xn--[a-z\d-]+|한국|닷컴|닷넷|삼성)$/;
const MAX_PASSWORD_CODE_UNITS = PASSWORD_LENGTH.max * 16;

export const CODE_DIGITS = 8;
const CODE = new RegExp(`^\\d{${CODE_DIGITS}}$`);

/** Gives the email as it is stored and compared, and a problem: null, 'empty' or 'not_an_email'. */
export function checkEmail(typed) {
  const trimmed = typed.trim();
  if (trimmed === '') return { email: '', problem: 'empty' };
  if (trimmed.length > MAX_EMAIL_LENGTH) return { email: trimmed, problem: 'not_an_email' };
  const email = trimmed.normalize('NFC').toLowerCase();
  return { email, problem: EMAIL.test(email) ? null : 'not_an_email' };
}

function canReceiveMail(email) {
  const [localPart, domain] = email.split('@');
  const labels = domain.split('.');
  return (
    localPart.length <= MAX_LOCAL_PART_LENGTH &&
    LOCAL_PART.test(localPart) &&
    labels.every((label) => DOMAIN_LABEL.test(label)) &&
    TOP_LEVEL_DOMAIN.test(labels.at(-1))
  );
}

/** `checkEmail` for an address that an account is about to take. Stored ones may not pass it. */
export function checkNewEmail(typed) {
  const { email, problem } = checkEmail(typed);
  return { email, problem: problem ?? (canReceiveMail(email) ? null : 'not_an_email') };
}

/** Gives a mailed code as plain digits, and a problem: null or 'not_a_code'. */
export function checkCode(typed) {
  const code = typed
    .replace(/[\s-]/g, '')
    .slice(0, CODE_DIGITS + 1)
    .normalize('NFKC');
  return { code, problem: CODE.test(code) ? null : 'not_a_code' };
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
