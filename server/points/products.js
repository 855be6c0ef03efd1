import { z } from 'zod';
import { findRow, updateRows, upsertRow } from '../platform/database/rows.js';
import { text, wholeNumber } from '../platform/schemas.js';

const MAX_PRODUCT_POINTS = 1_000_000;

/** What both stores allow in a product id. */
export const storeSku = z
  .string()
  .trim()
  .regex(/^[a-z\d][a-z\d._]{0,99}$/, { error: 'takes small letters, digits, "." and "_"' });

export const productFields = z.object({
  storeSku,
  points: wholeNumber(1, MAX_PRODUCT_POINTS),
  priceLabel: text({ min: 1, max: 20, singleLine: true }),
});

const smallestFirst = (ctx) =>
  ctx.db.selectFrom('products').selectAll().orderBy('points').orderBy('storeSku');

/** A shop has a handful of products, so they all fit on the first page. */
export async function listProductsOnSale(ctx) {
  const products = await smallestFirst(ctx).where('active', '=', 1).execute();
  const items = products.map(({ active, ...product }) => ({ id: product.storeSku, ...product }));
  return { items, nextCursor: null };
}

export function listAllProducts(ctx) {
  return smallestFirst(ctx).execute();
}

/** Finds a retired product too: whoever has paid for one still gets its points. */
export function findProduct(ctx, sku) {
  return findRow(ctx, 'products', { storeSku: sku });
}

export async function putOnSale(ctx, { storeSku, points, priceLabel }) {
  await upsertRow(ctx, 'products', { storeSku }, { points, priceLabel, active: 1 });
}

/** Gives false when there is no such product. */
export async function retireProduct(ctx, sku) {
  return (await updateRows(ctx, 'products', { storeSku: sku }, { active: 0 })) > 0;
}
