import * as fc from 'fast-check';
import { ME, pass, ROOM, startChat } from '../testing/chatOnEchoSocket';
import { undeliveredReason } from '../wording';
import { TIMING } from './policy';

const LONG_ENOUGH_TO_FAIL = 3 * TIMING.answerMs + 3 * TIMING.firstPauseMs;
const PICKED = { uri: 'file:///picked.jpg', width: 3, height: 4 };

const statuses = (queue) => queue().map(({ status }) => status);
const contents = (socket) => socket.stored.map(({ text, photoId }) => text ?? photoId);

test('a message is "sending" on the tap, and joins the history on its ack', async () => {
  const { chat, queue, shownSeqs, storage } = await startChat();
  chat.histories.open(ROOM);
  await pass();

  chat.outbox.sendText(ROOM, 'Hello');
  expect([statuses(queue), shownSeqs(), storage.kept.size]).toEqual([['sending'], [], 1]);
  await pass();
  expect([statuses(queue), shownSeqs(), storage.kept.size]).toEqual([[], [1], 0]);
  expect(chat.rooms.roomOf(ROOM)).toMatchObject({ lastPreview: 'Hello', unreadCount: 0 });
});

test('after 3 tries a message fails with those behind it, and they are retried together', async () => {
  const { chat, socket, queue, host } = await startChat();
  socket.rejection = { code: 'unavailable' };
  chat.outbox.sendText(ROOM, 'one');
  chat.outbox.sendText(ROOM, 'two');
  await pass(60_000);
  expect(socket.received.map(({ text }) => text)).toEqual(['one', 'one', 'one']);
  expect(statuses(queue)).toEqual(['failed', 'failed']);
  expect(host.messageFailed).toHaveBeenCalledTimes(1);

  socket.rejection = null;
  chat.outbox.retry(queue()[0].clientId);
  await pass();
  expect(contents(socket)).toEqual(['one', 'two']);
});

test('removing a failed message sends nothing, and other rooms never waited', async () => {
  const { chat, socket, queue } = await startChat();
  socket.rejection = { code: 'internal' };
  chat.outbox.sendText(ROOM, 'one');
  chat.outbox.sendText(ROOM, 'two');
  await pass(LONG_ENOUGH_TO_FAIL);
  socket.rejection = null;
  chat.outbox.sendText('another', 'elsewhere');
  chat.outbox.remove(queue()[0].clientId);
  await pass();
  expect(contents(socket)).toEqual(['elsewhere']);
  chat.outbox.retry(queue()[0].clientId);
  await pass();
  expect(contents(socket)).toEqual(['elsewhere', 'two']);
});

async function textBehindFailedPhoto() {
  const world = await startChat();
  world.uploadPhoto.mockRejectedValue({ code: 'offline' });
  world.chat.outbox.sendPhoto(ROOM, PICKED);
  world.chat.outbox.sendText(ROOM, 'behind');
  await pass(LONG_ENOUGH_TO_FAIL);
  world.uploadPhoto.mockResolvedValue({ id: 'photo' });
  return world;
}

test('after a failed photo a new message goes by itself, and a retry of any keeps the order', async () => {
  const { chat, socket, queue } = await textBehindFailedPhoto();
  chat.outbox.sendText(ROOM, 'new');
  await pass();
  expect([contents(socket), statuses(queue)]).toEqual([['new'], ['failed', 'failed']]);

  chat.outbox.retry(queue()[1].clientId);
  await pass();
  expect(contents(socket)).toEqual(['new', 'photo', 'behind']);
});

test('leaving a room drops what was not sent, so that no later connection delivers it', async () => {
  const { chat, socket, queue, storage } = await textBehindFailedPhoto();
  await chat.leave(ROOM);
  socket.closeWith(1006);
  await pass(60_000);
  expect([socket.received, queue(), storage.kept.size]).toEqual([[], [], 0]);
});

test('a Leave that fails keeps what was not sent, and only a retry sends it', async () => {
  const closed = await startChat({ hasNetwork: false });
  closed.api.post.mockRejectedValue({ code: 'offline' });
  closed.chat.outbox.sendText(ROOM, 'one');
  closed.chat.outbox.sendText(ROOM, 'two');
  await expect(closed.chat.leave(ROOM)).rejects.toEqual({ code: 'offline' });
  closed.chat.setNetwork(true);
  await pass(60_000);
  expect([statuses(closed.queue), closed.socket.received]).toEqual([['failed', 'failed'], []]);
  closed.chat.stop();

  const { chat, socket, queue } = await startChat({ storage: closed.storage });
  await pass(60_000);
  expect([statuses(queue), socket.received]).toEqual([['failed', 'failed'], []]);
  chat.outbox.retry(queue()[1].clientId);
  await pass();
  expect([contents(socket), closed.storage.kept.size]).toEqual([['one', 'two'], 0]);
});

test('a Leave whose reply was lost still drops what was not sent', async () => {
  const { chat, api, socket, queue, storage } = await textBehindFailedPhoto();
  api.post.mockImplementation(async () => {
    api.roomFields = { left: true };
    throw Object.assign(new Error('Lost'), { code: 'offline' });
  });
  await expect(chat.leave(ROOM)).rejects.toThrow('Lost');
  await pass();
  expect(chat.rooms.roomOf(ROOM).left).toBe(true);
  expect([socket.received, queue(), storage.kept.size]).toEqual([[], [], 0]);
});

