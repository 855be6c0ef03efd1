import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForTest } from '../../testing/suite.js';
import { deleteRows, findRow, updateRow } from './rows.js';

test('a key that lacks its value matches no row', async (t) => {
  const server = await serverForTest(t);
  const { ctx } = server;
  const member = await server.member();
  const before = await findRow(ctx, 'members', { id: member.id });

  // `deletedAt` is null in the row, so Kysely's own filter would match it by either key.
  for (const key of [{ id: undefined }, { deletedAt: null }]) {
    assert.ok(!(await findRow(ctx, 'members', key).catch(() => null)));
    await assert.rejects(updateRow(ctx, 'members', key, { nickname: 'Everybody' }));
    assert.equal(await deleteRows(ctx, 'members', key).catch(() => 0), 0);
  }
  assert.deepEqual(await findRow(ctx, 'members', { id: member.id }), before);
});
