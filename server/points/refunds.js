import { findMember, lockMembers } from '../members/members.js';
import { changeBalances } from './ledger.js';
import { findPurchaseRow, lockPurchaseRow, updatePurchaseRow } from './purchaseRows.js';
import { storeNamed } from './stores/index.js';
import { WHOLE_SHARE, unlessUnknown } from './stores/storeApi.js';

const APPLE_REFUND_NOTIFICATIONS = ['REFUND', 'REFUND_REVERSED', 'REVOKE'];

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

/** Brings a locked row and its locked member to a refund state, and gives the points taken. */
export async function settleRefund(tx, row, state) {
  const member = row.memberId && (await findMember(tx, row.memberId));
  const taken = member ? pointsToTake(row, state.refundedShare, member) : 0;
  if (taken !== 0) {
    await changeBalances(tx, [
      { memberId: member.id, delta: -taken, reason: 'refund', refId: row.id },
    ]);
  }
  await updatePurchaseRow(tx, row.id, { ...state, pointsTakenBack: row.pointsTakenBack + taken });
  return taken;
}

/** Applies what a store says of a transaction's refunds, however often or early it says so. */
export async function recordRefundState(ctx, store, statement) {
  const seen = await findPurchaseRow(ctx, store, statement.transactionId);
  const memberId = seen?.memberId ?? null;
  const wasSettled = await ctx.transaction(async (tx) => {
    if (memberId) await lockMembers(tx, [memberId]);
    const row = await lockPurchaseRow(tx, store, statement.transactionId);
    if (row.memberId !== memberId) return false;
    await settleRefund(tx, row, latestRefundState(row, statement));
    return true;
  });
  // It was credited in between, and its member has to be locked first. That happens only once.
  if (!wasSettled) await recordRefundState(ctx, store, statement);
}

export async function handleAppleNotification(ctx, { notificationType, data }) {
  const receipt = data?.signedTransactionInfo?.transactionId;
  if (!receipt || !APPLE_REFUND_NOTIFICATIONS.includes(notificationType)) return;
  const purchase = await unlessUnknown(storeNamed(ctx, 'apple').findPurchase({ receipt }));
  if (purchase) await recordRefundState(ctx, 'apple', purchase);
}
