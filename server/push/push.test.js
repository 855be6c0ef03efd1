import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { assertRefused, startTestServer, succeed } from '../testing/index.js';

const sent = [];
const recordingGateway = () => ({
  register() {},
  send: (userId, payload) => sent.push({ userId, payload }),
});

let server;
before(async () => {
  server = await startTestServer({ createPushGateway: recordingGateway });
});
after(() => server.stop());

const pushesTo = (member) =>
  sent.filter(({ userId }) => userId === member.id).map(({ payload }) => payload);
const register = (member, token) => member.put('/me/device-token', { token, platform: 'android' });
const tokensOf = async (member) =>
  (await server.rows('deviceTokens'))
    .filter((row) => row.memberId === member.id)
    .map((row) => row.token);

/** A room with one message from `sender`, whose socket is open. */
async function openChat(on = server, text = 'Hello') {
  const [sender, recipient] = [await on.member({ points: 50 }), await on.member()];
  const roomId = await sender.openRoom(recipient, { text });
  await succeed(sender.patch('/me/settings', { pushOn: false }));
  await succeed(recipient.sendFirst(sender));
  await succeed(sender.patch('/me/settings', { pushOn: true }));
  return { sender, recipient, roomId, socket: await sender.connect() };
}

test('each message is pushed once, to its recipient alone, with only the room', async () => {
  const { sender, recipient, roomId, socket } = await openChat();
  const again = { kind: 'text', text: 'Are you there?', clientId: 'repeated' };
  await socket.say(roomId, again);
  await socket.say(roomId, again);

  const payload = { type: 'message', roomId };
  assert.deepEqual(pushesTo(recipient), [payload, payload]);
  assert.deepEqual(pushesTo(sender), []);
});

test('a locked phone whose socket is still open gets the push, and reads nothing', async () => {
  const { sender, recipient, roomId, socket } = await openChat();
  const lockedPhone = await recipient.connect();

  await socket.say(roomId, 'Good night');
  await lockedPhone.next('message.new');

  assert.equal(pushesTo(recipient).length, 2);
  assert.deepEqual(await socket.received('receipt.update'), []);
  assert.equal((await sender.read(`/rooms/${roomId}`)).partnerLastReadMessageId, null);
});

test('no push goes out while it is switched off', async () => {
  const { recipient, roomId, socket } = await openChat();
  await succeed(recipient.patch('/me/settings', { pushOn: false }));
  await socket.say(roomId, 'Unheard');
  await (await server.member({ points: 50 })).openRoom(recipient);
  assert.equal(pushesTo(recipient).length, 1);

  await succeed(recipient.patch('/me/settings', { pushOn: true }));
  await socket.say(roomId, 'Heard');
  assert.equal(pushesTo(recipient).length, 2);
});

test('no push crosses a block, in either direction', async () => {
  const { sender, recipient, roomId, socket } = await openChat();
  await succeed(recipient.put(`/blocks/${sender.id}`, { keepRoom: true }));

  await socket.say(roomId, 'To the blocker');
  await sender.sendFirst(recipient);
  await (await recipient.connect()).say(roomId, 'From the blocker');

  assert.deepEqual([pushesTo(recipient).length, pushesTo(sender).length], [1, 0]);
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
    const own = await startTestServer({
      createPushGateway: () => ({ register: fail, send: fail }),
    });
    t.after(() => own.stop());
    const { recipient, roomId, socket } = await openChat(own);

    await succeed(register(recipient, 'a-token'));
    assert.equal((await socket.say(roomId, 'Still here')).type, 'message.ack');
    assert.equal((await recipient.read(`/rooms/${roomId}/messages`)).items.length, 3);
  });
}

test('the local gateway logs a push with no text, nickname or token', async (t) => {
  const own = await startTestServer();
  t.after(() => own.stop());
  const { sender, recipient, roomId } = await openChat(own, 'a private word');
  await succeed(register(recipient, 'a-private-token'));

  const log = own.logLines.join('');
  assert.match(log, new RegExp(`${roomId}.*push: would notify`));
  assert.doesNotMatch(log, new RegExp(`private|${sender.nickname}`));
});
