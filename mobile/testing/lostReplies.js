import { network } from './doubles/network';

const failure = () => new TypeError('Network request failed');

/** Requests to `lostPath` reach the server, and their replies never come back. */
export function loseReplyTo(lostPath) {
  network.intercept(async ({ path }, send) => {
    const reply = await send();
    if (path === lostPath) throw failure();
    return reply;
  });
}

/** As `loseReplyTo`, and then nothing gets through until `network.intercept(null)`. */
export function loseConnectionAfter(lostPath) {
  let isCut = false;
  network.intercept(async ({ path }, send) => {
    if (isCut) throw failure();
    const reply = await send();
    if (path !== lostPath) return reply;
    isCut = true;
    throw failure();
  });
}
