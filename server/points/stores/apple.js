import { SignJWT, decodeJwt } from 'jose';
import { z } from 'zod';
import { SECOND } from '../../platform/limits.js';
import { WHOLE_SHARE, callStore, readAnswer, receiptInvalid } from './storeApi.js';

export const REFUND_NOTIFICATIONS = ['REFUND', 'REFUND_REVERSED', 'REVOKE'];

const TRANSACTION_ID = /^\d{1,32}$/;
const TOKEN_LIFETIME_SECONDS = 300;
const INVALID_TRANSACTION_ID = 4000006;
const TRANSACTION_ID_NOT_FOUND = 4040010;

/** The payload of a JWS, read without checking its signature. */
const payloadOfJws = z.string().transform((jws, context) => {
  try {
    return decodeJwt(jws);
  } catch {
    context.addIssue({ code: 'custom', message: 'is not a JWS' });
    return z.NEVER;
  }
});

// This comes from Apple over TLS in answer to our own request, which vouches for it.
const TRANSACTION_INFO = z.object({
  signedTransactionInfo: payloadOfJws.pipe(
    z.object({
      transactionId: z.string(),
      bundleId: z.string(),
      productId: z.string(),
      quantity: z.int().positive(),
      environment: z.string(),
      signedDate: z.int(),
      appAccountToken: z.string().optional(),
      revocationDate: z.int().optional(),
      revocationPercentage: z.int().min(0).max(WHOLE_SHARE).optional(),
    }),
  ),
});

/** Anybody can post one of these, so it only ever names a transaction to ask Apple about. */
export const appleNotification = z.object({
  signedPayload: payloadOfJws.pipe(
    z.object({
      notificationType: z.string(),
      signedDate: z.int().optional(),
      data: z
        .object({
          signedTransactionInfo: payloadOfJws
            .pipe(z.object({ transactionId: z.string() }))
            .optional(),
        })
        .optional(),
    }),
  ),
});

const HISTORY_PAGE = z.object({
  notificationHistory: z.array(appleNotification).default([]),
  hasMore: z.boolean().default(false),
  paginationToken: z.string().optional(),
});

const isMiss = ({ body }) =>
  [INVALID_TRANSACTION_ID, TRANSACTION_ID_NOT_FOUND].includes(body?.errorCode);

/** The App Store Server API. A receipt is a transaction id. */
export function createAppleStore(ctx, { bundleId, issuerId, keyId, key, url, sandboxUrl }) {
  async function ask(address, body) {
    const now = Math.floor(ctx.clock.now() / SECOND);
    const token = await new SignJWT({ bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt(now)
      .setExpirationTime(now + TOKEN_LIFETIME_SECONDS)
      .sign(key);
    const headers = { authorization: `Bearer ${token}` };
    if (!body) return callStore(ctx, 'apple', address, { headers });
    return callStore(ctx, 'apple', address, {
      method: 'POST',
      headers: { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
  }

  // App Review and TestFlight buy in the sandbox with the production build, and production
  // answers 401 until the app's first release.
  async function askEitherEnvironment(transactionId) {
    const path = `/inApps/v1/transactions/${transactionId}`;
    const production = await ask(url + path);
    const wasRefused = production.status === 401;
    if (!wasRefused && production.body?.errorCode !== TRANSACTION_ID_NOT_FOUND) return production;
    const sandbox = await ask(sandboxUrl + path);
    return wasRefused && isMiss(sandbox) ? production : sandbox;
  }

  async function findPurchase({ receipt }) {
    if (!TRANSACTION_ID.test(receipt)) throw receiptInvalid();
    const reply = await askEitherEnvironment(receipt);
    if (isMiss(reply)) throw receiptInvalid();

    const found = readAnswer(ctx, 'apple', TRANSACTION_INFO, reply).signedTransactionInfo;
    if (found.bundleId !== bundleId) throw receiptInvalid();
    return {
      transactionId: found.transactionId,
      sku: found.productId,
      quantity: found.quantity,
      accountId: found.appAccountToken?.toLowerCase(),
      state: 'paid',
      isTest: found.environment !== 'Production',
      needsConsuming: false,
      refundedShare: found.revocationDate ? (found.revocationPercentage ?? WHOLE_SHARE) : 0,
      statedAt: found.signedDate,
    };
  }

  async function readHistoryPage(request, paginationToken) {
    const query = paginationToken ? `?${new URLSearchParams({ paginationToken })}` : '';
    const reply = await ask(`${url}/inApps/v1/notifications/history${query}`, request);
    return readAnswer(ctx, 'apple', HISTORY_PAGE, reply);
  }

  /** Production's notifications of refunds since a time, a page at a time. The sandbox's cost nothing. */
  async function* listRefunds(startDate) {
    const endDate = ctx.clock.now();
    for (const notificationType of REFUND_NOTIFICATIONS) {
      let page;
      do {
        page = await readHistoryPage(
          { startDate, endDate, notificationType },
          page?.paginationToken,
        );
        yield page.notificationHistory.flatMap(({ signedPayload: { signedDate, data } }) =>
          data?.signedTransactionInfo ? { ...data.signedTransactionInfo, signedDate } : [],
        );
      } while (page.hasMore);
    }
  }

  return { findPurchase, listRefunds };
}
