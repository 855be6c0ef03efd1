import { FRAME } from '../../contract/events.js';
import { isoTime } from '../platform/clock.js';
import { Refusal } from '../platform/errors.js';
import { emailKeyOf, findMember, updateMember } from './members.js';

/** The `suspendedUntil` of a permanent suspension; 0 is that of none. */
export const FOREVER = 8.64e15;

export function isSuspended(ctx, member) {
  return member.suspendedUntil > ctx.clock.now();
}

/** The end of a running suspension as the contract gives it: null when there is no end. */
export function suspensionEnd(ctx, member) {
  const hasEnd = isSuspended(ctx, member) && member.suspendedUntil !== FOREVER;
  return hasEnd ? isoTime(member.suspendedUntil) : null;
}

export function suspended(ctx, member) {
  return new Refusal('suspended', 'This account is suspended.', {
    until: suspensionEnd(ctx, member),
  });
}

export function refuseIfSuspended(ctx, member) {
  if (isSuspended(ctx, member)) throw suspended(ctx, member);
}

/** Starts, changes or lifts a suspension. The member's row must be locked. */
export async function setSuspension(tx, memberId, suspendedUntil, suspensionReason = null) {
  const before = await findMember(tx, memberId);
  const after = await updateMember(tx, memberId, { suspendedUntil, suspensionReason });
  await tx.db
    .updateTable('heldEmails')
    .set({ expiresAt: suspendedUntil })
    .where('memberId', '=', memberId)
    .execute();
  tx.notify(memberId, { type: FRAME.meChanged });
  if (before.suspendedUntil !== suspendedUntil) {
    await tx.runHook('onSuspensionChanged', before, after);
  }
}

/** Keeps a keyed hash of the email, so that deleting the account is no way out of a suspension. */
export async function holdEmailIfSuspended(tx, member) {
  if (!isSuspended(tx, member)) return;
  const hold = { memberId: member.id, expiresAt: member.suspendedUntil };
  await tx.db
    .insertInto('heldEmails')
    .values({ id: member.emailKey, ...hold })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(hold))
    .execute();
}

export async function isEmailHeld(ctx, email) {
  const hold = await ctx.db
    .selectFrom('heldEmails')
    .select('id')
    .where('id', '=', emailKeyOf(ctx, email))
    .where('expiresAt', '>', ctx.clock.now())
    .executeTakeFirst();
  return hold !== undefined;
}
