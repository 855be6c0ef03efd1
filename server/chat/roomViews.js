import { sql } from 'kysely';
import { presentPerson } from '../members/members.js';
import { loadPhotos } from '../photos/attachments.js';
import { isoTime } from '../platform/clock.js';
import { batchQuery } from '../platform/database/queries.js';
import { blockedStateFor, isBlocked, membershipKeyOf } from './pairs.js';

const PREVIEW_CODE_POINTS = 200;

const selectRoomViews = batchQuery({ roomId: 'text', memberId: 'text' }, ({ db, batch }) => {
  const on = (table, roomId, column, value) => (join) =>
    join.onRef(`${table}.roomId`, '=', roomId).onRef(`${table}.${column}`, '=', value);
  return db
    .selectFrom(batch)
    .innerJoin('roomMembers as mine', on('mine', 'batch.roomId', 'memberId', 'batch.memberId'))
    .innerJoin('rooms', 'rooms.id', 'mine.roomId')
    .innerJoin('members as self', 'self.id', 'mine.memberId')
    .innerJoin('members as partner', 'partner.id', 'mine.partnerId')
    .leftJoin('roomMembers as theirs', on('theirs', 'mine.roomId', 'memberId', 'mine.partnerId'))
    .leftJoin('messages as latest', on('latest', 'mine.roomId', 'seq', 'mine.lastSeq'))
    .leftJoin('messages as seen', on('seen', 'mine.roomId', 'seq', 'theirs.sharedReadSeq'))
    .selectAll('mine')
    .select([
      'rooms.memberA',
      'rooms.blockedByA',
      'rooms.blockedByB',
      'rooms.originType',
      'rooms.originPostId',
      'rooms.revision',
      'partner.nickname',
      'partner.deletedAt',
      'partner.hiddenBy',
      'latest.kind as latestKind',
      'latest.hidden as latestHidden',
      sql`substr(latest.text, 1, ${sql.lit(PREVIEW_CODE_POINTS)})`.as('latestText'),
      'seen.id as seenId',
      'seen.seq as seenSeq',
      sql`self."readReceiptsOn" * partner."readReceiptsOn"`.as('sharesReceipts'),
    ]);
});

/** Inside a room the partner's main photo depends on blocks and hiding alone. */
export function showsPartnerPhoto(room, partner) {
  return !isBlocked(room) && partner.hiddenBy === null;
}

function presentRoom(view, photos) {
  const { memberId, partnerId, nickname, deletedAt } = view;
  const photo = showsPartnerPhoto(view, view) ? photos.first(partnerId, memberId) : null;
  const showsReceipt = view.sharesReceipts && !isBlocked(view) && deletedAt === null;
  return {
    id: view.roomId,
    partner: presentPerson({ id: partnerId, nickname, deletedAt }, photo),
    originType: view.originType,
    originPostId: view.originPostId,
    lastKind: view.latestHidden ? null : view.latestKind,
    lastPreview: view.latestHidden ? '' : (view.latestText ?? ''),
    lastMessageAt: isoTime(view.lastMessageAt),
    lastSeq: view.lastSeq,
    unreadCount: view.unreadCount,
    favorite: Boolean(view.favorite),
    left: view.placement !== 'listed',
    revision: view.revision,
    blocked: blockedStateFor(view, memberId),
    partnerLastReadMessageId: showsReceipt ? view.seenId : null,
    partnerLastReadSeq: showsReceipt ? view.seenSeq : null,
  };
}

/** The contract's Room for each `{ roomId, memberId }`, or undefined where that is no member of it. */
export async function presentRooms(ctx, wanted) {
  const rows = wanted.map(({ roomId, memberId }) => ({ roomId, memberId }));
  const views = await selectRoomViews(ctx, rows);
  const photos = await loadPhotos(
    ctx,
    views.map((view) => view.partnerId),
  );
  const rooms = new Map(views.map((view) => [membershipKeyOf(view), presentRoom(view, photos)]));
  return rows.map((row) => rooms.get(membershipKeyOf(row)));
}
