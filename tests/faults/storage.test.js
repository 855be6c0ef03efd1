import assert from 'node:assert/strict';
import { exec, spawnSync } from 'node:child_process';
import fs from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { CLOSE_CODE } from '../../contract/events.js';
import { PROGRAM } from '../../server/testing/commandLine.js';
import { assertRefused, createClient, join, makeJpeg } from '../../server/testing/index.js';
import { afterTest, assertCleanCheck, storageFor } from '../../server/testing/operating.js';
import { startLoad, until } from './load.js';
import { assertStopsCleanly, processFor } from './servers.js';

const DISK_MEGABYTES = 96;

const { TEST_PG_CTL } = process.env;
const pgCtl = (action) => promisify(exec)(`${TEST_PG_CTL} ${action}`);
const skip = !TEST_PG_CTL && 'needs a PostgreSQL of its own, from scripts/with-postgres';

test('two servers live through restarts and crashes of PostgreSQL', { skip }, async (t) => {
  const env = await storageFor(t);
  const servers = [await processFor(t, env), await processFor(t, env)];
  let turn = 0;
  const load = startLoad(t, () => servers[turn++ % 2].url);
  const watcher = await join(servers[0].url);

  for (const mode of ['fast', 'immediate', 'fast', 'immediate']) {
    await load.more('rooms');
    const socket = await watcher.connect();
    await pgCtl(`stop --mode ${mode}`);
    try {
      await load.more('outages');
      await assertRefused(watcher.get('/health'), 503, 'unavailable');
    } finally {
      await pgCtl('start');
    }
    assert.equal(await socket.closed, CLOSE_CODE.restart);
  }
  await load.finish();

  // Events cross between the servers again. Until both are back, a socket is told to catch up.
  const elsewhere = createClient(servers[1].url, watcher.token);
  await until(async () => {
    const socket = await watcher.connect();
    await elsewhere.patch('/me/settings', { pushOn: true });
    return Promise.race([socket.next('me.changed'), socket.closed.then(() => null)]);
  });
  for (const server of servers) await assertStopsCleanly(server);
  await assertCleanCheck(env);
});

function mountSmallDisk(t, folder) {
  const options = ['-t', 'tmpfs', '-o', `size=${DISK_MEGABYTES}m`, 'tmpfs', folder];
  if (spawnSync('mount', options).status !== 0) return false;
  afterTest(t, () => spawnSync('umount', ['--lazy', folder]));
  return true;
}

test('a full disk refuses writes, serves reads, and recovers once there is room', async (t) => {
  const env = await storageFor(t);
  if (!mountSmallDisk(t, env.DATA_DIR)) return t.skip('this user may not mount a tmpfs');
  const ballast = path.join(env.DATA_DIR, 'ballast');
  const fillDisk = () =>
    assert.rejects(fs.appendFile(ballast, Buffer.alloc(DISK_MEGABYTES * 2 ** 20)), /ENOSPC/);
  const server = await processFor(t, env);
  const reader = await join(server.url);
  const load = startLoad(t, () => server.url);

  for (let round = 0; round < 3; round += 1) {
    await load.more('rooms');
    await until(async () => {
      // A failed upload's files are removed, which frees a little again.
      await fillDisk();
      const { status } = await reader.post('/photos?context=chat', await makeJpeg());
      assert.ok([201, 503].includes(status));
      return status === 503;
    });
    await load.more('outages');
    const [card] = (await reader.read('/profiles')).items;
    await reader.read(card.photo.thumbUrl);
    await fs.rm(ballast);
  }

  await load.more('rooms');
  await load.finish();
  await assertStopsCleanly(server);
  await assertCleanCheck(env);
});

test('a log that cannot be written does not stop the server', async (t) => {
  const env = await storageFor(t);
  // Passes on the first line, which gives the address, and then stops reading.
  const program = ['bash', '-c', 'exec "$@" > >(head -n 1)', 'bash', ...PROGRAM];
  const server = await processFor(t, env, { command: 'serve', program });

  const member = await join(server.url);

  assert.equal(await member.balance(), 0);
  assert.equal(server.lines.length, 1);
  await assertStopsCleanly(server);
  await assertCleanCheck(env);
});
