import { z } from 'zod';
import { checkEmail, checkNewEmail, checkPassword } from '../../contract/credentials.js';
import { PASSWORD_LENGTH } from '../../contract/limits.js';
import { checkedString } from '../platform/schemas.js';

export const email = checkedString(checkEmail, 'email', {
  empty: 'is empty',
  not_an_email: 'is not an email address',
});

export const newEmail = checkedString(checkNewEmail, 'email', {
  empty: 'is empty',
  not_an_email: 'is not an address that can receive mail',
});

export const keepSignedIn = z.boolean().default(false);

export const newPassword = checkedString(checkPassword, 'password', {
  too_short: `needs at least ${PASSWORD_LENGTH.min} characters`,
  too_long: `takes at most ${PASSWORD_LENGTH.max} characters`,
});

/** A password of the wrong length is simply a wrong password. */
export const typedPassword = z.string().transform((typed) => checkPassword(typed).password);
