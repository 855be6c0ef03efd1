import { FIRST_MESSAGE_COST } from '../../contract/limits.js';
import { findVisiblePost } from '../board/posts.js';
import { lockCaller } from '../members/members.js';
import { refuseIfSuspended } from '../members/suspension.js';
import { findVisibleMember } from '../members/visibility.js';
import { findRow } from '../platform/database/rows.js';
import { Refusal, invalid, notFound } from '../platform/errors.js';
import { newId } from '../platform/ids.js';
import { changeBalances } from '../points/ledger.js';
import { appendMessage, clientIdReused } from './append.js';
import { presentMessages } from './messages.js';
import { createRoom, lockRoom, roomOfPair } from './pairs.js';
import { readRoom } from './rooms.js';
import { screenOpening } from './screening.js';

async function refuseUnlessMayWrite(tx, sender, { recipientId, postId }) {
  refuseIfSuspended(tx, sender);
  if (recipientId === sender.id) throw invalid('recipientId', 'recipientId: is yourself');
  if (!postId) return;
  const post = await findVisiblePost(tx, sender, postId);
  if (post?.authorId !== recipientId) throw notFound();
}

async function refuseUnlessMayContact(tx, sender, recipientId) {
  if (sender.hiddenBy !== null) {
    throw new Refusal('forbidden', 'A hidden profile cannot start conversations.');
  }
  if (sender.pausedAt !== null) {
    const message = 'A member on a break cannot start conversations.';
    throw new Refusal('forbidden', message, { reason: 'paused' });
  }
  if (!(await findVisibleMember(tx, sender, recipientId))) throw notFound();
  if (sender.pointBalance < FIRST_MESSAGE_COST) {
    throw new Refusal('not_enough_points', `A first message costs ${FIRST_MESSAGE_COST} points.`);
  }
}

function charge(tx, sender, roomId) {
  return changeBalances(tx, [
    { memberId: sender.id, delta: -FIRST_MESSAGE_COST, reason: 'first_message', refId: roomId },
  ]);
}

function appendToRoom(tx, roomId, { senderId, clientId, text, objection }) {
  const draft = { roomId, memberId: senderId, clientId, kind: 'text', text, objection };
  return appendMessage(tx, draft).catch((error) => {
    // Over HTTP a blocked or deleted member answers like one who does not exist.
    throw ['blocked', 'partner_deleted'].includes(error.code) ? notFound() : error;
  });
}

/** Gives `{ sender, message }`, with `charged` if it made the room. */
async function send(tx, request) {
  const { senderId, recipientId, clientId } = request;
  const sender = await lockCaller(tx, senderId, [recipientId]);
  const room = await lockRoom(tx, roomOfPair(tx, senderId, recipientId));

  const repeated = await findRow(tx, 'messages', { senderId, clientId });
  if (repeated && repeated.roomId !== room?.id) throw clientIdReused();
  if (repeated) return { sender, message: repeated };

  await refuseUnlessMayWrite(tx, sender, request);
  if (room) return { sender, message: await appendToRoom(tx, room.id, request) };

  await refuseUnlessMayContact(tx, sender, recipientId);
  const roomId = newId();
  await charge(tx, sender, roomId);
  await createRoom(tx, roomId, request);
  return { sender, message: await appendToRoom(tx, roomId, request), charged: FIRST_MESSAGE_COST };
}

async function present(ctx, { sender, message, charged = 0 }) {
  const [presented] = await presentMessages(ctx, sender.id, [message]);
  return {
    room: await readRoom(ctx, sender, message.roomId),
    message: presented,
    charged,
    balance: sender.pointBalance - charged,
  };
}

/** Takes `{ senderId, recipientId, clientId, text, postId }`. All of it happens, or none. */
export async function sendFirstMessage(ctx, request) {
  const objection = screenOpening(request.text);
  const sent = await ctx
    .transaction((tx) => send(tx, { ...request, objection }))
    .catch((error) => {
      // The locks cover the pair's room, so the row stored first is this clientId in another room.
      throw ctx.dialect.lostRace(error) ? clientIdReused() : error;
    });
  // After the commit, so that nobody waits for the locks meanwhile.
  return present(ctx, sent);
}
