import { backoffMs } from '../../../services/socket/backoff.js';
import { isRetryable } from './policy.js';

/**
 * Runs `refresh(key)` on request, never twice at once for a key. Requests made during a run
 * share one more run after it, and a retryable failure is tried again until it succeeds.
 */
export function createRefresher({ refresh, onError, timing }) {
  const jobs = new Map();
  let stopped = false;

  async function run(key, job) {
    Object.assign(job, { running: true, wantedAgain: false });
    let failure = null;
    try {
      await refresh(key);
    } catch (error) {
      failure = error;
    }
    job.running = false;
    if (stopped) return;
    if (failure) onError?.(key, failure);

    if (job.wantedAgain) return run(key, job);
    if (!failure || !isRetryable(failure)) return jobs.delete(key);
    job.failures += 1;
    job.retryTimer = setTimeout(() => run(key, job), backoffMs(job.failures, timing));
  }

  return {
    /** Never throws. */
    request(key) {
      if (stopped) return undefined;
      if (!jobs.has(key)) jobs.set(key, { failures: 0 });
      const job = jobs.get(key);
      clearTimeout(job.retryTimer);
      if (job.running) job.wantedAgain = true;
      else job.finished = run(key, job);
      return job.finished;
    },

    stop() {
      stopped = true;
      for (const job of jobs.values()) clearTimeout(job.retryTimer);
    },
  };
}
