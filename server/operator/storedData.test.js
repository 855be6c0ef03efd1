import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { PASSWORD, assertRefused } from '../testing/index.js';
import { operate, serverFor, storageFor } from '../testing/operating.js';
import { manifestPath } from './backupFolder.js';
import { findFaults } from './check.js';

// Each is a release's data, from `npm run make:fixture`.
const FIXTURES = path.join(import.meta.dirname, '../testing/fixtures');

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
  const [{ id: roomId, partnerLastReadSeq }] = rooms.items;
  assert.equal(partnerLastReadSeq, 3);
  const history = await member.read(`/rooms/${roomId}/messages`);
  assert.deepEqual(pluck(history, 'text'), ['안녕하세요', 'Nice to meet you 😀', null, 'See you']);
  const { width } = await sharp(await member.read(history.items[2].photo.url)).metadata();
  assert.equal(width, history.items[2].photo.width);
  assert.equal((await (await member.connect()).say(roomId, 'Much later')).seq, 5);
}

for (const release of readdirSync(FIXTURES)) {
  test(`the stored data of release ${release} opens whole`, async (t) => {
    const folder = path.join(FIXTURES, release);
    const { madeAt, rowCounts } = JSON.parse(readFileSync(manifestPath(folder)));
    const env = await storageFor(t);
    await operate(['restore', folder], env);
    // At the moment of its making, nothing in it has expired.
    const server = await serverFor(t, { env, clock: { now: () => Date.parse(madeAt) } });
    const signIn = (name) => server.signIn({ email: `${name}@example.com`, password: PASSWORD });

    const { sessions, deviceTokens, ...keptByRestore } = rowCounts;
    for (const [table, count] of Object.entries(keptByRestore)) {
      assert.equal((await server.rows(table)).length, count, table);
    }

    const member = await signIn('member');
    const me = await member.read('/me');
    assert.deepEqual([me.nickname, me.photos.length, me.pointBalance], ['민지', 2, 70]);
    assert.deepEqual(pluck(await member.read('/points/history'), 'delta'), [-50, 100, 20]);
    assert.deepEqual(pluck(await member.read('/profiles'), 'nickname'), ['Moderator', 'Joon']);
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
