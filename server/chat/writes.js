import { createSharedCommits } from '../platform/sharedCommits.js';
import { appendMessages } from './append.js';
import { recordReads } from './receipts.js';
import { takeSeats } from './seats.js';

const isSend = (request) => request.clientId !== undefined;
const isRead = (request) => !isSend(request);

async function apply(tx, requests) {
  const seated = await takeSeats(tx, requests);
  const sent = (await appendMessages(tx, seated.filter(isSend))).values();
  const read = (await recordReads(tx, seated.filter(isRead))).values();
  return requests.map((request) => (isSend(request) ? sent : read).next().value);
}

function createChatWrites(ctx) {
  return createSharedCommits(ctx, {
    apply,
    // Two lanes that shared a room would wait for each other's lock on it.
    laneKeyOf: (request) => request.roomId,
    exclusiveKeys: (request) => (isSend(request) ? [request.memberId + request.clientId] : []),
  });
}

/** Stores a draft (see `appendMessages`) or a read (see `recordReads`) in the next shared commit. */
export function writeToRoom(ctx, request) {
  return ctx.instance(createChatWrites)(request);
}
