import assert from 'node:assert/strict';
import { test } from 'node:test';
import { board } from '../board/feature.js';
import { succeed } from '../testing/index.js';
import { furnishAccount, remainsOf } from '../testing/remains.js';
import { serverForTest } from '../testing/suite.js';

async function deleteBoth(server, accounts) {
  for (const { member } of accounts) {
    await succeed(member.post('/me/delete', { confirmation: 'DELETE' }));
  }
  await server.runJobs();
}

test('accounts are purged while a backup keeps the files from being scrubbed', async (t) => {
  const server = await serverForTest(t);
  const accounts = [await furnishAccount(server), await furnishAccount(server)];
  const scrub = t.mock.method(server.ctx.dialect, 'scrubDeletedRows', async () => false);

  await deleteBoth(server, accounts);
  for (const account of accounts) assert.deepEqual(await remainsOf(server, account), ['purges']);

  scrub.mock.restore();
  await server.runJobs();
  assert.deepEqual(await server.rows('purges'), []);
});

test('a purge that keeps failing holds up no other', async (t) => {
  const server = await serverForTest(t);
  const [stuck, other] = [await furnishAccount(server), await furnishAccount(server)];
  const { purge } = board;
  const failing = t.mock.method(board, 'purge', (ctx, memberId) => {
    if (memberId === stuck.member.id) throw new Error('An injected failure');
    return purge(ctx, memberId);
  });

  await deleteBoth(server, [stuck, other]);
  assert.deepEqual(await remainsOf(server, other), []);
  assert.ok(server.logLines.some((line) => line.includes('An injected failure')));

  failing.mock.restore();
  await server.runJobs();
  assert.deepEqual(await remainsOf(server, stuck), []);
});
