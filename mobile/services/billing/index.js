import { api } from '../api';
import { createLocalBilling } from './localBilling';
import { createStoreBilling, findStoreModule } from './storeBilling';

// `Billing` is all that the app knows of a store. A receipt is the body of POST /points/verify,
// { store, sku, receipt }, and the `accountId` that it was bought under, if the store has one.
//
//   kind                      'store', 'demo', or 'none' when nothing can be bought
//   listProducts()            [{ id, storeSku, points, priceLabel }]
//   purchase(sku, accountId)  { status, receipt }; throws when the payment fails. The status is
//                             'paid', 'pending' (perhaps with no receipt yet) or 'cancelled'
//   listUnfinished()          the receipts on this device that were never finished
//   finish(receipt)           called only once it is credited, cancelled or refunded

async function listProducts() {
  const { items } = await api.get('/points/products');
  return items;
}

const pricesOnly = { kind: 'none', listProducts, listUnfinished: async () => [] };

/** The Billing that suits the server. `confirmPayment(sku)` is the local store's payment sheet. */
export async function connectBilling({ confirmPayment }) {
  const { mode } = await api.get('/about');
  if (mode === 'demo') return createLocalBilling({ listProducts, confirmPayment });
  const store = findStoreModule();
  return store ? createStoreBilling(store, { listProducts }) : pricesOnly;
}

/** Calls `listener` when the store has news of a purchase. Gives a function that stops listening. */
export function onPurchasesChanged(listener) {
  const subscription = findStoreModule()?.addListener('onPurchasesChanged', () => listener());
  return () => subscription?.remove();
}
