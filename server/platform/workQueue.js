import PQueue from 'p-queue';
import { unavailable } from './errors.js';

/** Bounds costly work: a few at once, a few more waiting, and the rest refused. */
export function createWorkQueue({ atOnce, waiting }) {
  const queue = new PQueue({ concurrency: atOnce });
  return async (work) => {
    if (queue.size >= waiting) throw unavailable();
    return queue.add(work);
  };
}
