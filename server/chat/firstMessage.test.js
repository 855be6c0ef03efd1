import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recordActivity } from '../members/activity.js';
import { findMember } from '../members/members.js';
import { assertRefused, succeed } from '../testing/index.js';
import { serverForFile } from '../testing/suite.js';

const server = serverForFile();

const deltasOf = async (member) =>
  (await member.read('/points/history')).items.map((entry) => entry.delta);
const textsIn = async (member, roomId) =>
  (await member.read(`/rooms/${roomId}/messages`)).items.map((message) => message.text);
const countOf = (responses, status) => responses.filter((each) => each.status === status).length;

test('a first message costs 50, opens the room, and reaches both members live', async () => {
  const sender = await server.member({ points: 120 });
  const recipient = await server.member();
  const [senderSocket, recipientSocket] = [await sender.connect(), await recipient.connect()];

  const { status, body } = await sender.sendFirst(recipient, { text: '  안녕하세요 ' });

  assert.equal(status, 201);
  assert.deepEqual([body.charged, body.balance], [50, 70]);
  assert.deepEqual([body.message.text, body.message.seq], ['안녕하세요', 1]);
  assert.deepEqual([body.room.partner.id, body.room.originType], [recipient.id, 'profile']);
  assert.deepEqual(await deltasOf(sender), [-50, 120]);
  assert.equal((await senderSocket.next('points.changed')).balance, 70);
  assert.deepEqual((await senderSocket.next('message.new')).message, body.message);
  assert.deepEqual((await recipientSocket.next('message.new')).message, body.message);
  const [room] = (await recipient.read('/rooms')).items;
  assert.deepEqual([room.unreadCount, room.lastPreview], [1, '안녕하세요']);
  assert.equal((await sender.read(`/profiles/${recipient.id}`)).roomId, room.id);

  assert.equal((await recipientSocket.say(room.id, 'A free reply')).seq, 2);
  assert.deepEqual([await sender.balance(), await recipient.balance()], [70, 0]);
});

test('exactly 50 points are enough, and 49 change nothing', async () => {
  const [short, exact] = [await server.member({ points: 49 }), await server.member({ points: 50 })];
  const recipient = await server.member();

  await assertRefused(short.sendFirst(recipient), 402, 'not_enough_points');
  assert.deepEqual([await short.balance(), (await short.read('/rooms')).items], [49, []]);
  assert.equal((await succeed(exact.sendFirst(recipient))).balance, 0);
});

test('50 simultaneous sends with one clientId charge once', async () => {
  const [sender, recipient] = await server.members(2, { points: 500 });
  const responses = await Promise.all(
    Array.from({ length: 50 }, () => sender.sendFirst(recipient, { clientId: 'one-tap' })),
  );

  assert.deepEqual([countOf(responses, 201), countOf(responses, 200)], [1, 49]);
  assert.equal(new Set(responses.map(({ body }) => body.message.id)).size, 1);
  assert.deepEqual(await deltasOf(sender), [-50, 500]);
  assert.deepEqual(await textsIn(recipient, responses[0].body.room.id), ['Hello']);
});

test('120 points and 20 recipients at once open exactly 2 rooms and keep 20', async () => {
  const sender = await server.member({ points: 120 });
  const recipients = await server.members(20);
  const responses = await Promise.all(recipients.map((recipient) => sender.sendFirst(recipient)));

  assert.deepEqual([countOf(responses, 201), countOf(responses, 402)], [2, 18]);
  assert.equal(await sender.balance(), 20);
  assert.equal((await sender.read('/rooms')).items.length, 2);
});

test('members who write to each other at once get one room, one charge and both messages', async () => {
  const [one, other] = await server.members(2, { points: 50 });
  const responses = await Promise.all([
    one.sendFirst(other, { text: 'from one' }),
    other.sendFirst(one, { text: 'from other' }),
  ]);

  assert.deepEqual([countOf(responses, 201), countOf(responses, 200)], [1, 1]);
  assert.equal(responses[0].body.room.id, responses[1].body.room.id);
  assert.equal((await one.balance()) + (await other.balance()), 50);
  const texts = await textsIn(one, responses[0].body.room.id);
  assert.deepEqual(texts.sort(), ['from one', 'from other']);
});

