import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { closeApp, openApp } from '../app.js';
import { readConfig } from '../platform/config.js';
import { DAY } from '../platform/limits.js';
import { assertRefused, onPostgres, succeed } from '../testing/index.js';
import { startServerWithStores } from '../testing/mockStores.js';
import { appleHistoryJob } from './appleRefunds.js';
import { voidedJob } from './googleJobs.js';

let world, server, apple, google;

before(async () => {
  world = await startServerWithStores();
  ({ server, apple, google } = world);
});
after(() => world.stop());

const announce = (...what) => succeed(world.notify(...what));
const poll = () => server.ctx.jobs.run(voidedJob);
const deltasOf = async (member) => (await member.entries()).map(([, delta]) => delta);

async function memberWithPurchase(store, fields) {
  const member = await world.buyer();
  const claim = store.buy(member.accountId, fields);
  await member.redeem(claim);
  return { member, claim };
}

test('a refund is taken once, however often Apple announces it', async () => {
  const { member, claim } = await memberWithPurchase(apple);
  await server.grant(member, 500);
  apple.refund(claim);
  await Promise.all(Array.from({ length: 10 }, () => announce('REFUND', claim)));
  assert.deepEqual(await member.entries(), [
    ['purchase', 100],
    ['admin', 500],
    ['refund', -100],
  ]);
});

test('a refund is floored at 0, and its reversal returns only what was taken', async () => {
  const { member, claim } = await memberWithPurchase(apple);
  await member.openRoom(await server.member());
  apple.refund(claim);
  await announce('REFUND', claim);
  await server.grant(member, 30);
  await announce('REFUND', claim);
  apple.reverseRefund(claim);
  await announce('REFUND_REVERSED', claim);
  await announce('REFUND_REVERSED', claim);
  assert.deepEqual(await deltasOf(member), [100, -50, -50, 30, 50]);
  const causes = (await member.read('/points/history')).items.map((entry) => entry.cause);
  assert.deepEqual(causes, ['store_reversed', null, 'store', null, null]);
  const logged = server.logLines.map(JSON.parse).filter((line) => line.memberId === member.id);
  assert.deepEqual(
    logged.map(({ msg, points }) => [msg, points]),
    [['a store refund found too few points to take back', 50]],
  );
});

test('a partial refund takes its share, and a later whole one the rest', async () => {
  const { member, claim } = await memberWithPurchase(apple);
  for (const percent of [40, 100]) {
    apple.refund(claim, percent);
    await announce('REFUND', claim);
  }
  assert.deepEqual(await deltasOf(member), [100, -40, -60]);
});

test('a refund that comes before the receipt leaves nothing, and can be reversed', async () => {
  const member = await world.buyer();
  const claim = apple.buy(member.accountId);
  apple.refund(claim);
  await announce('REFUND', claim);
  assert.deepEqual(await member.redeem(claim), { credited: 0, balance: 0 });
  apple.reverseRefund(claim);
  await announce('REFUND_REVERSED', claim);
  assert.equal(await member.balance(), 100);
});

test("a refund that overtakes Apple's answer about the receipt is not lost", async () => {
  const member = await world.buyer();
  const claim = apple.buy(member.accountId);
  apple.beforeAnswering = () => {
    apple.beforeAnswering = null;
    apple.refund(claim);
    return announce('REFUND', claim);
  };
  assert.deepEqual(await member.redeem(claim), { credited: 0, balance: 0 });
});

test('a notification is believed only as far as Apple confirms it', async () => {
  const { member, claim } = await memberWithPurchase(apple);
  await announce('REFUND', claim, { revocationDate: 1 });
  await announce('REFUND', claim, { transactionId: '404' });
  await announce('TEST', claim);
  const garbled = server.client().post('/points/apple-notifications', { signedPayload: 'x.y.z' });
  await assertRefused(garbled, 400, 'invalid');
  assert.equal(await member.balance(), 100);
});

test('Apple is told to retry a notification that could not be confirmed', async () => {
  const { member, claim } = await memberWithPurchase(apple);
  apple.refund(claim);
  apple.failure = { status: 500, body: { errorCode: 5000001 } };
  await assertRefused(world.notify('REFUND', claim), 503, 'unavailable');
  apple.failure = null;
  await announce('REFUND', claim);
  assert.equal(await member.balance(), 0);
});

test("refunds whose notifications never came are found in Apple's history, once", async (t) => {
  const member = await world.buyer({ points: 7 });
  const claims = Array.from({ length: 21 }, () => apple.buy(member.accountId));
  for (const claim of claims) {
    await member.redeem(claim);
    apple.refund(claim);
    await apple.notification('REFUND', claim);
  }
  async function readHistoryAfter(days) {
    server.clock.advance(days * DAY);
    await server.ctx.jobs.run(appleHistoryJob);
  }
  apple.failure = { status: 500, body: { errorCode: 5000001 } };
  await readHistoryAfter(4);
  apple.failure = null;
  await readHistoryAfter(0.1);
  assert.equal(await member.balance(), 7);

  apple.reverseRefund(claims[0]);
  await apple.notification('REFUND_REVERSED', claims[0]);
  await server.restart();
  apple.beforeAnswering = t.mock.fn();
  t.after(() => (apple.beforeAnswering = null));
  await readHistoryAfter(0.1);
  assert.equal(await member.balance(), 107);
  assert.ok(apple.beforeAnswering.mock.callCount() < 5, 'known refunds are not asked about again');
});

