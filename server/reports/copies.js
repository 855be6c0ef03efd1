import { copyFiles, removeFilesAfterCommit } from '../photos/files.js';
import { loadPhotos } from '../photos/attachments.js';
import { removePhotos } from '../photos/photos.js';
import { anyOf, batchInsert } from '../platform/database/queries.js';

// A photo is copied once, however many reports hold it. The copy is a photo with no owner that is
// attached to its original's id. It is made and removed while the original's owner is locked.

const insertPhotos = batchInsert('photos', {
  id: 'text',
  context: 'text',
  width: 'integer',
  height: 'integer',
  attachedTo: 'text',
  createdAt: 'bigint',
});

async function notYetCopied(ctx, originals) {
  const copies = await loadPhotos(
    ctx,
    originals.map(({ id }) => id),
  );
  return originals.filter(({ id }) => copies.rowsOf(id).length === 0);
}

/** Keeps the copies that no other report has made in the meantime. */
async function claimCopies(tx, copies) {
  const originals = copies.map(({ original }) => original);
  const wanted = new Set(await notYetCopied(tx, originals));
  const rows = copies
    .filter(({ original }) => wanted.has(original))
    .map(({ id, original: { id: attachedTo, width, height } }) => ({
      id,
      context: 'report',
      width,
      height,
      attachedTo,
      createdAt: tx.clock.now(),
    }));
  await insertPhotos(tx, rows);
  const spareIds = copies.filter(({ original }) => !wanted.has(original)).map(({ id }) => id);
  await removeFilesAfterCommit(tx, spareIds);
}

/**
 * Copies these photos in the transaction that runs `save(tx)`, and gives what that gives. `save`
 * locks their owners. The last ones are left out if the reporter's photo allowance runs out.
 */
export async function withCopiesOf(ctx, reporterId, originals, save) {
  return copyFiles(ctx, reporterId, await notYetCopied(ctx, originals), async (tx, copies) => {
    const saved = await save(tx);
    await claimCopies(tx, copies);
    return saved;
  });
}

/** Lets go of a report's photos, and removes the copies that no other report holds. */
export async function releaseCopies(tx, reportId) {
  const released = await tx.db
    .deleteFrom('reportPhotos')
    .where('reportId', '=', reportId)
    .returning('originalId')
    .execute();
  const originalIds = released.map(({ originalId }) => originalId);
  const holders = tx.db
    .selectFrom('reportPhotos')
    .select('reportId')
    .whereRef('originalId', '=', 'photos.attachedTo');
  await removePhotos(tx, (photos) =>
    photos
      .where('attachedTo', 'in', anyOf(tx, originalIds))
      .where((is) => is.not(is.exists(holders))),
  );
}
