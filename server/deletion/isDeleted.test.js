import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MEMBER_RATES } from '../platform/limits.js';
import { assertRefused, succeed } from '../testing/index.js';
import { serverForTest } from '../testing/suite.js';

test("only a member's own phone can learn that the account was deleted", async (t) => {
  const server = await serverForTest(t);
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

test('one address can ask only so often', async (t) => {
  const server = await serverForTest(t, { env: { RATE_LIMITS: 'on' } });
  const now = server.clock.now();
  t.mock.method(server.clock, 'now', () => now);
  const ask = () =>
    server.client().post('/auth/deleted', { memberId: 'a', purchaseAccountId: 'b' });

  for (let asked = 0; asked < MEMBER_RATES.deletionCheck.burst; asked += 1) await succeed(ask());
  assertRefused(await ask(), 429, 'rate_limited');
});
