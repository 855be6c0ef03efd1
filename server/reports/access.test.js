import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, succeed } from '../testing/index.js';
import { addModerator, report } from '../testing/reports.js';
import { serverForFile } from '../testing/suite.js';

const server = serverForFile();

test('a moderator is shown no report about themselves', async () => {
  const [accused, colleague] = [await addModerator(server), await addModerator(server)];
  const reporter = await server.member({ points: 50 });
  await reporter.openRoom(accused);
  const reportId = await report(reporter, 'profile', accused.id, { note: 'It was me, Mina' });
  const copiedChat = `/moderation/reports/${reportId}/messages`;

  assert.equal(await accused.entryFor(accused.id), undefined);
  assert.deepEqual((await accused.read(`/moderation/targets/${accused.id}/reports`)).items, []);
  await assertRefused(accused.get(copiedChat), 404, 'not_found');
  assert.equal((await colleague.read(copiedChat)).items.length, 1);

  await colleague.decide(reportId, 'dismiss');
  assert.deepEqual(await accused.decisions(), []);
  assert.equal((await colleague.decisions())[0].report.note, 'It was me, Mina');
});

test("a suspended moderator loses the reports and their photos' links", async () => {
  const moderator = await addModerator(server);
  const [subject, reporter] = await server.members(2);
  await report(reporter, 'profile', subject.id);
  const [photo] = (await moderator.entryFor(subject.id)).preview.photos;
  await succeed(moderator.get(photo.url));

  await server.suspend(moderator);

  await assertRefused(moderator.get('/moderation/reports'), 403, 'suspended');
  await assertRefused(moderator.get(photo.url), 404, 'not_found');
});

test('a repeat keeps the status line that a profile has changed to', async () => {
  const moderator = await addModerator(server);
  const [subject, reporter] = await server.members(2, { statusMessage: 'Cheap loans' });
  await report(reporter, 'profile', subject.id);
  await succeed(subject.put('/me/profile', { ...subject.profile, statusMessage: 'I know you' }));

  await report(reporter, 'profile', subject.id);

  assert.equal((await moderator.entryFor(subject.id)).preview.text, 'Cheap loans\nI know you');
});
