import { api } from '../api';
import { createLocalBilling } from './localBilling';

// `Billing` is all that the app knows of a store, and the place where a bridge to StoreKit or
// Play Billing plugs in. A receipt is the body of POST /points/verify: { store, sku, receipt }.
//
//   kind                      'store', 'demo', or 'none' when nothing can be bought
//   listProducts()            [{ id, storeSku, points, priceLabel }]
//   purchase(sku, accountId)  { status: 'paid', receipt }, { status: 'pending' } or
//                             { status: 'cancelled' }; throws when the payment fails. The store
//                             must record accountId (appAccountToken, obfuscatedAccountId)
//   listUnfinished()          the receipts on this device that were never finished
//   finish(receipt)           called only after the server has credited it

async function listProducts() {
  const { items } = await api.get('/points/products');
  return items;
}

const pricesOnly = { kind: 'none', listProducts, listUnfinished: async () => [] };

/** The Billing that suits the server. `confirmPayment(sku)` is the local store's payment sheet. */
export async function connectBilling({ confirmPayment }) {
  const { mode } = await api.get('/about');
  return mode === 'demo' ? createLocalBilling({ listProducts, confirmPayment }) : pricesOnly;
}
