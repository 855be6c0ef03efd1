import { z } from 'zod';
import { count, pageOf } from '../platform/shapes.js';
import { appleHistoryJob, handleAppleNotification } from './appleRefunds.js';
import { consumeJob, voidedJob } from './googleJobs.js';
import { listProductsOnSale, storeSku } from './products.js';
import { verifyPurchase } from './purchases.js';
import { productShape } from './shapes.js';
import { appleNotification } from './stores/apple.js';
import { STORE_NAMES, storesOf } from './stores/index.js';

const receipt = z
  .string()
  .trim()
  .regex(/^[!-~]{1,1000}$/, { error: 'must be 1 to 1000 printable ASCII characters' });

const routes = [
  {
    method: 'GET',
    url: '/points/products',
    summary: 'The point products on sale, smallest first',
    reply: pageOf(productShape),
    handle: listProductsOnSale,
  },
  {
    method: 'POST',
    url: '/points/verify',
    summary: "Credit a store's receipt, once",
    rate: 'receipt',
    body: z.object({ store: z.enum(STORE_NAMES), sku: storeSku, receipt }),
    reply: z.object({ credited: count, balance: count }),
    handle: (ctx, { me, body }) => verifyPurchase(ctx, me, body),
  },
  {
    method: 'POST',
    url: '/points/apple-notifications',
    summary: 'App Store Server Notifications, version 2',
    access: 'public',
    body: appleNotification,
    reply: z.object({}),
    async handle(ctx, { body, request }) {
      ctx.rateLimiter.spend('storeNotification', request.ip);
      await handleAppleNotification(ctx, body.signedPayload);
      return {};
    },
  },
];

/** Selling points: products, receipts and refunds. */
export const shop = {
  routes,
  jobs: [consumeJob, voidedJob, appleHistoryJob],
  deletionPolicy: { products: {}, purchases: { memberId: 'kept' } },
  // Reads the stores' settings now, so that a bad one stops the start and not a purchase.
  attach: storesOf,
};
