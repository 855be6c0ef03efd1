import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lockMembers } from '../members/members.js';
import { succeed } from '../testing/index.js';
import { startServerWithStores } from '../testing/mockStores.js';
import { voidedJob } from './googleJobs.js';
import { replayPurchase } from './replay.js';

test('the recorded changes of purchases rebuild them, however often they are replayed', async (t) => {
  const world = await startServerWithStores();
  t.after(world.stop);
  const { server, apple, google } = world;
  const records = [];
  server.ctx.features.push({ onPurchaseChanged: (_tx, row) => records.push(row) });
  t.after(() => server.ctx.features.pop());

  const member = await world.buyer();
  const [reversed, early] = [apple.buy(member.accountId), apple.buy(member.accountId)];
  const voided = google.buy(member.accountId);
  apple.refund(early, 40);
  await succeed(world.notify('REFUND', early));
  for (const claim of [reversed, early, voided, voided]) await member.redeem(claim);
  apple.refund(reversed);
  await succeed(world.notify('REFUND', reversed));
  await succeed(world.notify('REFUND', reversed));
  apple.reverseRefund(reversed);
  await succeed(world.notify('REFUND_REVERSED', reversed));
  google.refund(voided);
  await server.ctx.jobs.run(voidedJob);
  assert.equal(records.length, 7);
  const entries = await member.entries();

  await server.ctx.transaction(async ({ db }) => {
    for (const table of ['ledger', 'purchases']) await db.deleteFrom(table).execute();
    await db.updateTable('members').set({ pointBalance: 0 }).execute();
  });
  for (const record of [...records, ...records]) {
    await server.ctx.transaction(async (tx) => {
      await lockMembers(tx, [member.id]);
      await replayPurchase(tx, record);
    });
  }

  assert.deepEqual(await member.entries(), entries);
  assert.deepEqual(await member.redeem(reversed), { credited: 0, balance: 160 });
});
