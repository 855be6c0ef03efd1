import { hash, verify } from '@node-rs/argon2';
import { Refusal, invalid } from '../platform/errors.js';
import { PASSWORD_HASHING } from '../platform/limits.js';
import { createWorkQueue } from '../platform/workQueue.js';
import { countAttempt, forgetAttempts } from './attempts.js';
import { findMemberByEmail } from './members.js';

const inTurn = createWorkQueue(PASSWORD_HASHING);

export const wrongCredentials = () =>
  new Refusal('wrong_credentials', 'The email or password is wrong.');

export const samePassword = (field) =>
  invalid(field, `${field}: is the current password`, 'same_password');

/** Argon2id at the library's defaults: 19 MiB, two passes. */
export function hashPassword(password) {
  return inTurn(() => hash(password));
}

export async function isPasswordOf(member, password) {
  if (member) return inTurn(() => verify(member.passwordHash, password));
  // An unknown email takes as long to refuse as a wrong password.
  await hashPassword(password);
  return false;
}

/** Gives the member with this email and password. Every way to try a password goes through here. */
export async function checkCredentials(ctx, { email, password, address }) {
  await countAttempt(ctx, ['signInByAddress', address]);
  const member = await findMemberByEmail(ctx, email);

  // Guesses count against the password that they missed, so a reset one starts afresh.
  // The narrow counter comes first, so one address cannot use up an account's attempts.
  const guessed = [email, member?.passwordHash];
  const counters = [
    ['passwordByEmailAndAddress', ...guessed, address],
    ['passwordByEmail', ...guessed],
  ];
  for (const counter of counters) await countAttempt(ctx, counter);

  if (!(await isPasswordOf(member, password))) throw wrongCredentials();

  for (const counter of counters) await forgetAttempts(ctx, counter);
  return member;
}
