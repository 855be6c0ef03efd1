import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { describe, test } from 'node:test';
import { PROGRAM } from '../../server/testing/commandLine.js';
import { assertRefused, join, makeJpeg, succeed } from '../../server/testing/index.js';
import {
  assertCleanCheck,
  assertCommandFails,
  folderFor,
  operate,
  storageFor,
} from '../../server/testing/operating.js';
import { SQLITE_ONLY } from '../../server/testing/storage.js';
import { until } from './load.js';
import { assertStopsCleanly, processFor } from './servers.js';

const SERVE = { command: 'serve' };

const filesUnder = async (folder) => (await fs.readdir(folder, { recursive: true })).sort();

describe('the folders of a site', { concurrency: true }, () => {
  test('a start beside photos whose database is missing is refused, and makes nothing', async (t) => {
    const env = await storageFor(t);
    const server = await processFor(t, env, SERVE);
    await join(server.url);
    await assertStopsCleanly(server);
    // The file is lost, or DATABASE_URL is forgotten.
    for (const name of await fs.readdir(env.DATA_DIR)) {
      if (name.includes('.sqlite')) await fs.rm(path.join(env.DATA_DIR, name));
    }
    const before = await filesUnder(env.DATA_DIR);
    const cause = /holds the photos of an existing site, but the database at .+ is missing/;

    await assertCommandFails(['serve'], { DATA_DIR: env.DATA_DIR, PORT: '0' }, cause);
    if (env.DATABASE_URL) {
      const { DATABASE_URL: empty } = await storageFor(t);
      await assertCommandFails(['serve'], { ...env, DATABASE_URL: empty, PORT: '0' }, cause);
    }

    assert.deepEqual(await filesUnder(env.DATA_DIR), before);
  });

  test('a volume that goes away takes no upload, and keeps removals', SQLITE_ONLY, async (t) => {
    const env = await storageFor(t);
    const server = await processFor(t, env, SERVE);
    const [member, leaver] = [await join(server.url), await join(server.url)];
    const mountPoint = path.join(env.DATA_DIR, 'photos');
    const volume = path.join(env.DATA_DIR, 'unmounted');
    await fs.rename(mountPoint, volume);
    await fs.mkdir(mountPoint);

    await assertRefused(member.get('/health'), 503, 'unavailable');
    await assertRefused(member.post('/photos?context=chat', await makeJpeg()), 503, 'unavailable');
    await succeed(leaver.post('/me/delete', { confirmation: 'DELETE' }));
    assert.deepEqual(await filesUnder(mountPoint), []);

    await fs.rename(volume, mountPoint);
    await member.read('/health');
    await until(async () => !(await filesUnder(mountPoint)).join().includes(leaver.photoIds[0]));
    await assertStopsCleanly(server);
    await assertCleanCheck(env);
  });

  test('every file is private in folders that anyone may read', SQLITE_ONLY, async (t) => {
    const env = { ...(await storageFor(t)), JOURNAL_DIR: await folderFor(t) };
    const backup = await folderFor(t);
    const folders = [env.DATA_DIR, env.JOURNAL_DIR, backup];
    for (const folder of folders) await fs.chmod(folder, 0o755);
    const program = ['sh', '-c', 'umask 0 && exec "$@"', 'sh', ...PROGRAM];
    const server = await processFor(t, env, { ...SERVE, program });
    const [member, other] = [await join(server.url), await join(server.url)];
    await succeed(member.put(`/blocks/${other.id}`));
    await operate(['backup', backup], env, { program });

    for (const folder of folders) {
      const names = await filesUnder(folder);
      assert.ok(names.length > 2, folder);
      for (const name of names) {
        assert.equal((await fs.stat(path.join(folder, name))).mode & 0o077, 0, name);
      }
    }
  });
});
