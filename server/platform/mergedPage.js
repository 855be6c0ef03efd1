import { anyOf } from './database/queries.js';
import { readPage } from './paging.js';

/**
 * One page of the rows of `query` that meet any of `conditions`. Each condition is read by itself,
 * since with an OR the database could not read in index order.
 */
export async function readMergedPage(ctx, query, conditions, order, cursor) {
  const pages = [];
  for (const condition of conditions) {
    pages.push(await readPage(query.where(condition), order, cursor));
  }
  const filled = pages.filter(({ rows }) => rows.length > 0);
  if (filled.length < 2) return filled[0] ?? pages[0];

  const ids = filled.flatMap(({ rows }) => rows.map(({ id }) => id));
  const merged = await readPage(query.where(order.at(-1), 'in', anyOf(ctx, ids)), order, cursor);
  // Two conditions may have found the same rows.
  const nextCursor = merged.nextCursor ?? filled.find((page) => page.nextCursor)?.nextCursor;
  return { rows: merged.rows, nextCursor: nextCursor ?? null };
}
