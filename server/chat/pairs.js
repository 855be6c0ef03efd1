import { sql } from 'kysely';
import { FRAME } from '../../contract/events.js';
import { batchInsert, batchQuery } from '../platform/database/queries.js';
import { selectRows, updateRows } from '../platform/database/rows.js';

/** A pair has one room, stored with the lesser id first. */
function sortedPair(oneId, otherId) {
  const [memberA, memberB] = [oneId, otherId].sort();
  return { memberA, memberB };
}

/** Names one member's place in one room. */
export function membershipKeyOf({ roomId, memberId }) {
  return roomId + memberId;
}

export function isBlocked(room) {
  return Boolean(room.blockedByA || room.blockedByB);
}

/** The column that says whether this member has blocked the other. */
export function blockFlagOf(room, memberId) {
  return room.memberA === memberId ? 'blockedByA' : 'blockedByB';
}

/** The contract's `blocked`, as this member sees it. */
export function blockedStateFor(room, memberId) {
  if (room[blockFlagOf(room, memberId)]) return 'by_me';
  return isBlocked(room) ? 'by_partner' : null;
}

export function roomOfPair(ctx, oneId, otherId) {
  return selectRows(ctx, 'rooms', sortedPair(oneId, otherId));
}

export function roomOfMember(ctx, memberId, roomId) {
  const isMember = (is) => is.or([is('memberA', '=', memberId), is('memberB', '=', memberId)]);
  return selectRows(ctx, 'rooms', { id: roomId }).where(isMember);
}

const insertRooms = batchInsert('rooms', {
  id: 'text',
  memberA: 'text',
  memberB: 'text',
  openerId: 'text',
  recipientId: 'text',
  originType: 'text',
  originPostId: 'text',
  createdAt: 'bigint',
});

const insertRoomMembers = batchInsert('roomMembers', {
  roomId: 'text',
  memberId: 'text',
  partnerId: 'text',
  waitingFor: 'text',
  lastMessageAt: 'bigint',
});

/** Makes the pair's room, with no message yet. Both members must be locked. */
export async function createRoom(tx, roomId, { senderId, recipientId, postId }) {
  const now = tx.clock.now();
  await insertRooms(tx, [
    {
      id: roomId,
      ...sortedPair(senderId, recipientId),
      openerId: senderId,
      recipientId,
      originType: postId ? 'post' : 'profile',
      originPostId: postId ?? null,
      createdAt: now,
    },
  ]);
  const side = { roomId, lastMessageAt: now };
  await insertRoomMembers(tx, [
    { ...side, memberId: senderId, partnerId: recipientId, waitingFor: 'partner' },
    { ...side, memberId: recipientId, partnerId: senderId, waitingFor: 'me' },
  ]);
}

export function lockRoom(tx, roomQuery) {
  return tx.dialect.lock(roomQuery, 'rooms').executeTakeFirst();
}

export function updateRoomMember(tx, roomId, memberId, changes) {
  return updateRows(tx, 'roomMembers', { roomId, memberId }, changes);
}

/** Raises the revision after old messages have changed, and tells both members to fetch again. */
export async function reviseRoom(tx, roomId, changes = {}) {
  const room = await tx.db
    .updateTable('rooms')
    .set((column) => ({ ...changes, revision: column('revision', '+', 1) }))
    .where('id', '=', roomId)
    .returningAll()
    .executeTakeFirst();
  if (!room) return null;
  for (const memberId of [room.memberA, room.memberB]) {
    tx.notify(memberId, { type: FRAME.roomChanged, roomId });
  }
  return room;
}

const selectRoomsOfPairs = batchQuery(
  { memberA: 'text', memberB: 'text', otherId: 'text' },
  ({ db, batch }) =>
    db.selectFrom(batch).select([
      'batch.otherId',
      sql`(select id from rooms
        where "memberA" = batch."memberA" and "memberB" = batch."memberB")`.as('roomId'),
    ]),
);

/** Maps each of `otherIds` to the id of their room with the viewer, or to null. */
export async function findRoomIds(ctx, viewerId, otherIds) {
  const pairs = otherIds.map((otherId) => ({ ...sortedPair(viewerId, otherId), otherId }));
  const rows = await selectRoomsOfPairs(ctx, pairs);
  return new Map(rows.map(({ otherId, roomId }) => [otherId, roomId]));
}
