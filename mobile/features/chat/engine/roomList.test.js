import * as fc from 'fast-check';
import { pass } from '../testing/chatOnEchoSocket';
import { TIMING } from './policy';
import { createRoomList } from './roomList';
import { inListOrder, roomFilter, withMessage } from './roomRules';
import { createRooms } from './rooms';

const PAGE = 3;
const ids = (rooms) => rooms.map(({ id }) => id);
const timeAt = (step) => new Date(step * 1000).toISOString();

function roomAt(index, fields) {
  return {
    id: `room-${index}`,
    partner: { id: `member-${index}`, nickname: `Member ${index}` },
    lastSeq: 1,
    lastMessageAt: timeAt(index),
    unreadCount: 0,
    favorite: false,
    waitingFor: 'me',
    ...fields,
  };
}

/** Pages `stored` by the last room of the page before, as the server does. */
function createListApi(stored) {
  const api = {
    isOffline: false,
    queries: [],
    listed: (filter) => stored.filter(roomFilter(filter)).sort(inListOrder),
    unread: () => stored.reduce((sum, room) => sum + room.unreadCount, 0),
    async get(path, { cursor, ...filter } = {}) {
      if (api.isOffline) throw Object.assign(new Error('Offline'), { code: 'offline' });
      if (path === '/rooms/unread') return { count: api.unread() };
      if (path !== '/rooms') return stored.find(({ id }) => path === `/rooms/${id}`);
      api.queries.push(filter);
      const later = api.listed(filter).filter((room) => room !== cursor && isAfter(room, cursor));
      const items = later.slice(0, PAGE);
      return { items, nextCursor: later.length > PAGE ? items.at(-1) : null };
    },
  };
  const isAfter = (room, cursor) => !cursor || inListOrder(room, cursor) > 0;
  return api;
}

async function startList(stored) {
  jest.useFakeTimers();
  const api = createListApi(stored);
  const rooms = createRooms({ api, memberId: 'me', timing: TIMING, onFetched() {} });
  const list = createRoomList({ api, rooms, timing: TIMING });
  await list.reload();

  function open(filter) {
    const view = list.view(filter);
    return { ...view, filter, close: view.follow(), shown: () => view.store.getState().items };
  }
  return { api, rooms, list, open };
}

const oneRealChatAtTheEnd = () => [
  roomAt(0, { waitingFor: null }),
  ...[1, 2, 3, 4, 5, 6].map((index) => roomAt(index)),
];

test('Talking finds a chat beyond the loaded pages, which stays out of All until its page', async () => {
  const { open } = await startList(oneRealChatAtTheEnd());
  const talking = open({ show: 'talking' });
  await talking.loadMore();
  expect(ids(talking.shown())).toEqual(['room-0']);
  expect(ids(open({}).shown())).toEqual(['room-6', 'room-5', 'room-4']);
});

test('a chip keeps its rows through a reconnection, and shows those it knows offline', async () => {
  const { api, list, open } = await startList(oneRealChatAtTheEnd());
  const talking = open({ show: 'talking' });
  await talking.loadMore();
  const counts = [];
  talking.store.subscribe(({ items }) => counts.push(items.length));
  await list.reload();
  expect(new Set(counts)).toEqual(new Set([1]));

  api.isOffline = true;
  const again = open({ show: 'talking' });
  await again.loadMore();
  expect(again.store.getState()).toMatchObject({ items: [{ id: 'room-0' }], hasMore: true });
});

test('with every room loaded, chips and search ask the server nothing', async () => {
  const partner = { id: 'seoyeon', nickname: '김서연' };
  const { api, open } = await startList([roomAt(0, { partner }), roomAt(1)]);
  for (const search of ['기', '김ㅅ', '김성', '김서여', 'ㄱㅅㅇ']) {
    const view = open({ show: 'new', search });
    const shown = view.shown();
    await view.loadMore();
    expect([search, ids(shown)]).toEqual([search, ['room-0']]);
    // New rows would make the list report its end again, for ever.
    expect(view.shown()).toBe(shown);
  }
  expect(api.queries).toHaveLength(1);
});

test("under any events, a chip shows the start of the server's list, and all of it at its end", async () => {
  const fields = fc.record({
    waitingFor: fc.constantFrom('me', 'partner', null),
    unreadCount: fc.nat(1),
    favorite: fc.boolean(),
  });
  const step = fc.record({
    name: fc.constantFrom('chip', 'page', 'mine', 'theirs', 'read', 'pin', 'missed'),
    pick: fc.nat(99),
  });
  const property = fc.asyncProperty(
    fc.array(fields, { minLength: 1, maxLength: 14, size: 'max' }),
    fc.array(step, { maxLength: 20, size: 'max' }),
    async (starts, steps) => {
      const stored = starts.map((start, index) => roomAt(index, start));
      const { api, rooms, list, open } = await startList(stored);
      let view = open({});

      for (const [count, { name, pick }] of steps.entries()) {
        const index = pick % stored.length;
        const room = stored[index];
        const message = {
          roomId: room.id,
          seq: room.lastSeq + 1,
          senderId: name === 'mine' ? 'me' : room.partner.id,
          createdAt: timeAt(100 + count),
        };
        if (name === 'chip') {
          view.close();
          view = open({ show: [null, 'new', 'talking', 'unread'][pick % 4] });
        }
        if (name === 'chip' || name === 'page') await view.loadMore();
        if (['mine', 'theirs', 'missed'].includes(name))
          stored[index] = withMessage(room, message, 'me');
        if (name === 'mine' || name === 'theirs') rooms.addMessage(message);
        if (name === 'missed') list.reload();
        if (name === 'read') stored[index] = { ...room, unreadCount: 0 };
        if (name === 'pin') stored[index] = { ...room, favorite: !room.favorite };
        if (name === 'read' || name === 'pin') rooms.refresh(room.id);
        await pass(TIMING.recountMs);

        const shown = ids(view.shown());
        expect(shown).toEqual(ids(api.listed(view.filter)).slice(0, shown.length));
        expect(list.store.getState().unreadTotal).toBe(api.unread());
      }
      while (view.store.getState().hasMore) await view.loadMore();
      expect(ids(view.shown())).toEqual(ids(api.listed(view.filter)));
      list.stop();
    },
  );
  await fc.assert(property, { seed: 13, numRuns: 60 });
});
