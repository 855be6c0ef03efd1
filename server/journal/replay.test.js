import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { findFaults } from '../operator/check.js';
import { setRole } from '../operator/memberTools.js';
import { DAY, MINUTE } from '../platform/limits.js';
import { recordRefundState } from '../points/refunds.js';
import { WHOLE_SHARE } from '../points/stores/storeApi.js';
import { PASSWORD, assertRefused, succeed } from '../testing/index.js';
import { serverFor } from '../testing/operating.js';
import { furnishAccount, remainsOf } from '../testing/remains.js';
import { addModerator, report } from '../testing/reports.js';
import { backUpFor, restoredServerFor } from '../testing/restoring.js';
import { FOLDER_ONLY } from '../testing/storage.js';
import { idsOf, readAll } from '../testing/suite.js';
import { findJournal, parseKey } from './journals.js';
import { replay } from './replay.js';

const leave = (member) => succeed(member.post('/me/delete', { confirmation: 'DELETE' }));

async function buy(member, receipt = `local:${randomUUID()}`) {
  const purchase = { store: 'local', sku: 'points_100', receipt };
  return { receipt, ...(await succeed(member.post('/points/verify', purchase))) };
}

function setRefund({ ctx }, transactionId, refundedShare, statedAt) {
  return recordRefundState(ctx, 'local', { transactionId, refundedShare, statedAt });
}

async function journalText({ ctx }) {
  const { store } = await findJournal(ctx);
  let text = '';
  for await (const key of store.keys()) if (parseKey(key).date) text += await store.read(key);
  return text;
}

test('an account that was deleted after the backup stays deleted, photos included', async (t) => {
  const server = await serverFor(t);
  const account = await furnishAccount(server, { nickname: '떠난사람' });
  const folder = await backUpFor(t, server.settings);
  await leave(account.member);
  const written = await journalText(server);

  const restored = await restoredServerFor(t, folder);

  assert.equal(restored.outcome.replayed, 1);
  assert.deepEqual(await remainsOf(restored, account), []);
  assert.deepEqual(await findFaults(restored.ctx), []);
  const { id, email, nickname, birthDate } = account.member;
  assert.ok(written.includes(id));
  assert.ok([email, nickname, birthDate].every((detail) => !written.includes(detail)));
});

test('blocks, suspensions, roles and their undoing hold after a restore', async (t) => {
  const server = await serverFor(t);
  const [victim, forgiven, blocked, banned, pardoned] = await server.members(5);
  const demoted = await addModerator(server);
  await succeed(victim.put(`/blocks/${forgiven.id}`));
  const mistake = await demoted.decide(await report(victim, 'profile', pardoned.id), 'suspend', 7);
  const folder = await backUpFor(t, server.settings);

  await succeed(victim.delete(`/blocks/${forgiven.id}`));
  await succeed(victim.put(`/blocks/${blocked.id}`));
  const newcomer = await addModerator(server);
  await newcomer.undo(mistake);
  const reportId = await report(victim, 'profile', banned.id);
  await leave(banned);
  await newcomer.decide(reportId, 'suspend', null);
  await setRole(server.ctx, demoted.email, 'member');
  const restored = await restoredServerFor(t, folder);

  const again = await restored.signIn(victim);
  assert.deepEqual(idsOf(await readAll(again, '/blocks')), [blocked.id]);
  const seen = idsOf(await readAll(again, '/profiles'));
  assert.deepEqual(seen.sort(), [forgiven.id, pardoned.id, demoted.id].sort());
  assert.equal((await (await restored.signIn(demoted)).read('/me')).role, 'member');
  const heldEmail = { email: banned.email, password: PASSWORD };
  await assertRefused(restored.client().post('/auth/sign-up', heldEmail), 409, 'email_taken');
  assert.deepEqual(await findFaults(restored.ctx), []);
});

