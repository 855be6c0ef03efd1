import path from 'node:path';
import { REFUND_AUDITS } from '../chat/refundAudits.js';
import { findJournal } from '../journal/journals.js';
import { hasMark, isMarkKey } from '../photos/mark.js';
import { hasFiles, photoKeys, photoStore } from '../photos/store.js';
import { inGroups } from '../photos/stores/index.js';
import { anyOf } from '../platform/database/queries.js';
import { auditsOf } from './audits.js';
import { findDamage, inSnapshot, streamRows } from './tables.js';

const KEYS_PER_QUERY = 1000;

async function auditRows(snapshot) {
  const damage = await findDamage(snapshot);
  if (damage.length > 0) return [{ fault: 'The database file is damaged', subjects: damage }];
  const findings = [];
  for (const [fault, query] of Object.entries({ ...auditsOf(snapshot), ...REFUND_AUDITS })) {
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
    for await (const photos of inGroups(streamRows(snapshot, 'photos'))) {
      const found = await Promise.all(photos.map(({ id }) => hasFiles(photoStore(ctx), id)));
      suspects.push(...photos.filter((_, index) => !found[index]).map(({ id }) => id));
    }
  });
  const stillThere = ctx.db.selectFrom('photos').where('id', 'in', anyOf(ctx, suspects));
  return (await stillThere.select('id').execute()).map((photo) => photo.id);
}

async function findFilesWithoutPhotos(ctx) {
  const store = photoStore(ctx);
  const idOf = (key) => path.basename(key).split('.')[0];
  const strays = [];
  for await (const keys of inGroups(store.keys(), KEYS_PER_QUERY)) {
    const ids = anyOf(ctx, keys.map(idOf));
    const known = await ctx.db
      .selectFrom('photos')
      .select('id')
      .where('id', 'in', ids)
      .unionAll(
        ctx.db.selectFrom('fileRemovals').select('photoId as id').where('photoId', 'in', ids),
      )
      .execute();
    const knownKeys = new Set(known.flatMap(({ id }) => photoKeys(id)));
    for (const key of keys.filter((each) => !knownKeys.has(each) && !isMarkKey(each))) {
      if (await store.has(key)) strays.push(store.locate(key));
    }
  }
  return strays;
}

async function auditPlaces(ctx) {
  const journal = await findJournal(ctx);
  return [
    {
      fault: "A photo store that lacks this database's mark",
      subjects: (await hasMark(ctx)) ? [] : [photoStore(ctx).place],
    },
    { fault: 'A journal that is missing', subjects: journal.isThere ? [] : [journal.store.place] },
  ];
}

/** Gives `{ fault, subjects }` for each kind of fault in the stored data. It changes nothing. */
export async function findFaults(ctx) {
  const findings = [
    ...(await inSnapshot(ctx, auditRows)),
    ...(await auditPlaces(ctx)),
    { fault: 'Photos that lack a file', subjects: await findPhotosWithoutFiles(ctx) },
    { fault: 'Files that belong to no photo', subjects: await findFilesWithoutPhotos(ctx) },
  ];
  return findings.filter(({ subjects }) => subjects.length > 0);
}
