import { sql } from 'kysely';
import { FRAME } from '../../contract/events.js';
import { searchKey } from '../../contract/text.js';
import { notFound } from '../platform/errors.js';
import { readPage } from '../platform/paging.js';
import { lockRoom, roomOfMember, updateRoomMember } from './pairs.js';
import { presentRooms } from './roomViews.js';

// The literals in these queries let the planner tell that a partial index applies.

function partnerNicknameHas(search) {
  const pattern = `%${searchKey(search).replace(/[!%_]/g, '!$&')}%`;
  return sql`(select "nicknameKey" from members where id = "partnerId") like ${pattern} escape '!'`;
}

export async function listRooms(ctx, memberId, { search, cursor }) {
  const listed = ctx.db
    .selectFrom('roomMembers')
    .select(['roomId', 'memberId'])
    .where('memberId', '=', memberId)
    .where('placement', '=', sql.lit('listed'))
    .$if(Boolean(search), (query) => query.where(partnerNicknameHas(search)));
  const order = ['favorite', 'lastMessageAt', 'roomId'];
  const { rows, nextCursor } = await readPage(listed, order, cursor);
  return { items: (await presentRooms(ctx, rows)).filter(Boolean), nextCursor };
}

export async function readRoom(ctx, memberId, roomId) {
  const [room] = await presentRooms(ctx, [{ roomId, memberId }]);
  if (!room) throw notFound();
  return room;
}

export function countUnread(ctx, memberId) {
  return ctx.db
    .selectFrom('roomMembers')
    .select(sql`coalesce(sum("unreadCount"), 0)`.as('count'))
    .where('memberId', '=', memberId)
    .where('unreadCount', '>', sql.lit(0))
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
