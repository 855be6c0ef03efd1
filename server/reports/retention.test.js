import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { afterEach, beforeEach, test } from 'node:test';
import { DAY } from '../platform/limits.js';
import { assertRefused, startTestServer, succeed } from '../testing/index.js';
import { addModerator, report, sendReport } from '../testing/reports.js';

let server;
let moderator;
beforeEach(async () => {
  server = await startTestServer();
  moderator = await addModerator(server);
});
afterEach(() => server.stop());

const deleteAccount = (member) => succeed(member.post('/me/delete', { confirmation: 'DELETE' }));

async function letDaysPass(days) {
  await server.runJobs();
  server.clock.advance(days * DAY);
  await server.runJobs();
}

async function copies() {
  return (await server.rows('photos')).filter(({ context }) => context === 'report');
}

async function assertNothingIsLeft() {
  for (const table of ['reports', 'reportMessages', 'reportPhotos', 'reportQueue']) {
    assert.deepEqual(await server.rows(table), [], table);
  }
  assert.deepEqual(await copies(), []);
  await server.runJobs();
  const files = await fs.readdir(`${server.settings.DATA_DIR}/photos`, { recursive: true });
  const photos = await server.rows('photos');
  assert.equal(files.filter((file) => file.endsWith('.jpg')).length, photos.length * 2);
}

test('reports by and about a deleted member go with their copies after 90 days', async () => {
  const [leaver, partner] = await server.members(2, { points: 50 });
  const roomId = await leaver.openRoom(partner);
  const photoId = (await leaver.upload('chat')).id;
  await (await leaver.connect()).say(roomId, { kind: 'photo', photoId });
  await report(leaver, 'profile', partner.id);
  await moderator.decide(await report(partner, 'profile', leaver.id), 'suspend', null);
  await letDaysPass(20);
  await deleteAccount(leaver);

  await letDaysPass(89);
  const signedIn = await server.signIn(moderator);
  const [{ report: kept }] = (await signedIn.read('/moderation/decisions')).items;
  assert.equal(kept.subject.nickname, leaver.nickname);
  for (const { url } of [kept.preview.photos[0], kept.preview.messages[1].photo]) {
    assert.equal((await signedIn.get(url)).status, 200);
  }
  assert.equal((await server.rows('reports')).length, 2);

  await letDaysPass(1);
  await assertNothingIsLeft();
  const [decision] = (await signedIn.read('/moderation/decisions')).items;
  assert.equal(decision.report, null);

  const { email, password } = leaver;
  const signUp = () => server.client().post('/auth/sign-up', { email, password });
  await assertRefused(signUp(), 409, 'email_taken');
  await succeed(signedIn.post(`/moderation/decisions/${decision.id}/undo`));
  await succeed(signUp());
});

test("a report that expires leaves other reporters' copy and place in the queue", async () => {
  const [subject, leaver, stayer] = await server.members(3);
  await report(leaver, 'profile', subject.id);
  const keptId = await report(stayer, 'profile', subject.id);
  await deleteAccount(leaver);
  await letDaysPass(90);

  const signedIn = await server.signIn(moderator);
  const [entry] = (await signedIn.read('/moderation/reports')).items;
  assert.deepEqual([entry.id, entry.reportCount], [keptId, 1]);
  assert.equal((await signedIn.get(entry.preview.photos[0].url)).status, 200);
});

test('a report on a member who is long gone gets 90 days of its own', async () => {
  const [leaver, partner] = await server.members(2, { points: 50 });
  await leaver.openRoom(partner);
  await deleteAccount(leaver);
  await letDaysPass(100);

  await report(await server.signIn(partner), 'profile', leaver.id);
  await letDaysPass(89);
  assert.equal((await server.rows('reports')).length, 1);
  await letDaysPass(1);
  await assertNothingIsLeft();
});

test("a report that races either party's deletion leaves nothing after 90 days", async () => {
  for (let round = 0; round < 8; round += 1) {
    const [subject, reporter] = await server.members(2, { photos: 3 });
    const [{ status }] = await Promise.all([
      sendReport(reporter, 'profile', subject.id),
      deleteAccount(round % 2 === 0 ? subject : reporter),
    ]);
    assert.ok([201, 401, 404].includes(status), `Got ${status}`);
  }
  await letDaysPass(90);
  await assertNothingIsLeft();
});
