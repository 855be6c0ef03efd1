import { FRAME } from '../../contract/events.js';
import { isoTime } from '../platform/clock.js';
import { Refusal } from '../platform/errors.js';
import { findMailboxHolders, holdMailbox } from './mailboxes.js';
import { findMember, updateMember } from './members.js';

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

/**
 * Starts, changes or lifts a suspension. The member's row must be locked. It holds the mailbox for
 * as long, so that neither another spelling of the address nor deleting the account is a way out.
 */
export async function setSuspension(tx, memberId, suspendedUntil, suspensionReason = null) {
  const before = await findMember(tx, memberId);
  const after = await updateMember(tx, memberId, { suspendedUntil, suspensionReason });
  await holdMailbox(tx, after, suspendedUntil);
  tx.notify(memberId, { type: FRAME.meChanged });
  if (before.suspendedUntil !== suspendedUntil) {
    await tx.runHook('onSuspensionChanged', before, after);
  }
}

export async function isEmailHeld(ctx, email) {
  return (await findMailboxHolders(ctx, email)).some((holder) => isSuspended(ctx, holder));
}
