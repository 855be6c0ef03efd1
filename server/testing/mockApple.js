import { generateKeyPairSync } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import Fastify from 'fastify';
import { SignJWT, jwtVerify } from 'jose';

const BUNDLE_ID = 'com.example.profilechat';
const ISSUER_ID = '11111111-2222-3333-4444-555555555555';
const KEY_ID = 'MOCKKEY123';

const newKeys = () => generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** The App Store Server API's Get Transaction Info in both environments, on loopback. */
export async function startMockApple({ directory, now }) {
  const operatorKeys = newKeys();
  const storeKey = newKeys().privateKey;
  const transactions = new Map();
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

  const http = Fastify({ forceCloseConnections: true });
  http.get('/:environment/inApps/v1/transactions/:id', async ({ params, headers }, reply) => {
    if (mock.failure) return reply.code(mock.failure.status).send(mock.failure.body);
    const isClosed = params.environment === 'Production' && !mock.isReleased;
    if (isClosed || !(await isAuthorized(headers))) return reply.code(401).send();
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

    /** The body of a version 2 notification. `claims` makes it say what is not so. */
    async notification(notificationType, { receipt }, claims) {
      const signedTransactionInfo = await sign({ ...transactions.get(receipt), ...claims });
      const data = { bundleId: BUNDLE_ID, signedTransactionInfo };
      return { signedPayload: await sign({ notificationType, version: '2.0', data }) };
    },

    stop: () => http.close(),
  };
  return mock;
}
