const IS_APPLE = process.env.EXPO_OS === 'ios';
const GOOGLE_STATE = { paid: 0, cancelled: 1, pending: 2 };
const TEST_PURCHASE = IS_APPLE ? { environment: 'Sandbox' } : { purchaseType: 0 };

/**
 * Installs the native module ProfileChatBilling, backed by the mock store of this platform from
 * `startServerWithStores`. Gives the levers that a test pulls.
 */
export function installStoreModule({ apple, google }) {
  const listeners = new Set();
  let pending = null;

  function record(sku, accountId, state) {
    const marks = store.isTest ? TEST_PURCHASE : {};
    const claim = IS_APPLE
      ? apple.buy(accountId, { productId: sku, ...marks })
      : google.buy(accountId, { sku, purchaseState: GOOGLE_STATE[state], ...marks });
    const given = IS_APPLE ? accountId.toUpperCase() : accountId;
    const purchase = { id: claim.receipt, sku, accountId: given };
    store.unfinished.push(purchase);
    return purchase;
  }

  const store = {
    prices: { points_100: '$1.99', points_300: '$4.99' },
    /** How the member answers the next payment sheet. */
    outcome: 'paid',
    /** Whether purchases are made in the store's sandbox, where nothing is paid. */
    isTest: false,
    unfinished: [],

    /** A parent approves the pending purchase, or its slow payment arrives. */
    completePending() {
      if (IS_APPLE) record(pending.sku, pending.accountId, 'paid');
      else google.resourceOf({ receipt: pending.id }).purchaseState = GOOGLE_STATE.paid;
      listeners.forEach((listener) => listener());
    },

    /** The store refunds or cancels a purchase that the app has not finished. */
    revoke({ id: receipt }) {
      if (IS_APPLE) apple.refund({ receipt });
      else google.resourceOf({ receipt }).purchaseState = GOOGLE_STATE.cancelled;
      listeners.forEach((listener) => listener());
    },

    uninstall: () => delete globalThis.expo.modules.ProfileChatBilling,
  };

  globalThis.expo.modules.ProfileChatBilling = {
    async getProducts(skus) {
      const sold = skus.filter((sku) => store.prices[sku]);
      return sold.map((sku) => ({ sku, displayPrice: store.prices[sku] }));
    },
    async purchase(sku, accountId) {
      const status = store.outcome;
      if (status === 'cancelled') return { status };
      // StoreKit has no transaction for a purchase that is still to be approved.
      const purchase = status === 'pending' && IS_APPLE ? null : record(sku, accountId, status);
      pending = purchase ?? { sku, accountId };
      return { status, purchase };
    },
    getUnfinished: async () => [...store.unfinished],
    async finish(id) {
      store.unfinished = store.unfinished.filter((purchase) => purchase.id !== id);
    },
    addListener(event, listener) {
      if (event === 'onPurchasesChanged') listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  return store;
}