test('when a failed message turns out to have arrived, those behind it go on', async () => {
  const { chat, socket, queue } = await startChat();
  chat.histories.open(ROOM);
  socket.behaviour = 'loseAcks';
  chat.outbox.sendText(ROOM, 'one');
  chat.outbox.sendText(ROOM, 'two');
  await pass(2 * LONG_ENOUGH_TO_FAIL);
  expect([contents(socket), queue()]).toEqual([['one', 'two'], []]);
});

test('photos that are being resized have their bubbles, and text waits for them', async () => {
  const { chat, socket, queue } = await startChat();
  const [unreadable, readable] = [chat.outbox.reservePhoto(ROOM), chat.outbox.reservePhoto(ROOM)];
  chat.outbox.sendText(ROOM, 'after');
  await pass(60_000);
  expect([statuses(queue), contents(socket)]).toEqual([['sending', 'sending', 'sending'], []]);

  unreadable(null);
  readable(PICKED);
  await pass();
  expect([contents(socket), queue()]).toEqual([['photo', 'after'], []]);
});

test('a photo that is resized after its room was left or its session ended is not kept', async () => {
  const { chat, storage, uploadPhoto } = await startChat();
  const places = [chat.outbox.reservePhoto(ROOM), chat.outbox.reservePhoto('another')];
  await chat.leave(ROOM);
  places[0](PICKED);
  chat.stop();
  places[1](PICKED);
  expect([storage.kept.size, uploadPhoto.mock.calls]).toEqual([0, []]);
});

test('a long rate limit fails the message at once, and says for how long', async () => {
  const { chat, socket, queue } = await startChat();
  socket.rejection = { code: 'rate_limited', retryAfter: 900 };
  chat.outbox.sendText(ROOM, 'Hello');
  await pass();
  expect([socket.received.length, statuses(queue)]).toEqual([1, ['failed']]);
  expect(undeliveredReason(queue()[0])).toMatch(/in 15 minutes/);
  await pass(600_000);
  expect(undeliveredReason(queue()[0])).toMatch(/in 5 minutes/);
});

test('a screened text names the part to change, and can be taken back for editing', async () => {
  const { chat, socket, queue, storage } = await startChat();
  socket.rejection = { code: 'invalid', field: 'text', reason: 'objectionable', match: 'rude' };
  chat.outbox.sendText(ROOM, 'A rude word');
  await pass();
  expect(undeliveredReason(queue()[0])).toMatch(/“rude” cannot be used/);

  chat.roomDrafts.setState({ [ROOM]: 'Typed since' });
  chat.editUnsent(queue()[0].clientId);
  expect(chat.roomDrafts.getState()).toEqual({ [ROOM]: 'Typed since\nA rude word' });
  expect([queue(), storage.kept.size]).toEqual([[], 0]);
});

test('a server that is down uses up the tries, and its return retries by itself', async () => {
  const { chat, socket, queue } = await startChat();
  socket.behaviour = 'down';
  socket.closeWith(1006);
  chat.outbox.sendText(ROOM, 'Hello');
  await pass(LONG_ENOUGH_TO_FAIL);
  expect(statuses(queue)).toEqual(['failed']);

  socket.behaviour = 'echo';
  await pass(TIMING.longestPauseMs);
  expect([contents(socket), queue()]).toEqual([['Hello'], []]);
});

test('being told to wait is obeyed', async () => {
  const { chat, socket } = await startChat();
  socket.rejection = { code: 'rate_limited', retryAfter: 10 };
  chat.outbox.sendText(ROOM, 'Hello');
  await pass(9999);
  expect(socket.received).toHaveLength(1);
  await pass(1);
  expect(socket.received).toHaveLength(2);
});

test('text, a slow photo and text, queued offline, arrive in order even if retry is tapped', async () => {
  const { chat, socket, queue, uploadPhoto } = await startChat({ hasNetwork: false });
  uploadPhoto.mockImplementation(
    () => new Promise((resolve) => setTimeout(() => resolve({ id: 'slow' }), 25_000)),
  );
  chat.outbox.sendText(ROOM, 'before');
  chat.outbox.sendPhoto(ROOM, PICKED);
  chat.outbox.sendText(ROOM, 'after');
  await pass(3_600_000);
  expect(statuses(queue)).toEqual(['sending', 'sending', 'sending']);

  chat.setNetwork(true);
  for (const { clientId } of [...queue()].reverse()) chat.outbox.retry(clientId);
  await pass(25_000);
  expect(contents(socket)).toEqual(['before', 'slow', 'after']);
  expect(uploadPhoto).toHaveBeenCalledTimes(1);
});

test('a lost ack leaves one stored message and one bubble, marked sent', async () => {
  const { chat, socket, queue, shownSeqs } = await startChat();
  chat.histories.open(ROOM);
  await pass();
  socket.behaviour = 'loseAcks';
  chat.outbox.sendText(ROOM, 'Hello');
  await pass(LONG_ENOUGH_TO_FAIL);
  expect([contents(socket), queue(), shownSeqs()]).toEqual([['Hello'], [], [1]]);
});

