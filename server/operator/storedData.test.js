import assert from 'node:assert/strict';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { closeApp, openApp } from '../app.js';
import { readConfig } from '../platform/config.js';
import { buildFixtureData, changeAfterBackup } from '../testing/fixtureData.js';
import { PASSWORD, assertRefused } from '../testing/index.js';
import { afterTest, operate, serverFor, storageFor } from '../testing/operating.js';
import { backUpFor, restoreInto, restoredServerFor } from '../testing/restoring.js';
import { manifestPath } from './backupFolder.js';
import { findFaults } from './check.js';
import { EMPTIED_BY_RESTORE } from './loadBackup.js';
import { listTables } from './tables.js';

// Each is a release's data, from `npm run make:fixture`.
const FIXTURES = path.join(import.meta.dirname, '../testing/fixtures');

// Device tokens go with their sessions.
const ENDED_BY_RESTORE = [...EMPTIED_BY_RESTORE, 'deviceTokens'];
// These hold rows only while work is under way, or only in the demo.
const OFTEN_EMPTY = [
  'attempts',
  'demoSteps',
  'fileRemovals',
  'journalQueue',
  'purges',
  'runningBackups',
];

const pluck = (page, field) => page.items.map((item) => item[field]);

async function assertChatOpens(member) {
  const rooms = await member.read('/rooms');
  assert.deepEqual(
    rooms.items.map((room) => [room.partner.nickname, room.favorite, room.unreadCount]),
    [
      ['Joon', true, 3],
      [null, false, 1],
    ],
  );
  assert.deepEqual(
    rooms.items.map((room) => [room.waitingFor, room.answeredSeq, room.originPost?.text]),
    [
      [null, 2, '오늘의 바다'],
      ['me', null, undefined],
    ],
  );
  const [{ id: roomId, partnerLastReadSeq }] = rooms.items;
  assert.equal(partnerLastReadSeq, 3);
  const history = await member.read(`/rooms/${roomId}/messages`);
  assert.deepEqual(pluck(history, 'text'), ['안녕하세요', 'Nice to meet you 😀', null, 'See you']);
  const { width } = await sharp(await member.read(history.items[2].photo.url)).metadata();
  assert.equal(width, history.items[2].photo.width);
  assert.equal((await (await member.connect()).say(roomId, 'Much later')).seq, 5);
}

async function assertJournalWasReplayed(server) {
  const signIn = (name) => server.signIn({ email: `${name}@example.com`, password: PASSWORD });
  const member = await signIn('member');
  assert.equal(await member.balance(), 170);
  assert.deepEqual((await member.read('/blocks')).items, []);
  assert.deepEqual(pluck(await member.read('/profiles'), 'nickname'), ['Moderator', 'Blocked']);
  assert.equal((await (await signIn('moderator')).read('/me')).role, 'member');
  await assert.rejects(signIn('payer'), /wrong_credentials/);
  assert.deepEqual(await findFaults(server.ctx), []);
}

async function rowsOf({ db }, table) {
  const rows = await db.selectFrom(table).selectAll().execute();
  return rows.map((row) => JSON.stringify(row)).sort();
}

test('a backup brings back every row of every table, and its journal the rest', async (t) => {
  const server = await serverFor(t);
  const community = await buildFixtureData(server);
  const folder = await backUpFor(t, server.settings);
  const env = await storageFor(t);
  await restoreInto(env, folder);

  const copy = await openApp(readConfig(null, env));
  afterTest(t, () => closeApp(copy));
  for (const table of (await listTables(copy)).filter((name) => name !== 'installation')) {
    const rows = await rowsOf(server.ctx, table);
    assert.ok(rows.length > 0 || OFTEN_EMPTY.includes(table), `The fixture has no ${table}.`);
    assert.deepEqual(
      await rowsOf(copy, table),
      ENDED_BY_RESTORE.includes(table) ? [] : rows,
      table,
    );
  }

  await changeAfterBackup(server, community);
  await assertJournalWasReplayed(await restoredServerFor(t, folder));
});

for (const release of readdirSync(FIXTURES)) {
  const folder = path.join(FIXTURES, release);
  const journal = path.join(folder, 'journal');
  const { madeAt, rowCounts } = JSON.parse(readFileSync(manifestPath(folder)));

  async function serverOnFixture(t, ...options) {
    const env = await storageFor(t);
    await operate(['restore', folder, ...options], env);
    // At the moment of its making, nothing in it has expired.
    return serverFor(t, { env, clock: { now: () => Date.parse(madeAt) } });
  }

  if (existsSync(journal)) {
    test(`the journal of release ${release} is replayed`, async (t) => {
      await assertJournalWasReplayed(await serverOnFixture(t, '--journal', journal));
    });
  }

  test(`the stored data of release ${release} opens whole`, async (t) => {
    const server = await serverOnFixture(t, ...(existsSync(journal) ? ['--without-journal'] : []));
    const signIn = (name) => server.signIn({ email: `${name}@example.com`, password: PASSWORD });

    for (const [table, count] of Object.entries(rowCounts)) {
      const expected = ENDED_BY_RESTORE.includes(table) ? 0 : count;
      assert.equal((await server.rows(table)).length, expected, table);
    }

    const member = await signIn('member');
    const me = await member.read('/me');
    assert.deepEqual([me.nickname, me.photos.length, me.pointBalance], ['민지', 2, 70]);
    assert.deepEqual(pluck(await member.read('/points/history'), 'delta'), [-50, 100, 20]);
    assert.deepEqual(pluck(await member.read('/profiles'), 'nickname'), ['Moderator', 'Joon']);
    assert.deepEqual(pluck(await member.read('/profiles'), 'activity'), ['today', 'today']);
    assert.deepEqual(pluck(await member.read('/blocks'), 'nickname'), ['Blocked']);
    assert.deepEqual(pluck(await member.read('/posts'), 'text'), ['오늘의 바다']);
    await assertChatOpens(member);

    const moderator = await signIn('moderator');
    const [report] = (await moderator.read('/moderation/reports')).items;
    assert.deepEqual([report.note, report.preview.messages.length], ['An advert', 4]);
    assert.deepEqual(pluck(await moderator.read('/moderation/decisions'), 'action'), ['dismiss']);

    const heldEmail = { email: 'leaver@example.com', password: PASSWORD };
    await assertRefused(server.client().post('/auth/sign-up', heldEmail), 409, 'email_taken');
    assert.deepEqual(await findFaults(server.ctx), []);
  });
}
