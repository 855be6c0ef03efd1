import { refundJob } from '../chat/departures.js';
import { deleteAccount, purgeJob } from '../deletion/deletion.js';
import { setBlock } from '../members/blocks.js';
import { lockMembers, updateMember } from '../members/members.js';
import { setSuspension } from '../members/suspension.js';
import { replayPurchase } from '../points/replay.js';
import { replayDecision } from '../reports/replay.js';

// A first message's refund is in no entry. Replaying its cause works it out from the restored rooms.

/** By kind, `(tx, member, change)`. The member is locked, and may be deleted. */
const REPLAYS = {
  async block(tx, blocker, change) {
    const [blocked] = await lockMembers(tx, [change.blockedId]);
    if (blocked && blocker.deletedAt === null) {
      await setBlock(tx, { ...change, blockerId: blocker.id });
    }
  },
  suspension: (tx, { id }, { suspendedUntil, suspensionReason }) =>
    setSuspension(tx, id, suspendedUntil, suspensionReason),
  decision: (tx, _subject, decision) => replayDecision(tx, decision),
  async role(tx, member, { role }) {
    if (member.deletedAt === null) await updateMember(tx, member.id, { role });
  },
  purchase: (tx, _buyer, purchase) => replayPurchase(tx, purchase),
  deletion: (tx, member) => deleteAccount(tx, member.id),
};

export const ENTRY_KINDS = Object.keys(REPLAYS);

/** Moves the subject's position on to this entry, unless the database includes it already. */
async function claimPosition(tx, { subjectId, at }) {
  const moved = await tx.db
    .insertInto('journalPositions')
    .values({ subjectId, at })
    .onConflict((conflict) =>
      conflict.column('subjectId').doUpdateSet({ at }).where('journalPositions.at', '<', at),
    )
    .returning('at')
    .executeTakeFirst();
  return moved !== undefined;
}

/** Gives 'replayed', 'included' (in the database already) or 'no_member'. */
async function replayEntry(tx, entry) {
  const { kind, subjectId, change } = entry;
  const [member] = await lockMembers(tx, [subjectId]);
  const needsMember = kind !== 'purchase' || change.memberId !== null;
  if (!member && needsMember) return 'no_member';

  const isNewer = await claimPosition(tx, entry);
  // Deletions are replayed out of turn, so the position says nothing of them.
  const isIncluded = kind === 'deletion' ? member.deletedAt !== null : !isNewer;
  if (isIncluded) return 'included';
  await REPLAYS[kind](tx, member, change);
  return 'replayed';
}

/** Deletions go last: a later suspension can hold a mailbox only while the email is still there. */
function inReplayOrder(entries) {
  const isDeletion = (entry) => Number(entry.kind === 'deletion');
  return entries.toSorted((one, other) => isDeletion(one) - isDeletion(other) || one.at - other.at);
}

/**
 * Applies the entries that the database lacks, each as of its own time, and is safe to repeat.
 * Gives their number, and the purchases of members who joined after the backup.
 */
export async function replay(ctx, entries) {
  let replayed = 0;
  const purchasesWithoutMember = new Map();
  for (const entry of inReplayOrder(entries)) {
    const clock = { now: () => entry.at };
    const outcome = await ctx.transaction((tx) =>
      replayEntry({ ...tx, clock, isReplaying: true }, entry),
    );
    if (outcome === 'replayed') replayed += 1;
    if (outcome === 'no_member' && entry.kind === 'purchase') {
      purchasesWithoutMember.set(entry.change.id, entry.change);
    }
  }
  await ctx.jobs.run(refundJob);
  await ctx.jobs.run(purgeJob);
  return { replayed, purchasesWithoutMember: [...purchasesWithoutMember.values()] };
}
