import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { onForeground } from '../foreground';
import { coverInAppSwitcher } from './platformDefences';

const FIRST_RETRY_MS = 50;
const LONGEST_RETRY_MS = 2000;

let callCount = 0;

async function blockCaptures() {
  callCount += 1;
  // The library skips a key that it has seen, but Android may have replaced the window since.
  await preventScreenCaptureAsync(`guard-${callCount}`);
  await coverInAppSwitcher();
}

/**
 * Turns blocking on, now and on each return to the foreground, and retries until it holds.
 * `onResult(isBlocking)` follows every try. Gives a function that stops trying; nothing in the
 * app ever turns blocking off.
 */
export function keepCapturesBlocked(onResult) {
  let retryTimer;
  let latestTry;

  async function tryToBlock(retryMs = FIRST_RETRY_MS) {
    clearTimeout(retryTimer);
    const thisTry = blockCaptures().then(
      () => true,
      () => false,
    );
    latestTry = thisTry;
    const isBlocking = await thisTry;
    if (thisTry !== latestTry) return;
    onResult(isBlocking);
    if (isBlocking) return;
    retryTimer = setTimeout(() => tryToBlock(Math.min(retryMs * 2, LONGEST_RETRY_MS)), retryMs);
  }

  tryToBlock();
  const stopWatching = onForeground(tryToBlock);

  return () => {
    latestTry = null;
    clearTimeout(retryTimer);
    stopWatching();
  };
}