test('a purchase is credited once, a refund is taken, and one with no member is listed', async (t) => {
  const server = await serverFor(t);
  const [buyer, refunded, partner] = await server.members(3);
  const early = await buy(refunded);
  const folder = await backUpFor(t, server.settings);

  const { receipt } = await buy(buyer);
  await buyer.openRoom(partner);
  await setRefund(server, early.receipt, WHOLE_SHARE, 1);
  const newcomer = await server.member();
  const orphan = await buy(newcomer);
  const restored = await restoredServerFor(t, folder);

  const again = await restored.signIn(buyer);
  assert.deepEqual(await buy(again, receipt), { receipt, credited: 0, balance: 100 });
  assert.equal(await (await restored.signIn(refunded)).balance(), 0);
  assert.deepEqual(
    restored.outcome.purchasesWithoutMember.map((each) => [each.memberId, each.transactionId]),
    [[newcomer.id, orphan.receipt]],
  );
  assert.deepEqual(await findFaults(restored.ctx), []);
});

test('only the restored rooms earn a refund when their recipient leaves', async (t) => {
  const server = await serverFor(t);
  const [early, late, recipient] = await server.members(3, { points: 50 });
  await early.openRoom(recipient);
  const folder = await backUpFor(t, server.settings);
  await late.openRoom(recipient);
  await leave(recipient);
  await server.runJobs();

  const restored = await restoredServerFor(t, folder);
  // The 30 days are counted up to the deletion, however late the restore comes.
  restored.clock.advance(40 * DAY);
  await restored.runJobs();

  for (const payer of [early, late]) {
    assert.equal(await (await restored.signIn(payer)).balance(), 50);
  }
  assert.deepEqual(await findFaults(restored.ctx), []);
});

const ACTIONS = {
  block: (_server, member, other) => member.put(`/blocks/${other.id}`),
  unblock: (_server, member, other) => member.delete(`/blocks/${other.id}`),
  suspend: (server, member) => server.suspend(member, Date.now() + 7 * DAY),
  lift: (server, member) => server.suspend(member, 0),
  promote: ({ ctx }, member) => setRole(ctx, member.email, 'moderator'),
  demote: ({ ctx }, member) => setRole(ctx, member.email, 'member'),
  buy: (_server, member) => buy(member, `local:${member.id}`),
  refund: (server, { id }, _other, turn) => setRefund(server, `local:${id}`, WHOLE_SHARE, turn),
  reverse: (server, { id }, _other, turn) => setRefund(server, `local:${id}`, 0, turn),
  // As when the next request reaches a server whose clock is behind.
  slip: (server) => server.clock.advance(-MINUTE),
};

async function stateOf(server) {
  const fieldsOf = {
    members: ['id', 'role', 'suspendedUntil', 'pointBalance'],
    blocks: ['blockerId', 'blockedId'],
    purchases: ['transactionId', 'memberId', 'points', 'refundedShare'],
  };
  const state = {};
  for (const [table, fields] of Object.entries(fieldsOf)) {
    const rows = await server.rows(table);
    state[table] = rows.map((row) => fields.map((field) => row[field]).join()).sort();
  }
  return state;
}

test('whatever happens, a replay ends where the site did, twice too', FOLDER_ONLY, async (t) => {
  const step = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(2), fc.nat(1));
  const steps = fc.array(step, { minLength: 30, maxLength: 30 });

  async function holds(before, after) {
    const server = await serverFor(t);
    const members = await server.members(3);
    let turn = 0;
    async function act(list) {
      for (const [name, who, whom] of list) {
        await ACTIONS[name](server, members[who], members[(who + 1 + whom) % 3], (turn += 1));
      }
    }
    await act(before);
    const folder = await backUpFor(t, server.settings);
    await act(after);

    const restored = await restoredServerFor(t, folder);
    assert.deepEqual(await stateOf(restored), await stateOf(server));
    const entries = (await journalText(server))
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    assert.equal((await replay(restored.ctx, entries)).replayed, 0);
    assert.deepEqual(await stateOf(restored), await stateOf(server));
  }

  await fc.assert(fc.asyncProperty(steps, steps, holds), {
    seed: 17,
    numRuns: 2,
    endOnFailure: true,
  });
});
