import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';
import { ApiError } from '../api';

// The Expo native module that a build needs in order to sell. A purchase is { id, sku, accountId }:
// StoreKit's transaction id or Play's purchase token, as a string; the product; and the
// appAccountToken or obfuscatedAccountId, or null.
//
//   getProducts(skus)         [{ sku, displayPrice }] of those that the store sells
//   purchase(sku, accountId)  { status: 'paid' | 'pending' | 'cancelled', purchase? }, or rejects
//   getUnfinished()           the purchases, pending ones too, that are not finished or consumed
//   finish(id)
//   event onPurchasesChanged  a purchase changed outside `purchase`; it carries nothing
export const findStoreModule = () => requireOptionalNativeModule('ProfileChatBilling');

function receiptOf({ id, sku, accountId }) {
  const store = Platform.OS === 'ios' ? 'apple' : 'google';
  // Swift writes a UUID in capitals.
  return { store, sku, receipt: id, accountId: accountId?.toLowerCase() };
}

export function createStoreBilling(store, { listProducts }) {
  return {
    kind: 'store',

    /** The server says what each product gives, and the store what it costs in this country. */
    async listProducts() {
      const products = await listProducts();
      if (products.length === 0) return [];
      const sold = await store.getProducts(products.map(({ storeSku }) => storeSku)).catch(() => {
        throw new ApiError({ code: 'unavailable' });
      });
      const prices = new Map(sold.map(({ sku, displayPrice }) => [sku, displayPrice]));
      return products
        .filter(({ storeSku }) => prices.has(storeSku))
        .map((product) => ({ ...product, priceLabel: prices.get(product.storeSku) }));
    },

    async purchase(sku, accountId) {
      const { status, purchase } = await store.purchase(sku, accountId);
      return { status, receipt: purchase ? receiptOf(purchase) : null };
    },

    listUnfinished: async () => (await store.getUnfinished()).map(receiptOf),
    finish: ({ receipt }) => store.finish(receipt),
  };
}
