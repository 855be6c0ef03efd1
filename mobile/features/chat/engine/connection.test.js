import { pass, startChat } from '../testing/chatOnEchoSocket';
import { TIMING } from './policy';

test('a quiet socket that answers its pings is kept', async () => {
  const { socket } = await startChat();
  await pass(10 * TIMING.quietMs);
  expect(socket.connections).toHaveLength(1);
});

test('a dead socket that looks open is noticed and replaced', async () => {
  const { socket, host } = await startChat();
  socket.behaviour = 'silent';
  await pass(TIMING.quietMs + TIMING.answerMs + TIMING.firstPauseMs);
  expect(socket.connections.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  expect(host.connected).toHaveBeenCalledTimes(2);
});

test('coming to the foreground checks the socket without waiting for the heartbeat', async () => {
  const { chat, socket } = await startChat();
  socket.behaviour = 'silent';
  chat.setForeground(true);
  await pass(TIMING.answerMs + TIMING.firstPauseMs);
  expect(socket.connections).toHaveLength(2);
});

test('reconnecting slows down while the server is away, and the foreground cuts it short', async () => {
  const { chat, socket } = await startChat();
  socket.behaviour = 'down';
  socket.closeWith(1012);
  await pass(60_000);
  const tries = socket.connections.length - 1;
  expect(tries).toBeGreaterThanOrEqual(7);
  expect(tries).toBeLessThanOrEqual(11);

  chat.setForeground(true);
  expect(socket.connections).toHaveLength(tries + 2);
});

test('nothing is dialled without a network, or after the chat has stopped', async () => {
  const { chat, socket } = await startChat({ hasNetwork: false });
  chat.setForeground(true);
  await pass(60_000);
  expect(socket.connections).toHaveLength(0);

  chat.setNetwork(true);
  chat.stop();
  chat.setForeground(true);
  await pass(60_000);
  expect(socket.connections.map(({ isClosed }) => isClosed)).toEqual([true]);
});

test('a refused token ends the session instead of reconnecting', async () => {
  const { socket, host } = await startChat();
  socket.closeWith(4401);
  await pass(60_000);
  expect(host.sessionEnded).toHaveBeenCalledTimes(1);
  expect(socket.connections).toHaveLength(1);
});

test('changes of the balance and the account are passed on, and unknown frames ignored', async () => {
  const { socket, host } = await startChat();
  socket.push({ type: 'something.new' });
  socket.push({ type: 'points.changed', balance: 70 });
  socket.push({ type: 'me.changed' });
  await pass();
  expect(host.balanceChanged).toHaveBeenCalledWith(70);
  expect(host.meChanged).toHaveBeenCalledTimes(1);
});
