import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { changeBalances } from '../../points/ledger.js';
import { serverForFile } from '../../testing/suite.js';
import { createGroupCommit } from './groupCommit.js';
import { batchInsert } from './queries.js';

const server = serverForFile();

const insertAttempts = batchInsert('attempts', {
  id: 'text',
  count: 'integer',
  expiresAt: 'bigint',
});
const insert = (tx, id) => insertAttempts(tx, [{ id, count: 1, expiresAt: 8e15 }]);
const storedIds = async () => (await server.rows('attempts')).map(({ id }) => id);

const endings = {
  commits: () => {},
  'reads on': (tx) => tx.db.selectFrom('attempts').select('id').execute(),
  'writes on': (tx) => insert(tx, 'later'),
};

for (const [ending, goOn] of Object.entries(endings)) {
  test(`a write that fails undoes all and announces nothing when the transaction ${ending}`, async () => {
    const announced = [];
    const failing = server.ctx.transaction(async (tx) => {
      await insert(tx, 'twice');
      await insert(tx, 'twice');
      tx.afterCommit(() => announced.push('stored'));
      await goOn(tx);
    });

    await assert.rejects(failing, /unique/i);
    assert.deepEqual([await storedIds(), announced], [[], []]);
  });
}

test('a failure in an abandoned transaction does not reach the next one', async () => {
  const abandoned = server.ctx.transaction(async (tx) => {
    await insert(tx, 'twice');
    await insert(tx, 'twice');
    throw new Error('Abandoned');
  });
  await assert.rejects(abandoned);

  await server.ctx.transaction((tx) => insert(tx, 'once'));
  assert.deepEqual(await storedIds(), ['once']);
});

test('a write through ctx inside a transaction throws, and one beside it goes through', async () => {
  const { ctx } = server;
  const mistakes = [() => insert(ctx, 'outside'), () => ctx.transaction(() => {})];
  for (const mistake of mistakes) {
    const failing = ctx.transaction(async (tx) => {
      await insert(tx, 'inside');
      await mistake();
    });
    await Promise.all([assert.rejects(failing, /through its `tx`/), insert(ctx, randomUUID())]);
  }
  const stored = await storedIds();
  assert.deepEqual([stored.includes('inside'), stored.includes('outside')], [false, false]);
});

test('a write through ctx inside a group commit throws too', async () => {
  const { ctx } = server;
  const submit = createGroupCommit(ctx, {
    apply: () => insert(ctx, 'grouped'),
    laneKeyOf: () => 'lane',
    exclusiveKeys: () => [],
  });
  await assert.rejects(submit({}), /through its `tx`/);
  assert.ok(!(await storedIds()).includes('grouped'));
});

test('a batch refuses a field that it was not told of', async () => {
  const row = { id: 'typo', count: 1, expiresAt: 8e15 };
  await assert.rejects(insertAttempts(server.ctx, [row, { ...row, cuont: 2 }]), /"cuont"/);
  assert.ok(!(await storedIds()).includes('typo'));
});

test('a ledger entry with an unknown field is refused too, and changes no balance', async () => {
  const member = await server.member();
  const change = { memberId: member.id, delta: 5, reason: 'admin', refId: 'test', cuase: 'store' };
  const changing = server.ctx.transaction((tx) => changeBalances(tx, [change]));
  await assert.rejects(changing, /"cuase"/);
  assert.equal(await member.balance(), 0);
});
