import { inBatches } from '../platform/jobs.js';
import { DAY } from '../platform/limits.js';
import { storesOf } from './stores/index.js';

const OVERLAP_MS = DAY;

const createPollMemory = () => new Map();

/**
 * Calls `apply(ctx, refund)` for each refund that a store has recorded lately, if it is set up. A
 * process first reads back as far as `reachMs`, and then windows that overlap.
 */
export async function pollRefunds(ctx, store, reachMs, apply) {
  const client = storesOf(ctx)[store];
  if (!client) return;
  const lastPolls = ctx.instance(createPollMemory);
  const startedAt = ctx.clock.now();
  const since = Math.max(startedAt - reachMs, (lastPolls.get(store) ?? 0) - OVERLAP_MS);
  for await (const page of client.listRefunds(since)) {
    const waiting = [...page];
    await inBatches(ctx, async () => {
      if (waiting.length === 0) return 0;
      await apply(ctx, waiting.shift());
      return 1;
    });
  }
  lastPolls.set(store, startedAt);
}
