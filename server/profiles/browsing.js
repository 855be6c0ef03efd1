import { activityOf } from '../members/activity.js';
import { ageGroupConditions } from '../members/birthdays.js';
import { ageBandOfMember } from '../members/members.js';
import { visibleTo } from '../members/visibility.js';
import { loadPhotos } from '../photos/attachments.js';
import { notFound } from '../platform/errors.js';
import { readMergedPage } from '../platform/mergedPage.js';

function visibleCards(ctx, viewer) {
  return ctx.db
    .selectFrom('members')
    .select(['id', 'nickname', 'gender', 'birthDate', 'regionCode'])
    .select(({ selectFrom }) =>
      selectFrom('memberActivity')
        .select('lastDay')
        .whereRef('memberId', '=', 'members.id')
        .as('lastDay'),
    )
    .where(visibleTo(ctx, viewer));
}

/** Gives the members' `cards`, and their `photos`. */
async function presentCards(ctx, viewer, members) {
  const ids = members.map(({ id }) => id);
  const [photos, [roomIds]] = await Promise.all([
    loadPhotos(ctx, ids),
    ctx.runHook('findRoomIds', viewer.id, ids),
  ]);
  const cards = members.map((member) => ({
    id: member.id,
    nickname: member.nickname,
    gender: member.gender,
    ageBand: ageBandOfMember(ctx, member),
    regionCode: member.regionCode,
    photo: photos.first(member.id, viewer.id),
    activity: activityOf(ctx, member.lastDay),
    roomId: roomIds.get(member.id) ?? null,
  }));
  return { cards, photos };
}

export async function listCards(ctx, viewer, { region, gender, cursor }) {
  const matching = visibleCards(ctx, viewer)
    .$if(region !== undefined, (query) => query.where('regionCode', '=', region))
    .$if(gender !== undefined, (query) => query.where('gender', '=', gender))
    .where('id', '!=', viewer.id);
  const ofAgeGroup = await ageGroupConditions(ctx, viewer);
  const page = await readMergedPage(ctx, matching, ofAgeGroup, ['listedAt', 'id'], cursor);
  const { cards } = await presentCards(ctx, viewer, page.rows);
  return { items: cards, nextCursor: page.nextCursor };
}

export async function readProfile(ctx, viewer, memberId) {
  const member = await visibleCards(ctx, viewer)
    .select('statusMessage')
    .where('id', '=', memberId)
    .executeTakeFirst();
  if (!member) throw notFound();
  const { cards, photos } = await presentCards(ctx, viewer, [member]);
  return {
    ...cards[0],
    statusMessage: member.statusMessage,
    photos: photos.all(member.id, viewer.id),
  };
}
