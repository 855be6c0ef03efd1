import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { photoKey, photoStore } from '../photos/store.js';
import { runCommand, succeed } from '../testing/index.js';
import { assertCleanCheck, serverFor } from '../testing/operating.js';
import { auditsOf } from './audits.js';
import { findFaults } from './check.js';

async function serverWithChat(t) {
  const server = await serverFor(t);
  const [sender, recipient] = await server.members(2);
  const receipt = { store: 'local', sku: 'points_100', receipt: 'local:one' };
  await succeed(sender.post('/points/verify', receipt));
  const roomId = await sender.openRoom(recipient);
  const socket = await sender.connect();
  for (const text of ['Two', 'Three']) await socket.say(roomId, text);
  return { server, sender, recipient, roomId };
}

const copyEntry = (reason) => `insert into ledger
  (id, "memberId", position, delta, reason, "refId", "createdAt")
  select 'copy', "memberId", 9, delta, reason, "refId", 0 from ledger where reason = '${reason}'`;

const DAMAGE = {
  'Members whose balance is not the sum of their ledger': 'update members set "pointBalance" = 7',
  'Purchases that were not credited exactly once': copyEntry('purchase'),
  'Rooms that were charged for more than once': copyEntry('first_message'),
  'Rooms that were never charged for': `delete from ledger where reason = 'first_message'`,
  'Charges for a room that does not exist': 'delete from rooms',
  'Rooms whose messages are not numbered from 1 to the last seq':
    'delete from messages where seq = 2',
  'Rooms with a wrong unread count': 'update "roomMembers" set "unreadCount" = 1',
  'Rooms whose preview is not of their last message': 'update "roomMembers" set "lastSeq" = 1',
  'Rooms that are gone but still have messages': 'delete from rooms',
  'Deleted members who still have photos, posts, sessions or other data':
    'update members set "deletedAt" = 1',
};

test('each audit passes sound data and finds its own kind of damage', async (t) => {
  const { server } = await serverWithChat(t);
  for (const [fault, audit] of Object.entries(auditsOf(server.ctx))) {
    const trx = await server.ctx.db.startTransaction().execute();
    try {
      assert.deepEqual((await audit.execute(trx)).rows, [], fault);
      await sql.raw(DAMAGE[fault]).execute(trx);
      assert.notDeepEqual((await audit.execute(trx)).rows, [], fault);
    } finally {
      await trx.rollback().execute();
    }
  }
});

test('leaving, blocking, unblocking and deleting are no faults', async (t) => {
  const { server, sender, recipient, roomId } = await serverWithChat(t);
  const steps = [
    () => recipient.put(`/blocks/${sender.id}`),
    () => recipient.delete(`/blocks/${sender.id}`),
    () => recipient.post(`/rooms/${roomId}/leave`),
    () => recipient.post('/me/delete', { confirmation: 'DELETE' }),
    () => sender.post('/me/delete', { confirmation: 'DELETE' }),
  ];
  for (const step of steps) {
    await succeed(step());
    assert.deepEqual(await findFaults(server.ctx), []);
    await server.runJobs();
    assert.deepEqual(await findFaults(server.ctx), []);
  }
});

test('check names a wrong balance, a lost file and a stray file, and exits 1', async (t) => {
  const { server, sender } = await serverWithChat(t);
  await assertCleanCheck(server.settings);
  const store = photoStore(server.ctx);
  const stray = photoKey('stray', 'full');
  await store.remove(photoKey(sender.photoIds[0], 'thumb'));
  await store.write(stray, 'bytes');
  await sql`update members set "pointBalance" = 7 where id = ${sender.id}`.execute(server.ctx.db);

  const { status, stdout } = await runCommand(['check'], server.settings);

  assert.equal(status, 1);
  assert.deepEqual(stdout.trim().split('\n'), [
    'Members whose balance is not the sum of their ledger: 1',
    `  ${sender.id}`,
    'Photos that lack a file: 1',
    `  ${sender.photoIds[0]}`,
    'Files that belong to no photo: 1',
    `  ${store.locate(stray)}`,
  ]);
});
