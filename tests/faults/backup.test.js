import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { describe, test } from 'node:test';
import { readRows } from '../../server/operator/backupFolder.js';
import { photoStore, writeFiles } from '../../server/photos/store.js';
import { inGroups } from '../../server/photos/stores/index.js';
import { newId } from '../../server/platform/ids.js';
import { HOUR } from '../../server/platform/limits.js';
import { makeJpeg, succeed } from '../../server/testing/index.js';
import {
  assertCleanCheck,
  folderFor,
  operate,
  serverFor,
  storageFor,
} from '../../server/testing/operating.js';
import { SQLITE_ONLY } from '../../server/testing/storage.js';

// Enough that every member replaces their photo many times before the copying reaches it.
const OLDER_PHOTOS = 500;

async function addOlderPhotos({ ctx }, ownerId) {
  const jpeg = await makeJpeg();
  const photo = { ownerId, context: 'chat', width: 60, height: 80, createdAt: Date.now() };
  const rows = Array.from({ length: OLDER_PHOTOS }, () => ({ id: newId(), ...photo }));
  await ctx.db.insertInto('photos').values(rows).execute();
  const files = { full: jpeg, thumb: jpeg };
  for await (const group of inGroups(rows)) {
    await Promise.all(group.map(({ id }) => writeFiles(photoStore(ctx), id, files)));
  }
}

/** Takes a backup while three members replace their photo as fast as they can. */
async function backUpDuringChanges(t, server) {
  await addOlderPhotos(server, (await server.member()).id);
  const members = await server.members(3);
  let isBusy = true;
  const work = members.map(async (member) => {
    while (isBusy) {
      const photoIds = [(await member.upload('profile')).id];
      await succeed(member.put('/me/profile', { ...member.profile, photoIds }));
    }
  });
  const folder = await folderFor(t);
  await operate(['backup', folder], server.settings).finally(() => (isBusy = false));
  await Promise.all(work);
  return { members, folder };
}

async function assertRestoresCleanly(t, folder) {
  const env = await storageFor(t);
  await operate(['restore', folder], env);
  await assertCleanCheck(env);
}

describe('a backup beside busy members', { concurrency: true }, () => {
  test('it has the photos of its moment, whatever members remove meanwhile', async (t) => {
    const server = await serverFor(t);
    const { members, folder } = await backUpDuringChanges(t, server);

    const withPhoto = new Set();
    for await (const photo of readRows(folder, 'photos')) withPhoto.add(photo.attachedTo);
    assert.ok(members.every(({ id }) => withPhoto.has(id)));
    await assertRestoresCleanly(t, folder);

    await server.runJobs();
    const kept = await fs.readdir(photoStore(server.ctx).place, { recursive: true });
    const photoFiles = kept.filter((name) => name.endsWith('.jpg'));
    assert.equal(photoFiles.length, 2 * (await server.rows('photos')).length);
  });

  test('one that cannot hold removals back leaves those photos out', SQLITE_ONLY, async (t) => {
    const server = await serverFor(t);
    // To this server every hold has expired, so it acts as one of an earlier release.
    server.clock.advance(HOUR);

    await assertRestoresCleanly(t, (await backUpDuringChanges(t, server)).folder);
  });
});
