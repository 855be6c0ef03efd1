import { LRUCache } from 'lru-cache';
import { screenText } from '../screening/screenText.js';

const REMEMBERED_ROOMS = 100_000;

// An answer is never taken back, so this memory cannot go stale.
const createAnsweredRooms = () =>
  new LRUCache({ maxSize: REMEMBERED_ROOMS, sizeCalculation: () => 1 });

export const screenOpening = (text) => screenText('text', text, { allowContactDetails: true });

/**
 * What to refuse a text with if its room proves to be unanswered. Only the transaction knows that,
 * and screening must not hold its locks, so a room's messages are screened until it is seen answered.
 */
export function screenUnlessAnswered(ctx, { roomId, text }) {
  const isExempt = text === undefined || ctx.instance(createAnsweredRooms).get(roomId);
  return isExempt ? undefined : screenOpening(text);
}

export function rememberAnsweredRooms(ctx, drafts) {
  for (const { roomId, membership, objection } of drafts) {
    const wasScreened = objection !== undefined;
    if (wasScreened && membership?.answeredSeq) ctx.instance(createAnsweredRooms).set(roomId, true);
  }
}
