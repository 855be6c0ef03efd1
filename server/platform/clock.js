export const systemClock = { now: Date.now };

/** Times are stored as epoch milliseconds and sent as ISO 8601. */
export function isoTime(epochMs) {
  return new Date(epochMs).toISOString();
}