test('a failed message that is removed still shows if it turns out to have arrived', async () => {
  const { chat, socket, queue, shownSeqs } = await startChat();
  chat.histories.open(ROOM);
  socket.rejection = { code: 'unavailable' };
  chat.outbox.sendText(ROOM, 'Hello');
  await pass(LONG_ENOUGH_TO_FAIL);
  const [{ clientId, roomId, kind, text }] = queue();
  chat.outbox.remove(clientId);

  const { id, seq, createdAt } = socket.store({ clientId, roomId, kind, text, senderId: ME });
  socket.push({ type: 'message.ack', clientId, id, roomId, seq, createdAt });
  await pass();
  expect(shownSeqs()).toEqual([1]);
});

test('a refusal is final, says why, and holds nothing back', async () => {
  const { chat, socket, queue } = await startChat();
  const error = { code: 'suspended', until: '2030-01-01T00:00:00.000Z' };
  socket.rejection = error;
  chat.outbox.sendText(ROOM, 'refused');
  await pass();
  socket.rejection = null;
  chat.outbox.sendText(ROOM, 'later');
  chat.outbox.retry(queue()[0].clientId);
  socket.closeWith(1012);
  await pass(60_000);
  expect(queue()).toMatchObject([{ text: 'refused', status: 'refused', error }]);
  expect([contents(socket), chat.outbox.unsentCount()]).toEqual([['later'], 0]);
});

test('what was unsent when the app closed goes first, in order, the next time', async () => {
  const closed = await startChat({ hasNetwork: false });
  closed.chat.outbox.sendText(ROOM, 'one');
  jest.setSystemTime(Date.now() - 60_000);
  closed.chat.outbox.sendText(ROOM, 'two');
  closed.chat.stop();
  const kept = await closed.storage.load();
  const load = () => new Promise((resolve) => setTimeout(() => resolve(kept.reverse()), 100));

  const { chat, socket } = await startChat({ storage: { ...closed.storage, load } });
  chat.outbox.sendText(ROOM, 'three');
  await pass(100);
  expect(contents(socket)).toEqual(['one', 'two', 'three']);
});

test('a photo is uploaded again only when the server has dropped the first upload', async () => {
  const { chat, socket, queue, uploadPhoto } = await startChat();
  socket.rejection = { code: 'unavailable' };
  chat.outbox.sendPhoto(ROOM, PICKED);
  await pass(LONG_ENOUGH_TO_FAIL);
  expect(uploadPhoto).toHaveBeenCalledTimes(1);

  socket.rejection = { code: 'invalid', field: 'photoId' };
  uploadPhoto.mockImplementation(async () => {
    socket.rejection = null;
    return { id: 'again' };
  });
  chat.outbox.retry(queue()[0].clientId);
  await pass();
  expect(contents(socket)).toEqual(['again']);
});

test('an upload that keeps being cut off fails after 3 tries', async () => {
  const { chat, queue, uploadPhoto } = await startChat();
  uploadPhoto.mockRejectedValue({ code: 'offline' });
  chat.outbox.sendPhoto(ROOM, PICKED);
  await pass(60_000);
  expect([statuses(queue), uploadPhoto.mock.calls.length]).toEqual([['failed'], 3]);
});

test('through any failures and retries, a message overtakes only those that showed as failed', async () => {
  const step = fc.record({
    name: fc.constantFrom('write', 'write', 'break', 'repair', 'wait', 'retry'),
    pick: fc.nat(9),
  });
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 30, size: 'max' }),
    async (steps) => {
      const { chat, socket, queue } = await startChat();
      const failed = () => queue().filter(({ status }) => status === 'failed');
      const mustFollow = new Map();
      socket.rejection = { code: 'unavailable' };
      for (const [index, { name, pick }] of steps.entries()) {
        if (name === 'write') {
          const ahead = queue().filter(({ status }) => status === 'sending');
          mustFollow.set(
            `${index}`,
            ahead.map(({ text }) => text),
          );
          chat.outbox.sendText(ROOM, `${index}`);
        }
        if (name === 'break') socket.rejection = { code: 'unavailable' };
        if (name === 'repair') socket.rejection = null;
        if (name === 'retry') chat.outbox.retry(queue()[pick % queue().length]?.clientId);
        await pass(name === 'wait' ? LONG_ENOUGH_TO_FAIL : 0);
      }
      socket.rejection = null;
      while (queue().length > 0) {
        chat.outbox.retry(failed().at(-1)?.clientId);
        await pass(LONG_ENOUGH_TO_FAIL);
      }
      chat.stop();

      const stored = contents(socket);
      expect([...stored].sort()).toEqual([...mustFollow.keys()].sort());
      for (const [text, ahead] of mustFollow) {
        expect(stored.slice(0, stored.indexOf(text))).toEqual(expect.arrayContaining(ahead));
      }
    },
  );
  await fc.assert(property, { seed: 11, numRuns: 100 });
});
