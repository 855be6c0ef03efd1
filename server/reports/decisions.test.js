import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { FOREVER } from '../members/suspension.js';
import { DAY } from '../platform/limits.js';
import { assertRefused, startTestServer, succeed } from '../testing/index.js';
import { addModerator, report, reportByAll } from '../testing/reports.js';
import { replayDecision } from './replay.js';

let server;
let moderator;
before(async () => {
  server = await startTestServer();
  moderator = await addModerator(server);
});
after(() => server.stop());

const sees = async (member, path) => (await member.get(path)).status === 200;
const daysLeft = ({ suspendedUntil }) =>
  Math.round((Date.parse(suspendedUntil) - server.clock.now()) / DAY);

test('underage and sexual-content reports lead the queue, then the longest wait', async () => {
  const [author, reporter] = await server.members(2);
  const urgentReasons = { 20: 'sexual_content', 33: 'underage' };
  const postIds = [];
  for (let turn = 0; turn < 35; turn += 1) {
    postIds.push((await author.publish()).id);
    server.clock.advance(10);
    await report(reporter, 'post', postIds[turn], { reason: urgentReasons[turn] ?? 'harassment' });
  }

  const turns = (await moderator.queue()).map(({ targetId }) => postIds.indexOf(targetId));
  const others = [...postIds.keys()].filter((turn) => !urgentReasons[turn]);
  assert.deepEqual(turns, [20, 33, ...others]);
});

test("an adult moderator sees teenagers' reports, with each party's age band", async () => {
  const birthDate = `${new Date().getFullYear() - 16}-01-01`;
  const [subject, reporter] = await server.members(2, { birthDate });
  await report(reporter, 'profile', subject.id);

  const entry = await moderator.entryFor(subject.id);
  assert.deepEqual(entry.subject, { id: subject.id, nickname: subject.nickname, ageBand: '14-18' });
  assert.deepEqual(entry.reporter, { ageBand: '14-18' });
  assert.ok(await sees(moderator, entry.preview.photos[0].url));
  assert.ok(!(await sees(moderator, `/profiles/${subject.id}`)));
});

test('a decision leaves open what came or changed after its card was loaded', async () => {
  const [author, early, repeating, late] = await server.members(4);
  const { id: postId } = await author.publish();
  await reportByAll([early, repeating], 'post', postId);
  const { id, lastReportId, revision } = await moderator.entryFor(postId);
  await report(repeating, 'post', postId, { reason: 'harassment' });
  await report(late, 'post', postId, { reason: 'underage' });
  const foreign = { lastReportId: await report(early, 'profile', author.id) };
  await assertRefused(moderator.resolve(id, 'dismiss', undefined, foreign), 400, 'invalid');

  const dismiss = () => moderator.decide(id, 'dismiss', undefined, { lastReportId, revision });
  assert.equal(await dismiss(), await dismiss());

  const { reportCount, reasons } = await moderator.entryFor(postId);
  assert.deepEqual([reportCount, reasons], [2, ['underage', 'harassment', 'spam']]);
});

test("a permanent suspension closes all of a member's cases, and undo reopens them", async () => {
  const [subject, reporter] = await server.members(2, { points: 50 });
  const { room, message } = await succeed(subject.sendFirst(reporter, { text: 'Rude' }));
  const photoId = (await subject.upload('chat')).id;
  await (await subject.connect()).say(room.id, { kind: 'photo', photoId });
  const reportId = await report(reporter, 'post', (await subject.publish()).id, {
    reason: 'other',
  });
  await report(reporter, 'message', message.id);
  await report(reporter, 'photo', photoId);
  const openCases = async () => (await moderator.queue(`member=${subject.id}`)).length;
  const shownText = async () => (await reporter.read(`/rooms/${room.id}/messages`)).items[0].text;

  const permanent = await moderator.decide(reportId, 'suspend', null);
  assert.deepEqual([await openCases(), await shownText()], [0, null]);

  const laterId = await report(reporter, 'profile', subject.id, { reason: 'harassment' });
  await moderator.decide(laterId, 'suspend', 7);
  const { items } = await moderator.read(`/moderation/decisions?member=${subject.id}`);
  assert.deepEqual(
    items.map(({ days, outlasted }) => [days, outlasted]),
    [
      [7, true],
      [null, false],
    ],
  );
  assert.equal((await subject.read('/me')).suspensionReason, 'other');

  await moderator.undo(permanent);
  assert.deepEqual([await openCases(), await shownText()], [3, 'Rude']);
  assert.equal((await subject.read('/me')).suspensionReason, 'harassment');
});

test('a replayed decision needs neither its report nor its moderator, and is safe twice', async () => {
  const [subject, reporter] = await server.members(2);
  await report(reporter, 'profile', subject.id);
  const made = {
    reportCount: 1,
    hides: 1,
    undoneAt: null,
    id: 'replayed',
    moderatorId: 'missing',
    reportId: 'missing',
    targetType: 'post',
    targetId: 'missing',
    subjectId: subject.id,
    action: 'suspend',
    suspendedUntil: FOREVER,
    createdAt: server.clock.now(),
  };
  const undone = { ...made, undoneBy: 'missing', undoneAt: server.clock.now() };
  async function stateAfter(...rows) {
    for (const row of rows) await server.ctx.transaction((tx) => replayDecision(tx, row));
    return [(await subject.read('/me')).state, Boolean(await moderator.entryFor(subject.id))];
  }

  assert.deepEqual(await stateAfter(made, made), ['suspended', false]);
  await assert.rejects(server.signUp(subject.email.replace('@', '+1@')), /email_taken/);
  assert.deepEqual(await stateAfter(undone, made, undone), ['active', true]);
  const [shown] = (await moderator.read(`/moderation/decisions?member=${subject.id}`)).items;
  assert.deepEqual([shown.report, shown.moderator.deleted], [null, true]);
});

