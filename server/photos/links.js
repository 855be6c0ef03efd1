import { timingSafeEqual } from 'node:crypto';
import { isoTime } from '../platform/clock.js';
import { MINUTE } from '../platform/limits.js';

// Links made within one step are identical, so clients can cache by address. Each lasts one to two steps.
const LINK_STEP_MS = 5 * MINUTE;

const signatureOf = (ctx, photoId, viewerId, expires) =>
  ctx.sign('photo', photoId, viewerId, expires);

/** The contract's Photo, with links that work for this viewer only while they may see it. */
export function presentPhoto(ctx, viewerId, { id, width, height, hidden }) {
  const expires = (Math.floor(ctx.clock.now() / LINK_STEP_MS) + 2) * LINK_STEP_MS;
  const signature = signatureOf(ctx, id, viewerId, expires);
  const query = `viewer=${viewerId}&expires=${expires}&signature=${signature}`;
  return {
    id,
    url: `/media/${id}/full?${query}`,
    thumbUrl: `/media/${id}/thumb?${query}`,
    width,
    height,
    hidden: Boolean(hidden),
    expiresAt: isoTime(expires),
  };
}

export function isLinkValid(ctx, photoId, { viewer, expires, signature }) {
  const expected = Buffer.from(signatureOf(ctx, photoId, viewer, expires));
  const given = Buffer.from(String(signature));
  const isGenuine = given.length === expected.length && timingSafeEqual(given, expected);
  return isGenuine && Number(expires) > ctx.clock.now();
}
