import { createGroupCommit } from '../platform/database/groupCommit.js';
import { appendMessages } from './append.js';
import { recordReads } from './receipts.js';
import { lockMemberships } from './memberships.js';
import { rememberAnsweredRooms } from './screening.js';

const isSend = (request) => request.clientId !== undefined;
const isRead = (request) => !isSend(request);

async function apply(tx, requests) {
  const locked = await lockMemberships(tx, requests);
  rememberAnsweredRooms(tx, locked);
  const sent = (await appendMessages(tx, locked.filter(isSend))).values();
  const read = (await recordReads(tx, locked.filter(isRead))).values();
  return requests.map((request) => (isSend(request) ? sent : read).next().value);
}

function createChatWrites(ctx) {
  return createGroupCommit(ctx, {
    apply,
    // Two lanes that shared a room would wait for each other's lock on it.
    laneKeyOf: (request) => request.roomId,
    exclusiveKeys: (request) => (isSend(request) ? [request.memberId + request.clientId] : []),
  });
}

/** Stores a draft (see `appendMessages`) or a read (see `recordReads`) in the next group commit. */
export function writeToRoom(ctx, request) {
  return ctx.instance(createChatWrites)(request);
}
