import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from '@playwright/test';
import fc from 'fast-check';

const SEED = Number(process.env.SEED ?? 11);
const SOCKET_DELAY_MS = 100;

/** Gives a function that draws the next number from `min` to `max`. The seed decides them all. */
function numbersBetween(min, max) {
  const numbers = fc.sample(fc.integer({ min, max }), { seed: SEED, numRuns: 500, unbiased: true });
  let count = 0;
  return () => numbers[count++ % numbers.length];
}

/** Some replies arrive between the two taps of a double tap, and some after them. */
async function slowDownLink(page) {
  const nextDelay = numbersBetween(20, 400);
  await page.route('**/*', async (route) => {
    if (['fetch', 'xhr'].includes(route.request().resourceType())) await sleep(nextDelay());
    await route.continue();
  });
  await page.routeWebSocket(/./, (app) => {
    const server = app.connectToServer();
    server.onMessage((frame) => setTimeout(() => app.send(frame), SOCKET_DELAY_MS));
  });
}

/** Stops the page's clock a moment from now, when the last tap's shield and fades have ended. */
function stopClock(page) {
  return expect(async () => {
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 500);
  }).toPass();
}

/**
 * Puts `page` on a slow link, and gives `doubleTap(target)`. Its taps are 60 to 250 ms apart by the
 * page's clock, however busy the machine is, and the second lands on whatever is there by then.
 */
export async function hurry(page) {
  const nextGap = numbersBetween(60, 250);
  await page.clock.install();
  await slowDownLink(page);

  return async function doubleTap(target) {
    await target.tap({ trial: true });
    await stopClock(page);
    const { x, y, width, height } = await target.boundingBox();
    const gap = nextGap();
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await sleep(gap);
    await page.clock.runFor(gap);
    await page.touchscreen.tap(x + width / 2 + 3, y + height / 2 - 2);
    await page.clock.resume();
  };
}
