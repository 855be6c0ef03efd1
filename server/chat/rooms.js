import { sql } from 'kysely';
import { FRAME } from '../../contract/events.js';
import { nameMatcher } from '../../contract/nicknames.js';
import { anyOf } from '../platform/database/queries.js';
import { notFound } from '../platform/errors.js';
import { readPage } from '../platform/paging.js';
import { lockRoom, roomOfMember, updateRoomMember } from './pairs.js';
import { presentRooms } from './roomViews.js';

// The literals in these queries let the planner tell that a partial index applies.

const listed = (rooms) => rooms.where('placement', '=', sql.lit('listed'));

export const ROOM_FILTERS = {
  new: (rooms) => listed(rooms).where('waitingFor', '=', sql.lit('me')),
  talking: (rooms) => listed(rooms).where('waitingFor', 'is', null),
  // Leaving and blocking clear the count, so a room with unread messages is a listed one.
  unread: (rooms) => rooms.where('unreadCount', '>', sql.lit(0)),
};

/** Half-typed Hangul cannot be matched in SQL, so a search reads the name of each room's partner. */
async function matchesSearch(ctx, rooms, search) {
  const named = await rooms
    .select(sql`(select nickname from members where id = "partnerId")`.as('nickname'))
    .execute();
  const matches = nameMatcher(search);
  const found = named.filter(({ nickname }) => nickname && matches(nickname));
  const roomIds = anyOf(
    ctx,
    found.map((room) => room.roomId),
  );
  // Outside a CASE, PostgreSQL makes this a join that reads the whole list again for each room.
  return sql`case when "roomId" in ${roomIds} then true end`;
}

export async function listRooms(ctx, viewer, { show, search, cursor }) {
  const own = ctx.db.selectFrom('roomMembers').select('roomId').where('memberId', '=', viewer.id);
  let shown = show ? ROOM_FILTERS[show](own) : listed(own);
  if (search) shown = shown.where(await matchesSearch(ctx, shown, search));
  const order = ['favorite', 'lastMessageAt', 'roomId'];
  const { rows, nextCursor } = await readPage(shown, order, cursor);
  const roomIds = rows.map((row) => row.roomId);
  return { items: await presentRooms(ctx, viewer, roomIds), nextCursor };
}

export async function readRoom(ctx, viewer, roomId) {
  const [room] = await presentRooms(ctx, viewer, [roomId]);
  if (!room) throw notFound();
  return room;
}

export function countUnread(ctx, memberId) {
  return ctx.db
    .selectFrom('roomMembers')
    .select(sql`coalesce(sum("unreadCount"), 0)`.as('count'))
    .where('memberId', '=', memberId)
    .$call(ROOM_FILTERS.unread)
    .executeTakeFirstOrThrow();
}

function changeOwnView(ctx, memberId, roomId, changesFor) {
  return ctx.transaction(async (tx) => {
    const room = await lockRoom(tx, roomOfMember(tx, memberId, roomId));
    if (!room) throw notFound();
    await updateRoomMember(tx, roomId, memberId, changesFor(room));
    tx.notify(memberId, { type: FRAME.roomChanged, roomId });
  });
}

export function setFavorite(ctx, memberId, roomId, favorite) {
  return changeOwnView(ctx, memberId, roomId, () => ({ favorite: Number(favorite) }));
}

export function leaveRoom(ctx, memberId, roomId) {
  return changeOwnView(ctx, memberId, roomId, (room) => ({
    placement: 'left',
    favorite: 0,
    unreadCount: 0,
    lastReadSeq: room.lastSeq,
  }));
}
