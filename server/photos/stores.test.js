import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { test } from 'node:test';
import { findFaults } from '../operator/check.js';
import { readConfig } from '../platform/config.js';
import { assertRefused, makeJpeg, succeed } from '../testing/index.js';
import { afterTest, serverFor, storageFor } from '../testing/operating.js';
import { backUpFor, restoreInto } from '../testing/restoring.js';
import { onPostgres, onS3 } from '../testing/storage.js';
import { openPhotoStore } from './store.js';
import { inGroups } from './stores/index.js';

const needsS3 = { skip: !onS3 && 'needs an S3 store, from scripts/with-s3' };

const storeOf = (env) => openPhotoStore({ config: readConfig(null, env) });

async function keysOf(store) {
  const keys = [];
  for await (const key of store.keys()) keys.push(key);
  return keys.sort();
}

test('a store gives back what was written, and nothing of what was removed', async (t) => {
  const store = storeOf(await storageFor(t));
  const files = {
    'ab/one.jpg': await makeJpeg(),
    'ab/cd/two': Buffer.from('사진'),
    empty: Buffer.alloc(0),
  };
  assert.deepEqual(await keysOf(store), []);

  for (const [key, bytes] of Object.entries(files)) {
    await store.write(key, bytes);
    assert.deepEqual([await store.has(key), await store.read(key)], [true, bytes]);
  }
  assert.deepEqual(await keysOf(store), Object.keys(files).sort());

  for (const key of [...Object.keys(files), 'never/there']) {
    await store.remove(key);
    assert.deepEqual([await store.has(key), await store.read(key)], [false, null]);
  }
  assert.deepEqual(await keysOf(store), []);
});

test('bad S3 settings are refused by name', () => {
  const sound = {
    S3_ENDPOINT: 'http://127.0.0.1:9',
    S3_BUCKET: 'photos',
    S3_ACCESS_KEY: 'key',
    S3_SECRET_KEY: 'secret',
  };
  for (const [name, value] of [
    ['S3_SECRET_KEY', ''],
    ['S3_BUCKET', ''],
    ['S3_BUCKET', 'My_Photos'],
    ['S3_ENDPOINT', '127.0.0.1:9'],
    ['S3_ENDPOINT', 'http://127.0.0.1:9/photos'],
  ]) {
    assert.throws(() => storeOf({ ...sound, [name]: value }), { message: RegExp(`^${name} must`) });
  }
});

test('a listing goes on past its first page', needsS3, async (t) => {
  const store = storeOf(await storageFor(t));
  const keys = Array.from({ length: 1010 }, (_, index) => `${index % 7}/${index}`);
  for await (const group of inGroups(keys))
    await Promise.all(group.map((key) => store.write(key, '')));
  assert.deepEqual(await keysOf(store), keys.sort());
});

test('a wrong key or bucket stops the start, and says which store', needsS3, async (t) => {
  for (const env of [{ S3_SECRET_KEY: 'mistyped' }, { S3_BUCKET: 'mistyped' }]) {
    await assert.rejects(serverFor(t, { env }), /Cannot use s3:\/\/.+ \(S3_ENDPOINT\): ./);
  }
});

test('a backup moves the photos from a folder to a bucket and back', needsS3, async (t) => {
  let server = await serverFor(t, { env: await storageFor(t, { s3: false }) });
  const member = await server.member();
  const bytesOn = async (target) => {
    const client = await target.signIn(member);
    return client.read((await client.read('/me')).photos[0].url);
  };
  const original = await bytesOn(server);

  for (const s3 of [true, false]) {
    const env = await storageFor(t, { s3 });
    await restoreInto(env, await backUpFor(t, server.settings), { withoutJournal: !s3 });
    server = await serverFor(t, { env });
    assert.deepEqual(await bytesOn(server), original);
    assert.deepEqual(await findFaults(server.ctx), []);
  }
});

test('two servers share a bucket and no folder', { skip: !(onS3 && onPostgres) }, async (t) => {
  const one = await serverFor(t);
  const { DATA_DIR, PORT, ...shared } = one.settings;
  const other = await serverFor(t, { env: shared });
  const member = await one.member();

  await other.client().read((await member.read('/me')).photos[0].url);
  await succeed(other.client(member.token).post('/me/delete', { confirmation: 'DELETE' }));
  await other.runJobs();

  assert.deepEqual(await findFaults(one.ctx), []);
});

/** Passes requests on to the store, or answers each with 503 while `isDown`. */
async function proxyFor(t, endpoint) {
  const proxy = http.createServer((request, response) => {
    if (proxy.isDown) return response.writeHead(503).end();
    const { method, headers, url } = request;
    const passed = http.request(endpoint + url, { method, headers }, (answer) => {
      answer.pipe(response.writeHead(answer.statusCode, answer.headers));
    });
    request.pipe(passed);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  afterTest(t, () => proxy.close().closeAllConnections());
  return proxy;
}

test('while the bucket is down, only photo work is refused', needsS3, async (t) => {
  const env = await storageFor(t);
  const proxy = await proxyFor(t, env.S3_ENDPOINT);
  env.S3_ENDPOINT = `http://127.0.0.1:${proxy.address().port}`;
  const server = await serverFor(t, { env });
  const [member, leaver] = await server.members(2);
  proxy.isDown = true;

  await assertRefused(member.post('/photos?context=chat', await makeJpeg()), 503, 'unavailable');
  await member.read('/health');
  await succeed(leaver.post('/me/delete', { confirmation: 'DELETE' }));

  proxy.isDown = false;
  await server.runJobs();
  for (const table of ['journalQueue', 'fileRemovals'])
    assert.deepEqual(await server.rows(table), []);
  assert.deepEqual(await findFaults(server.ctx), []);
});
