import { setTimeout as pause } from 'node:timers/promises';
import { z } from 'zod';
import { DAY, SECOND } from '../../platform/limits.js';
import { createGoogleSignIn } from './googleSignIn.js';
import {
  WHOLE_SHARE,
  callStore,
  readAnswer,
  receiptInvalid,
  storeUnavailable,
} from './storeApi.js';

// Dots alone would climb the request's path, so a token starts with something else.
const PURCHASE_TOKEN = /^[\w-][\w.-]*$/;
const STATES = ['paid', 'cancelled', 'pending'];
const TEST_PURCHASE = 0;
const NO_SUCH_PURCHASE = [400, 404, 410];
// Google refuses a start more than 30 days ago. With none, it gives all that it keeps.
const FURTHEST_START_MS = 29 * DAY;
// It allows 30 requests for voided purchases in 30 seconds.
const PAGE_GAP_MS = 1.1 * SECOND;

const PRODUCT_PURCHASE = z.object({
  purchaseState: z.int().min(0).max(2),
  consumptionState: z.int().default(0),
  quantity: z.int().positive().default(1),
  refundableQuantity: z.int().min(0).optional(),
  productId: z.string().optional(),
  purchaseType: z.int().optional(),
  obfuscatedExternalAccountId: z.string().optional(),
});

const VOIDED_PAGE = z.object({
  voidedPurchases: z
    .array(z.object({ purchaseToken: z.string(), voidedQuantity: z.int().optional() }))
    .default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

// A wrong package name is the operator's mistake, and no fault of the receipt.
const isMiss = ({ status, body }) =>
  NO_SUCH_PURCHASE.includes(status) &&
  Boolean(body?.error) &&
  body.error.errors?.[0]?.reason !== 'applicationNotFound';

/** The Android Publisher API. A receipt is a purchase token, good only with its own product. */
export function createGoogleStore(ctx, { packageName, serviceAccount, url }) {
  const signIn = createGoogleSignIn(ctx, serviceAccount);
  const purchasesUrl = `${url}/androidpublisher/v3/applications/${packageName}/purchases`;
  const pathOf = ({ sku, receipt }) => `products/${sku}/tokens/${receipt}`;
  const failure = ({ status }) => storeUnavailable(ctx, 'google', `status ${status}`);

  async function ask(method, path) {
    const headers = { authorization: `Bearer ${await signIn.accessToken()}` };
    const reply = await callStore(ctx, 'google', `${purchasesUrl}/${path}`, { method, headers });
    if (reply.status === 401) signIn.forget();
    return reply;
  }

  async function findPurchase({ sku, receipt }) {
    if (!PURCHASE_TOKEN.test(receipt)) throw receiptInvalid();
    const reply = await ask('GET', pathOf({ sku, receipt }));
    if (isMiss(reply)) throw receiptInvalid();

    const found = readAnswer(ctx, 'google', PRODUCT_PURCHASE, reply);
    const { quantity, refundableQuantity = quantity } = found;
    return {
      transactionId: receipt,
      sku: found.productId ?? sku,
      quantity,
      accountId: found.obfuscatedExternalAccountId?.toLowerCase(),
      state: STATES[found.purchaseState],
      isTest: found.purchaseType === TEST_PURCHASE,
      needsConsuming: found.consumptionState === 0,
      refundedShare: Math.round(((quantity - refundableQuantity) * WHOLE_SHARE) / quantity),
      statedAt: null,
    };
  }

  /** Resolves once there is nothing left to consume, whoever consumed or refunded it. */
  async function consume(claim) {
    const reply = await ask('POST', `${pathOf(claim)}:consume`);
    if (reply.status < 300) return;
    if (!isMiss(reply)) throw failure(reply);
    const purchase = await findPurchase(claim);
    if (purchase.state === 'paid' && purchase.needsConsuming) throw failure(reply);
  }

  async function readVoidedPage(since, pageToken) {
    const query = new URLSearchParams({ includeQuantityBasedPartialRefund: true });
    if (pageToken) query.set('token', pageToken);
    else if (since > ctx.clock.now() - FURTHEST_START_MS) query.set('startTime', since);
    const reply = await ask('GET', `voidedpurchases?${query}`);
    return readAnswer(ctx, 'google', VOIDED_PAGE, reply);
  }

  /** The refunds that Google has recorded since a time, a page at a time. */
  async function* listRefunds(since) {
    let pageToken;
    do {
      if (pageToken) await pause(PAGE_GAP_MS);
      const page = await readVoidedPage(since, pageToken);
      yield page.voidedPurchases.map(({ purchaseToken, voidedQuantity }) => ({
        transactionId: purchaseToken,
        isPartial: voidedQuantity !== undefined,
      }));
      pageToken = page.tokenPagination?.nextPageToken;
    } while (pageToken);
  }

  return { findPurchase, consume, listRefunds };
}
