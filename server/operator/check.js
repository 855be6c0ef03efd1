import { existsSync } from 'node:fs';
import path from 'node:path';
import { PHOTO_SIZES, photoPath, photosDir } from '../photos/files.js';
import { anyOf } from '../platform/database/queries.js';
import { AUDITS } from './audits.js';
import { filesByFolder } from './backupFolder.js';
import { findDamage, inSnapshot, streamRows } from './tables.js';

async function auditRows(snapshot) {
  const damage = await findDamage(snapshot);
  if (damage.length > 0) return [{ fault: 'The database file is damaged', subjects: damage }];
  const findings = [];
  for (const [fault, query] of Object.entries(AUDITS)) {
    const { rows } = await query.execute(snapshot.db);
    findings.push({ fault, subjects: rows.map((row) => row.id) });
  }
  return findings;
}

// Beside a running server a photo may come or go during these two audits. Its files are written
// before its row and removed after it, so each suspect is looked at again, in that order.

async function findPhotosWithoutFiles(ctx) {
  const suspects = [];
  await inSnapshot(ctx, async (snapshot) => {
    for await (const { id } of streamRows(snapshot, 'photos')) {
      if (!PHOTO_SIZES.every((size) => existsSync(photoPath(ctx, id, size)))) suspects.push(id);
    }
  });
  const stillThere = ctx.db.selectFrom('photos').where('id', 'in', anyOf(ctx, suspects));
  return (await stillThere.select('id').execute()).map((photo) => photo.id);
}

async function findFilesWithoutPhotos(ctx) {
  const idOf = (file) => path.basename(file).split('.')[0];
  const strays = [];
  for await (const files of filesByFolder(photosDir(ctx.config))) {
    const ids = anyOf(ctx, files.map(idOf));
    const known = await ctx.db
      .selectFrom('photos')
      .select('id')
      .where('id', 'in', ids)
      .unionAll(
        ctx.db.selectFrom('fileRemovals').select('photoId as id').where('photoId', 'in', ids),
      )
      .execute();
    const knownFiles = new Set(
      known.flatMap(({ id }) => PHOTO_SIZES.map((size) => photoPath(ctx, id, size))),
    );
    strays.push(files.filter((file) => !knownFiles.has(file) && existsSync(file)));
  }
  return strays.flat();
}

/** Gives `{ fault, subjects }` for each kind of fault in the stored data. It changes nothing. */
export async function findFaults(ctx) {
  const findings = [
    ...(await inSnapshot(ctx, auditRows)),
    { fault: 'Photos that lack a file', subjects: await findPhotosWithoutFiles(ctx) },
    { fault: 'Files that belong to no photo', subjects: await findFilesWithoutPhotos(ctx) },
  ];
  return findings.filter(({ subjects }) => subjects.length > 0);
}
