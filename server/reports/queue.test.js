import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { REPORT_REASONS } from '../../contract/choices.js';
import { MAX_COUNTED_CASES, NEW_ACCOUNT_MS } from '../platform/limits.js';
import { assertRefused, onPostgres } from '../testing/index.js';
import { addModerator, report } from '../testing/reports.js';
import { serverForTest } from '../testing/suite.js';

const TEENAGER = { birthDate: `${new Date().getFullYear() - 16}-01-01` };

/** Six cases about three members, filed with the least pressing first. */
async function fillQueue(server) {
  const [spammer, bully, adult] = await server.members(3);
  const [teenager, classmate] = await server.members(2, TEENAGER);
  const cases = {
    spam: [adult, spammer, 'spam'],
    moreSpam: [adult, spammer, 'spam'],
    bullySpam: [adult, bully, 'spam'],
    teenSpam: [classmate, teenager, 'spam'],
    threat: [adult, bully, 'harassment'],
    sexual: [adult, spammer, 'sexual_content'],
  };
  const postIds = {};
  for (const [text, [reporter, author, reason]] of Object.entries(cases)) {
    postIds[text] = (await author.publish({ text: `${text.length}` })).id;
    server.clock.advance(10);
    await report(reporter, 'post', postIds[text], { reason });
  }
  const moderator = await addModerator(server);
  const nameOf = ({ targetId }) => Object.keys(postIds).find((name) => postIds[name] === targetId);
  const listed = async (query) => (await moderator.queue(query)).map(nameOf).join(' ');
  return { moderator, listed, postIds, spammer, bully, adult };
}

test('the queue puts harm first, and can be filtered or grouped by member', async (t) => {
  const server = await serverForTest(t);
  const { moderator, listed, postIds, spammer, adult } = await fillQueue(server);

  assert.equal(await listed(), 'sexual threat teenSpam spam moreSpam bullySpam');
  assert.equal(await listed('group=member'), 'sexual threat teenSpam');
  assert.equal(await listed(`member=${spammer.id}`), 'sexual spam moreSpam');
  await report(adult, 'post', postIds.threat, { reason: 'other' });
  assert.equal(await listed('reason=other'), 'threat');
  assert.equal(await listed('reason=spam'), 'teenSpam spam moreSpam bullySpam');
  await assertRefused(moderator.get('/moderation/reports?reason=rude'), 400, 'invalid');

  await moderator.decide((await moderator.entryFor(postIds.sexual)).id, 'suspend', 7);
  assert.equal(await listed('group=member'), 'threat teenSpam spam');
  const { subjectState, createdAt } = await moderator.entryFor(postIds.spam);
  assert.deepEqual(subjectState, {
    deleted: false,
    suspended: true,
    suspendedUntil: (await spammer.read('/me')).suspendedUntil,
    openCases: 2,
    decisions: { dismiss: 0, hide: 0, suspend: 1 },
  });
  const summary = await moderator.read('/moderation/summary');
  assert.deepEqual(summary, { openCases: 5, hasMore: false, oldestAt: createdAt });
});

test('a case says how many of its reporters are new accounts, and that it is hidden', async (t) => {
  const server = await serverForTest(t);
  const [subject, old] = await server.members(2);
  server.clock.advance(NEW_ACCOUNT_MS);
  const moderator = await addModerator(server);
  for (const each of [old, ...(await server.members(2))]) await report(each, 'profile', subject.id);

  const { reportCount, newReporterCount, hiddenBy } = await moderator.entryFor(subject.id);
  assert.deepEqual([reportCount, newReporterCount, hiddenBy], [3, 2, 'reports']);
});

test('a long queue is counted up to a limit, and a filter reads only its own cases', async (t) => {
  const server = await serverForTest(t);
  const { moderator, listed } = await fillQueue(server);
  const { db } = server.ctx;
  const spam = (await server.rows('reportQueue')).find(({ reasons }) => reasons === 'spam');
  const copies = Array.from({ length: MAX_COUNTED_CASES }, (_, n) => ({
    ...spam,
    targetId: `t${n}`,
  }));
  await db.insertInto('reportQueue').values(copies).execute();

  const { openCases, hasMore } = await moderator.read('/moderation/summary');
  assert.deepEqual([openCases, hasMore], [MAX_COUNTED_CASES, true]);
  assert.equal(await listed('reason=harassment'), 'threat');
  if (onPostgres) return;
  for (const reason of REPORT_REASONS) {
    const { rows } = await sql`explain query plan select * from "reportQueue"
      where reasons like ${sql.lit(`%${reason}%`)}
      order by priority desc, seniority desc, "reportId" desc limit 31`.execute(db);
    assert.match(rows[0].detail, new RegExp(`INDEX queueOrder_${reason}$`));
  }
});
