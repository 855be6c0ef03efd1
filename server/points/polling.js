import { inBatches } from '../platform/jobs.js';
import { DAY } from '../platform/limits.js';

const OVERLAP_MS = DAY;

const createPollMemory = () => new Map();

/**
 * Hands `apply` each refund that a store has recorded lately. A process first reads back as far as
 * `reachMs`, and then windows that overlap. `listSince(time)` gives the refunds a page at a time.
 */
export async function pollRefunds(ctx, { store, reachMs, listSince, apply }) {
  const lastPolls = ctx.instance(createPollMemory);
  const startedAt = ctx.clock.now();
  const since = Math.max(startedAt - reachMs, (lastPolls.get(store) ?? 0) - OVERLAP_MS);
  for await (const page of listSince(since)) {
    const waiting = [...page];
    await inBatches(ctx, async () => {
      if (waiting.length === 0) return 0;
      await apply(waiting.shift());
      return 1;
    });
  }
  lastPolls.set(store, startedAt);
}
