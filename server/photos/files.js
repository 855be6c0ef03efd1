import { anyOf, batchInsert } from '../platform/database/queries.js';
import { newId } from '../platform/ids.js';
import { inBatches } from '../platform/jobs.js';
import { MINUTE, SECOND } from '../platform/limits.js';
import { sizesOf, spendOnCopies } from './allowance.js';
import { isStoreReady, requireStore } from './mark.js';
import { photoStore, readFiles, removeFiles, writeFiles } from './store.js';
import { inGroups } from './stores/index.js';

// Every photo file has a row in `photos` or in `fileRemovals`, so a crash strands none.

const TIME_TO_CLAIM_FILES_MS = 10 * MINUTE;

const insertRemovals = batchInsert('fileRemovals', { photoId: 'text', dueAt: 'bigint' });

function scheduleRemovals(ctx, photoIds, dueAt) {
  return insertRemovals(
    ctx,
    photoIds.map((photoId) => ({ photoId, dueAt })),
  );
}

function forgetRemovals(ctx, photoIds) {
  return ctx.db.deleteFrom('fileRemovals').where('photoId', 'in', anyOf(ctx, photoIds)).execute();
}

async function runRemovalsNow(ctx, photoIds) {
  await ctx.db
    .updateTable('fileRemovals')
    .set({ dueAt: 0 })
    .where('photoId', 'in', anyOf(ctx, photoIds))
    .execute();
  await ctx.jobs.run(fileRemovalJob);
}

/**
 * Writes the files of each `{ id, load }`, then runs `insertRows(tx, storedPhotos)`. `load()` gives
 * `{ full, thumb }`, or null to leave the photo out. The files stay only if that transaction commits.
 */
export async function storeFiles(ctx, photos, insertRows) {
  if (photos.length === 0) return ctx.transaction((tx) => insertRows(tx, []));
  await requireStore(ctx);
  const photoIds = photos.map((photo) => photo.id);
  await scheduleRemovals(ctx, photoIds, ctx.clock.now() + TIME_TO_CLAIM_FILES_MS);

  // A failure here leaves the removals at their time, since a write that timed out may still land.
  const stored = [];
  for (const photo of photos) {
    const files = await photo.load();
    if (!files) continue;
    await writeFiles(photoStore(ctx), photo.id, files);
    stored.push(photo);
  }

  try {
    return await ctx.transaction(async (tx) => {
      await forgetRemovals(tx, photoIds);
      return insertRows(tx, stored);
    });
  } catch (error) {
    // Through the schedule, since a commit whose answer was lost may have claimed the files.
    await runRemovalsNow(ctx, photoIds);
    throw error;
  }
}

/**
 * Copies photos one at a time, then runs `insertRows(tx, copies)` with an `{ id, original }` for
 * each. It leaves out those whose files have gone, and those past the member's allowance.
 */
export function copyFiles(ctx, memberId, originals, insertRows) {
  let hasAllowance = true;

  async function load(original) {
    if (!hasAllowance) return null;
    const files = await readFiles(photoStore(ctx), original.id);
    if (files) hasAllowance = await spendOnCopies(ctx, memberId, sizesOf(files));
    else await requireStore(ctx);
    return hasAllowance ? files : null;
  }

  const copies = originals.map((original) => ({
    id: newId(),
    original,
    load: () => load(original),
  }));
  return storeFiles(ctx, copies, insertRows);
}

export async function removeFilesAfterCommit(tx, photoIds) {
  if (photoIds.length === 0) return;
  await scheduleRemovals(tx, photoIds, 0);
  tx.afterCommit(() => tx.jobs.run(fileRemovalJob));
}

/** None is due while a backup runs. One statement asks both, so no backup can start in between. */
async function findDueRemovals(ctx, limit) {
  const now = ctx.clock.now();
  const backups = ctx.db.selectFrom('runningBackups').select('id').where('expiresAt', '>', now);
  const due = await ctx.db
    .selectFrom('fileRemovals')
    .select('photoId')
    .where('dueAt', '<=', now)
    .where((is) => is.not(is.exists(backups)))
    .limit(limit)
    .execute();
  return due.map((row) => row.photoId);
}

function removeDueFiles(ctx) {
  return inBatches(ctx, async (limit) => {
    const photoIds = await findDueRemovals(ctx, limit);
    // On a volume that is not mounted, every file would seem to be gone already.
    if (photoIds.length === 0 || !(await isStoreReady(ctx))) return 0;
    for await (const group of inGroups(photoIds, 4)) {
      await Promise.all(group.map((photoId) => removeFiles(photoStore(ctx), photoId)));
    }
    if (!(await isStoreReady(ctx))) return 0;
    await forgetRemovals(ctx, photoIds);
    return photoIds.length;
  });
}

export const fileRemovalJob = { name: 'photo-files', everyMs: 5 * SECOND, run: removeDueFiles };
