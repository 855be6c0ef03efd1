import { sql } from 'kysely';
import { findVisiblePosts } from '../board/posts.js';
import { ageBandOfMember, presentPerson, today } from '../members/members.js';
import { isSuspended } from '../members/suspension.js';
import { visibilityMoment, visibleToJoined } from '../members/visibility.js';
import { loadPhotos } from '../photos/attachments.js';
import { isoTime } from '../platform/clock.js';
import { batchQuery, byKey } from '../platform/database/queries.js';
import { isRoomRefunded } from '../points/ledger.js';
import { blockedStateFor, isBlocked } from './pairs.js';
import { isAgeApart, isRemoved, showsPartnerPhoto } from './partners.js';

const PREVIEW_CODE_POINTS = 200;

const selectRoomViews = batchQuery({ roomId: 'text', memberId: 'text' }, ({ db, batch, param }) => {
  const on = (table, roomId, column, value) => (join) =>
    join.onRef(`${table}.roomId`, '=', roomId).onRef(`${table}.${column}`, '=', value);
  const isVisible = visibleToJoined('self', param);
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
      'rooms.answeredSeq',
      'rooms.revision',
      'partner.nickname',
      'partner.birthDate',
      'partner.regionCode',
      'partner.statusMessage',
      'partner.deletedAt',
      'partner.hiddenBy',
      'partner.suspendedUntil',
      sql`(select 1 from members where id = partner.id and ${isVisible})`.as('seesProfile'),
      sql`case when rooms."openerId" = self.id and ${isRoomRefunded} then 1 end`.as('refunded'),
      'latest.kind as latestKind',
      'latest.hidden as latestHidden',
      sql`substr(latest.text, 1, ${sql.lit(PREVIEW_CODE_POINTS)})`.as('latestText'),
      'seen.id as seenId',
      'seen.seq as seenSeq',
      sql`self."readReceiptsOn" * partner."readReceiptsOn"`.as('sharesReceipts'),
    ]);
});

/** The partner's side of the contract's Room. `view` holds the partner's columns beside the room's. */
function presentPartner(ctx, viewer, view, photos) {
  const { partnerId, nickname, deletedAt, regionCode, statusMessage } = view;
  const ageApart = isAgeApart([viewer.birthDate, view.birthDate], today(ctx));
  const showsPhoto = showsPartnerPhoto(ctx, { room: view, partner: view, ageApart });
  const isMember = deletedAt === null;
  return {
    partner: presentPerson(
      { id: partnerId, nickname, deletedAt },
      showsPhoto ? photos.first(partnerId, viewer.id) : null,
    ),
    partnerProfile: view.seesProfile
      ? { ageBand: ageBandOfMember(ctx, view), regionCode, statusMessage }
      : null,
    partnerRemoved: isMember && isRemoved(view),
    partnerSuspended: isMember && !isBlocked(view) && isSuspended(ctx, view) && !isRemoved(view),
    ageApart,
  };
}

function presentRoom(ctx, viewer, view, { photos, posts }) {
  const showsReceipt = view.sharesReceipts && !isBlocked(view) && view.deletedAt === null;
  const post = posts.get(view.originPostId);
  return {
    id: view.roomId,
    ...presentPartner(ctx, viewer, view, photos),
    originType: view.originType,
    originPostId: view.originPostId,
    originPost: post
      ? { id: post.id, text: post.text, photo: photos.first(post.id, viewer.id) }
      : null,
    waitingFor: view.waitingFor,
    answeredSeq: view.answeredSeq,
    refunded: Boolean(view.refunded),
    lastKind: view.latestHidden ? null : view.latestKind,
    lastPreview: view.latestHidden ? '' : (view.latestText ?? ''),
    lastMessageAt: isoTime(view.lastMessageAt),
    lastSeq: view.lastSeq,
    unreadCount: view.unreadCount,
    favorite: Boolean(view.favorite),
    left: view.placement !== 'listed',
    revision: view.revision,
    blocked: blockedStateFor(view, viewer.id),
    partnerLastReadMessageId: showsReceipt ? view.seenId : null,
    partnerLastReadSeq: showsReceipt ? view.seenSeq : null,
  };
}

async function findOriginPosts(ctx, viewer, views) {
  const postIds = views.flatMap((view) => view.originPostId ?? []);
  return byKey(postIds.length > 0 ? await findVisiblePosts(ctx, viewer, postIds) : []);
}

/** The contract's Room for each of these rooms that the viewer is in, in the same order. */
export async function presentRooms(ctx, viewer, roomIds) {
  const wanted = roomIds.map((roomId) => ({ roomId, memberId: viewer.id }));
  const views = await selectRoomViews(ctx, wanted, visibilityMoment(ctx));
  const posts = await findOriginPosts(ctx, viewer, views);
  const photos = await loadPhotos(ctx, [...views.map((view) => view.partnerId), ...posts.keys()]);
  const rooms = byKey(views.map((view) => presentRoom(ctx, viewer, view, { photos, posts })));
  return roomIds.flatMap((roomId) => rooms.get(roomId) ?? []);
}
