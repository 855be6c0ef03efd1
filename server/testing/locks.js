import { AsyncResource } from 'node:async_hooks';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';

const POLL_MS = 10;

const waitingQueries = sql`select pid from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;

/**
 * Stages a race on PostgreSQL. `lead(tx)` runs in a transaction, which commits only once
 * `follow()` is waiting for one of its locks. Gives what `follow` gives.
 */
export async function raceBehind(ctx, lead, follow) {
  let following;
  // Bound out here, since it is no part of the transaction and may use `ctx`.
  const followUntilWaiting = AsyncResource.bind(async () => {
    following = follow();
    while ((await waitingQueries.execute(ctx.db)).rows.length === 0) await sleep(POLL_MS);
  });
  await ctx.transaction(async (tx) => {
    await lead(tx);
    await followUntilWaiting();
  });
  return following;
}
