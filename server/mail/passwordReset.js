import { countAttempt } from '../members/attempts.js';
import { signInDevice } from '../members/deviceKeys.js';
import { findMemberByEmail, lockMembers, updateMember } from '../members/members.js';
import { hashPassword, isPasswordOf, samePassword } from '../members/passwords.js';
import { endSessions } from '../members/sessions.js';
import { mailCode, spendCode, tryCode } from './codes.js';
import { countMail } from './mailer.js';

/**
 * An unconfirmed address may be mistyped, and so a stranger's. It is treated as having no account.
 * Either way the same queries run, so that neither the reply nor its timing tells who is a member.
 */
async function scopeOf(ctx, email) {
  const member = await findMemberByEmail(ctx, email);
  return { purpose: 'password', to: email, member: member?.emailConfirmedAt ? member : null };
}

export async function askToResetPassword(ctx, { email, address, language }) {
  await countMail(ctx, { to: email, address });
  await mailCode(ctx, await scopeOf(ctx, email), language);
}

/** A lock-out counts guesses at one password, so the new one lifts it. */
export async function resetPassword(ctx, { email, code, password, keepSignedIn, address }) {
  await countAttempt(ctx, ['signInByAddress', address]);
  const scope = await scopeOf(ctx, email);
  await tryCode(ctx, scope, code);
  if (await isPasswordOf(scope.member, password)) throw samePassword('password');
  const passwordHash = await hashPassword(password);

  return ctx.transaction(async (tx) => {
    const [member] = await lockMembers(tx, [scope.member.id]);
    await spendCode(tx, { ...scope, to: member.email, member }, code);
    await endSessions(tx, member.id);
    return signInDevice(tx, await updateMember(tx, member.id, { passwordHash }), keepSignedIn);
  });
}
