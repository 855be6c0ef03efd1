import { lockCaller } from '../members/members.js';
import { inBatches } from '../platform/jobs.js';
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
async function purgeNext(ctx) {
  const next = await ctx.db.selectFrom('purges').select('memberId').limit(1).executeTakeFirst();
  if (!next) return 0;
  await ctx.runHook('purge', next.memberId);
  if (!(await ctx.dialect.scrubDeletedRows(ctx.db))) return 0;
  await ctx.db.deleteFrom('purges').where('memberId', '=', next.memberId).execute();
  return 1;
}

export const purgeJob = {
  name: 'account-purges',
  everyMs: 5 * SECOND,
  run: (ctx) => inBatches(ctx, () => purgeNext(ctx)),
};
