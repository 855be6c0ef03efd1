import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { assertRefused, startTestServer, succeed } from '../testing/index.js';
import { addModerator, report, reportByAll, sendReport } from '../testing/reports.js';
import { idsOf } from '../testing/suite.js';

let server;
let moderator;
before(async () => {
  server = await startTestServer();
  moderator = await addModerator(server);
});
after(() => server.stop());

const sees = async (member, path) => (await member.get(path)).status === 200;

test('dismissing lifts the hiding, and those reporters do not count towards another', async () => {
  const [author, ...reporters] = await server.members(7);
  const { id } = await author.publish();
  const [dismissed, fresh] = [reporters.slice(0, 3), reporters.slice(3)];

  await moderator.decide(await reportByAll(dismissed, 'post', id), 'dismiss');
  assert.equal(await moderator.entryFor(id), undefined);

  await reportByAll([...dismissed, fresh[0], fresh[1]], 'post', id);
  assert.ok(await sees(fresh[2], `/posts/${id}`));
  await report(fresh[2], 'post', id);
  assert.ok(!(await sees(fresh[2], `/posts/${id}`)));
  assert.equal((await moderator.read(`/moderation/targets/${id}/reports`)).items.length, 9);
});

test('hiding a message or a chat photo revises the room for both, and undo restores it', async () => {
  const [sender, victim] = await server.members(2, { points: 50 });
  const { room, message } = await succeed(sender.sendFirst(victim, { text: 'Rude' }));
  const photo = await sender.upload('chat');
  await (await sender.connect()).say(room.id, { kind: 'photo', photoId: photo.id });
  const socket = await victim.connect();
  const shown = async () =>
    (await victim.read(`/rooms/${room.id}/messages`)).items.map(
      (each) => each.text ?? each.photo?.id,
    );

  const decisions = [
    await moderator.decide(await report(victim, 'message', message.id), 'hide'),
    await moderator.decide(await report(victim, 'photo', photo.id), 'hide'),
  ];
  assert.deepEqual(await shown(), [undefined, undefined]);
  assert.ok(!(await sees(sender, photo.url)));
  assert.equal((await socket.received('room.changed')).length, 2);

  for (const decisionId of decisions) await moderator.undo(decisionId);
  assert.deepEqual(await shown(), ['Rude', photo.id]);
  assert.equal((await victim.read(`/rooms/${room.id}`)).revision, room.revision + 4);
});

test('dismissed reporters count again once the profile has changed', async () => {
  const [subject, ...reporters] = await server.members(4);
  const save = (fields) => succeed(subject.put('/me/profile', { ...subject.profile, ...fields }));
  await moderator.decide(await reportByAll(reporters, 'profile', subject.id), 'dismiss');

  await save({ regionCode: 'KR-26' });
  await reportByAll(reporters, 'profile', subject.id);
  assert.equal((await subject.read('/me')).hidden, false);

  await save({ photoIds: [(await subject.upload('profile')).id] });
  await reportByAll(reporters, 'profile', subject.id);
  assert.equal((await subject.read('/me')).hidden, true);
});

test('edits to a hidden profile open one case, and it returns when that is dismissed', async () => {
  const [subject, reporter] = await server.members(2);
  const reportId = await report(reporter, 'profile', subject.id, { reason: 'sexual_content' });
  await moderator.decide(reportId, 'hide');
  const save = (fields) => succeed(subject.put('/me/profile', { ...subject.profile, ...fields }));
  const isShown = () => sees(reporter, `/profiles/${subject.id}`);

  await save({});
  assert.equal(await moderator.entryFor(subject.id), undefined);
  assert.equal((await save({ statusMessage: 'Nice to meet you.' })).hidden, true);
  const first = await moderator.entryFor(subject.id);
  const photoIds = [(await subject.upload('profile')).id];
  await save({ nickname: 'Renamed', statusMessage: 'Edited', photoIds });

  const stale = moderator.resolve(first.id, 'dismiss', undefined, { revision: first.revision });
  assert.equal((await assertRefused(stale, 400, 'invalid')).reason, 'outdated');
  const { id, afterEdit, reason, reportCount, hiddenBy, preview, ...entry } =
    await moderator.entryFor(subject.id);
  assert.deepEqual(
    [id, afterEdit, reason, reportCount, hiddenBy, entry.reporter, entry.subject.nickname],
    [first.id, true, 'sexual_content', 0, 'moderator', { ageBand: null }, 'Renamed'],
  );
  assert.deepEqual([preview.text, idsOf(preview.photos)], ['Edited', photoIds]);
  assert.ok(await sees(moderator, preview.photos[0].url));
  assert.deepEqual((await subject.read('/me/reports')).items, []);
  await assertRefused(sendReport(subject, 'profile', subject.id), 404, 'not_found');
  assert.ok(!(await isShown()));

  const dismissal = await moderator.decide(id, 'dismiss');
  assert.ok(await isShown());
  await moderator.undo(dismissal);
  assert.ok(!(await isShown()));
  await moderator.decide(id, 'hide');
  assert.ok(!(await sees(moderator, preview.photos[0].url)));
});

test('accepting an edit does not lift the hiding of three newer reports', async () => {
  const [subject, ...reporters] = await server.members(4);
  await moderator.decide(await reportByAll(reporters, 'profile', subject.id), 'hide');
  await succeed(subject.put('/me/profile', { ...subject.profile, nickname: 'New' }));
  const { id, lastReportId } = await moderator.entryFor(subject.id);
  await reportByAll(reporters, 'profile', subject.id);

  await moderator.decide(id, 'dismiss', undefined, { lastReportId });

  assert.equal((await subject.read('/me')).hidden, true);
  assert.equal((await moderator.entryFor(subject.id)).hiddenBy, 'reports');
});
