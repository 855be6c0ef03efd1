import { inBatches } from '../platform/jobs.js';
import { DAY, MINUTE } from '../platform/limits.js';
import { pollRefunds } from './polling.js';
import { findPurchaseRow, updatePurchaseRow } from './purchaseRows.js';
import { recordRefundState } from './refunds.js';
import { storesOf } from './stores/index.js';
import { WHOLE_SHARE, unlessUnknown } from './stores/storeApi.js';

const CONSUME_RETRY_MS = MINUTE;
const VOIDED_REACH_MS = 30 * DAY;

const claimOf = (row) => ({ sku: row.storeSku, receipt: row.transactionId });

/** Takes one due purchase and puts its next try off, so that other processes pass it by. */
function takeDuePurchase(ctx, dueBy) {
  const due = ctx.db
    .selectFrom('purchases')
    .select('id')
    .where('consumeDueAt', '<=', dueBy)
    .orderBy('consumeDueAt')
    .limit(1);
  return ctx.db
    .updateTable('purchases')
    .set({ consumeDueAt: ctx.clock.now() + CONSUME_RETRY_MS })
    .where('id', '=', due)
    .where('consumeDueAt', '<=', dueBy)
    .returningAll()
    .executeTakeFirst();
}

/** Google refunds a purchase that is not consumed within three days. */
async function consumeCreditedPurchases(ctx) {
  const { google } = storesOf(ctx);
  if (!google) return;
  const startedAt = ctx.clock.now();
  await inBatches(ctx, async () => {
    const row = await takeDuePurchase(ctx, startedAt);
    if (!row) return 0;
    try {
      await unlessUnknown(google.consume(claimOf(row)));
      await updatePurchaseRow(ctx, row.id, { consumeDueAt: null });
    } catch (error) {
      if (error.code !== 'unavailable') throw error;
    }
    return 1;
  });
}

async function applyVoided(ctx, { transactionId, isPartial }) {
  const { google } = storesOf(ctx);
  const row = await findPurchaseRow(ctx, 'google', transactionId);
  if (row?.refundedShare === WHOLE_SHARE) return;
  if (!isPartial) {
    const wholeRefund = { transactionId, refundedShare: WHOLE_SHARE, statedAt: null };
    return recordRefundState(ctx, 'google', wholeRefund);
  }
  // Partial refunds have no ids to count them by, but the purchase itself holds their total.
  // One that is not credited yet has it read when its receipt arrives.
  const purchase = row?.memberId && (await unlessUnknown(google.findPurchase(claimOf(row))));
  if (purchase) await recordRefundState(ctx, 'google', purchase);
}

const pollVoidedPurchases = (ctx) => pollRefunds(ctx, 'google', VOIDED_REACH_MS, applyVoided);

export const consumeJob = {
  name: 'google-consume',
  everyMs: MINUTE,
  run: consumeCreditedPurchases,
};
export const voidedJob = { name: 'google-refunds', everyMs: 15 * MINUTE, run: pollVoidedPurchases };
