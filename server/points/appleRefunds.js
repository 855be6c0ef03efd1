import { DAY, HOUR } from '../platform/limits.js';
import { pollRefunds } from './polling.js';
import { findPurchaseRow } from './purchaseRows.js';
import { recordRefundState } from './refunds.js';
import { REFUND_NOTIFICATIONS } from './stores/apple.js';
import { storeNamed } from './stores/index.js';
import { unlessUnknown } from './stores/storeApi.js';

// Apple keeps 180 days of notifications, and refuses a start before that.
const HISTORY_REACH_MS = 179 * DAY;

async function askAboutRefund(ctx, receipt) {
  const purchase = await unlessUnknown(storeNamed(ctx, 'apple').findPurchase({ receipt }));
  if (purchase) await recordRefundState(ctx, 'apple', purchase);
}

export async function handleAppleNotification(ctx, { notificationType, data }) {
  const receipt = data?.signedTransactionInfo?.transactionId;
  if (receipt && REFUND_NOTIFICATIONS.includes(notificationType)) {
    await askAboutRefund(ctx, receipt);
  }
}

async function catchUpOn(ctx, { transactionId, signedDate }) {
  const row = await findPurchaseRow(ctx, 'apple', transactionId);
  const hasAskedSince = row !== undefined && row.refundStatedAt > signedDate;
  if (!hasAskedSince) await askAboutRefund(ctx, transactionId);
}

/** Apple gives up on a notification after five retries, and a restore forgets those that came. */
export const appleHistoryJob = {
  name: 'apple-refunds',
  everyMs: HOUR,
  run: (ctx) => pollRefunds(ctx, 'apple', HISTORY_REACH_MS, catchUpOn),
};
