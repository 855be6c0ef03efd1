import { MESSAGE_PAGE_SIZE } from '../../contract/limits.js';
import { loadPhotos } from '../photos/attachments.js';
import { isoTime } from '../platform/clock.js';
import { findRow } from '../platform/database/rows.js';
import { notFound } from '../platform/errors.js';
import { MESSAGE_ROW_BYTES } from '../platform/limits.js';
import { readRun } from '../platform/paging.js';
import { isBlocked, roomOfMember } from './pairs.js';

export function presentMessage(message, photo) {
  const hidden = Boolean(message.hidden);
  return {
    id: message.id,
    roomId: message.roomId,
    seq: message.seq,
    senderId: message.senderId,
    clientId: message.clientId,
    kind: message.kind,
    text: hidden ? null : message.text,
    photo: hidden ? null : photo,
    hidden,
    createdAt: isoTime(message.createdAt),
  };
}

export async function presentMessages(ctx, viewerId, messages) {
  const withPhoto = messages.filter((message) => message.kind === 'photo');
  const photos = await loadPhotos(
    ctx,
    withPhoto.map((message) => message.id),
  );
  return messages.map((message) => presentMessage(message, photos.first(message.id, viewerId)));
}

export function spendMessageBytes(ctx, senderId, text = '') {
  ctx.rateLimiter.spend('messageBytes', senderId, Buffer.byteLength(text) + MESSAGE_ROW_BYTES);
}

export function findMessage(ctx, id) {
  return findRow(ctx, 'messages', { id });
}

/** In a blocked room each member sees only their own messages. */
export function messagesSeenBy(ctx, room, memberId) {
  // Asked for `senderId = memberId`, PostgreSQL may fetch and sort all that the member ever sent.
  const partnerId = room.memberA === memberId ? room.memberB : room.memberA;
  return ctx.db
    .selectFrom('messages')
    .where('roomId', '=', room.id)
    .$if(isBlocked(room), (query) => query.where('senderId', '!=', partnerId));
}

export async function readHistory(ctx, viewerId, roomId, place) {
  const room = await roomOfMember(ctx, viewerId, roomId).executeTakeFirst();
  if (!room) throw notFound();

  const seen = messagesSeenBy(ctx, room, viewerId);
  const { rows, hasMore } = await readRun(seen, place, MESSAGE_PAGE_SIZE);
  return { items: await presentMessages(ctx, viewerId, rows), hasMore };
}
