import { findMember, lockCaller } from '../members/members.js';
import { Refusal } from '../platform/errors.js';
import { consumeJob } from './googleJobs.js';
import { changeBalances } from './ledger.js';
import { findProduct } from './products.js';
import { findPurchaseRow, lockPurchaseRow, updatePurchaseRow } from './purchaseRows.js';
import { latestRefundState, settleRefund } from './refunds.js';
import { storeNamed, storesOf } from './stores/index.js';
import { WHOLE_SHARE, receiptInvalid } from './stores/storeApi.js';

const receiptUsed = () => new Refusal('receipt_used', 'This purchase belongs to another account.');

function answerRepeat(row, member) {
  if (row.memberId !== member.id) throw receiptUsed();
  return { credited: 0, balance: member.pointBalance };
}

/** Gives the product to credit. The app keeps a refused receipt unless the refusal has a reason. */
async function findPaidProduct(ctx, member, purchase, { store, isRefunded }) {
  const unusable = (message) => receiptInvalid(message, isRefunded ? 'refunded' : undefined);
  if (purchase.state === 'cancelled') {
    throw receiptInvalid('This purchase was cancelled.', 'cancelled');
  }
  if (!purchase.accountId) throw unusable('This purchase names no account.');
  if (purchase.accountId !== member.purchaseAccountId) throw receiptUsed();
  if (purchase.state === 'pending') {
    throw new Refusal('purchase_pending', 'The store is still waiting for the payment.');
  }
  if (purchase.isTest && !storesOf(ctx).sandboxAccounts.includes(member.email)) {
    throw unusable('Test purchases are not credited to this account.');
  }
  const product = await findProduct(ctx, purchase.sku);
  if (product) return product;
  ctx.log.warn({ store, sku: purchase.sku }, 'a purchase names a product that is not set up');
  throw unusable('This purchase is not one of the point products.');
}

/** Gives a locked row that has no member to its locked buyer, and gives the row as it then is. */
export async function creditRow(tx, row, sale, statement) {
  // A refund that came first is taken straight after the credit, so that it can be reversed.
  const refund = latestRefundState(row, statement);
  const credited = await updatePurchaseRow(tx, row.id, { ...sale, refundedShare: 0 });
  await changeBalances(tx, [
    { memberId: sale.memberId, delta: sale.points, reason: 'purchase', refId: row.id },
  ]);
  return settleRefund(tx, credited, refund);
}

async function credit(tx, memberId, store, purchase, points) {
  const member = await lockCaller(tx, memberId);
  const row = await lockPurchaseRow(tx, store, purchase.transactionId);
  if (row.memberId) return answerRepeat(row, member);

  const consumeDueAt = purchase.needsConsuming ? tx.clock.now() : null;
  const sale = { memberId, points, storeSku: purchase.sku, consumeDueAt };
  const settled = await creditRow(tx, row, sale, purchase);
  await tx.runHook('onPurchaseChanged', settled);

  if (purchase.needsConsuming) tx.afterCommit(() => tx.jobs.run(consumeJob));
  const credited = points - settled.pointsTakenBack;
  return { credited, balance: member.pointBalance + credited };
}

/** Asks the store about a receipt, and credits what the store says was bought, once. */
export async function verifyPurchase(ctx, member, { store, sku, receipt }) {
  const known = await findPurchaseRow(ctx, store, receipt);
  if (known?.memberId) return answerRepeat(known, await findMember(ctx, member.id));

  const claim = { sku, receipt, accountId: member.purchaseAccountId };
  const purchase = await storeNamed(ctx, store).findPurchase(claim);
  const { refundedShare } = known ? latestRefundState(known, purchase) : purchase;
  const isRefunded = refundedShare === WHOLE_SHARE;
  const product = await findPaidProduct(ctx, member, purchase, { store, isRefunded });
  const points = product.points * purchase.quantity;
  return ctx.transaction((tx) => credit(tx, member.id, store, purchase, points));
}
