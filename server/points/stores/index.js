import { createAppleStore } from './apple.js';
import { createGoogleStore } from './google.js';
import { localStore } from './local.js';
import { readStoreSettings } from './settings.js';
import { receiptInvalid, storeUnavailable } from './storeApi.js';

// Every store has `findPurchase({ sku, receipt, accountId })`. It throws `receipt_invalid` or
// `unavailable`, or gives what the store itself says:
//
//   transactionId    the same for every receipt of this purchase
//   sku, quantity    what was bought
//   accountId        the buyer's purchaseAccountId, if the app passed one
//   state            'paid', 'pending' or 'cancelled'
//   isTest           no money was paid
//   needsConsuming   the store refunds it unless the server consumes it
//   refundedShare    0 to WHOLE_SHARE
//   statedAt         the store's time of this answer; null where refunds are never reversed

export const STORE_NAMES = ['apple', 'google', 'local'];

function createStores(ctx) {
  if (ctx.config.mode === 'demo') return { local: localStore };
  const { apple, google, sandboxAccounts } = readStoreSettings(ctx.config.env);
  return {
    apple: apple && createAppleStore(ctx, apple),
    google: google && createGoogleStore(ctx, google),
    sandboxAccounts,
  };
}

/** The stores that this server asks. The first call checks their settings. */
export function storesOf(ctx) {
  return ctx.instance(createStores);
}

export function storeNamed(ctx, name) {
  const store = storesOf(ctx)[name];
  if (store) return store;
  if (name === 'local' || ctx.config.mode === 'demo') {
    throw receiptInvalid('This server takes no receipts from that store.');
  }
  // Somebody may have paid, so the app must keep the receipt until the store is set up.
  throw storeUnavailable(ctx, name, 'its settings are missing');
}
