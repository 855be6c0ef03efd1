import { invalid } from '../platform/errors.js';
import { anyOf, prepared } from '../platform/database/queries.js';
import { isHiddenFrom } from './access.js';
import { presentPhoto } from './links.js';
import { removePhotos } from './photos.js';

// A deleted member's photos are out of sight before the purge reaches them.
const selectAttached = prepared(({ db, dialect, param }) =>
  db
    .selectFrom('photos')
    .leftJoin('members', 'members.id', 'photos.ownerId')
    .selectAll('photos')
    .where('members.deletedAt', 'is', null)
    .where('photos.attachedTo', 'in', dialect.valuesOf(param('targetIds')))
    .orderBy('photos.position'),
);

/**
 * Loads the photos of many profiles, posts or messages at once. The result gives them by target:
 * `rowsOf` and `first` never give a hidden photo, and `all` gives its owner's.
 */
export async function loadPhotos(ctx, targetIds) {
  const byTarget = new Map();
  const rows = targetIds.length > 0 ? await selectAttached(ctx, { targetIds }) : [];
  for (const row of rows) {
    byTarget.set(row.attachedTo, [...(byTarget.get(row.attachedTo) ?? []), row]);
  }
  const attachedTo = (targetId) => byTarget.get(targetId) ?? [];
  const rowsOf = (targetId) => attachedTo(targetId).filter((row) => !row.hidden);
  return {
    rowsOf,
    all: (targetId, viewerId) =>
      attachedTo(targetId)
        .filter((row) => !isHiddenFrom(row, viewerId))
        .map((row) => presentPhoto(ctx, viewerId, row)),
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
