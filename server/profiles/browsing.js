import { ageGroupToday, catchUpOnBirthdays } from '../members/birthdays.js';
import { ageBandOfMember } from '../members/members.js';
import { findVisibleMember, visibleTo } from '../members/visibility.js';
import { loadPhotos } from '../photos/attachments.js';
import { notFound } from '../platform/errors.js';
import { readPage } from '../platform/paging.js';

function presentCard(ctx, viewer, member, photos) {
  return {
    id: member.id,
    nickname: member.nickname,
    gender: member.gender,
    ageBand: ageBandOfMember(ctx, member),
    regionCode: member.regionCode,
    photo: photos.first(member.id, viewer.id),
  };
}

export async function listCards(ctx, viewer, { region, gender, cursor }) {
  await catchUpOnBirthdays(ctx);
  const matching = ctx.db
    .selectFrom('members')
    .select(['id', 'nickname', 'gender', 'birthDate', 'regionCode'])
    .where('ageGroup', '=', ageGroupToday(ctx, viewer))
    .$if(region !== undefined, (query) => query.where('regionCode', '=', region))
    .$if(gender !== undefined, (query) => query.where('gender', '=', gender))
    .where('id', '!=', viewer.id)
    .where(visibleTo(ctx, viewer));
  const { rows, nextCursor } = await readPage(matching, ['listedAt', 'id'], cursor);
  const photos = await loadPhotos(
    ctx,
    rows.map((member) => member.id),
  );
  return { items: rows.map((member) => presentCard(ctx, viewer, member, photos)), nextCursor };
}

export async function readProfile(ctx, viewer, memberId) {
  const member = await findVisibleMember(ctx, viewer, memberId);
  if (!member) throw notFound();
  const photos = await loadPhotos(ctx, [member.id]);
  const fromOtherFeatures = await ctx.runHook('describeProfile', viewer.id, member.id);
  return {
    ...presentCard(ctx, viewer, member, photos),
    statusMessage: member.statusMessage,
    photos: photos.all(member.id, viewer.id),
    ...Object.assign({}, ...fromOtherFeatures),
  };
}
