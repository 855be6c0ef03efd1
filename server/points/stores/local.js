import { receiptInvalid } from './storeApi.js';

const LOCAL_RECEIPT = /^local:(?:(?<buyer>[\da-f-]{36})\/)?.+$/;

/**
 * The demo's stand-in for a store: any `local:ID` counts as paid. `local:ACCOUNT/ID` also names
 * the buyer's account, as a real store would.
 */
export const localStore = {
  async findPurchase({ sku, receipt, accountId }) {
    const match = LOCAL_RECEIPT.exec(receipt);
    if (!match) throw receiptInvalid();
    return {
      transactionId: receipt,
      sku,
      quantity: 1,
      accountId: match.groups.buyer ?? accountId,
      state: 'paid',
      isTest: false,
      needsConsuming: false,
      refundedShare: 0,
      statedAt: null,
    };
  },
};
