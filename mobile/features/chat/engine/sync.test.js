import * as fc from 'fast-check';
import { pass, ROOM, startChat } from '../testing/chatOnEchoSocket';
import { emptyHistory, withLiveMessage, withNewestPage } from './historyRules';
import { TIMING } from './policy';

const range = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);
const receiptsIn = (socket) => socket.received.map(({ messageId }) => messageId);

async function openedRoom() {
  const world = await startChat();
  world.partnerSays('first');
  world.chat.histories.open(ROOM);
  await pass();
  return world;
}

function holdReplies(api) {
  let release;
  api.holdUntil = new Promise((resolve) => (release = resolve));
  return release;
}

test('after missing more than a page, each message shows once, in order, and is counted', async () => {
  const { chat, socket, partnerSays, shownSeqs } = await openedRoom();
  socket.closeWith(1006);
  for (const seq of range(2, 130)) partnerSays(`${seq}`, { missed: true });
  await pass(TIMING.firstPauseMs);
  expect(shownSeqs()).toEqual(range(1, 130));
  expect(chat.roomList.store.getState().unreadTotal).toBe(130);
});

test('after a very long gap the newest page comes first, and the rest by paging back', async () => {
  const { chat, partnerSays, shownSeqs } = await openedRoom();
  for (const seq of range(2, 999)) partnerSays(`${seq}`, { missed: true });
  partnerSays('1000');
  await pass();
  expect(shownSeqs()).toEqual(range(951, 1000));
  await chat.histories.loadOlder(ROOM);
  expect(shownSeqs()).toEqual(range(901, 1000));
});

test('a slow reply does not undo a message that overtook it', async () => {
  const { chat, api, partnerSays } = await openedRoom();
  const release = holdReplies(api);
  chat.roomList.reload();
  partnerSays('overtaking');
  await pass();
  release();
  await pass();
  expect(chat.rooms.roomOf(ROOM)).toMatchObject({ unreadCount: 2, lastPreview: 'overtaking' });
});

test('a message that a reply already counted is not counted again', async () => {
  const { chat, socket, partnerSays } = await openedRoom();
  const message = partnerSays('late event', { missed: true });
  await chat.roomList.reload();
  socket.push({ type: 'message.new', message });
  await pass();
  expect(chat.rooms.roomOf(ROOM).unreadCount).toBe(2);
});

test('a new revision drops the cached history', async () => {
  const { chat, socket, api } = await openedRoom();
  socket.stored[0] = { ...socket.stored[0], hidden: true, text: null };
  api.roomFields = { revision: 1 };
  socket.push({ type: 'room.changed', roomId: ROOM });
  await pass();
  expect(chat.histories.historyOf(ROOM).messages).toMatchObject([{ hidden: true, text: null }]);
});

test('no receipt is sent for a room that is covered, or while the phone is locked', async () => {
  const { chat, socket, partnerSays } = await openedRoom();
  expect(receiptsIn(socket)).toEqual([]);
  chat.receipts.markSeen(ROOM, 1);
  expect(receiptsIn(socket)).toEqual([]);
  const hide = chat.receipts.show(ROOM);
  expect([receiptsIn(socket), chat.rooms.roomOf(ROOM).unreadCount]).toEqual([['room-1'], 0]);

  chat.setForeground(false);
  partnerSays('while locked');
  await pass();
  chat.receipts.markSeen(ROOM, 2);
  expect([receiptsIn(socket), chat.rooms.roomOf(ROOM).unreadCount]).toEqual([['room-1'], 1]);
  chat.setForeground(true);
  hide();
  partnerSays('after leaving');
  await pass();
  chat.receipts.markSeen(ROOM, 3);
  expect(receiptsIn(socket)).toEqual(['room-1', 'room-2']);
});

test('messages that arrive below what the reader sees stay unread until scrolled to', async () => {
  const { chat, socket, partnerSays } = await openedRoom();
  const unreadCount = () => chat.rooms.roomOf(ROOM).unreadCount;
  chat.receipts.show(ROOM);
  chat.receipts.markSeen(ROOM, 1);
  for (const seq of range(2, 5)) partnerSays(`${seq}`);
  await pass();
  expect([receiptsIn(socket), unreadCount()]).toEqual([['room-1'], 4]);

  for (const seq of [3, 2, 3]) chat.receipts.markSeen(ROOM, seq);
  expect([receiptsIn(socket), unreadCount()]).toEqual([['room-1', 'room-3'], 2]);
});

