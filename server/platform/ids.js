import { randomFillSync } from 'node:crypto';
import { v7 } from 'uuid';

const RANDOM_BYTES_PER_ID = 16;
const pool = Buffer.alloc(RANDOM_BYTES_PER_ID * 256);
let used = pool.length;

// One call to the system's generator costs more than the rest of making an id.
function pooledRandomBytes() {
  if (used === pool.length) {
    randomFillSync(pool);
    used = 0;
  }
  used += RANDOM_BYTES_PER_ID;
  return pool.subarray(used - RANDOM_BYTES_PER_ID, used);
}

/** Unguessable, and ordered by time so that new rows land together at the end of an index. */
export function newId() {
  return v7({ rng: pooledRandomBytes });
}
