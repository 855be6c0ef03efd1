import { findMember, lockMembers } from '../members/members.js';
import { changeBalances } from './ledger.js';
import { findPurchaseRow, lockPurchaseRow, updatePurchaseRow } from './purchaseRows.js';
import { WHOLE_SHARE } from './stores/storeApi.js';

const pointsIn = (share, { points }) => Math.round((points * share) / WHOLE_SHARE);

/** Answers can overtake each other: the store's latest counts, or its largest if it gives no time. */
export function latestRefundState(row, { refundedShare, statedAt }) {
  const isNews =
    statedAt === null ? refundedShare > row.refundedShare : statedAt >= row.refundStatedAt;
  if (isNews) return { refundedShare, refundStatedAt: statedAt ?? 0 };
  return { refundedShare: row.refundedShare, refundStatedAt: row.refundStatedAt };
}

/** Points to take now, floored by the balance; negative to return what was really taken. */
function pointsToTake(row, refundedShare, member) {
  if (member.deletedAt !== null) return 0;
  const owed = pointsIn(refundedShare, row);
  if (owed < row.pointsTakenBack) return owed - row.pointsTakenBack;
  const newlyOwed = Math.max(0, owed - pointsIn(row.refundedShare, row));
  return Math.min(newlyOwed, member.pointBalance);
}

/** The refunded points of a purchase that could not be taken back, because they had been spent. */
export const shortfallOf = (row) => pointsIn(row.refundedShare, row) - row.pointsTakenBack;

async function reportShortfall(tx, { id, store, memberId }, points) {
  const details = { purchaseId: id, store, memberId, points };
  tx.afterCommit(() => tx.log.warn(details, 'a store refund found too few points to take back'));
  await tx.runHook('onRefundShortfall', { points });
}

/** Brings a locked row and its locked member to a refund state, and gives the row as it then is. */
export async function settleRefund(tx, row, state) {
  const member = row.memberId && (await findMember(tx, row.memberId));
  const taken = member ? pointsToTake(row, state.refundedShare, member) : 0;
  if (taken !== 0) {
    const cause = taken > 0 ? 'store' : 'store_reversed';
    await changeBalances(tx, [
      { memberId: member.id, delta: -taken, reason: 'refund', refId: row.id, cause },
    ]);
  }
  const pointsTakenBack = row.pointsTakenBack + taken;
  const settled = await updatePurchaseRow(tx, row.id, { ...state, pointsTakenBack });
  const addedShortfall = shortfallOf(settled) - shortfallOf(row);
  if (addedShortfall > 0) await reportShortfall(tx, row, addedShortfall);
  return settled;
}

/** Applies what a store says of a transaction's refunds, however often or early it says so. */
export async function recordRefundState(ctx, store, statement) {
  const seen = await findPurchaseRow(ctx, store, statement.transactionId);
  const memberId = seen?.memberId ?? null;
  const wasSettled = await ctx.transaction(async (tx) => {
    if (memberId) await lockMembers(tx, [memberId]);
    const row = await lockPurchaseRow(tx, store, statement.transactionId);
    if (row.memberId !== memberId) return false;
    const settled = await settleRefund(tx, row, latestRefundState(row, statement));
    if (settled.refundedShare !== row.refundedShare) await tx.runHook('onPurchaseChanged', settled);
    return true;
  });
  // It was credited in between, and its member has to be locked first. That happens only once.
  if (!wasSettled) await recordRefundState(ctx, store, statement);
}
