import assert from 'node:assert/strict';
import { exec } from 'node:child_process';
import { describe, test } from 'node:test';
import { promisify } from 'node:util';
import { dateInSeoul, latestAdultBirthDate } from '../../contract/age.js';
import { CLOSE_CODE } from '../../contract/events.js';
import { DAY } from '../../server/platform/limits.js';
import { PROGRAM } from '../../server/testing/commandLine.js';
import { buildCommunity } from '../../server/testing/community.js';
import { assertRefused, createClient, join, makeJpeg } from '../../server/testing/index.js';
import {
  assertCleanCheck,
  folderFor,
  operate,
  serverFor,
  storageFor,
} from '../../server/testing/operating.js';
import { SQLITE_ONLY } from '../../server/testing/storage.js';
import { startLoad, until } from './load.js';
import { assertStopsCleanly, processFor } from './servers.js';
import { CANNOT_MOUNT, mountSmallDisk } from './smallDisk.js';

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

describe('a place that cannot be written', { concurrency: true }, () => {
  test('a full disk refuses writes, serves reads, and recovers once there is room', async (t) => {
    const env = await storageFor(t);
    const disk = mountSmallDisk(t, env.DATA_DIR, DISK_MEGABYTES);
    if (!disk) return t.skip(CANNOT_MOUNT);
    const server = await processFor(t, env);
    const reader = await join(server.url);
    const load = startLoad(t, () => server.url);

    for (let round = 0; round < 3; round += 1) {
      await load.more('rooms');
      await until(async () => {
        // A failed upload's files are removed, which frees a little again.
        await disk.fill();
        const { status } = await reader.post('/photos?context=chat', await makeJpeg());
        assert.ok([201, 503].includes(status));
        return status === 503;
      });
      await load.more('outages');
      const [card] = (await reader.read('/profiles')).items;
      await reader.read(card.photo.thumbUrl);
      await disk.makeRoom();
    }

    await load.more('rooms');
    await load.finish();
    await assertStopsCleanly(server);
    await assertCleanCheck(env);
  });

  test('a full disk serves every list, on a new day too, and a backup', SQLITE_ONLY, async (t) => {
    const env = await storageFor(t);
    const disk = mountSmallDisk(t, env.DATA_DIR, DISK_MEGABYTES);
    if (!disk) return t.skip(CANNOT_MOUNT);
    const server = await serverFor(t, { env });
    const { member, partner, moderator, roomId, postId } = await buildCommunity(server);
    // Comes of age on the next day, which the server cannot store.
    const tomorrow = latestAdultBirthDate(dateInSeoul(Date.now() + DAY));
    await server.member({ birthDate: tomorrow.replace('02-29', '02-28') });
    await disk.fill();
    // The write-ahead log may have room of its own, which this uses up.
    for (let turn = 0; ; turn += 1) {
      const { status } = await member.patch('/me/settings', { pushOn: turn % 2 === 0 });
      if (status === 503) break;
      assert.equal(status, 200);
    }
    server.clock.advance(DAY);

    const lists = [
      '/me',
      '/profiles',
      '/posts',
      '/rooms',
      '/blocks',
      '/points/history',
      '/me/reports',
    ];
    const details = [`/profiles/${partner.id}`, `/posts/${postId}`, `/rooms/${roomId}/messages`];
    for (const url of ['/health', ...lists, ...details]) await member.read(url);
    await member.read((await member.read('/me')).photos[0].url);
    await moderator.read('/moderation/reports');
    await member.connect();
    await operate(['backup', await folderFor(t)], env);
    await disk.makeRoom();
  });

  test('a log that cannot be written does not stop the server', SQLITE_ONLY, async (t) => {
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
});
