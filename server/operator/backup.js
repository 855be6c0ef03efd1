import { createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { PHOTO_SIZES, photoPath } from '../photos/files.js';
import { connectUsedDatabase } from '../platform/database/open.js';
import { OperatorError } from '../platform/errors.js';
import {
  copyDurably,
  emptyFolder,
  entriesOf,
  ifAbsent,
  manifestPath,
  tablePath,
  tablesDir,
} from './backupFolder.js';
import { inSnapshot, listTables, streamRows } from './tables.js';

const MAX_SNAPSHOTS = 20;

/** Keeps the backup's photos in step with one snapshot after another, copying each file once. */
function createPhotoMirror(config, folder) {
  const copied = new Set();
  const sourceOf = (photoId, size) => photoPath({ config }, photoId, size);
  const copyOf = (photoId, size) => photoPath({ config: { dataDir: folder } }, photoId, size);

  async function copy(photoId) {
    for (const size of PHOTO_SIZES) {
      await copyDurably(sourceOf(photoId, size), copyOf(photoId, size));
    }
    copied.add(photoId);
    return true;
  }

  async function discard(photoId) {
    for (const size of PHOTO_SIZES) await fs.rm(copyOf(photoId, size), { force: true });
    copied.delete(photoId);
  }

  return {
    countFiles: () => copied.size * PHOTO_SIZES.length,
    /** Gives the ids of the snapshot's photos whose files are not there. */
    async match(snapshot) {
      const wanted = new Set();
      for await (const { id } of streamRows(snapshot, 'photos')) wanted.add(id);
      const missing = [];
      for (const id of wanted) {
        if (!copied.has(id) && !(await copy(id).catch(ifAbsent(false)))) missing.push(id);
      }
      const unwanted = [...copied].filter((id) => !wanted.has(id));
      for (const id of [...unwanted, ...missing]) await discard(id);
      return missing;
    },
  };
}

async function writeTables(snapshot, folder) {
  const rowCounts = {};
  async function* linesOf(table) {
    rowCounts[table] = 0;
    for await (const row of streamRows(snapshot, table)) {
      rowCounts[table] += 1;
      yield `${JSON.stringify(row)}\n`;
    }
  }
  for (const table of await listTables(snapshot)) {
    const file = createWriteStream(tablePath(folder, table), { mode: 0o600, flush: true });
    await pipeline(linesOf(table), file);
  }
  return rowCounts;
}

/**
 * A running server may remove a photo between the snapshot and its copy. Then a new snapshot is
 * taken, which no longer has it. A photo that two snapshots in a row have and lack was lost before.
 */
async function writeBackup(source, folder) {
  const mirror = createPhotoMirror(source.config, folder);
  let missingBefore = new Set();

  async function tryWriting(snapshot) {
    const madeAt = new Date().toISOString();
    const missing = await mirror.match(snapshot);
    if (!missing.every((id) => missingBefore.has(id))) {
      missingBefore = new Set(missing);
      return null;
    }
    const manifest = {
      madeAt,
      migration: source.applied.at(-1),
      rowCounts: await writeTables(snapshot, folder),
      photoFiles: mirror.countFiles(),
    };
    const json = `${JSON.stringify(manifest, null, 2)}\n`;
    await fs.writeFile(manifestPath(folder), json, { flush: true });
    return { ...manifest, lostPhotos: missing.length };
  }

  for (let tries = 0; tries < MAX_SNAPSHOTS; tries += 1) {
    const written = await inSnapshot(source, tryWriting);
    if (written) return written;
  }
  throw new OperatorError('Photos were removed faster than they could be copied. Try again.');
}

/** Copies the database and photos as they are at one moment. It never migrates what it reads. */
export async function backUp(config, log, folder) {
  if ((await entriesOf(folder)).length > 0) {
    throw new OperatorError(`${folder} is not empty. Give each backup a new folder.`);
  }
  const source = { config, ...(await connectUsedDatabase(config, log)) };
  try {
    await fs.mkdir(tablesDir(folder), { recursive: true, mode: 0o700 });
    return await writeBackup(source, folder);
  } catch (error) {
    await emptyFolder(folder);
    throw error;
  } finally {
    await source.db.destroy();
  }
}
