import { setImmediate as nextTurn } from 'node:timers/promises';
import { lockCaller } from '../members/members.js';
import { deleteRows } from '../platform/database/rows.js';
import { SECOND } from '../platform/limits.js';

/** One small transaction: each feature's `erase` puts the member out of sight, and a purge is queued. */
export function deleteAccount(ctx, memberId) {
  return ctx.transaction(async (tx) => {
    await tx.runHook('erase', await lockCaller(tx, memberId));
    await tx.db.insertInto('purges').values({ memberId }).execute();
    tx.afterCommit(() => tx.jobs.run(purgeJob));
  });
}

/** The queue's row goes last, so a purge that is cut short starts again; each step is safe to repeat. */
async function purge(ctx, memberId) {
  await ctx.runHook('purge', memberId);
  const isScrubbed = await ctx.dialect.scrubDeletedRows(ctx.db);
  if (isScrubbed) await deleteRows(ctx, 'purges', { memberId });
}

/** A purge that cannot finish yet stays in the queue, and holds up no other. */
async function purgeQueued(ctx) {
  const queued = await ctx.db.selectFrom('purges').select('memberId').execute();
  for (const { memberId } of queued) {
    if (ctx.jobs.stopped) return;
    await purge(ctx, memberId).catch((error) => {
      ctx.log.error({ err: error, memberId }, 'a purge failed and will run again');
    });
    await nextTurn();
  }
}

export const purgeJob = { name: 'account-purges', everyMs: 5 * SECOND, run: purgeQueued };
