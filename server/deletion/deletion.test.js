import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { DAY } from '../platform/limits.js';
import { startConversation, textsOf } from '../testing/conversation.js';
import { assertRefused, makeJpeg, succeed } from '../testing/index.js';
import { furnishAccount, remainsOf } from '../testing/remains.js';
import { readAll, serverForFile, serverForTest } from '../testing/suite.js';

const server = serverForFile();

const remove = (member) => succeed(member.post('/me/delete', { confirmation: 'DELETE' }));
const tableNames = async ({ ctx }) =>
  (await ctx.db.introspection.getTables()).map(({ name }) => name);

/** Every row, every byte under DATA_DIR, and the log. */
async function everythingKept(target) {
  const rows = await Promise.all((await tableNames(target)).map(target.rows));
  const folder = target.settings.DATA_DIR;
  const entries = await fs.readdir(folder, { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile());
  return Buffer.concat([
    Buffer.from(JSON.stringify(rows) + target.logLines.join('')),
    ...(await Promise.all(files.map((file) => fs.readFile(path.join(file.parentPath, file.name))))),
  ]);
}

test('deleting takes the word', async () => {
  const member = await server.member();
  await assertRefused(member.post('/me/delete', { confirmation: 'yes' }), 400, 'invalid');
  await succeed(member.post('/me/delete', { confirmation: ' 탈퇴' }));
});

test('every device is signed out, and the partner keeps the text in a closed room', async () => {
  const { a, b, roomId } = await startConversation(server, { points: 120 });
  const tablet = await server.signIn(a);
  const tabletSocket = await tablet.connect();
  await a.socket.say(roomId, { kind: 'photo', photoId: (await a.upload('chat')).id });
  const { revision } = await b.room();

  await remove(a);

  assert.deepEqual([await a.socket.closed, await tabletSocket.closed], [4401, 4401]);
  await assertRefused(tablet.get('/me'), 401, 'unauthorized');
  await assert.rejects(server.signIn(a), /wrong_credentials/);
  assert.equal((await b.socket.next('room.changed')).roomId, roomId);
  const room = await b.room();
  assert.deepEqual(room.partner, { id: a.id, nickname: null, photo: null, deleted: true });
  assert.ok(room.revision > revision);
  const [text, photo] = await b.history();
  assert.deepEqual([text.text, photo.kind, photo.photo], ['Hello', 'photo', null]);
  assert.equal((await b.socket.say(roomId, 'Wait')).error.code, 'partner_deleted');
  await assertRefused(b.sendFirst(a), 404, 'not_found');
  const ledger = (await server.rows('ledger')).filter(({ memberId }) => memberId === a.id);
  assert.deepEqual(ledger.map(({ delta }) => delta).sort(), [-50, -70, 120]);
});

test('no photo, thumbnail or unexpired link outlives the account', async () => {
  const account = await furnishAccount(server);
  for (const link of account.links) await succeed(server.client().get(link));

  await remove(account.member);
  for (const link of account.links)
    await assertRefused(server.client().get(link), 404, 'not_found');

  await server.runJobs();
  assert.deepEqual(await remainsOf(server, account), []);
});

test('no row, file or log line holds the email, nickname or status line', async (t) => {
  const own = await serverForTest(t, { env: { RATE_LIMITS: 'on', LOG_LEVEL: 'debug' } });
  const words = {
    email: 'zebra.finch@example.com',
    nickname: '얼룩말Finch',
    statusMessage: '오늘도 한강 산책',
  };
  const { member } = await furnishAccount(own, words);
  await assert.rejects(own.signIn({ ...member, password: 'a wrong guess' }));
  assert.ok((await everythingKept(own)).includes(words.nickname));

  await remove(member);
  await own.runJobs();

  const kept = await everythingKept(own);
  for (const word of [...Object.values(words), words.nickname.toLowerCase(), member.birthDate]) {
    assert.ok(!kept.includes(word), word);
  }
});

test('a blocked room stays so, and goes when both members are gone', async () => {
  const { a, b, roomId } = await startConversation(server);
  await succeed(a.put(`/blocks/${b.id}`));
  await succeed(b.put(`/blocks/${a.id}`, { keepRoom: true }));

  await remove(a);
  await server.runJobs();
  assert.equal((await readAll(b, '/blocks'))[0].deleted, true);
  await succeed(b.delete(`/blocks/${a.id}`));
  assert.deepEqual([(await b.room()).blocked, textsOf(await b.history())], ['by_partner', []]);

  await remove(b);
  await server.runJobs();
  for (const table of ['rooms', 'roomMembers', 'messages']) {
    assert.ok(!JSON.stringify(await server.rows(table)).includes(roomId), table);
  }
});

test('the email can sign up again as a stranger, except during a suspension', async (t) => {
  const own = await serverForTest(t);
  const [free, suspended] = await own.members(2, { points: 10 });
  await own.suspend(suspended, own.clock.now() + 7 * DAY);
  await Promise.all([remove(free), remove(suspended)]);

  const me = await (await own.signUp(free.email)).read('/me');
  assert.deepEqual([me.id === free.id, me.stage, me.pointBalance], [false, 'age_gate', 0]);
  await assert.rejects(own.signUp(suspended.email.toUpperCase()), /email_taken/);

  own.clock.advance(7 * DAY);
  await own.runJobs();
  assert.deepEqual(await own.rows('heldEmails'), []);
  await own.signUp(suspended.email);
});

test('a deletion that races other requests leaves no orphan and no unfair charge', async (t) => {
  const own = await serverForTest(t);
  const jpeg = await makeJpeg();
  for (let round = 0; round < 8; round += 1) {
    const [leaving, writer, other] = await own.members(3, { points: 50 });
    const requests = [
      () => writer.sendFirst(leaving),
      () => leaving.post('/photos?context=post', jpeg),
      () => leaving.sendFirst(other),
      () => leaving.post('/posts', { clientId: 'c', text: 'Last words' }),
      () => leaving.put('/me/profile', leaving.profile),
      () => leaving.put(`/blocks/${other.id}`),
      () =>
        leaving.post('/points/verify', {
          store: 'local',
          sku: 'points_100',
          receipt: `local:${round}`,
        }),
    ];
    const deletion = () => leaving.post('/me/delete', { confirmation: 'DELETE' });
    const responses = await Promise.all(
      requests.toSpliced(round, 0, deletion).map((send) => send()),
    );
    await own.runJobs();

    assert.deepEqual(
      responses.filter(({ status }) => status >= 500),
      [],
    );
    assert.deepEqual(await remainsOf(own, { member: leaving, photoIds: [] }), []);
    const rooms = await readAll(writer, '/rooms');
    // A first message that got there in time is charged, and then refunded.
    const deltas = (await readAll(writer, '/points/history')).map(({ delta }) => delta);
    assert.deepEqual(deltas, rooms.length === 1 ? [50, -50, 50] : [50]);
    assert.equal(await writer.balance(), 50);
  }
  const files = await fs.readdir(path.join(own.settings.DATA_DIR, 'photos'), { recursive: true });
  const photoFiles = files.filter((name) => name.endsWith('.jpg'));
  assert.equal(photoFiles.length, 2 * (await own.rows('photos')).length);
});
