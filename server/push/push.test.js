import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { markRead } from '../testing/conversation.js';
import { assertRefused, startTestServer, succeed } from '../testing/index.js';
import { mockGateway } from '../testing/mockPushGateway.js';
import { serverForFile, serverForTest } from '../testing/suite.js';
import { QUIET_MS, pushJob } from './notifications.js';

const server = serverForFile({ env: mockGateway.env });

async function sentTo(member) {
  await server.ctx.jobs.run(pushJob);
  return mockGateway.sent.filter(({ userId }) => userId === member.id);
}
const pushCountOf = async (member) => (await sentTo(member)).length;
const register = (member, token, language) =>
  member.put('/me/device-token', { token, platform: 'android', language });
const tokensOf = async (member) =>
  (await server.rows('deviceTokens'))
    .filter((row) => row.memberId === member.id)
    .map((row) => row.token);

/** A room with one message from `sender`, whose socket is open. */
async function openRequest(on = server, text = 'Hello') {
  const [sender, recipient] = [await on.member({ points: 50 }), await on.member()];
  const roomId = await sender.openRoom(recipient, { text });
  await on.ctx.jobs.run(pushJob);
  return { sender, recipient, roomId, socket: await sender.connect() };
}

/** The same, answered: each member has had one push. */
async function openChat() {
  const chat = await openRequest();
  await succeed(chat.recipient.sendFirst(chat.sender));
  await server.ctx.jobs.run(pushJob);
  return chat;
}

test('before the answer only the first message is pushed, and only to its recipient', async () => {
  const { sender, recipient, roomId, socket } = await openRequest();
  server.clock.advance(QUIET_MS);
  await socket.say(roomId, 'Are you there?');
  await succeed(sender.sendFirst(recipient));

  const texts = { language: 'ko', title: '프로필챗', message: '새 메시지가 도착했어요.' };
  const payload = { type: 'message', roomId, ...texts, badge: 1, collapseKey: roomId };
  assert.deepEqual(await sentTo(recipient), [{ userId: recipient.id, payload, devices: [] }]);
  assert.deepEqual(await sentTo(sender), []);
});

test('a burst is pushed once, and the room again after a read, a reply or a quiet minute', async () => {
  const { sender, recipient, roomId, socket } = await openChat();
  const phone = await recipient.connect();
  let last;
  async function ringsForBurst(length = 3) {
    const before = await pushCountOf(recipient);
    for (let n = 0; n < length; n += 1) last = await socket.say(roomId, `${n}`);
    return (await pushCountOf(recipient)) - before;
  }

  assert.equal(await ringsForBurst(50), 1);
  assert.equal(await ringsForBurst(), 0);
  await markRead(phone, roomId, last.id);
  assert.equal(await ringsForBurst(), 1);
  await succeed(recipient.sendFirst(sender));
  assert.equal(await ringsForBurst(), 1);
  server.clock.advance(QUIET_MS);
  assert.equal(await ringsForBurst(), 1);
});

test('a repeated message is not pushed again', async () => {
  const { recipient, roomId, socket } = await openChat();
  for (let tries = 0; tries < 2; tries += 1) {
    await socket.say(roomId, { kind: 'text', text: 'Are you there?', clientId: 'repeated' });
    assert.equal(await pushCountOf(recipient), 2);
    server.clock.advance(QUIET_MS);
  }
});

test("each device is written to in its language, with the member's unread count", async () => {
  const { recipient } = await openRequest();
  await succeed(register(recipient, 'phone-in-korean'));
  await succeed(register(await server.signIn(recipient), 'tablet-in-english', 'en'));

  await (await server.member({ points: 50 })).openRoom(recipient);

  const sent = (await sentTo(recipient)).slice(1).map(({ payload, devices }) => {
    return [...devices.map(({ token }) => token), payload.message, payload.badge];
  });
  assert.deepEqual(sent.sort(), [
    ['phone-in-korean', '새 메시지가 도착했어요.', 2],
    ['tablet-in-english', 'You have a new message.', 2],
  ]);
});

test('a locked phone whose socket is still open gets the push, and reads nothing', async () => {
  const { sender, recipient, roomId, socket } = await openChat();
  const lockedPhone = await recipient.connect();

  await socket.say(roomId, 'Good night');
  await lockedPhone.next('message.new');

  assert.equal(await pushCountOf(recipient), 2);
  assert.deepEqual(await socket.received('receipt.update'), []);
  assert.equal((await sender.read(`/rooms/${roomId}`)).partnerLastReadMessageId, null);
});

