import { setImmediate as nextTurn } from 'node:timers/promises';
import { findMember } from '../members/members.js';
import { visibilityMoment, visibleToJoined } from '../members/visibility.js';
import { batchQuery, byKey, prepared } from '../platform/database/queries.js';

const OWNER_SEES_HIDDEN = ['profile', 'post'];

// In both queries, a deleted member's photos are out of sight before the purge reaches them.

const selectPhoto = prepared(({ db, param }) =>
  db
    .selectFrom('photos')
    .leftJoin('members', 'members.id', 'photos.ownerId')
    .selectAll('photos')
    .where('photos.id', '=', param('photoId'))
    .where('members.deletedAt', 'is', null),
);

const LINK = { number: 'integer', photoId: 'text', viewerId: 'text' };

const selectForLinks = batchQuery(LINK, ({ db, batch, param }) =>
  db
    .selectFrom(batch)
    .innerJoin('photos', 'photos.id', 'batch.photoId')
    .innerJoin('members as viewer', 'viewer.id', 'batch.viewerId')
    .leftJoin('members', 'members.id', 'photos.ownerId')
    .select(['batch.number', 'photos.id', 'ownerId', 'context', 'attachedTo', 'hidden'])
    .select(visibleToJoined('viewer', param).as('seesOwner'))
    .where('viewer.deletedAt', 'is', null)
    .where('members.deletedAt', 'is', null),
);

/** A page's thumbnails are asked for together, so those of one turn of the event loop share a query. */
function createLinkLookup(ctx) {
  let links = [];
  let found;

  async function lookUpAfterTurn() {
    await nextTurn();
    const batch = links;
    links = [];
    return byKey(await selectForLinks(ctx, batch, visibilityMoment(ctx)), 'number');
  }

  return async (viewerId, photoId) => {
    const number = links.length;
    links.push({ number, photoId, viewerId });
    if (number === 0) found = lookUpAfterTurn();
    return (await found).get(number);
  };
}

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
  const photo = await ctx.instance(createLinkLookup)(viewerId, photoId);
  if (!photo) return null;
  const isOnProfile = photo.context === 'profile' && photo.attachedTo !== null && !photo.hidden;
  if (isOnProfile && photo.seesOwner) return photo;
  return (await maySee(ctx, await findMember(ctx, viewerId), photo)) ? photo : null;
}