test('Read marks go when the partner switches receipts off', async () => {
  const { chat, socket, api } = await openedRoom();
  socket.push({ type: 'receipt.update', roomId: ROOM, lastReadSeq: 1 });
  await pass();
  expect(chat.rooms.roomOf(ROOM).partnerLastReadSeq).toBe(1);
  api.roomFields = { partnerLastReadSeq: null };
  socket.push({ type: 'room.changed', roomId: ROOM });
  await pass();
  expect(chat.rooms.roomOf(ROOM).partnerLastReadSeq).toBeNull();
});

test('a request waits through follow-ups, and the answer ends the wait', async () => {
  const { chat, api, partnerSays } = await openedRoom();
  api.roomFields = { waitingFor: 'me', answeredSeq: null };
  await chat.rooms.refresh(ROOM);
  partnerSays('follow-up');
  await pass();
  expect(chat.rooms.roomOf(ROOM)).toMatchObject({ waitingFor: 'me', answeredSeq: null });
  chat.outbox.sendText(ROOM, 'answer');
  chat.outbox.sendText(ROOM, 'more');
  await pass();
  expect(chat.rooms.roomOf(ROOM)).toMatchObject({ waitingFor: null, answeredSeq: 3 });
});

test('a message needs a banner only for another room, in the foreground, unless it is silent', async () => {
  const { chat, socket, host, partnerSays } = await openedRoom();
  async function arrival(frame) {
    host.messageArrived.mockClear();
    socket.push({ type: 'message.new', message: partnerSays('', { missed: true }), ...frame });
    await pass();
    return host.messageArrived.mock.calls[0]?.[1] ?? 'untold';
  }
  expect(await arrival()).toEqual({ needsBanner: true });
  expect(await arrival({ silent: true })).toBe('untold');
  const hide = chat.receipts.show(ROOM);
  expect(await arrival({ silent: true })).toEqual({ needsBanner: false });
  hide();
  chat.setForeground(false);
  expect(await arrival()).toEqual({ needsBanner: false });
});

test('a partner who writes is no longer shown as suspended', async () => {
  const { chat, api, partnerSays } = await openedRoom();
  api.roomFields = { partnerSuspended: true };
  await chat.rooms.refresh(ROOM);
  api.roomFields = { partnerSuspended: false };
  partnerSays('I am back');
  await pass();
  expect(chat.rooms.roomOf(ROOM).partnerSuspended).toBe(false);
});

test('a count fetched before a receipt was stored is put right by its ack', async () => {
  const { chat, socket, api } = await openedRoom();
  chat.receipts.markSeen(ROOM, 1);
  chat.receipts.show(ROOM)();
  await chat.roomList.reload();
  api.roomFields = { unreadCount: 0 };
  socket.push({ type: 'receipt.ack', roomId: ROOM });
  await pass();
  expect(chat.roomList.store.getState().unreadTotal).toBe(0);
});

test('a favorite that cannot be saved is taken back', async () => {
  const { chat, api } = await openedRoom();
  holdReplies(api);
  api.patch.mockRejectedValue({ code: 'offline' });
  const saving = chat.rooms.setFavorite(ROOM, true);
  expect(chat.rooms.roomOf(ROOM).favorite).toBe(true);
  await expect(saving).rejects.toEqual({ code: 'offline' });
  expect(chat.rooms.roomOf(ROOM).favorite).toBe(false);
});

test('however messages arrive, a history is in order and whole up to its synced seq', () => {
  const arrivals = fc.array(fc.integer({ min: 1, max: 20 }), { maxLength: 60 });
  const property = fc.property(arrivals, (seqs) => {
    const start = withNewestPage(emptyHistory(0), { items: [], hasMore: false }, 0);
    const history = seqs.reduce((soFar, seq) => withLiveMessage(soFar, { seq }), start);
    const distinct = [...new Set(seqs)].sort((first, second) => first - second);
    expect(history.messages.map(({ seq }) => seq)).toEqual(distinct);
    expect(history.syncedSeq).toBe(distinct.filter((seq, index) => seq === index + 1).length);
  });
  fc.assert(property, { seed: 4 });
});
