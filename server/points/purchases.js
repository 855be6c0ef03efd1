import { findMember, lockCaller } from '../members/members.js';
import { Refusal } from '../platform/errors.js';
import { consumeJob } from './googleJobs.js';
import { changeBalances } from './ledger.js';
import { findProduct } from './products.js';
import { findPurchaseRow, lockPurchaseRow, updatePurchaseRow } from './purchaseRows.js';
import { latestRefundState, settleRefund } from './refunds.js';
import { storeNamed, storesOf } from './stores/index.js';
import { receiptInvalid } from './stores/storeApi.js';

const receiptUsed = () => new Refusal('receipt_used', 'This purchase belongs to another account.');

function answerRepeat(row, member) {
  if (row.memberId !== member.id) throw receiptUsed();
  return { credited: 0, balance: member.pointBalance };
}

function refuseUnlessPaidBy(ctx, member, purchase) {
  if (!purchase.accountId) throw receiptInvalid('This purchase names no account.');
  if (purchase.accountId !== member.purchaseAccountId) throw receiptUsed();
  if (purchase.state === 'pending') {
    throw new Refusal('purchase_pending', 'The store is still waiting for the payment.');
  }
  if (purchase.state === 'cancelled') throw receiptInvalid('This purchase was cancelled.');
  if (purchase.isTest && !storesOf(ctx).sandboxAccounts.includes(member.email)) {
    throw receiptInvalid('Test purchases are not credited to this account.');
  }
}

async function credit(tx, memberId, store, purchase, points) {
  const member = await lockCaller(tx, memberId);
  const row = await lockPurchaseRow(tx, store, purchase.transactionId);
  if (row.memberId) return answerRepeat(row, member);

  // A refund that came first is taken straight after the credit, so that it can be reversed.
  const refund = latestRefundState(row, purchase);
  const credited = await updatePurchaseRow(tx, row.id, {
    memberId,
    points,
    storeSku: purchase.sku,
    refundedShare: 0,
    consumeDueAt: purchase.needsConsuming ? tx.clock.now() : null,
  });
  await changeBalances(tx, [{ memberId, delta: points, reason: 'purchase', refId: row.id }]);
  const takenBack = await settleRefund(tx, credited, refund);

  if (purchase.needsConsuming) tx.afterCommit(() => tx.jobs.run(consumeJob));
  return { credited: points - takenBack, balance: member.pointBalance + points - takenBack };
}

/** Asks the store about a receipt, and credits what the store says was bought, once. */
export async function verifyPurchase(ctx, member, { store, sku, receipt }) {
  const known = await findPurchaseRow(ctx, store, receipt);
  if (known?.memberId) return answerRepeat(known, await findMember(ctx, member.id));

  const claim = { sku, receipt, accountId: member.purchaseAccountId };
  const purchase = await storeNamed(ctx, store).findPurchase(claim);
  refuseUnlessPaidBy(ctx, member, purchase);

  const product = await findProduct(ctx, purchase.sku);
  if (!product) {
    ctx.log.warn({ store, sku: purchase.sku }, 'a purchase names a product that is not set up');
    throw receiptInvalid('This purchase is not one of the point products.');
  }
  const points = product.points * purchase.quantity;
  return ctx.transaction((tx) => credit(tx, member.id, store, purchase, points));
}
