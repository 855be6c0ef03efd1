import { sql } from 'kysely';
import { z } from 'zod';
import { PAGE_SIZE } from '../../contract/limits.js';
import { invalid } from './errors.js';
import { id, optionalParam } from './schemas.js';

export const pageQuery = z.object({ cursor: optionalParam(z.string().max(200)) });

const MAX_SEQ = 2 ** 31 - 1;

export const seqParam = optionalParam(
  z.coerce
    .number()
    .int()
    .min(0)
    .transform((value) => Math.min(value, MAX_SEQ)),
);

const SEPARATOR = '.';
const WHOLE_NUMBER = /^\d{1,15}$/;

function decodeCursor(cursor, length) {
  const parts = Buffer.from(cursor, 'base64url').toString().split(SEPARATOR);
  const numbers = parts.slice(0, -1);
  const lastId = parts.at(-1);
  const isWellFormed =
    parts.length === length &&
    numbers.every((part) => WHOLE_NUMBER.test(part)) &&
    id.safeParse(lastId).success;
  if (!isWellFormed) throw invalid('cursor', 'cursor: is not one that this list gave');
  return [...numbers.map((number) => sql`cast(${Number(number)} as bigint)`), lastId];
}

/**
 * One page of `query`, descending by the `order` columns: whole numbers, then a unique id.
 * The cursor holds a row's place in that order, so rows that come and go shift nothing.
 */
export async function readPage(query, order, cursor) {
  let ordered = query.limit(PAGE_SIZE + 1);
  order.forEach((column, index) => {
    ordered = ordered.select(`${column} as order${index}`).orderBy(column, 'desc');
  });
  if (cursor) {
    const columns = sql.join(order.map((column) => sql.ref(column)));
    ordered = ordered.where(sql`(${columns}) < (${sql.join(decodeCursor(cursor, order.length))})`);
  }

  const found = await ordered.execute();
  if (found.length <= PAGE_SIZE) return { rows: found, nextCursor: null };
  const rows = found.slice(0, PAGE_SIZE);
  const place = order.map((_column, index) => rows.at(-1)[`order${index}`]);
  return { rows, nextCursor: Buffer.from(place.join(SEPARATOR)).toString('base64url') };
}

/** Up to `size` rows of `query` next to a `seq`, or without one the newest; oldest first. */
export async function readRun(query, { before, after }, size) {
  const forwards = after !== undefined;
  const found = await query
    .selectAll()
    .$if(forwards, (run) => run.where('seq', '>', after))
    .$if(before !== undefined, (run) => run.where('seq', '<', before))
    .orderBy('seq', forwards ? 'asc' : 'desc')
    .limit(size + 1)
    .execute();
  const nearest = found.slice(0, size);
  return { rows: forwards ? nearest : nearest.toReversed(), hasMore: found.length > size };
}
