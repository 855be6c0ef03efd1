import { existsSync } from 'node:fs';
import path from 'node:path';
import { SQLITE_FILE } from '../platform/database/dialects.js';
import { readInstallation, updateInstallation } from '../platform/database/installation.js';
import { connectDatabase, describeDatabase } from '../platform/database/open.js';
import { OperatorError, unavailable } from '../platform/errors.js';
import { SECOND } from '../platform/limits.js';
import { hasFiles, hasKey, isPhotoKey, openPhotoStore, photoStore } from './store.js';
import { waitAtMost } from './stores/index.js';

// The photo store holds an empty file that is named for its database. A volume that is not mounted
// looks like an empty folder, and only the missing mark tells the two apart.

const SAMPLED_PHOTOS = 20;
const HEALTH_TIMEOUT_MS = SECOND;

export const isMarkKey = (key) => key.startsWith('database-');
export const isOurKey = (key) => isMarkKey(key) || isPhotoKey(key);

const markKey = (ctx) => `database-${ctx.sign('photo store').slice(0, 16)}`;

export const hasMark = (ctx) => photoStore(ctx).has(markKey(ctx));

export async function markStore(ctx) {
  const store = photoStore(ctx);
  await store.write(markKey(ctx), '');
  await updateInstallation(ctx, { photoPlace: store.place });
}

/** Whether a store without the mark holds what this database would have put there. */
async function holdsOurFiles(ctx) {
  const store = photoStore(ctx);
  // The oldest, since the newest may have been written to the bare mount point.
  const oldest = ctx.db.selectFrom('photos').select('id').where('id', '>', '').orderBy('id');
  const photos = await oldest.limit(SAMPLED_PHOTOS).execute();
  if (photos.length > 0) {
    const found = await Promise.all(photos.map(({ id }) => hasFiles(store, id)));
    return found.filter(Boolean).length > photos.length / 2;
  }
  const { photoPlace } = await readInstallation(ctx);
  return photoPlace !== store.place && !(await hasKey(store, isOurKey));
}

/** A server marks a store that is new, or that an earlier release has filled. */
export async function isStoreReady(ctx) {
  if (await hasMark(ctx)) return true;
  // Another server that starts at the same moment may have marked it since.
  if (!(await holdsOurFiles(ctx))) return hasMark(ctx);
  await markStore(ctx);
  return true;
}

const storeMissing = () => unavailable('The photo store is not available. Try again later.');

export async function requireStore(ctx) {
  if (!(await isStoreReady(ctx))) throw storeMissing();
}

/** A bucket that is down is down for every server, and must not take their chats out of service. */
export async function requireStoreForHealth(ctx) {
  const isReady = isStoreReady(ctx).catch(() => true);
  if (!(await waitAtMost(HEALTH_TIMEOUT_MS, isReady, true))) throw storeMissing();
}

export async function checkStoreAtStart(ctx) {
  if (await isStoreReady(ctx)) return;
  ctx.log.error(
    { place: photoStore(ctx).place },
    "the photo store lacks this database's mark and files; is its volume mounted?",
  );
}

/** Gives 'missing', 'empty' (nobody has signed up) or 'used', and makes no file. */
async function stateOfDatabase(config, log) {
  if (!config.databaseUrl && !existsSync(path.join(config.dataDir, SQLITE_FILE))) return 'missing';
  // With no deadline, since another server's migration locks `members` for as long as it runs.
  const asCommand = { ...config, mode: null, hasDeadlines: false };
  const { db, applied } = await connectDatabase(asCommand, log);
  try {
    if (applied.length === 0) return 'missing';
    const member = await db.selectFrom('members').select('id').limit(1).executeTakeFirst();
    return member ? 'used' : 'empty';
  } finally {
    await db.destroy();
  }
}

/** Otherwise a lost file or a forgotten setting opens an empty site, where every email is free. */
export async function refuseNewDatabaseBesidePhotos(config, log) {
  // The store comes first, so that a server which starts at the same moment cannot look like this.
  const store = openPhotoStore({ config });
  if (!(await hasKey(store, isOurKey))) return;
  const hasPhotos = await hasKey(store, isPhotoKey);
  const state = await stateOfDatabase(config, log);
  if (state === 'used' || (state === 'empty' && !hasPhotos)) return;
  throw new OperatorError(
    `${store.place} holds the photos of an existing site, but the database at ` +
      `${describeDatabase(config)} is ${state}. Check DATABASE_URL and DATA_DIR, or restore a ` +
      'backup. To start a new site here, move those photos away first.',
  );
}
