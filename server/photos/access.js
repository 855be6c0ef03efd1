import { sql } from 'kysely';
import { findMember } from '../members/members.js';
import { visibilityMoment, visibilityRule } from '../members/visibility.js';
import { prepared } from '../platform/database/queries.js';

const OWNER_SEES_HIDDEN = ['profile', 'post'];

// A deleted member's photos are out of sight before the purge reaches them.
function photoWithId(db, photoId) {
  return db
    .selectFrom('photos')
    .leftJoin('members', 'members.id', 'photos.ownerId')
    .where('photos.id', '=', photoId)
    .where('members.deletedAt', 'is', null);
}

const selectPhoto = prepared(({ db, param }) =>
  photoWithId(db, param('photoId')).selectAll('photos'),
);

const selectForLink = prepared(({ db, param }) => {
  const seesOwner = visibilityRule({
    viewerId: sql`viewer.id`,
    viewerBirthDate: sql`viewer."birthDate"`,
    now: param('now'),
    adultsBornBy: param('adultsBornBy'),
  });
  return photoWithId(db, param('photoId'))
    .innerJoin('members as viewer', (join) => join.on('viewer.id', '=', param('viewerId')))
    .where('viewer.deletedAt', 'is', null)
    .select(['photos.id', 'ownerId', 'context', 'attachedTo', 'hidden'])
    .select(seesOwner.as('seesOwner'));
});

/** Owners see the hidden photos of their profile and posts, so that only they remove them. */
export function isHiddenFrom(photo, viewerId) {
  const isOwn = photo.ownerId === viewerId && OWNER_SEES_HIDDEN.includes(photo.context);
  return Boolean(photo.hidden) && !isOwn;
}

/** Each feature's `photoAccess` answers for its context. */
async function maySee(ctx, viewer, photo) {
  if (isHiddenFrom(photo, viewer.id)) return false;
  if (photo.attachedTo === null) return photo.ownerId === viewer.id;
  for (const { photoAccess } of ctx.features) {
    if (await photoAccess?.[photo.context]?.(ctx, viewer, photo)) return true;
  }
  return false;
}

/** The photo, if the viewer may see it now. */
export async function findAllowedPhoto(ctx, viewer, photoId) {
  const [photo] = await selectPhoto(ctx, { photoId });
  return photo && (await maySee(ctx, viewer, photo)) ? photo : null;
}

/** The same for a link's viewer. Most links are to visible profiles, which one query settles. */
export async function findPhotoForLink(ctx, viewerId, photoId) {
  const [photo] = await selectForLink(ctx, { photoId, viewerId, ...visibilityMoment(ctx) });
  if (!photo) return null;
  const isOnProfile = photo.context === 'profile' && photo.attachedTo !== null && !photo.hidden;
  if (isOnProfile && photo.seesOwner) return photo;
  return (await maySee(ctx, await findMember(ctx, viewerId), photo)) ? photo : null;
}
