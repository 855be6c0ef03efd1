import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { CLOSE_CODE } from '../../contract/events.js';
import { join, onPostgres } from '../../server/testing/index.js';
import { assertCleanCheck, storageFor } from '../../server/testing/operating.js';
import { startLoad } from './load.js';
import { assertStopsCleanly, processFor } from './servers.js';

const KILLS = 50;

test(`${KILLS} × kill -9 under mixed load loses and doubles nothing`, async (t) => {
  const env = await storageFor(t);
  let server = await processFor(t, env);
  const load = startLoad(t, () => server.url);

  for (let kill = 0; kill < KILLS; kill += 1) {
    await load.more('acks');
    // Each kill lands at another point of the work.
    await sleep((kill * 37) % 150);
    await server.kill();
    server = await processFor(t, env);
  }

  await load.finish();
  await assertStopsCleanly(server);
  await assertCleanCheck(env);
});

const skip = !onPostgres && 'two servers need PostgreSQL';

test('when one of two servers dies, the other carries on', { skip }, async (t) => {
  const env = await storageFor(t);
  const servers = await Promise.all([processFor(t, env), processFor(t, env)]);
  const load = startLoad(t, () => servers[randomInt(servers.length)].url);

  for (const dying of [0, 1, 0]) {
    await load.more('rooms');
    const bystander = await (await join(servers[1 - dying].url)).connect();
    await servers[dying].kill();
    // It may have stored a message that it never passed on, so everybody catches up.
    assert.equal(await bystander.closed, CLOSE_CODE.restart);
    await load.more('rooms');
    servers[dying] = await processFor(t, env);
  }

  await load.finish();
  for (const server of servers) await assertStopsCleanly(server);
  await assertCleanCheck(env);
});
