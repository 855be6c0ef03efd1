import { generateKeyPairSync } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import Fastify from 'fastify';
import { SignJWT, decodeJwt, jwtVerify } from 'jose';
import { DAY } from '../platform/limits.js';

const BUNDLE_ID = 'com.example.profilechat';
const ISSUER_ID = '11111111-2222-3333-4444-555555555555';
const KEY_ID = 'MOCKKEY123';
const HISTORY = { days: 180, pageSize: 20 };

const newKeys = () => generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** The App Store Server API's Get Transaction Info and Get Notification History, on loopback. */
export async function startMockApple({ directory, now }) {
  const operatorKeys = newKeys();
  const storeKey = newKeys().privateKey;
  const transactions = new Map();
  const notifications = [];
  let lastSignedDate = 0;

  function sign(payload) {
    lastSignedDate = Math.max(lastSignedDate + 1, now());
    return new SignJWT({ ...payload, signedDate: lastSignedDate })
      .setProtectedHeader({ alg: 'ES256' })
      .sign(storeKey);
  }

  async function isAuthorized({ authorization = '' }) {
    const verified = await jwtVerify(authorization.replace('Bearer ', ''), operatorKeys.publicKey, {
      algorithms: ['ES256'],
      typ: 'JWT',
      issuer: ISSUER_ID,
      audience: 'appstoreconnect-v1',
      requiredClaims: ['iat', 'exp'],
      currentDate: new Date(now()),
    }).catch(() => null);
    if (!verified) return false;
    const { payload, protectedHeader } = verified;
    const isShortLived = payload.exp - payload.iat <= 3600;
    return protectedHeader.kid === KEY_ID && payload.bid === BUNDLE_ID && isShortLived;
  }

  async function onRequest({ params, headers }, reply) {
    if (mock.failure) return reply.code(mock.failure.status).send(mock.failure.body);
    const isClosed = params.environment === 'Production' && !mock.isReleased;
    if (isClosed || !(await isAuthorized(headers))) return reply.code(401).send();
  }

  function listNotifications({ params, query, body }, reply) {
    const { startDate, endDate, notificationType } = body;
    if (!(startDate >= now() - HISTORY.days * DAY))
      return reply.code(400).send({ errorCode: 4000012 });
    if (!(startDate < endDate)) return reply.code(400).send({ errorCode: 4000013 });
    const found = notifications.filter(({ signedPayload }) => {
      const { signedDate, data, notificationType: type } = decodeJwt(signedPayload);
      const isInTime = signedDate >= startDate && signedDate <= endDate;
      return isInTime && type === notificationType && data.environment === params.environment;
    });
    const start = Number(query.paginationToken ?? 0);
    const end = start + HISTORY.pageSize;
    const hasMore = found.length > end;
    const more = hasMore && { paginationToken: String(end) };
    return { notificationHistory: found.slice(start, end), hasMore, ...more };
  }

  const http = Fastify({ forceCloseConnections: true });
  http.addHook('onRequest', onRequest);
  http.post('/:environment/inApps/v1/notifications/history', listNotifications);
  http.get('/:environment/inApps/v1/transactions/:id', async ({ params }, reply) => {
    const transaction = transactions.get(params.id);
    if (transaction?.environment !== params.environment) {
      return reply
        .code(404)
        .send({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
    }
    const signedTransactionInfo = await sign(transaction);
    await mock.beforeAnswering?.();
    return { signedTransactionInfo };
  });
  const origin = await http.listen({ host: '127.0.0.1', port: 0 });

  const keyFile = path.join(directory, 'apple.p8');
  await fs.writeFile(keyFile, operatorKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }));

  const mock = {
    env: {
      APPLE_BUNDLE_ID: BUNDLE_ID,
      APPLE_ISSUER_ID: ISSUER_ID,
      APPLE_KEY_ID: KEY_ID,
      APPLE_KEY_FILE: keyFile,
      APPLE_API_URL: `${origin}/Production`,
      APPLE_SANDBOX_API_URL: `${origin}/Sandbox`,
    },
    isReleased: true,
    /** `{ status, body }` to answer every request with. */
    failure: null,
    /** Awaited after an answer is made and before it is sent. */
    beforeAnswering: null,

    /** Gives the body that the app would send to /points/verify. */
    buy(accountId, fields) {
      const transactionId = String(2_000_000_000_000_000 + transactions.size);
      const transaction = {
        transactionId,
        bundleId: BUNDLE_ID,
        productId: 'points_100',
        type: 'Consumable',
        quantity: 1,
        environment: 'Production',
        appAccountToken: accountId,
        ...fields,
      };
      transactions.set(transactionId, transaction);
      return { store: 'apple', sku: transaction.productId, receipt: transactionId };
    },

    refund({ receipt }, percent = 100) {
      Object.assign(transactions.get(receipt), {
        revocationDate: now(),
        revocationType: percent === 100 ? 'REFUND_FULL' : 'REFUND_PRORATED',
        revocationPercentage: percent * 1000,
      });
    },

    reverseRefund({ receipt }) {
      const { revocationDate, revocationType, revocationPercentage, ...restored } =
        transactions.get(receipt);
      transactions.set(receipt, restored);
    },

    /** The body of a version 2 notification, which joins the history. `claims` makes it say what is not so. */
    async notification(notificationType, { receipt }, claims) {
      const transaction = { ...transactions.get(receipt), ...claims };
      const signedTransactionInfo = await sign(transaction);
      const { environment } = transaction;
      const data = { bundleId: BUNDLE_ID, environment, signedTransactionInfo };
      const body = { signedPayload: await sign({ notificationType, version: '2.0', data }) };
      notifications.push(body);
      return body;
    },

    stop: () => http.close(),
  };
  return mock;
}
