import { findMember } from '../members/members.js';
import { forfeitPoints } from './ledger.js';
import { lockPurchaseRow } from './purchaseRows.js';
import { creditRow } from './purchases.js';
import { latestRefundState, settleRefund } from './refunds.js';

/**
 * Brings a purchase up to a row that `onPurchaseChanged` once gave, against the balance as it is
 * here. Its member must be locked. A record that is repeated or out of date changes nothing.
 */
export async function replayPurchase(tx, record) {
  const { id, store, transactionId, memberId, storeSku, points, consumeDueAt } = record;
  const row = await lockPurchaseRow(tx, store, transactionId, id);
  const statement = {
    refundedShare: record.refundedShare,
    statedAt: record.refundStatedAt || null,
  };
  if (row.memberId || !memberId) {
    await settleRefund(tx, row, latestRefundState(row, statement));
    return;
  }
  await creditRow(tx, row, { memberId, storeSku, points, consumeDueAt }, statement);
  const member = await findMember(tx, memberId);
  if (member.deletedAt !== null) await forfeitPoints(tx, member);
}
