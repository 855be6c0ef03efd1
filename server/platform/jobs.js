import { setImmediate as nextTurn } from 'node:timers/promises';
import { JOB_BATCH_SIZE } from './limits.js';

/**
 * Runs the features' jobs, each `{ name, everyMs, run(ctx) }`, at the start and then on its period.
 * A job must be safe to run twice, and from two processes at once.
 */
export function createJobs(ctx) {
  const jobs = ctx.features.flatMap((feature) => feature.jobs ?? []);
  const latestRun = new Map();
  const queued = new Set();
  const timers = [];
  let stopped = false;

  async function runAfter(previousRun, job) {
    await previousRun;
    queued.delete(job);
    if (stopped) return;
    try {
      await job.run(ctx);
    } catch (error) {
      ctx.log.error({ err: error, job: job.name }, 'a job failed and will run again');
    }
  }

  /** Resolves once a run that began after this call has ended. Never rejects. */
  function run(job) {
    if (!queued.has(job)) {
      queued.add(job);
      latestRun.set(job, runAfter(latestRun.get(job), job));
    }
    return latestRun.get(job);
  }

  return {
    run,
    get stopped() {
      return stopped;
    },
    async runAll() {
      for (const job of jobs) await run(job);
    },
    start() {
      for (const job of jobs) {
        run(job);
        timers.push(setInterval(run, job.everyMs, job).unref());
      }
    },
    async stop() {
      stopped = true;
      timers.forEach(clearInterval);
      await Promise.all(latestRun.values());
    },
  };
}

/**
 * Repeats `step(limit)`, which gives the number of rows that it handled, until it handles none.
 * Other members' requests are served in between. Throws if the server stops first.
 */
export async function inBatches(ctx, step, limit = JOB_BATCH_SIZE) {
  while ((await step(limit)) > 0) {
    await nextTurn();
    if (ctx.jobs.stopped) throw new Error('Interrupted because the server is stopping.');
  }
}

/** Deletes the rows of `table` that `narrow` selects, a batch at a time. */
export function deleteInBatches(ctx, table, narrow, batchSize) {
  async function deleteSome(limit) {
    // Locked, so that rows which another server has just taken do not pass for the end of them.
    const rows = narrow(ctx.db.selectFrom(table).select('id'));
    const batch = ctx.dialect.lock(rows.limit(limit), table);
    const result = await ctx.db.deleteFrom(table).where('id', 'in', batch).executeTakeFirst();
    return Number(result.numDeletedRows);
  }
  return inBatches(ctx, deleteSome, batchSize);
}

export function deleteExpired(ctx, table) {
  return deleteInBatches(ctx, table, (rows) => rows.where('expiresAt', '<=', ctx.clock.now()));
}
