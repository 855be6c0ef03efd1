import { inBatches } from '../platform/jobs.js';

/** Hands `handle` all the rows that `query` selects, a batch at a time, in the order of a room's id. */
export function forRoomBatches(ctx, query, idColumn, handle) {
  let lastId = '';
  return inBatches(ctx, async (limit) => {
    const rows = await query.where(idColumn, '>', lastId).orderBy(idColumn).limit(limit).execute();
    if (rows.length === 0) return 0;
    await handle(rows);
    lastId = rows.at(-1)[idColumn];
    return rows.length;
  });
}
