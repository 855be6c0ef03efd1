import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CompiledQuery } from 'kysely';
import { buildCommunity } from '../../testing/community.js';
import { markRead, startConversation } from '../../testing/conversation.js';
import { onPostgres } from '../../testing/index.js';
import { furnishAccount } from '../../testing/remains.js';
import { addModerator, report } from '../../testing/reports.js';
import { callEveryRoute } from '../../testing/sampleCalls.js';
import { serverForTest } from '../../testing/suite.js';
import { REPORT_RETENTION_MS } from '../limits.js';
import { SqliteSession } from './sqlite/driver.js';

// Parameters, and tables that hold a handful of rows by design.
const HARMLESS_SCAN = /^SCAN (jsonb?_each|CONSTANT|\(subquery|batch|installation|purges|products)/;
// A first page walks its index from the top, and stops when it is full.
const FIRST_PAGE = /^SCAN \w+ USING (COVERING )?INDEX (queueOrder\w*|decisionsByTime)$/;

const NARROWED_LISTS = [
  ...['region=KR-11', 'gender=male', 'region=KR-11&gender=male'].map((each) => `/profiles?${each}`),
  ...['search=m', 'show=new', 'show=talking', 'show=unread'].map((each) => `/rooms?${each}`),
  ...['group=member', 'reason=spam'].map((each) => `/moderation/reports?${each}`),
];

async function useEveryFeature(server) {
  const { a, b, roomId } = await startConversation(server, { role: 'moderator' });
  await markRead(b.socket, roomId, (await a.socket.say(roomId, 'Hi')).id);
  const moderator = await addModerator(server);
  await moderator.undo(await moderator.decide(await report(a, 'profile', b.id), 'suspend', 7));
  const community = await buildCommunity(server);
  await callEveryRoute(server, community);
  for (const list of [...NARROWED_LISTS, `/posts?author=${community.partner.id}`]) {
    await community.moderator.read(list);
  }
  await a.put(`/blocks/${b.id}`);
  await a.delete(`/blocks/${b.id}`);
  const { member } = await furnishAccount(server);
  for (const leaving of [member, a, b, community.partner])
    await leaving.post('/me/delete', { confirmation: 'DELETE' });
  await server.runJobs();
  server.clock.advance(REPORT_RETENTION_MS);
  await server.runJobs();
}

// Reads run on the serving thread and writes take turns, so a scan would stall every socket.
test('no query on SQLite scans a table', { skip: onPostgres }, async (t) => {
  const server = await serverForTest(t);
  const execute = t.mock.method(SqliteSession.prototype, 'executeQuery');
  await useEveryFeature(server);
  const texts = new Set(execute.mock.calls.map(({ arguments: [query] }) => query.sql));
  execute.mock.restore();
  const queries = [...texts].filter((text) =>
    /^(select|insert.*select|update|delete)(?!.*(kysely_|sqlite_))/s.test(text),
  );

  assert.ok(queries.length > 120);
  const found = [];
  for (const text of queries) {
    const nulls = Array.from(text.matchAll(/\?/g), () => null);
    const explain = CompiledQuery.raw(`explain query plan ${text}`, nulls);
    const { rows: steps } = await server.ctx.db.executeQuery(explain);
    const scans = steps
      .map(({ detail }) => detail)
      .filter((detail) => /^SCAN|AUTOMATIC/.test(detail))
      .filter((detail) => !HARMLESS_SCAN.test(detail) && !FIRST_PAGE.test(detail));
    found.push(...scans.map((scan) => `${scan} in: ${text}`));
  }
  assert.deepEqual(found, []);
});
