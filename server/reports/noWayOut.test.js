import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { mailboxOf } from '../members/mailboxes.js';
import { DAY, REPORT_GRACE_MS, REPORT_RETENTION_MS } from '../platform/limits.js';
import { assertRefused, succeed } from '../testing/index.js';
import { askForEmailCode } from '../testing/mail.js';
import { addModerator, report, sendReport } from '../testing/reports.js';
import { serverForFile } from '../testing/suite.js';

const server = serverForFile();

const deleteAccount = (member) => succeed(member.post('/me/delete', { confirmation: 'DELETE' }));
const assertHeld = (email) => assert.rejects(server.signUp(email), /email_taken/);
const stateOf = async (member) => (await member.read('/me')).state;

async function isHashKept({ id }) {
  await server.runJobs();
  return (await server.rows('heldMailboxes')).some(({ memberId }) => memberId === id);
}

async function moveTo(member, email) {
  const code = await askForEmailCode(server, member, email);
  await succeed(member.post('/me/email/confirm', { code }));
}

async function reportedMember(email) {
  const member = await server.member({ email });
  return { ...member, reportId: await report(await server.member(), 'profile', member.id) };
}

test('every spelling of a Gmail address has one mailbox, and other names stay apart', () => {
  const letters = fc.array(fc.constantFrom(...'abc12'), { minLength: 1, maxLength: 8 });
  const tag = fc.constantFrom('', '+1', '+a.b+c');
  const domain = fc.constantFrom('gmail.com', 'googlemail.com');
  const hasOneMailbox = (name, dot, ending, host) =>
    mailboxOf(`${name.join(dot)}${ending}@${host}`) === `${name.join('')}@gmail.com`;
  fc.assert(fc.property(letters, fc.constantFrom('', '.'), tag, domain, hasOneMailbox), {
    seed: 20,
  });

  assert.equal(mailboxOf('na.me+1@naver.com'), 'na.me@naver.com');
  assert.equal(mailboxOf('+1@naver.com'), '+1@naver.com');
});

test('a suspension holds the mailbox, and sign-in goes by the address as typed', async () => {
  const moderator = await addModerator(server);
  const banned = await reportedMember('na.me@gmail.com');
  const older = await server.member({ email: 'name+older@gmail.com' });
  await moderator.decide(banned.reportId, 'suspend', 7);

  await assertHeld('N.a.me+1@gmail.com');
  await assert.rejects(server.signIn({ ...banned, email: 'name@gmail.com' }), /wrong_credentials/);
  assert.deepEqual([await stateOf(banned), await stateOf(older)], ['suspended', 'active']);

  server.clock.advance(7 * DAY);
  await server.signUp('name+1@gmail.com');
});

test('a suspension after deletion holds the mailbox, and reaches an account made since', async () => {
  const moderator = await addModerator(server);
  const leaver = await reportedMember('leaver@gmail.com');
  await deleteAccount(leaver);
  await server.runJobs();
  const returned = await server.member({ email: 'lea.ver+2@gmail.com' });
  assert.equal(await stateOf(returned), 'active');

  const decisionId = await moderator.decide(leaver.reportId, 'suspend', null);
  const { state, suspensionReason } = await returned.read('/me');
  assert.deepEqual([state, suspensionReason], ['suspended', 'spam']);
  await assertHeld(leaver.email);

  await moderator.undo(decisionId);
  assert.deepEqual([await stateOf(returned), await isHashKept(leaver)], ['active', true]);
  await moderator.decide(leaver.reportId, 'dismiss');
  assert.deepEqual([await isHashKept(leaver), await isHashKept(returned)], [false, false]);
  assert.deepEqual(await server.rows('mailboxSuccessors'), []);
});

test('a mailbox that a reported member moved away from is held too, deleted or not', async () => {
  const moderator = await addModerator(server);
  for (const deletes of [true, false]) {
    const mover = await reportedMember();
    const laterEmail = `later.${mover.email}`;
    await moveTo(mover, laterEmail);
    if (deletes) await deleteAccount(mover);
    const returned = await server.member({ email: mover.email });

    await moderator.decide(mover.reportId, 'suspend', null);
    assert.equal(await stateOf(returned), 'suspended');
    await assertHeld(laterEmail.replace('@', '+1@'));
  }
});

test('an earlier mailbox is kept only under an open report', async () => {
  const moderator = await addModerator(server);
  const [reported, other] = [await reportedMember(), await server.member()];
  for (const member of [reported, other]) await moveTo(member, `later.${member.email}`);
  assert.deepEqual([await isHashKept(reported), await isHashKept(other)], [true, false]);

  await moderator.decide(reported.reportId, 'dismiss');
  assert.equal(await isHashKept(reported), false);
});

test('an account that moves onto a held mailbox is refused or suspended, in a race too', async () => {
  const moderator = await addModerator(server);
  for (const waitsForMove of [true, false, false, false]) {
    const [mover, leaver] = [await server.member(), await reportedMember()];
    await deleteAccount(leaver);
    const code = await askForEmailCode(server, mover, leaver.email);
    const move = mover.post('/me/email/confirm', { code });
    if (waitsForMove) await succeed(move);
    await moderator.decide(leaver.reportId, 'suspend', null);

    const outcome = (await move).body.error?.code ?? (await stateOf(mover));
    assert.ok(['email_taken', 'suspended'].includes(outcome), outcome);
  }
});

test('a sign-up that races the suspension is refused or suspended', async () => {
  const moderator = await addModerator(server);
  for (let round = 0; round < 5; round += 1) {
    const leaver = await reportedMember();
    await deleteAccount(leaver);
    const signUp = server.client().post('/auth/sign-up', leaver);
    await moderator.decide(leaver.reportId, 'suspend', null);

    const { body } = await signUp;
    const outcome = body.error?.code ?? (await stateOf(server.client(body.token)));
    assert.ok(['email_taken', 'suspended'].includes(outcome), outcome);
  }
});

test('a block or a break of the last hour does not stop a report or a block', async () => {
  const escapes = [
    (author, reader) => author.put(`/blocks/${reader.id}`),
    (author) => author.patch('/me/settings', { paused: true }),
  ];
  for (const escape of escapes) {
    const [author, reader, blocker, slow] = await server.members(4);
    const photoId = (await author.upload('post')).id;
    const post = await author.publish({ photoIds: [photoId] });
    for (const member of [reader, blocker, slow]) await succeed(escape(author, member));
    await assertRefused(reader.get(`/posts/${post.id}`), 404, 'not_found');

    await report(reader, 'post', post.id);
    await report(reader, 'photo', photoId);
    await succeed(blocker.put(`/blocks/${author.id}`));
    const [{ blockedAt }] = (await blocker.read('/blocks')).items;
    assert.ok(Math.abs(Date.parse(blockedAt) - server.clock.now()) < REPORT_GRACE_MS);

    server.clock.advance(REPORT_GRACE_MS);
    await assertRefused(sendReport(slow, 'post', post.id), 404, 'not_found');
    await assertRefused(slow.put(`/blocks/${author.id}`), 404, 'not_found');
  }
});

test('the hash goes when the report expires, and none is kept of anybody else', async () => {
  const [reported, other] = [await reportedMember(), await server.member()];
  await report(other, 'profile', reported.id);
  await Promise.all([deleteAccount(reported), deleteAccount(other)]);
  assert.deepEqual([await isHashKept(reported), await isHashKept(other)], [true, false]);

  server.clock.advance(REPORT_RETENTION_MS);
  await server.runJobs();
  assert.equal(await isHashKept(reported), false);
});