test('a suspension hides the post, stops an open socket at once, and ends by itself', async () => {
  const [author, reporter] = await server.members(2, { points: 50 });
  const roomId = await author.openRoom(reporter);
  const socket = await author.connect();
  const post = await author.publish();

  await moderator.decide(await report(reporter, 'post', post.id), 'suspend', 7);

  await socket.next('me.changed');
  const me = await (await server.signIn(author)).read('/me');
  assert.deepEqual([me.state, daysLeft(me)], ['suspended', 7]);
  assert.equal((await socket.say(roomId, 'Hi')).error.until, me.suspendedUntil);
  await assertRefused(author.post('/posts', { clientId: 'a', text: 'Hi' }), 403, 'suspended');
  await report(author, 'profile', reporter.id);

  server.clock.advance(7 * DAY);
  await author.publish();
  assert.ok(!(await sees(reporter, `/posts/${post.id}`)));
});

test("a suspension replaces a profile's automatic hiding, and undo brings that back", async () => {
  const [subject, ...reporters] = await server.members(4);
  const reportId = await reportByAll(reporters, 'profile', subject.id);
  const moderationState = async () => {
    const { state, suspendedUntil, hidden } = await subject.read('/me');
    return [state, suspendedUntil, hidden];
  };
  const refusal = await assertRefused(moderator.resolve(reportId, 'suspend'), 400, 'invalid');
  assert.equal(refusal.field, 'days');
  await assertRefused(moderator.resolve(reportId, 'suspend', 3), 400, 'invalid');

  const decisionId = await moderator.decide(reportId, 'suspend', null);
  assert.deepEqual(await moderationState(), ['suspended', null, false]);

  const other = await addModerator(server);
  await Promise.all([other.undo(decisionId), other.undo(decisionId)]);
  assert.deepEqual(await moderationState(), ['active', null, true]);
  assert.equal((await moderator.entryFor(subject.id)).reportCount, 3);
  const [decision] = await moderator.decisions();
  assert.deepEqual(
    [decision.action, decision.days, decision.moderator.id, decision.undoneBy.id],
    ['suspend', null, moderator.id, other.id],
  );
  assert.ok(decision.undoneAt >= decision.createdAt);
});

test('of two moderators at once, one decides; only that one may repeat it', async () => {
  const [author, ...reporters] = await server.members(3);
  const other = await addModerator(server);
  const { id } = await author.publish();
  const [one, two] = await Promise.all(reporters.map((each) => report(each, 'post', id)));
  const race = () => Promise.all([moderator.resolve(one, 'dismiss'), other.resolve(two, 'hide')]);

  const statuses = (await race()).map(({ status }) => status);
  assert.deepEqual(statuses.toSorted(), [204, 404]);
  assert.deepEqual(
    (await race()).map(({ status }) => status),
    statuses,
  );
  assert.equal((await moderator.decisions()).filter(({ targetId }) => targetId === id).length, 1);
  assert.equal(await sees(reporters[0], `/posts/${id}`), statuses[0] === 204);
});

test('a moderator cannot decide or undo their own case, or act while suspended', async () => {
  const [accused, reporter] = [await addModerator(server), await server.member()];
  const reportId = await report(reporter, 'profile', accused.id);
  await assertRefused(accused.resolve(reportId, 'dismiss'), 403, 'forbidden');

  const decisionId = await moderator.decide(reportId, 'hide');
  await assertRefused(accused.post(`/moderation/decisions/${decisionId}/undo`), 403, 'forbidden');

  const another = await report(moderator, 'profile', reporter.id);
  await server.suspend(accused);
  await assertRefused(accused.resolve(another, 'hide'), 403, 'suspended');
});

test('decisions can be undone in any order, leaving what the others decided', async () => {
  const [reporter] = await server.members(1, { points: 5000 });
  const verdict = fc.constantFrom(['dismiss'], ['hide'], ['suspend', 7], ['suspend', 30]);
  const verdicts = fc.array(fc.record({ verdict, undoTurn: fc.nat() }), {
    minLength: 2,
    maxLength: 4,
  });

  async function undoesCleanly(steps) {
    const subject = await server.member();
    await reporter.openRoom(subject);
    const inForce = [];
    for (const step of steps) {
      const reportId = await report(reporter, 'profile', subject.id);
      server.clock.advance(10);
      inForce.push({ ...step, id: await moderator.decide(reportId, ...step.verdict) });
    }

    inForce.sort((a, b) => a.undoTurn - b.undoTurn);
    while (inForce.length > 0) {
      await moderator.undo(inForce.pop().id);
      const me = await subject.read('/me');
      const longest = Math.max(0, ...inForce.map(({ verdict: [, days] }) => days ?? 0));
      assert.equal(me.state === 'suspended' ? daysLeft(me) : 0, longest);
      assert.equal(
        me.hidden,
        inForce.some(({ verdict: [action] }) => action === 'hide'),
      );
      assert.equal((await moderator.entryFor(subject.id)).reportCount, 1);
    }
  }

  await fc.assert(fc.asyncProperty(verdicts, undoesCleanly), { seed: 5, numRuns: 12 });
});
