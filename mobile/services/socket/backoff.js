/** The pause after `failures` in a row. Jittered, so that phones cut off together return apart. */
export function backoffMs(failures, { firstPauseMs, longestPauseMs }) {
  const ceiling = Math.min(firstPauseMs * 2 ** (failures - 1), longestPauseMs);
  return ceiling * (0.5 + Math.random() / 2);
}
