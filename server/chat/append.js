import { sql } from 'kysely';
import { FRAME } from '../../contract/events.js';
import { isSuspended, suspended } from '../members/suspension.js';
import { presentPhoto } from '../photos/links.js';
import { attachPhoto, lockChatPhotos, unusablePhoto } from '../photos/attachments.js';
import { Refusal, notFound, unauthorized } from '../platform/errors.js';
import { newId } from '../platform/ids.js';
import { batchInsert, batchWrite } from '../platform/database/queries.js';
import { findMessage, presentMessage } from './messages.js';
import { isBlocked } from './pairs.js';

const insertMessages = batchInsert(
  'messages',
  {
    id: 'text',
    roomId: 'text',
    seq: 'integer',
    senderId: 'text',
    clientId: 'text',
    kind: 'text',
    text: 'text',
    createdAt: 'bigint',
  },
  ['senderId', 'clientId'],
);

const advanceRooms = batchWrite({ roomId: 'text', lastSeq: 'integer' }, ({ db, batch }) =>
  db
    .updateTable('rooms')
    .from(batch)
    .set({ lastSeq: sql`batch."lastSeq"` })
    .whereRef('rooms.id', '=', 'batch.roomId'),
);

const advanceRoomMembers = batchWrite(
  { roomId: 'text', memberId: 'text', lastSeq: 'integer', received: 'integer' },
  ({ db, batch, param }) =>
    db
      .updateTable('roomMembers')
      .from(batch)
      .set({
        lastSeq: sql`batch."lastSeq"`,
        lastMessageAt: param('now'),
        unreadCount: sql`"unreadCount" + batch.received`,
        placement: sql.lit('listed'),
      })
      .whereRef('roomMembers.roomId', '=', 'batch.roomId')
      .whereRef('roomMembers.memberId', '=', 'batch.memberId'),
);

export const clientIdReused = () =>
  new Refusal('client_id_reused', 'This clientId was used for a message to someone else.');

function refusalFor(tx, membership) {
  if (membership.deletedAt !== null) return unauthorized();
  if (isSuspended(tx, membership)) return suspended(tx, membership);
  if (membership.partnerDeleted)
    return new Refusal('partner_deleted', 'This member has left for good.');
  if (isBlocked(membership)) return new Refusal('blocked', 'This room is blocked.');
  return null;
}

async function storedBefore(tx, { roomId, membership }) {
  const message = await findMessage(tx, membership.knownId);
  return message.roomId === roomId ? message : clientIdReused();
}

/** Counts a new message into its room's tally and gives its seq. */
function takeSeq(tallies, { roomId, memberId, membership }) {
  if (!tallies.has(roomId)) {
    const sides = [memberId, membership.partnerId].map((id) => ({ memberId: id, received: 0 }));
    tallies.set(roomId, { roomId, lastSeq: membership.lastSeq, sides });
  }
  const tally = tallies.get(roomId);
  tally.sides.find((side) => side.memberId === membership.partnerId).received += 1;
  tally.lastSeq += 1;
  return tally.lastSeq;
}

async function store(tx, messages, tallies, now) {
  const rooms = tallies.map(({ roomId, lastSeq }) => ({ roomId, lastSeq }));
  const roomMembers = tallies.flatMap(({ roomId, lastSeq, sides }) =>
    sides.map(({ memberId, received }) => ({ roomId, memberId, lastSeq, received })),
  );
  await insertMessages(tx, messages);
  await advanceRooms(tx, rooms);
  await advanceRoomMembers(tx, roomMembers, { now });
}

function announce(tx, { message, photo, draft }) {
  const frameFor = (viewerId) => ({
    type: FRAME.messageNew,
    message: presentMessage(message, photo ? presentPhoto(tx, viewerId, photo) : null),
  });
  const toPartner = frameFor(draft.membership.partnerId);
  tx.notify(draft.membership.partnerId, toPartner);
  tx.notify(draft.memberId, photo ? frameFor(draft.memberId) : toPartner, draft.socketId);
}

/**
 * The one way a message is stored. Each draft is `{ roomId, memberId, clientId, kind, text or
 * photoId, socketId, membership }`, with its membership from `lockMemberships`; no two share a sender and clientId.
 * Gives for each the stored message or a Refusal. A known clientId gives the earlier message.
 */
export async function appendMessages(tx, drafts) {
  const now = tx.clock.now();
  const tallies = new Map();
  const accepted = [];

  async function consider(draft) {
    const { roomId, memberId, clientId, kind, text = null, photoId, membership } = draft;
    if (!membership) return notFound();
    if (membership.knownId) return storedBefore(tx, draft);
    const refusal = refusalFor(tx, membership);
    if (refusal) return refusal;

    const id = newId();
    const photo =
      photoId &&
      (await attachPhoto(tx, { photoId, ownerId: memberId, context: 'chat', targetId: id }));
    if (photoId && !photo) return unusablePhoto('photoId', 'chat');

    const seq = takeSeq(tallies, draft);
    const message = { id, roomId, seq, senderId: memberId, clientId, kind, text, createdAt: now };
    accepted.push({ message, photo, draft });
    return message;
  }

  await lockChatPhotos(
    tx,
    drafts.flatMap(({ photoId }) => photoId ?? []),
  );
  const outcomes = [];
  for (const draft of drafts) outcomes.push(await consider(draft));

  const messages = accepted.map(({ message }) => message);
  await store(tx, messages, [...tallies.values()], now);
  accepted.forEach((entry) => announce(tx, entry));
  const deliveries = accepted.map(({ message, draft: { membership } }) => ({
    message,
    recipientId: membership.partnerId,
    wantsPush: Boolean(membership.partnerPushOn),
  }));
  await tx.runHook('onMessagesStored', deliveries);
  return outcomes;
}
