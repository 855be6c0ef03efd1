import fs from 'node:fs/promises';
import path from 'node:path';
import { inBatches } from '../platform/jobs.js';
import { MINUTE } from '../platform/limits.js';
import { anyOf, batchInsert } from '../platform/database/queries.js';

// Every photo file has a row in `photos` or in `fileRemovals`, so a crash strands none.

export const PHOTO_SIZES = ['full', 'thumb'];
const TIME_TO_CLAIM_FILES_MS = 10 * MINUTE;

const insertRemovals = batchInsert('fileRemovals', { photoId: 'text', dueAt: 'bigint' });

export function photosDir(config) {
  return path.join(config.dataDir, 'photos');
}

export function photoPath(ctx, photoId, size) {
  // An id ends in random digits, which spread the files evenly over 256 folders.
  return path.join(photosDir(ctx.config), photoId.slice(-2), `${photoId}.${size}.jpg`);
}

async function syncFolder(folder) {
  const handle = await fs.open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

async function writeFiles(ctx, photoId, files) {
  const folder = path.dirname(photoPath(ctx, photoId, 'full'));
  const madeFolder = await fs.mkdir(folder, { recursive: true, mode: 0o700 });
  for (const size of PHOTO_SIZES) {
    await fs.writeFile(photoPath(ctx, photoId, size), files[size], { flush: true });
  }
  await syncFolder(folder);
  if (madeFolder) await syncFolder(path.dirname(folder));
}

function unlinkFiles(ctx, photoId) {
  return Promise.all(
    PHOTO_SIZES.map((size) => fs.rm(photoPath(ctx, photoId, size), { force: true })),
  );
}

function forgetRemovals(ctx, photoIds) {
  return ctx.db.deleteFrom('fileRemovals').where('photoId', 'in', anyOf(ctx, photoIds)).execute();
}

/**
 * Writes `{ id, files: { full, thumb } }` for each photo, then runs `insertRows(tx)`.
 * The files stay only if that transaction commits.
 */
export async function storeFiles(ctx, photos, insertRows) {
  const photoIds = photos.map((photo) => photo.id);
  await scheduleRemovals(ctx, photoIds, ctx.clock.now() + TIME_TO_CLAIM_FILES_MS);
  try {
    for (const { id, files } of photos) await writeFiles(ctx, id, files);
    return await ctx.transaction(async (tx) => {
      await forgetRemovals(tx, photoIds);
      return insertRows(tx);
    });
  } catch (error) {
    // Through the schedule, since a commit whose answer was lost may have claimed the files.
    await hastenRemovals(ctx, photoIds);
    throw error;
  }
}

function scheduleRemovals(ctx, photoIds, dueAt) {
  return insertRemovals(
    ctx,
    photoIds.map((photoId) => ({ photoId, dueAt })),
  );
}

async function hastenRemovals(ctx, photoIds) {
  await ctx.db
    .updateTable('fileRemovals')
    .set({ dueAt: 0 })
    .where('photoId', 'in', anyOf(ctx, photoIds))
    .execute();
  await ctx.jobs.run(fileRemovalJob);
}

export async function removeFilesAfterCommit(tx, photoIds) {
  if (photoIds.length === 0) return;
  await scheduleRemovals(tx, photoIds, 0);
  tx.afterCommit(() => tx.jobs.run(fileRemovalJob));
}

export function removeDueFiles(ctx) {
  return inBatches(ctx, async (limit) => {
    const due = await ctx.db
      .selectFrom('fileRemovals')
      .select('photoId')
      .where('dueAt', '<=', ctx.clock.now())
      .limit(limit)
      .execute();
    const photoIds = due.map((row) => row.photoId);
    for (const photoId of photoIds) await unlinkFiles(ctx, photoId);
    if (photoIds.length > 0) await forgetRemovals(ctx, photoIds);
    return photoIds.length;
  });
}

export const fileRemovalJob = { name: 'photo-files', everyMs: MINUTE, run: removeDueFiles };
