import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { CLOSE_CODE } from '../../contract/events.js';
import { MAX_PHOTO_BYTES } from '../../contract/limits.js';
import { createAccount } from '../../server/members/accounts.js';
import { startSession } from '../../server/members/sessions.js';
import { createClient, join } from '../../server/testing/index.js';
import { assertCleanCheck, serverFor, storageFor } from '../../server/testing/operating.js';
import { until } from './load.js';
import { assertStopsCleanly, processFor } from './servers.js';

const SOCKETS = 5000;
const MEMORY_CAP_MB = 1024;
const CHAT_PAUSE_MS = 25;
const FLOOD_TIMEOUT_MS = 600_000;
const PRODUCTION = { command: 'serve' };

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)));

async function makeSessions(t, env, count) {
  const server = await serverFor(t, { mode: 'production', env });
  const tokens = [];
  await server.ctx.transaction(async (tx) => {
    while (tokens.length < count) {
      const account = { email: `${tokens.length}@example.com`, passwordHash: 'none' };
      tokens.push(await startSession(tx, (await createAccount(tx, account)).id));
    }
  });
  await server.pause();
  return tokens;
}

const openFiles = process.report.getReport().userLimits.open_files.soft;
const tooFewFiles = openFiles < SOCKETS + 500 && `only ${openFiles} files may be open`;

test(`${SOCKETS} sockets reconnect at once`, { skip: tooFewFiles }, async (t) => {
  const env = await storageFor(t);
  const tokens = await makeSessions(t, env, SOCKETS);
  let retries = 0;
  function countRetry() {
    retries += 1;
  }
  async function connectAndCatchUp({ url }, token) {
    const client = createClient(url, token);
    const socket = await until(() => client.connect().catch(countRetry));
    assert.deepEqual(await socket.received('error'), []);
    return socket;
  }

  for (let round = 0; round < 2; round += 1) {
    const server = await processFor(t, env, PRODUCTION);
    const sockets = await times(SOCKETS, (n) => connectAndCatchUp(server, tokens[n]));
    await createClient(server.url, tokens.at(-1)).patch('/me/settings', { pushOn: false });
    await sockets.at(-1).next('me.changed');

    await assertStopsCleanly(server);
    const closeCodes = await Promise.all(sockets.map(({ closed }) => closed));
    assert.deepEqual(new Set(closeCodes), new Set([CLOSE_CODE.restart]));
  }
  t.diagnostic(`${retries} connections had to be tried again`);
  await assertCleanCheck(env);
});

/** Runs `flood(url)` with the per-member rates off, as if it came from many, while a pair chats. */
async function assertChatSurvives(t, flood) {
  const env = { ...(await storageFor(t)), STARTING_POINTS: '50' };
  const server = await processFor(t, env, PRODUCTION);
  const [sender, recipient] = await times(2, () => join(server.url));
  const roomId = await sender.openRoom(recipient);
  const socket = await sender.connect();

  let isFlooding = true;
  const flooding = flood(server.url).finally(() => (isFlooding = false));
  let acks = 0;
  while (isFlooding) {
    assert.equal((await socket.say(roomId, 'Still here')).type, 'message.ack');
    acks += 1;
    await sleep(CHAT_PAUSE_MS);
  }

  const statuses = {};
  for (const { status } of await flooding) statuses[status] = (statuses[status] ?? 0) + 1;
  const [, peakKb] = fs.readFileSync(`/proc/${server.pid}/status`, 'utf8').match(/VmHWM:\s+(\d+)/);
  const peakMb = Math.round(peakKb / 1024);
  t.diagnostic(JSON.stringify({ statuses, acks, peakMb }));
  assert.ok(peakMb < MEMORY_CAP_MB, `${peakMb} MB`);
  await assertStopsCleanly(server);
  await assertCleanCheck(env);
  return Object.keys(statuses).map(Number);
}

const skip = !fs.existsSync('/proc/self/status') && "a process's peak memory is read from /proc";
const floodOptions = { skip, timeout: FLOOD_TIMEOUT_MS };

test('a flood of sign-ins is queued or refused while chat goes on', floodOptions, async (t) => {
  const statuses = await assertChatSurvives(t, async (url) => {
    const { email, password } = await join(url);
    return times(2000, () => createClient(url).post('/auth/sign-in', { email, password }));
  });
  assert.deepEqual(
    statuses.filter((status) => status !== 503),
    [200],
  );
});

/** Progressive and at full colour resolution, the kind that takes most memory to decode. */
async function make48Megapixels() {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 };
  const grain = await sharp({ create: { width: 1200, height: 900, channels: 3, noise } })
    .png()
    .toBuffer();
  const bytes = await sharp(grain)
    .resize(8000, 6000)
    .jpeg({ quality: 50, progressive: true, chromaSubsampling: '4:4:4' })
    .toBuffer();
  assert.ok(bytes.length < MAX_PHOTO_BYTES, `${bytes.length} bytes`);
  return bytes;
}

test('a flood of 48-megapixel uploads is queued or refused likewise', floodOptions, async (t) => {
  const photo = await make48Megapixels();
  const statuses = await assertChatSurvives(t, async (url) => {
    const members = await times(10, () => join(url));
    return times(100, (n) => members[n % members.length].post('/photos?context=post', photo));
  });
  assert.deepEqual(
    statuses.filter((status) => ![429, 503].includes(status)),
    [201],
  );
});
