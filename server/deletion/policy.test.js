import assert from 'node:assert/strict';
import { test } from 'node:test';
import { REPORT_RETENTION_MS } from '../platform/limits.js';
import { buildCommunity } from '../testing/community.js';
import { succeed } from '../testing/index.js';
import { serverForTest } from '../testing/suite.js';

const policyOf = ({ ctx }) => Object.assign({}, ...ctx.features.map((each) => each.deletionPolicy));

/** Each `table.column` in which a row holds one of these ids. */
async function columnsHolding(server, ids) {
  const found = new Set();
  for (const table of Object.keys(policyOf(server))) {
    for (const [column, value] of (await server.rows(table)).flatMap(Object.entries)) {
      if (ids.some((id) => String(value).includes(id))) found.add(`${table}.${column}`);
    }
  }
  return [...found].sort();
}

test('the deletion policy names every table, and only columns that exist', async (t) => {
  const server = await serverForTest(t);
  const policy = { installation: {}, ...policyOf(server) };
  const tables = await server.ctx.db.introspection.getTables();

  assert.deepEqual(Object.keys(policy).sort(), tables.map(({ name }) => name).sort());
  for (const { name, columns } of tables) {
    const isMissing = (column) => !columns.some((each) => each.name === column);
    assert.deepEqual(Object.keys(policy[name]).filter(isMissing), [], name);
  }
});

for (const leaving of [['member', 'moderator'], ['partner'], ['blocked']]) {
  test(`deleting ${leaving.join(' and ')} does to each row what the policy says`, async (t) => {
    const server = await serverForTest(t);
    const community = await buildCommunity(server);
    const members = leaving.map((name) => community[name]);
    const ids = members.map(({ id }) => id);
    const before = await columnsHolding(server, ids);
    const ruleFor = (place) => place.split('.').reduce((part, key) => part[key], policyOf(server));
    async function assertOnlyRemain(...rules) {
      await server.runJobs();
      const now = await columnsHolding(server, ids);
      const expected = [...new Set([...before, ...now])].filter((place) =>
        rules.includes(ruleFor(place)),
      );
      assert.deepEqual(now, expected.sort());
    }
    await assertOnlyRemain('removed', 'expires', 'kept');

    for (const member of members) {
      await succeed(member.post('/me/delete', { confirmation: 'DELETE' }));
    }
    await assertOnlyRemain('expires', 'kept');

    server.clock.advance(REPORT_RETENTION_MS);
    await assertOnlyRemain('kept');
  });
}
