import { lockCaller, stageOf } from '../members/members.js';
import { setupIncomplete } from '../members/sessions.js';
import { refuseIfSuspended } from '../members/suspension.js';
import { invalid } from '../platform/errors.js';
import { newId } from '../platform/ids.js';
import { anyOf, prepared } from '../platform/database/queries.js';
import { removeFilesAfterCommit, storeFiles } from './files.js';
import { prepareImage } from './images.js';
import { presentPhoto } from './links.js';

// A deleted member's photos are out of sight before the purge reaches them.
function shownPhotos(db) {
  return db
    .selectFrom('photos')
    .leftJoin('members', 'members.id', 'photos.ownerId')
    .selectAll('photos')
    .where('photos.hidden', '=', 0)
    .where('members.deletedAt', 'is', null);
}

const selectShown = prepared(({ db, param }) =>
  shownPhotos(db).where('photos.id', '=', param('photoId')),
);

const selectAttached = prepared(({ db, dialect, param }) =>
  shownPhotos(db)
    .where('photos.attachedTo', 'in', dialect.valuesOf(param('targetIds')))
    .orderBy('photos.position'),
);

function refuseUnlessMayUpload(ctx, member, context) {
  const stage = stageOf(member);
  const isSettingUp = stage === 'profile_setup' && context === 'profile';
  if (stage !== 'ready' && !isSettingUp) throw setupIncomplete();
  refuseIfSuspended(ctx, member);
}

export async function uploadPhoto(ctx, owner, context, bytes) {
  refuseUnlessMayUpload(ctx, owner, context);
  const { width, height, files } = await prepareImage(bytes);
  const photo = { id: newId(), ownerId: owner.id, context, width, height };
  await storeFiles(ctx, [{ id: photo.id, files }], async (tx) => {
    refuseUnlessMayUpload(tx, await lockCaller(tx, owner.id), context);
    await tx.db
      .insertInto('photos')
      .values({ ...photo, createdAt: tx.clock.now() })
      .execute();
  });
  return photo;
}

/** The photo, if the viewer may see it now. Each feature's `photoAccess` answers for its context. */
export async function findAllowedPhoto(ctx, viewer, photoId) {
  const [photo] = await selectShown(ctx, { photoId });
  if (!photo) return null;
  if (photo.attachedTo === null) return photo.ownerId === viewer.id ? photo : null;
  for (const { photoAccess } of ctx.features) {
    if (await photoAccess?.[photo.context]?.(ctx, viewer, photo)) return photo;
  }
  return null;
}

/** Loads the photos of many profiles, posts or messages at once; the result gives them by target. */
export async function loadPhotos(ctx, targetIds) {
  const byTarget = new Map();
  const rows = targetIds.length > 0 ? await selectAttached(ctx, { targetIds }) : [];
  for (const row of rows) {
    byTarget.set(row.attachedTo, [...(byTarget.get(row.attachedTo) ?? []), row]);
  }
  const rowsOf = (targetId) => byTarget.get(targetId) ?? [];
  return {
    rowsOf,
    all: (targetId, viewerId) => rowsOf(targetId).map((row) => presentPhoto(ctx, viewerId, row)),
    first(targetId, viewerId) {
      const [row] = rowsOf(targetId);
      return row ? presentPhoto(ctx, viewerId, row) : null;
    },
  };
}

/** Locks unattached chat photos in id order, which two commits that attach several must agree on. */
export async function lockChatPhotos(tx, photoIds) {
  if (photoIds.length < 2) return;
  const photos = tx.db
    .selectFrom('photos')
    .select('id')
    .where('id', 'in', anyOf(tx, photoIds))
    .where('context', '=', 'chat')
    .where('attachedTo', 'is', null);
  await tx.dialect.lock(photos.orderBy('id'), 'photos').execute();
}

/** Attaches one of the owner's photos of this context, unless something else has it. */
export function attachPhoto(tx, { photoId, ownerId, context, targetId, position = 0 }) {
  return tx.db
    .updateTable('photos')
    .set({ attachedTo: targetId, position })
    .where('id', '=', photoId)
    .where('ownerId', '=', ownerId)
    .where('context', '=', context)
    .where((is) => is.or([is('attachedTo', 'is', null), is('attachedTo', '=', targetId)]))
    .returningAll()
    .executeTakeFirst();
}

export const unusablePhoto = (field, context) =>
  invalid(field, `${field}: takes only your own unused ${context} photos`);

/** Makes `photoIds` the target's photos, in this order, and removes any others that it had. */
export async function setPhotos(tx, { photoIds, ...target }) {
  for (const [position, photoId] of photoIds.entries()) {
    const attached = await attachPhoto(tx, { ...target, photoId, position });
    if (!attached) throw unusablePhoto('photoIds', target.context);
  }
  await removePhotos(tx, (photos) =>
    photos.where('attachedTo', '=', target.targetId).where('id', 'not in', anyOf(tx, photoIds)),
  );
}

/** Removes the photos that `narrow` selects, files included, and gives their number. */
export function removePhotos(ctx, narrow) {
  return ctx.transaction(async (tx) => {
    const selected = tx.dialect.lock(narrow(tx.db.selectFrom('photos').select('id')), 'photos');
    const photoIds = (await selected.execute()).map((photo) => photo.id);
    if (photoIds.length === 0) return 0;
    await tx.db.deleteFrom('photos').where('id', 'in', anyOf(tx, photoIds)).execute();
    await removeFilesAfterCommit(tx, photoIds);
    return photoIds.length;
  });
}
