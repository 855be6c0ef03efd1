import { randomInt } from 'node:crypto';
import { checkEmail } from '../../contract/credentials.js';
import { FRAME } from '../../contract/events.js';
import { replacePassword } from '../members/accounts.js';
import { ageGroupToday } from '../members/birthdays.js';
import { findMemberByEmail, lockCaller, updateMember } from '../members/members.js';
import { OperatorError } from '../platform/errors.js';
import { MAX_GRANTED_POINTS } from '../platform/limits.js';
import { wholeNumber } from '../platform/schemas.js';
import { grantPoints } from '../points/ledger.js';

// Without look-alikes, since a new password is read out or typed from a mail.
const PASSWORD_LETTERS = 'abcdefghjkmnpqrstuvwxyz23456789';
const NEW_PASSWORD_LENGTH = 16;

export async function memberWithEmail(ctx, typed) {
  const { email, problem } = checkEmail(typed);
  if (problem) throw new OperatorError(`${JSON.stringify(typed)} is not an email address.`);
  const member = await findMemberByEmail(ctx, email);
  if (!member) throw new OperatorError(`No account has the email ${email}.`);
  return member;
}

// Each tool gives the line to print.

export async function setRole(ctx, typedEmail, role) {
  const { id, email } = await memberWithEmail(ctx, typedEmail);
  await ctx.transaction(async (tx) => {
    const member = await lockCaller(tx, id);
    if (role === 'moderator' && ageGroupToday(tx, member) === 'teen') {
      throw new OperatorError(
        `${email} is a teenager. Moderators see reported sexual content, so they must be adults.`,
      );
    }
    await updateMember(tx, id, { role });
    await tx.runHook('onRoleChanged', id, role);
    tx.notify(id, { type: FRAME.meChanged });
  });
  return `${email} is now a ${role}.`;
}

export async function grantPointsByEmail(ctx, typedEmail, typedPoints) {
  const { data: points, error } = wholeNumber(1, MAX_GRANTED_POINTS).safeParse(typedPoints);
  if (error) throw new OperatorError(`The points ${error.issues[0].message}.`);
  const { id, email } = await memberWithEmail(ctx, typedEmail);
  const balance = await grantPoints(ctx, id, points, 'operator');
  return `Granted ${points} points to ${email}. The balance is now ${balance}.`;
}

export async function resetPassword(ctx, typedEmail) {
  const { id, email } = await memberWithEmail(ctx, typedEmail);
  const pickLetter = () => PASSWORD_LETTERS[randomInt(PASSWORD_LETTERS.length)];
  const password = Array.from({ length: NEW_PASSWORD_LENGTH }, pickLetter).join('');
  await replacePassword(ctx, id, password);
  return `${email} is signed out everywhere. The new password is: ${password}`;
}