test('a failure at each step of the transaction changes nothing', async (t) => {
  const sender = await server.member({ points: 120 });
  const recipient = await server.member();
  const socket = await recipient.connect();
  // The day's first request would store the visit, in a transaction of its own.
  await recordActivity(server.ctx, await findMember(server.ctx, sender.id));
  const snapshot = () =>
    Promise.all(['members', 'ledger', 'rooms', 'roomMembers', 'messages'].map(server.rows));
  const untouched = await snapshot();

  let stepsLeft = 0;
  const failAfterSteps = {
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      stepsLeft -= 1;
      if (stepsLeft === 0) throw new Error('An injected failure');
      return result;
    },
  };
  const { db } = server.ctx;
  t.mock.method(db, 'transaction', () => db.withPlugin(failAfterSteps).transaction());

  let failures = 0;
  for (;;) {
    stepsLeft = failures + 1;
    const { status } = await sender.sendFirst(recipient, { clientId: 'retried' });
    if (status === 201) break;
    assert.equal(status, 500);
    assert.deepEqual(await snapshot(), untouched);
    assert.deepEqual(await socket.received('message.new'), []);
    failures += 1;
  }
  assert.ok(failures >= 8, `only ${failures} steps were made to fail`);
  assert.deepEqual(await deltasOf(sender), [-50, 120]);
});

test('a known clientId is answered with the stored message before any other check', async () => {
  const sender = await server.member({ points: 50 });
  const [recipient, someoneElse] = await server.members(2);
  const first = await succeed(sender.sendFirst(recipient, { clientId: 'draft' }));
  await succeed(recipient.put(`/blocks/${sender.id}`, {}));
  await server.suspend(sender);

  const repeat = await sender.sendFirst(recipient, { clientId: 'draft', text: 'Edited since' });

  assert.deepEqual([repeat.status, repeat.body.charged, repeat.body.balance], [200, 0, 0]);
  assert.deepEqual(repeat.body.message, first.message);
  const elsewhere = sender.sendFirst(someoneElse, { clientId: 'draft' });
  await assertRefused(elsewhere, 409, 'client_id_reused');
});

test('writing again after leaving reopens the same room for free', async () => {
  const sender = await server.member({ points: 50 });
  const recipient = await server.member();
  const roomId = await sender.openRoom(recipient);
  await succeed(sender.post(`/rooms/${roomId}/leave`));
  await succeed(recipient.post(`/rooms/${roomId}/leave`));

  const again = await sender.sendFirst(recipient, { text: 'Back again' });

  assert.deepEqual([again.status, again.body.charged, again.body.room.id], [200, 0, roomId]);
  assert.deepEqual(await textsIn(recipient, roomId), ['Hello', 'Back again']);
  assert.equal((await recipient.read('/rooms')).items[0].unreadCount, 1);
});

test('nobody pays for a message that cannot be delivered', async () => {
  const sender = await server.member({ points: 500 });
  const [blocker, blocked, suspended, deleted, reachable] = await server.members(5);
  await succeed(blocker.put(`/blocks/${sender.id}`, {}));
  await succeed(sender.put(`/blocks/${blocked.id}`, {}));
  await server.suspend(suspended);
  await succeed(deleted.post('/me/delete', { confirmation: 'DELETE' }));
  const unfinished = await server.signUp();

  for (const recipient of [blocker, blocked, suspended, deleted, unfinished, { id: 'nobody' }]) {
    await assertRefused(sender.sendFirst(recipient), 404, 'not_found');
  }
  await assertRefused(sender.sendFirst(sender), 400, 'invalid');
  for (const text of ['', ' \u3164 ', '가'.repeat(501), 'nul\0']) {
    const error = await assertRefused(sender.sendFirst(reachable, { text }), 400, 'invalid');
    assert.equal(error.field, 'text');
  }
  await server.suspend(sender);
  const error = await assertRefused(sender.sendFirst(reachable), 403, 'suspended');
  assert.equal(error.until, null);
  assert.deepEqual(await deltasOf(sender), [500]);
});

test("a room's origin is a post of the recipient's that the sender can see", async () => {
  const sender = await server.member({ points: 100 });
  const [author, bystander] = await server.members(2);
  const [post, withdrawn] = [await author.publish(), await author.publish()];
  await succeed(author.delete(`/posts/${withdrawn.id}`));

  await assertRefused(sender.sendFirst(bystander, { postId: post.id }), 404, 'not_found');
  await assertRefused(sender.sendFirst(author, { postId: withdrawn.id }), 404, 'not_found');
  const { room, balance } = await succeed(sender.sendFirst(author, { postId: post.id }));
  assert.deepEqual([room.originType, room.originPostId, balance], ['post', post.id, 50]);
});

test('rooms, messages, balances and sessions are all there after a restart', async () => {
  const [sender, recipient] = await server.members(2, { points: 120 });
  const roomId = await sender.openRoom(recipient);

  await server.restart();

  assert.equal(await sender.balance(), 70);
  assert.deepEqual(await textsIn(recipient, roomId), ['Hello']);
});
