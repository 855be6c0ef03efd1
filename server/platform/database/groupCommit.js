import { crc32 } from 'node:zlib';
import { Refusal, unavailable } from '../errors.js';
import { GROUP_COMMIT } from '../limits.js';

/**
 * Lets requests that arrive while a commit is in flight share the next one.
 *
 * `apply(tx, requests)` gives one outcome for each request, in order: its result, or a Refusal.
 * Requests with a common key from `exclusiveKeys(request)` never share a commit, so `apply` need
 * not reason about their effect on each other. The returned function submits a request and
 * settles after the commit. The requests of one `laneKeyOf(request)` stay in one lane, in order.
 */
export function createGroupCommit(ctx, { laneKeyOf, ...work }) {
  // With several lanes, this process prepares one commit while the database works on another.
  const lanes = Array.from({ length: ctx.dialect.commitLanes }, () => createLane(ctx, work));
  return (request) => lanes[crc32(laneKeyOf(request)) % lanes.length](request);
}

function createLane(ctx, { apply, exclusiveKeys }) {
  let waiting = [];
  let draining = false;

  function takeBatch() {
    const batch = [];
    const later = [];
    const taken = new Set();
    for (const entry of waiting) {
      if (batch.length === GROUP_COMMIT.size || entry.keys.some((key) => taken.has(key))) {
        later.push(entry);
      } else {
        entry.keys.forEach((key) => taken.add(key));
        batch.push(entry);
      }
    }
    waiting = later;
    return batch;
  }

  async function commit(batch, isSecondTry = false) {
    try {
      const requests = batch.map((entry) => entry.request);
      // A lone request runs the same code as many, and the check slows a busy server by 8%.
      const isChecked = requests.length === 1;
      const outcomes = await ctx.transaction((tx) => apply(tx, requests), { isChecked });
      batch.forEach((entry, index) => settle(entry, outcomes[index]));
    } catch (error) {
      // One bad request must not fail its neighbours. A repeat that raced its original through
      // another server finds that one stored when it tries again.
      const mayDoBetter = batch.length > 1 || ctx.dialect.lostRace(error);
      if (isSecondTry || !mayDoBetter || ctx.dialect.isOutage(error)) {
        batch.forEach((entry) => entry.reject(error));
        return;
      }
      for (const entry of batch) await commit([entry], batch.length === 1);
    }
  }

  async function commitNextBatch() {
    await commit(takeBatch());
    draining = waiting.length > 0;
    if (draining) setImmediate(commitNextBatch);
  }

  return (request) =>
    new Promise((resolve, reject) => {
      if (waiting.length >= GROUP_COMMIT.waiting) throw unavailable();
      waiting.push({ request, keys: exclusiveKeys(request), resolve, reject });
      if (draining) return;
      draining = true;
      // Waits for the rest of what this turn of the event loop has read.
      setImmediate(commitNextBatch);
    });
}

function settle(entry, outcome) {
  if (outcome instanceof Refusal) entry.reject(outcome);
  else entry.resolve(outcome);
}