test('a reversal gives nothing to a deleted account', async () => {
  const { member, claim } = await memberWithPurchase(apple);
  apple.refund(claim);
  await announce('REFUND', claim);
  await succeed(member.post('/me/delete', { confirmation: 'DELETE' }));
  apple.reverseRefund(claim);
  await announce('REFUND_REVERSED', claim);
  const row = (await server.rows('members')).find(({ id }) => id === member.id);
  assert.equal(row.pointBalance, 0);
});

test("Google's voided purchases are read to the last page, and each is taken once", async () => {
  const member = await world.buyer({ points: 1000 });
  const claims = Array.from({ length: 3 }, () => google.buy(member.accountId));
  for (const claim of claims) await member.redeem(claim);
  claims.forEach((claim) => google.refund(claim));
  google.pageSize = 2;
  await poll();
  assert.equal(await member.balance(), 1000);
  google.pageSize = 1000;
  await poll();
  assert.equal(await member.balance(), 1000);
});

test("Google's partial refunds add up, and an early one is taken at the credit", async () => {
  const member = await world.buyer();
  const claim = google.buy(member.accountId, { quantity: 3 });
  google.refund(claim, 1);
  await poll();
  assert.equal((await member.redeem(claim)).credited, 200);
  for (const quantity of [1, undefined]) {
    google.refund(claim, quantity);
    await poll();
    await poll();
  }
  assert.deepEqual(await deltasOf(member), [300, -100, -100, -100]);
});

test('a purchase that Google voided before its receipt came credits nothing', async () => {
  const member = await world.buyer();
  const claim = google.buy(member.accountId);
  google.refund(claim);
  await poll();
  assert.deepEqual(await member.redeem(claim), { credited: 0, balance: 0 });
});

test('a refund recorded during days of failed polls is still found', async () => {
  const { member, claim } = await memberWithPurchase(google);
  google.refund(claim);
  google.failures.GET = { status: 503, reason: 'backendError' };
  server.clock.advance(5 * DAY);
  await poll();
  google.failures = {};
  await poll();
  assert.equal(await member.balance(), 0);
});

test('two servers that poll at once take a refund once', { skip: !onPostgres }, async (t) => {
  const config = readConfig('production', { ...server.settings, LOG_LEVEL: 'silent' });
  const second = await openApp(config, { clock: server.clock });
  t.after(() => closeApp(second));
  const { member, claim } = await memberWithPurchase(google);
  await server.grant(member, 500);
  google.refund(claim);
  await Promise.all([poll(), second.jobs.run(voidedJob)]);
  assert.deepEqual(await deltasOf(member), [100, 500, -100]);
});

test('under purchases, refunds and first messages at once, a balance is its ledger and never negative', async () => {
  const recipients = await server.members(4);
  const action = fc.record({
    kind: fc.constantFrom('verify', 'verify', 'write', 'refund', 'reverse', 'void'),
    target: fc.nat(3),
    percent: fc.constantFrom(33, 50, 100),
  });
  const rounds = fc.array(fc.array(action, { minLength: 2, maxLength: 6 }), {
    minLength: 2,
    maxLength: 5,
  });

  async function holdsAfter(batches) {
    const member = await world.buyer();
    const claims = [apple, apple, apple, google].map((store) => store.buy(member.accountId));
    const actions = {
      verify: ({ target }) => member.redeem(claims[target]),
      async write({ target }) {
        const { status } = await member.sendFirst(recipients[target]);
        assert.ok([200, 201, 402].includes(status));
      },
      refund({ target, percent }) {
        apple.refund(claims[target % 3], percent);
        return announce('REFUND', claims[target % 3]);
      },
      reverse({ target }) {
        apple.reverseRefund(claims[target % 3]);
        return announce('REFUND_REVERSED', claims[target % 3]);
      },
      void() {
        google.refund(claims[3]);
        return poll();
      },
    };
    for (const batch of batches) await Promise.all(batch.map((step) => actions[step.kind](step)));

    const entries = (await server.rows('ledger')).filter((row) => row.memberId === member.id);
    let balance = 0;
    for (const { delta } of entries.sort((a, b) => a.position - b.position)) {
      balance += delta;
      assert.ok(balance >= 0);
    }
    assert.equal(await member.balance(), balance);

    for (const row of (await server.rows('purchases')).filter((p) => p.memberId === member.id)) {
      const own = entries.filter((entry) => entry.refId === row.id);
      const kept = own.reduce((sum, entry) => sum + entry.delta, 0);
      assert.equal(kept, 100 - row.pointsTakenBack);
      assert.ok(row.pointsTakenBack >= 0 && row.pointsTakenBack <= row.refundedShare / 1000);
    }
  }

  await fc.assert(fc.asyncProperty(rounds, holdsAfter), { seed: 50, numRuns: 25 });
});
