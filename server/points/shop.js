import { z } from 'zod';
import { consumeJob, voidedJob } from './googleJobs.js';
import { listProductsOnSale, storeSku } from './products.js';
import { verifyPurchase } from './purchases.js';
import { handleAppleNotification } from './refunds.js';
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
    handle: listProductsOnSale,
  },
  {
    method: 'POST',
    url: '/points/verify',
    summary: "Credit a store's receipt, once",
    rate: 'receipt',
    body: z.object({ store: z.enum(STORE_NAMES), sku: storeSku, receipt }),
    handle: (ctx, { me, body }) => verifyPurchase(ctx, me, body),
  },
  {
    method: 'POST',
    url: '/points/apple-notifications',
    summary: 'App Store Server Notifications, version 2',
    access: 'public',
    body: appleNotification,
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
  jobs: [consumeJob, voidedJob],
  fates: {
    products: "Holds nothing of a member's.",
    purchases: "Stays as the record of a payment, tied only to the emptied member's id.",
  },
  // Reads the stores' settings now, so that a bad one stops the start and not a purchase.
  attach: storesOf,
};
