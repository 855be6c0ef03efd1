import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { test } from 'node:test';
import { FOREVER } from '../members/suspension.js';
import { readConfig } from '../platform/config.js';
import { migrate } from '../platform/database/migrator.js';
import { connectDatabase } from '../platform/database/open.js';
import { createLog } from '../platform/log.js';
import { serverFor, storageFor } from '../testing/operating.js';
import { addModerator } from '../testing/reports.js';

const SECRET = Buffer.from('the secret of an earlier release');
const emailKeyOf = (email) =>
  createHmac('sha256', SECRET).update(`email\n${email}`).digest('base64url');

const reportRow = (id, subjectId, targetId, reason, createdAt) => ({
  id,
  reporterId: 'reporter',
  reporterAgeBand: '19-24',
  subjectId,
  subjectAgeBand: '19-24',
  targetType: subjectId === targetId ? 'profile' : 'post',
  targetId,
  reason,
  urgent: 0,
  createdAt,
});

/** Rows as release 1.1.0 stored them. */
async function insertOldRows(db) {
  const banned = 'na.me@gmail.com';
  const rows = [
    ['installation', { id: 1, mode: 'demo', secret: SECRET.toString('base64url') }],
    ['members', { id: 'reporter', createdAt: 0 }],
    ['members', { id: 'bully', createdAt: 0, hiddenBy: 'reports' }],
    ['members', { id: 'gone', createdAt: 0, deletedAt: 1, suspendedUntil: FOREVER }],
    ['heldEmails', { id: emailKeyOf('go.ne@gmail.com'), memberId: 'gone', expiresAt: FOREVER }],
    [
      'members',
      {
        id: 'banned',
        createdAt: 0,
        email: banned,
        emailKey: emailKeyOf(banned),
        suspendedUntil: FOREVER,
      },
    ],
    ['reports', reportRow('advert', 'banned', 'post1', 'spam', 1000)],
    ['reports', reportRow('profile', 'bully', 'bully', 'spam', 2000)],
    ['reports', reportRow('threat', 'bully', 'post2', 'harassment', 3000)],
  ];
  for (const [table, row] of rows) await db.insertInto(table).values(row).execute();
}

test('an upgrade orders the stored queue, and holds the mailboxes of those suspended', async (t) => {
  const env = await storageFor(t);
  const config = readConfig('demo', env);
  const { db, dialect } = await connectDatabase(config, createLog(config));
  const afterEach = (name, trx) => name === '004-reports' && insertOldRows(trx);
  await migrate(db, dialect, afterEach).finally(() => db.destroy());
  const server = await serverFor(t, { env });
  const moderator = await addModerator(server);
  const listed = async (query) => (await moderator.queue(query)).map(({ id }) => id);

  assert.deepEqual(await listed(), ['threat', 'advert', 'profile']);
  assert.deepEqual(await listed('group=member'), ['threat', 'advert']);
  assert.deepEqual(await listed('reason=spam'), ['advert', 'profile']);
  const { hiddenBy, newReporterCount, lastReportId } = await moderator.entryFor('bully');
  assert.deepEqual([hiddenBy, newReporterCount, lastReportId], ['reports', 1, 'profile']);
  const spellings = [
    'go.ne@gmail.com',
    'go.ne+1@gmail.com',
    'gone@gmail.com',
    'g.one@googlemail.com',
  ];
  for (const email of ['name+1@googlemail.com', ...spellings]) {
    await assert.rejects(server.signUp(email), /email_taken/);
  }
});
