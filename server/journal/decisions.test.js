import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findFaults } from '../operator/check.js';
import { PASSWORD, succeed } from '../testing/index.js';
import { serverFor } from '../testing/operating.js';
import { addModerator, report, reportByAll } from '../testing/reports.js';
import { backUpFor, restoredServerFor } from '../testing/restoring.js';
import { idsOf, readAll } from '../testing/suite.js';

const leave = (member) => succeed(member.post('/me/delete', { confirmation: 'DELETE' }));

async function isHeld(server, { email }) {
  const { status } = await server.client().post('/auth/sign-up', { email, password: PASSWORD });
  return status === 409;
}

test('what moderators hid, dismissed and undid after the backup holds', async (t) => {
  const server = await serverFor(t);
  const [author, ...reporters] = await server.members(4);
  const moderator = await addModerator(server);
  const posts = await Promise.all([1, 2, 3, 4].map(() => author.publish()));
  const [hidden, reportedLater, cleared, hiddenByMistake] = idsOf(posts);
  const reportOn = (postId) => report(reporters[0], 'post', postId);
  const openReportId = await reportOn(hidden);
  const pileOnId = await reportByAll(reporters, 'post', cleared);
  const mistake = await moderator.decide(await reportOn(hiddenByMistake), 'hide');
  const folder = await backUpFor(t, server.settings);

  await moderator.decide(openReportId, 'hide');
  await moderator.decide(pileOnId, 'dismiss');
  await moderator.undo(mistake);
  const newcomer = await addModerator(server);
  const withoutReport = await newcomer.decide(await reportOn(reportedLater), 'hide');
  await newcomer.decide(await reportOn((await author.publish()).id), 'hide');
  const restored = await restoredServerFor(t, folder);

  const again = await restored.signIn(moderator);
  const shown = async () => idsOf(await readAll(again, '/posts')).sort();
  const decisions = await readAll(again, '/moderation/decisions');
  assert.deepEqual(idsOf(decisions), idsOf(await moderator.decisions()));
  assert.deepEqual(await shown(), [cleared, hiddenByMistake].sort());
  const queue = await readAll(again, '/moderation/reports');
  assert.deepEqual(
    queue.map(({ targetId }) => targetId),
    [hiddenByMistake],
  );
  await succeed(again.post(`/moderation/decisions/${withoutReport}/undo`));
  assert.ok((await shown()).includes(reportedLater));
  assert.deepEqual(await findFaults(restored.ctx), []);
});

test('a mailbox is held after a restore exactly where it was before', async (t) => {
  const server = await serverFor(t);
  const [reporter, ...leavers] = await server.members(5);
  const [waiting, cleared, pardoned, banned] = leavers;
  const moderator = await addModerator(server);
  const reportOn = ({ id }) => report(reporter, 'profile', id);
  await reportOn(waiting);
  const [clearedCase, bannedCase] = [await reportOn(cleared), await reportOn(banned)];
  await leave(banned);
  const successor = await server.member({ email: banned.email });
  const folder = await backUpFor(t, server.settings);

  const pardonedCase = await reportOn(pardoned);
  for (const member of [waiting, cleared, pardoned]) await leave(member);
  await moderator.decide(clearedCase, 'dismiss');
  await moderator.undo(await moderator.decide(pardonedCase, 'suspend', null));
  await moderator.decide(pardonedCase, 'dismiss');
  await moderator.decide(bannedCase, 'suspend', null);
  const restored = await restoredServerFor(t, folder);

  const holdsOn = async (site) => {
    const held = await site.rows('heldEmails');
    const running = held.filter(({ expiresAt }) => expiresAt > Date.now());
    return running.map(({ memberId }) => memberId).sort();
  };
  assert.deepEqual(await holdsOn(restored), await holdsOn(server));
  assert.deepEqual(await holdsOn(restored), idsOf([waiting, banned, successor]).sort());
  assert.equal(await isHeld(restored, { email: banned.email.replace('@', '+again@') }), true);
  assert.equal(await isHeld(restored, pardoned), false);
  assert.deepEqual(await findFaults(restored.ctx), []);
});

test('a hidden profile is shown again only if the accepted edit is in the backup', async (t) => {
  const server = await serverFor(t);
  const [viewer, editedBefore, editedAfter] = await server.members(3);
  const moderator = await addModerator(server);
  const edit = (member) =>
    succeed(member.put('/me/profile', { ...member.profile, statusMessage: 'Mended' }));
  for (const { id } of [editedBefore, editedAfter]) {
    await moderator.decide(await report(viewer, 'profile', id), 'hide');
  }
  await edit(editedBefore);
  const folder = await backUpFor(t, server.settings);

  await edit(editedAfter);
  for (const review of await moderator.queue()) await moderator.decide(review.id, 'dismiss');
  const restored = await restoredServerFor(t, folder);

  const seen = idsOf(await readAll(await restored.signIn(viewer), '/profiles'));
  assert.deepEqual(seen.sort(), [editedBefore.id, moderator.id].sort());
});
