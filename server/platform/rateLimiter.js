import { LRUCache } from 'lru-cache';
import { rateLimited } from './errors.js';
import { MEMBER_RATES } from './limits.js';

const REMEMBERED_BUCKETS = 200_000;

/** A token bucket for each member and kind of action in MEMBER_RATES. */
export function createRateLimiter(config, clock) {
  const buckets = new LRUCache({ maxSize: REMEMBERED_BUCKETS, sizeCalculation: () => 1 });

  /** Takes `amount` tokens and gives 0, or gives the milliseconds until there are enough. */
  function waitFor(action, memberId, amount = 1) {
    if (!config.rateLimitsOn) return 0;
    const { perSecond, burst } = MEMBER_RATES[action];
    const now = clock.now();
    const key = action + memberId;
    const bucket = buckets.get(key) ?? { tokens: burst, filledAt: now };
    const earned = (Math.max(0, now - bucket.filledAt) * perSecond) / 1000;
    const tokens = Math.min(burst, bucket.tokens + earned);
    if (tokens < amount) return ((amount - tokens) / perSecond) * 1000;
    buckets.set(key, { tokens: tokens - amount, filledAt: now });
    return 0;
  }

  return {
    allows: (action, memberId) => waitFor(action, memberId) === 0,
    spend(action, memberId, amount) {
      const waitMs = waitFor(action, memberId, amount);
      if (waitMs > 0) throw rateLimited(waitMs);
    },
  };
}
