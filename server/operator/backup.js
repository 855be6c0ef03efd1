import { createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { PHOTO_SIZES, openPhotoStore, readFiles, writeFiles } from '../photos/store.js';
import { ifAbsent } from '../photos/stores/folder.js';
import { finishAll, inGroups } from '../photos/stores/index.js';
import { readInstallation } from '../platform/database/installation.js';
import { connectUsedDatabase } from '../platform/database/open.js';
import { findRow, upsertRow } from '../platform/database/rows.js';
import { OperatorError } from '../platform/errors.js';
import { newId } from '../platform/ids.js';
import { MINUTE, SECOND } from '../platform/limits.js';
import { photosOfBackup, tablePath, tablesDir, writeManifest } from './backupFolder.js';
import { inSnapshot, listTables, streamRows } from './tables.js';

const HOLD = { lastsMs: 2 * MINUTE, renewEveryMs: 20 * SECOND };

const entriesOf = (folder) => fs.readdir(folder).catch(ifAbsent([]));

/**
 * Has the servers put off removing photo files while `work` runs, so that the snapshot's photos
 * all keep theirs. A full disk or an earlier release's database allows no hold, and needs the
 * backup all the more, so a failure here is only logged.
 */
async function whileHoldingFiles(live, log, work) {
  const id = newId();
  const logFailure = (error) => log.debug({ err: error }, 'could not hold the photo files');
  function hold() {
    const expiresAt = Date.now() + HOLD.lastsMs;
    return upsertRow(live, 'runningBackups', { id }, { expiresAt }).catch(logFailure);
  }

  await hold();
  const renewal = setInterval(hold, HOLD.renewEveryMs);
  try {
    return await work();
  } finally {
    clearInterval(renewal);
    await live.db
      .deleteFrom('runningBackups')
      .where((is) => is.or([is('id', '=', id), is('expiresAt', '<', Date.now())]))
      .execute()
      .catch(logFailure);
  }
}

/** Passes on the photos' rows while it copies their files, and keeps count in `totals`. */
async function* copyingFiles(photos, { live, folder, totals }) {
  const [source, target] = [openPhotoStore(live), photosOfBackup(folder)];

  async function copy(photo) {
    const files = await readFiles(source, photo.id);
    if (files) {
      await writeFiles(target, photo.id, files);
      totals.photoFiles += PHOTO_SIZES.length;
      return [photo];
    }
    // Its member has removed it since the snapshot, which had no hold.
    if (!(await findRow(live, 'photos', { id: photo.id }))) return [];
    totals.lostPhotos += 1;
    return [photo];
  }

  for await (const group of inGroups(photos)) yield* (await finishAll(group.map(copy))).flat();
}

async function writeTable(folder, table, rows) {
  let count = 0;
  async function* lines() {
    for await (const row of rows) {
      count += 1;
      yield `${JSON.stringify(row)}\n`;
    }
  }
  await pipeline(lines, createWriteStream(tablePath(folder, table), { mode: 0o600, flush: true }));
  return count;
}

async function writeBackup(snapshot, live, folder) {
  const madeAt = new Date().toISOString();
  const installation = await readInstallation(snapshot);
  const totals = { photoFiles: 0, lostPhotos: 0 };
  const rowCounts = {};
  for (const table of await listTables(snapshot)) {
    let rows = streamRows(snapshot, table);
    if (table === 'photos') rows = copyingFiles(rows, { live, folder, totals });
    rowCounts[table] = await writeTable(folder, table, rows);
  }

  const { journalPlace: place, journalName: name } = installation ?? {};
  const manifest = {
    madeAt,
    migration: snapshot.applied.at(-1),
    rowCounts,
    photoFiles: totals.photoFiles,
    ...(name && { journal: { place, name } }),
  };
  await writeManifest(folder, manifest);
  return { ...manifest, lostPhotos: totals.lostPhotos };
}

/** Copies the database and photos as they are at one moment. It never migrates what it reads. */
export async function backUp(config, log, folder) {
  if ((await entriesOf(folder)).length > 0) {
    throw new OperatorError(`${folder} is not empty. Give each backup a new folder.`);
  }
  const source = await connectUsedDatabase(config, log);
  let live;
  try {
    // A second connection, since on SQLite a snapshot occupies the first.
    live = { config, ...(await connectUsedDatabase(config, log)) };
    await fs.mkdir(tablesDir(folder), { recursive: true, mode: 0o700 });
    return await whileHoldingFiles(live, log, () =>
      inSnapshot(source, (snapshot) => writeBackup(snapshot, live, folder)),
    );
  } catch (error) {
    for (const name of await entriesOf(folder)) {
      await fs.rm(path.join(folder, name), { recursive: true });
    }
    throw error;
  } finally {
    await live?.db.destroy();
    await source.db.destroy();
  }
}
