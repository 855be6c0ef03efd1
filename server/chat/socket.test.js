import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { WebSocket } from 'ws';
import { MAX_FRAME_BYTES } from '../../contract/limits.js';
import { MEMBER_RATES, SOCKETS_PER_MEMBER, SOCKET_BUFFER_BYTES } from '../platform/limits.js';
import { startConversation } from '../testing/conversation.js';
import { serverForFile, serverForTest } from '../testing/suite.js';
import { createConnections } from './connections.js';

const server = serverForFile();

const socketUrl = (query = '') => `${server.url.replace('http', 'ws')}/socket${query}`;

test('a browser signs in by subprotocol, and a token in the address counts for nothing', async () => {
  const { token } = await server.member();
  const browser = new WebSocket(socketUrl(), ['bearer', token]);
  await once(browser, 'open');
  browser.send('{"type":"ping"}');
  assert.deepEqual(JSON.parse((await once(browser, 'message'))[0]), { type: 'pong' });
  assert.equal(browser.protocol, 'bearer');

  const [code] = await once(new WebSocket(socketUrl(`?token=${token}`)), 'close');
  assert.equal(code, 4401);
});

test('a frame that cannot be read gets an error, and the socket stays open', async () => {
  const { a, roomId } = await startConversation(server);
  const unreadable = [
    'not json',
    'null',
    '[]',
    '['.repeat(50_000),
    Buffer.from('{"type":"ping"}'),
    '{"type":"constructor"}',
    '{"type":"message.send","clientId":7}',
    '{"type":"receipt.read"}',
  ];
  for (const frame of unreadable) {
    a.socket.socket.send(frame);
    assert.equal((await a.socket.next('error')).error.code, 'invalid');
  }
  assert.equal((await a.socket.say(roomId, { kind: 'video' })).error.field, 'kind');
  assert.equal((await a.socket.say(roomId, '👨‍👩‍👧‍👦'.repeat(2000))).seq, 2);
});

test('an oversized frame closes its own socket only', async () => {
  const { a, b, roomId } = await startConversation(server);
  a.socket.socket.send('x'.repeat(MAX_FRAME_BYTES + 1));
  assert.equal(await a.socket.closed, 1009);
  assert.equal((await b.socket.say(roomId, 'Unharmed')).seq, 2);
});

test('too many messages are refused for now, and a flood of frames is closed', async (t) => {
  const own = await serverForTest(t, { env: { RATE_LIMITS: 'on' } });
  const { a, b, roomId } = await startConversation(own);
  const { burst } = MEMBER_RATES.message;

  const answers = await Promise.all(
    Array.from({ length: burst * 2 }, () => a.socket.say(roomId, 'Fast')),
  );
  assert.ok(answers.slice(0, burst).every(({ type }) => type === 'message.ack'));
  assert.ok(answers.some(({ error }) => error?.code === 'rate_limited' && error.retryAfter > 0));

  for (let sent = 0; sent < MEMBER_RATES.frame.burst * 3; sent += 1)
    a.socket.send({ type: 'ping' });
  assert.equal(await a.socket.closed, 4429);
  assert.equal((await b.socket.say(roomId, 'Unharmed')).type, 'message.ack');
});

test('a socket that stops reading is dropped before its buffer passes the limit', async () => {
  const member = await server.member();
  const stalled = await member.connect();
  stalled.socket.pause();
  const connections = server.ctx.instance(createConnections);
  const { socket } = connections.all().find(({ memberId }) => memberId === member.id);
  const frame = { type: 'filler', text: 'x'.repeat(60_000) };

  let largestBuffer = 0;
  for (let sent = 0; sent < 2000 && socket.readyState === WebSocket.OPEN; sent += 1) {
    server.ctx.notify(member.id, frame);
    largestBuffer = Math.max(largestBuffer, socket.bufferedAmount);
    await nextTurn();
  }

  assert.notEqual(socket.readyState, WebSocket.OPEN);
  assert.ok(largestBuffer < SOCKET_BUFFER_BYTES + MAX_FRAME_BYTES);
  stalled.socket.terminate();
});

test("one socket too many closes the member's oldest", async () => {
  const member = await server.member();
  const oldest = await member.connect();
  for (let more = 0; more < SOCKETS_PER_MEMBER; more += 1) await member.connect();
  assert.equal(await oldest.closed, 4429);
});

test('a read is acknowledged to the reader once it is stored', async () => {
  const [sender, reader] = await server.members(2, { points: 50 });
  const roomId = await sender.openRoom(reader);
  const [message] = (await reader.read(`/rooms/${roomId}/messages`)).items;
  const socket = await reader.connect();

  socket.send({ type: 'receipt.read', roomId, messageId: message.id });

  assert.deepEqual(await socket.next('receipt.ack'), { type: 'receipt.ack', roomId });
  assert.equal((await reader.read(`/rooms/${roomId}`)).unreadCount, 0);
});

test('a frame cannot name its own sender', async () => {
  const { a, b, roomId } = await startConversation(server);
  await a.socket.say(roomId, { kind: 'text', text: 'Mine', memberId: b.id, senderId: b.id });
  assert.equal((await b.history()).at(-1).senderId, a.id);
});