test('no push goes out while it is switched off', async () => {
  const { recipient, roomId, socket } = await openChat();
  await succeed(recipient.patch('/me/settings', { pushOn: false }));
  await socket.say(roomId, 'Unheard');
  await (await server.member({ points: 50 })).openRoom(recipient);
  assert.equal(await pushCountOf(recipient), 1);

  await succeed(recipient.patch('/me/settings', { pushOn: true }));
  await socket.say(roomId, 'Heard');
  assert.equal(await pushCountOf(recipient), 2);
});

test('no push crosses a block, in either direction', async () => {
  const { sender, recipient, roomId, socket } = await openChat();
  await succeed(recipient.put(`/blocks/${sender.id}`, { keepRoom: true }));
  server.clock.advance(QUIET_MS);

  await socket.say(roomId, 'To the blocker');
  await sender.sendFirst(recipient);
  await (await recipient.connect()).say(roomId, 'From the blocker');

  assert.deepEqual([await pushCountOf(recipient), await pushCountOf(sender)], [1, 1]);
});

test('a gateway can list devices and drop a dead one, and a signed-out phone can drop itself', async () => {
  const member = await server.member();
  await succeed(register(member, 'dead', 'en'));
  const { listDevices, dropDevice } = mockGateway.tools;
  const device = { token: 'dead', platform: 'android', language: 'en' };
  assert.deepEqual(await listDevices(member.id), [device]);
  await dropDevice('dead');
  assert.deepEqual(await listDevices(member.id), []);

  await succeed(register(member, 'signed-out'));
  for (const token of ['signed-out', 'never-seen']) {
    assert.equal((await server.client().post('/push/stop', { token })).status, 204);
  }
  assert.deepEqual(await tokensOf(member), []);
});

test('a PUSH_GATEWAY that makes no gateway stops the start, and says why', async () => {
  const start = (file) =>
    startTestServer({ env: { PUSH_GATEWAY: path.join(import.meta.dirname, file) } });
  await assert.rejects(start('missing.js'), /PUSH_GATEWAY .*missing\.js.*Cannot find module/);
  await assert.rejects(start('texts.js'), /its default export is no function/);
});

test("a token ends with its own session's sign-out, and all end with the account", async () => {
  const phone = await server.member();
  const tablet = await server.signIn(phone);
  await succeed(register(phone, 'phone-token'));
  await succeed(register(tablet, 'tablet-token'));

  await succeed(phone.post('/auth/sign-out'));
  assert.deepEqual(await tokensOf(phone), ['tablet-token']);

  await succeed(tablet.post('/me/delete', { confirmation: 'DELETE' }));
  assert.deepEqual(await tokensOf(phone), []);
});

test('a phone has one token, which belongs to whoever signed in on it last', async () => {
  const [first, second] = await server.members(2);
  await succeed(register(first, 'old-token'));
  await succeed(register(first, 'shared-token'));
  await succeed(register(second, 'shared-token'));
  assert.deepEqual([await tokensOf(first), await tokensOf(second)], [[], ['shared-token']]);
});

test('what cannot be a token is refused', async () => {
  const member = await server.member();
  for (const token of ['', 'two words', 'x'.repeat(2000)]) {
    assert.equal((await assertRefused(register(member, token), 400, 'invalid')).field, 'token');
  }
});

const FAILURES = {
  throws() {
    throw new Error('The gateway is down');
  },
  rejects: () => Promise.reject(new Error('The gateway is down')),
  'never answers': () => new Promise(() => {}),
};

for (const [how, fail] of Object.entries(FAILURES)) {
  test(`a gateway that ${how} harms nothing`, async (t) => {
    t.mock.method(mockGateway, 'register', fail);
    t.mock.method(mockGateway, 'send', fail);
    const { recipient, roomId, socket } = await openChat();

    await succeed(register(recipient, 'a-token'));
    assert.equal((await socket.say(roomId, 'Still here')).type, 'message.ack');
    assert.equal((await recipient.read(`/rooms/${roomId}/messages`)).items.length, 3);
  });
}

test('the local gateway logs a push with no text, nickname or token', async (t) => {
  const own = await serverForTest(t);
  const { sender, recipient, roomId } = await openRequest(own, 'a private word');
  await succeed(register(recipient, 'a-private-token'));

  const log = own.logLines.join('');
  assert.match(log, new RegExp(`${roomId}.*push: would notify`));
  assert.doesNotMatch(log, new RegExp(`private|${sender.nickname}`));
});
