import { isOurKey } from '../photos/mark.js';
import { hasKey, isPhotoKey, openPhotoStore } from '../photos/store.js';
import { finishAll, inGroups } from '../photos/stores/index.js';
import { readInstallation, updateInstallation } from '../platform/database/installation.js';
import { MIGRATIONS, migrate } from '../platform/database/migrator.js';
import { connectDatabase, describeDatabase } from '../platform/database/open.js';
import { OperatorError } from '../platform/errors.js';
import { createEvents } from '../platform/events.js';
import { damaged, photosOfBackup, readRows } from './backupFolder.js';
import { listTables } from './tables.js';

const ROWS_PER_INSERT = 200;

// Some sessions, device keys and codes were ended after the backup, and every app must drop what it
// has cached. A device key lies on its session's row.
export const EMPTIED_BY_RESTORE = ['sessions', 'mailedCodes', 'runningBackups'];

const holdsData = (place) =>
  new OperatorError(
    `${place} already holds data, and a restore overwrites nothing. ` +
      'Restore into a new place, or move this one away.',
  );

async function refuseIfServed({ config, dialect }, log) {
  const events = createEvents(config, dialect, log);
  const hasServer = await events.hasServer();
  await events.close();
  if (hasServer) throw new OperatorError('A server is running on this database. Stop it first.');
}

/** Whether an earlier restore of this backup loaded it, and was stopped before it had finished. */
async function isLoaded({ db, applied }, manifest) {
  if (applied.length === 0) return false;
  const installation = await readInstallation({ db });
  return installation?.restoringFrom === manifest.madeAt;
}

async function loadTables(target, folder, rowCounts) {
  const { db } = target;
  const tables = await listTables(target);
  // A migration may have put starting rows in.
  for (const table of tables.toReversed()) await db.deleteFrom(table).execute();
  for (const table of tables) {
    let count = 0;
    for await (const rows of inGroups(readRows(folder, table), ROWS_PER_INSERT)) {
      await db.insertInto(table).values(rows).execute();
      count += rows.length;
    }
    if (count !== rowCounts[table]) {
      throw damaged(`${table} has ${count} of its ${rowCounts[table]} rows`);
    }
  }
}

async function copyPhotos(store, folder, expectedCount) {
  const source = photosOfBackup(folder);
  const copy = async (key) => store.write(key, await source.read(key));
  let count = 0;
  for await (const keys of inGroups(source.keys())) {
    count += (await finishAll(keys.filter(isPhotoKey).map(copy))).length;
  }
  if (count !== expectedCount) throw damaged(`it has ${count} of its ${expectedCount} photo files`);
}

async function removePhotoFiles(store) {
  for await (const keys of inGroups(store.keys())) {
    await Promise.all(keys.filter(isPhotoKey).map(store.remove));
  }
}

async function loadAndMigrate(target, store, folder, manifest) {
  async function afterMigration(name, db) {
    if (name === manifest.migration) {
      await loadTables({ ...target, db }, folder, manifest.rowCounts);
      await copyPhotos(store, folder, manifest.photoFiles);
    }
    if (name === MIGRATIONS.at(-1)) {
      for (const table of EMPTIED_BY_RESTORE) await db.deleteFrom(table).execute();
      await updateInstallation({ db }, { restoringFrom: manifest.madeAt });
    }
  }

  try {
    await migrate(target.db, target.dialect, afterMigration);
  } catch (error) {
    // If the store is what failed, the first error says why.
    await removePhotoFiles(store).catch(() => {});
    throw error;
  }
}

/** Loads a backup into the schema that it was made from, then migrates on: all of it, or none. */
export async function loadBackup(config, log, folder, manifest) {
  const store = openPhotoStore({ config });
  const target = { config, ...(await connectDatabase(config, log)) };
  try {
    await refuseIfServed(target, log);
    if (await isLoaded(target, manifest)) return;
    if (target.applied.length > 0) throw holdsData(describeDatabase(config));
    if (await hasKey(store, isOurKey)) throw holdsData(store.place);
    await loadAndMigrate(target, store, folder, manifest);
  } finally {
    await target.db.destroy();
  }
}
