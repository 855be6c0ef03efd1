import fs from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { photosDir } from '../photos/files.js';
import { connectDatabase, describeDatabase } from '../platform/database/open.js';
import { OperatorError } from '../platform/errors.js';
import { createEvents } from '../platform/events.js';
import { migrate, refuseNewerRelease } from '../platform/database/migrator.js';
import {
  copyDurably,
  emptyFolder,
  entriesOf,
  filesByFolder,
  manifestPath,
  tablePath,
} from './backupFolder.js';
import { listTables } from './tables.js';

const ROWS_PER_INSERT = 200;

const manifestSchema = z.object({
  madeAt: z.string(),
  migration: z.string(),
  rowCounts: z.record(z.string(), z.int()),
  photoFiles: z.int(),
});

const damaged = (detail) => new OperatorError(`The backup is damaged: ${detail}.`);

async function readManifest(folder) {
  try {
    return manifestSchema.parse(JSON.parse(await fs.readFile(manifestPath(folder), 'utf8')));
  } catch {
    throw new OperatorError(`${folder} is not a finished backup: its manifest cannot be read.`);
  }
}

async function refuseUnlessEmpty({ config, dialect, applied }, log) {
  const events = createEvents(config, dialect, log);
  const hasServer = await events.hasServer();
  await events.close();
  if (hasServer) throw new OperatorError('A server is running on this database. Stop it first.');

  const refusal = (place) =>
    new OperatorError(
      `${place} already holds data, and a restore overwrites nothing. ` +
        'Restore into a new place, or move this one away.',
    );
  if (applied.length > 0) throw refusal(describeDatabase(config));
  if ((await entriesOf(photosDir(config))).length > 0) throw refusal(photosDir(config));
}

async function* batchesOf(folder, table) {
  const file = await fs.open(tablePath(folder, table));
  let rows = [];
  try {
    for await (const line of file.readLines()) {
      rows.push(JSON.parse(line));
      if (rows.length < ROWS_PER_INSERT) continue;
      yield rows;
      rows = [];
    }
  } catch {
    throw damaged(`${tablePath(folder, table)} cannot be read`);
  } finally {
    await file.close();
  }
  if (rows.length > 0) yield rows;
}

async function loadTables(target, folder, rowCounts) {
  const { db } = target;
  const tables = await listTables(target);
  // A migration may have put starting rows in.
  for (const table of tables.toReversed()) await db.deleteFrom(table).execute();
  for (const table of tables) {
    let count = 0;
    for await (const rows of batchesOf(folder, table)) {
      await db.insertInto(table).values(rows).execute();
      count += rows.length;
    }
    if (count !== rowCounts[table]) {
      throw damaged(`${table} has ${count} of its ${rowCounts[table]} rows`);
    }
  }
  // Some were ended after the backup, and every app must drop what it has cached.
  await db.deleteFrom('sessions').execute();
}

async function copyPhotos(config, folder, expectedCount) {
  const source = photosDir({ dataDir: folder });
  let count = 0;
  for await (const files of filesByFolder(source)) {
    for (const file of files.filter((name) => name.endsWith('.jpg'))) {
      await copyDurably(file, path.join(photosDir(config), path.relative(source, file)));
      count += 1;
    }
  }
  if (count !== expectedCount) throw damaged(`it has ${count} of its ${expectedCount} photo files`);
}

/** Loads a backup into the schema that it was made from, then migrates on: all of it, or none. */
export async function restore(config, log, folder) {
  const manifest = await readManifest(folder);
  refuseNewerRelease('backup', [manifest.migration]);
  const target = { config, ...(await connectDatabase(config, log)) };

  async function load(db) {
    await loadTables({ ...target, db }, folder, manifest.rowCounts);
    await copyPhotos(config, folder, manifest.photoFiles);
  }

  try {
    await refuseUnlessEmpty(target, log);
    await migrate(target.db, target.dialect, { [manifest.migration]: load }).catch(
      async (error) => {
        await emptyFolder(photosDir(config));
        throw error;
      },
    );
    return manifest;
  } finally {
    await target.db.destroy();
  }
}
