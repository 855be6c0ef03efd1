import {
  findMailboxHolders,
  holdMailbox,
  lockWithHolders,
  mailboxOf,
  setHoldEnd,
} from '../members/mailboxes.js';
import { findMember, lockMembers } from '../members/members.js';
import { FOREVER, setSuspension } from '../members/suspension.js';
import { anyOf } from '../platform/database/queries.js';
import { insertNew, selectRows } from '../platform/database/rows.js';
import { hasOpenCase } from './queue.js';

// Giving up a reported account's mailbox, by deletion or a change of email, is no way out. It is held
// while a case is open, an account that takes it is a successor, and a suspension reaches them too.

export async function findSuccessorIds(ctx, formerId) {
  const links = await selectRows(ctx, 'mailboxSuccessors', { formerId }).execute();
  return links.map(({ memberId }) => memberId);
}

export async function findFormerIds(ctx, memberId) {
  const links = await selectRows(ctx, 'mailboxSuccessors', { memberId }).execute();
  return links.map(({ formerId }) => formerId);
}

/** `member` is as they were just before they gave up the mailbox. */
export async function holdMailboxIfReported(tx, member) {
  if (await hasOpenCase(tx, member.id)) await holdMailbox(tx, member, FOREVER);
}

/** Once a member's last case has closed, their hold lasts only as long as a suspension. */
export async function updateMailboxHold(tx, memberId) {
  const { suspendedUntil } = await findMember(tx, memberId);
  await setHoldEnd(tx, memberId, (await hasOpenCase(tx, memberId)) ? FOREVER : suspendedUntil);
}

/** Of the suspensions that have not been undone, the longest applies. */
async function applyLongestSuspension(tx, member) {
  const subjectIds = [member.id, ...(await findFormerIds(tx, member.id))];
  const longest = await tx.db
    .selectFrom('decisions')
    .select(['suspendedUntil', 'reason'])
    .where('subjectId', 'in', anyOf(tx, subjectIds))
    .where('action', '=', 'suspend')
    .where('undoneAt', 'is', null)
    .orderBy('suspendedUntil', 'desc')
    .limit(1)
    .executeTakeFirst();
  const { suspendedUntil = 0, reason = null } = longest ?? {};
  if (suspendedUntil === member.suspendedUntil && reason === member.suspensionReason) return;
  await setSuspension(tx, member.id, suspendedUntil, reason);
  await updateMailboxHold(tx, member.id);
}

/** Works out the suspension of a locked member, and of their successors, from the decisions. */
export async function updateSuspension(tx, subjectId) {
  const members = await lockMembers(tx, [subjectId, ...(await findSuccessorIds(tx, subjectId))]);
  for (const member of members) await applyLongestSuspension(tx, member);
}

/** Links an account to the others for which the mailbox that it has just taken is held. */
export async function recordSuccessor(tx, memberId) {
  const member = await findMember(tx, memberId);
  const findFormer = async () =>
    (await findMailboxHolders(tx, member.email)).filter(({ id }) => id !== memberId);
  if ((await findFormer()).length === 0) return;

  // A decision that is being made either comes before this lock, or finds the link.
  await lockWithHolders(tx, memberId, member.email);
  const links = (await findFormer()).map(({ id }) => ({ formerId: id, memberId }));
  await insertNew(tx, 'mailboxSuccessors', links);
  await applyLongestSuspension(tx, member);
}

export async function recordEmailChange(tx, before, after) {
  if (mailboxOf(before.email) === mailboxOf(after.email)) return;
  await holdMailboxIfReported(tx, before);
  await recordSuccessor(tx, after.id);
}
