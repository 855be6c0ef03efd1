import { generateKeyPairSync, randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import formbody from '@fastify/formbody';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';
import { DAY, HOUR } from '../platform/limits.js';

const PACKAGE_NAME = 'com.example.profilechat';
const SERVICE_ACCOUNT = 'verifier@example.iam.gserviceaccount.com';
const PURCHASES = '/androidpublisher/v3/applications/:packageName/purchases';
const operatorKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

const refuse = (reply, code, reason) =>
  reply.code(code).send({ error: { code, message: reason, errors: [{ reason }] } });

/** Google's token endpoint and the Android Publisher API's one-time purchases, on loopback. */
export async function startMockGoogle({ directory, now }) {
  const tokenExpiries = new Map();
  const purchases = new Map();
  const voids = [];

  async function grantToken({ body }, reply) {
    const verified = await jwtVerify(body.assertion, operatorKeys.publicKey, {
      algorithms: ['RS256'],
      issuer: SERVICE_ACCOUNT,
      audience: `${origin}/token`,
      requiredClaims: ['iat', 'exp'],
      currentDate: new Date(now()),
    }).catch(() => null);
    const isGood =
      body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      verified?.payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    if (!isGood) return reply.code(400).send({ error: 'invalid_grant' });
    const token = randomUUID();
    tokenExpiries.set(`Bearer ${token}`, now() + HOUR);
    return { access_token: token, expires_in: 3600, token_type: 'Bearer' };
  }

  async function onRequest({ headers, params, method }, reply) {
    if (!(tokenExpiries.get(headers.authorization) > now())) return refuse(reply, 401, 'authError');
    if (params.packageName !== PACKAGE_NAME) return refuse(reply, 404, 'applicationNotFound');
    const failure = mock.failures[method];
    if (failure) return refuse(reply, failure.status, failure.reason);
  }

  const withPurchase = (answer) => (request, reply) => {
    const purchase = purchases.get(request.params.token.replace(/:consume$/, ''));
    if (!purchase) return refuse(reply, 400, 'invalid');
    if (purchase.sku !== request.params.sku) {
      return refuse(reply, 400, 'purchaseTokenDoesNotMatchProductId');
    }
    return answer(purchase.resource, reply);
  };

  function consume(resource, reply) {
    const canBeConsumed = resource.purchaseState === 0 && resource.consumptionState === 0;
    if (!canBeConsumed) return refuse(reply, 400, 'invalidPurchaseState');
    resource.consumptionState = 1;
    return reply.code(204).send();
  }

  function listVoided({ query }, reply) {
    const oldest = now() - 30 * DAY;
    const [since, start] = (query.token ?? `${query.startTime ?? oldest}/0`).split('/').map(Number);
    if (!query.token && since < oldest) return refuse(reply, 400, 'invalid');
    const withPartial = query.includeQuantityBasedPartialRefund === 'true';
    const found = voids
      .filter(
        ({ recordedAt, entry }) => recordedAt >= since && (withPartial || !entry.voidedQuantity),
      )
      .map(({ entry }) => entry);
    const end = start + mock.pageSize;
    return {
      ...(found.length > 0 && { voidedPurchases: found.slice(start, end) }),
      ...(found.length > end && { tokenPagination: { nextPageToken: `${since}/${end}` } }),
    };
  }

  const http = Fastify({ forceCloseConnections: true, routerOptions: { maxParamLength: 1000 } });
  http.register(formbody);
  http.post('/token', grantToken);
  const product = `${PURCHASES}/products/:sku/tokens/:token`;
  http.get(
    product,
    { onRequest },
    withPurchase((resource) => resource),
  );
  http.post(product, { onRequest }, withPurchase(consume));
  http.get(`${PURCHASES}/voidedpurchases`, { onRequest }, listVoided);
  const origin = await http.listen({ host: '127.0.0.1', port: 0 });

  const keyFile = path.join(directory, 'google.json');
  const serviceAccount = {
    type: 'service_account',
    client_email: SERVICE_ACCOUNT,
    private_key: operatorKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${origin}/token`,
  };
  await fs.writeFile(keyFile, JSON.stringify(serviceAccount));

  const mock = {
    env: { GOOGLE_PACKAGE_NAME: PACKAGE_NAME, GOOGLE_KEY_FILE: keyFile, GOOGLE_API_URL: origin },
    pageSize: 1000,
    /** By HTTP method, `{ status, reason }` to answer with. */
    failures: {},

    /** Gives the body that the app would send to /points/verify. */
    buy(accountId, { sku = 'points_100', ...fields } = {}) {
      const receipt = `mock.AO-J1O_${randomUUID().repeat(4)}`;
      const resource = {
        kind: 'androidpublisher#productPurchase',
        purchaseState: 0,
        consumptionState: 0,
        obfuscatedExternalAccountId: accountId,
        ...fields,
      };
      purchases.set(receipt, { sku, resource });
      return { store: 'google', sku, receipt };
    },

    /** The ProductPurchase behind a receipt, for a test to read or change. */
    resourceOf: ({ receipt }) => purchases.get(receipt).resource,

    /** Only the list of voided purchases tells of a whole refund. */
    refund({ receipt }, voidedQuantity) {
      const resource = mock.resourceOf({ receipt });
      if (voidedQuantity) {
        resource.refundableQuantity =
          (resource.refundableQuantity ?? resource.quantity) - voidedQuantity;
      }
      voids.push({ recordedAt: now(), entry: { purchaseToken: receipt, voidedQuantity } });
    },

    revokeAccessTokens: () => tokenExpiries.clear(),
    stop: () => http.close(),
  };
  return mock;
}
