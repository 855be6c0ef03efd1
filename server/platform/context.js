import { createHmac, createSecretKey } from 'node:crypto';
import { openDatabase } from './database/open.js';
import { inTransactionScope, refuseInsideTransaction } from './database/transactionScope.js';
import { createEvents } from './events.js';
import { HOOKS, refuseUnknownParts } from './features.js';
import { createJobs } from './jobs.js';
import { createRateLimiter } from './rateLimiter.js';

/**
 * What every server function takes as its first argument. Inside `transaction` they get `tx`, a
 * context whose `db` is the transaction and whose events wait for the commit.
 */
export async function createContext({ config, clock, log, features }) {
  refuseUnknownParts(features);
  const { db, dialect, mode, secret } = await openDatabase(config, log);
  const events = createEvents(config, dialect, log);
  const signingKey = createSecretKey(secret, 'base64url');
  const instances = new Map();

  const ctx = {
    config: { ...config, mode },
    clock,
    log,
    get db() {
      refuseInsideTransaction();
      return db;
    },
    dialect,
    events,
    features,
    rateLimiter: createRateLimiter(config, clock),

    sign: (...parts) =>
      createHmac('sha256', signingKey).update(parts.join('\n')).digest('base64url'),

    /** The one result of `create(ctx)` in this server: a queue, a cache, a gateway. */
    instance(create) {
      if (!instances.has(create)) instances.set(create, create(ctx));
      return instances.get(create);
    },

    afterCommit: (action) => action(),

    notify(memberId, frame, exceptSocketId) {
      this.afterCommit(() => events.publish({ memberId, frame, exceptSocketId }));
    },

    /** Calls `hook(ctx, ...args)` on each feature that has it, in order, and lists the results. */
    async runHook(hook, ...args) {
      if (!HOOKS.includes(hook)) throw new Error(`"${hook}" is not a known hook.`);
      const results = [];
      for (const feature of features) {
        if (feature[hook]) results.push(await feature[hook](this, ...args));
      }
      return results;
    },

    /** `isChecked` has a query through `ctx` throw inside `work`. */
    async transaction(work, { isChecked = true } = {}) {
      if (this.db.isTransaction) return work(this);
      const waiting = [];
      let isCommitted = false;
      const afterCommit = (action) => (isCommitted ? action() : waiting.push(action));
      // These also run after the commit, each once, but the caller waits for them.
      const awaited = new Set();
      const beforeAnswer = (action) => awaited.add(action);
      const result = await this.db.transaction().execute((trx) => {
        const tx = { ...ctx, db: trx, afterCommit, beforeAnswer };
        return isChecked ? inTransactionScope(() => work(tx)) : work(tx);
      });
      isCommitted = true;
      waiting.forEach(runAfterCommit);
      for (const action of awaited) await action(ctx);
      return result;
    },
  };

  // The work is stored by now, so a failure here must not be reported as its failure.
  function runAfterCommit(action) {
    try {
      action();
    } catch (error) {
      log.error({ err: error }, 'an action after a commit failed');
    }
  }

  ctx.jobs = createJobs(ctx);
  return ctx;
}
