import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer, succeed } from '../testing/index.js';

test("only a member's own phone can learn that the account was deleted", async (t) => {
  const server = await startTestServer();
  t.after(() => server.stop());
  const [member, other] = await server.members(2);
  const keyOf = async (owner) => (await owner.read('/me')).purchaseAccountId;
  const [ownKey, otherKey] = [await keyOf(member), await keyOf(other)];
  const ask = async (memberId, purchaseAccountId) =>
    (await succeed(server.client().post('/auth/deleted', { memberId, purchaseAccountId }))).deleted;
  assert.equal(await ask(member.id, ownKey), false);

  await succeed(member.post('/me/delete', { confirmation: 'DELETE' }));
  await server.runJobs();

  assert.equal(await ask(member.id, ownKey), true);
  assert.equal(await ask(member.id, otherKey), false);
  assert.equal(await ask('unknown', ownKey), false);
});
