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
    unread: () => api.listed({}).reduce((sum, room) => sum + room.unreadCount, 0),
    async get(path, { cursor, ...filter } = {}) {
      if (api.isOffline) throw Object.assign(new Error('Offline'), { code: 'offline' });
      if (path === '/rooms/unread') return { count: api.unread() };
      if (path !== '/rooms') return readRoom(path);
      api.queries.push(filter);
      const later = api.listed(filter).filter((room) => room !== cursor && isAfter(room, cursor));
      const items = later.slice(0, PAGE);
      return { items, nextCursor: later.length > PAGE ? items.at(-1) : null };
    },
  };
  function readRoom(path) {
    const room = stored.find(({ id }) => path === `/rooms/${id}`);
    if (!room) throw Object.assign(new Error('Not found'), { code: 'not_found' });
    return room;
  }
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
    const { load, loadMore, refresh, setIdsOnScreen } = view.store.getState();
    const actions = { load, loadMore, refresh, setIdsOnScreen, close: view.follow() };
    return { ...view, ...actions, filter, shown: () => view.store.getState().items };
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
    await view.load();
    expect([search, ids(shown)]).toEqual([search, ['room-0']]);
    // New rows would make the list report its end again, for ever.
    expect(view.shown()).toBe(shown);
  }
  expect(api.queries).toHaveLength(1);
});

const manyRooms = (count, fields) =>
  Array.from({ length: count }, (_, index) => roomAt(index, fields));

/** A page is checked when it comes on screen, which may bring further rows. */
async function lookAtEveryRow(view) {
  let seen;
  while (seen !== view.shown()) {
    seen = view.shown();
    view.setIdsOnScreen(ids(seen));
    await pass(TIMING.recountMs);
  }
}

async function scrollToEnd(view) {
  while (view.store.getState().hasMore) await view.loadMore();
  view.setIdsOnScreen(ids(view.shown().slice(-2)));
}

test.each([
  ['a reconnection', ({ list }) => list.reload()],
  ['a return', ({ view }) => view.load()],
])('%s checks the page on screen, however far down, and keeps the place', async (_, comeBack) => {
  const stored = manyRooms(10 * PAGE, { unreadCount: 1 });
  const { api, list, open } = await startList(stored);
  const view = open({});
  await scrollToEnd(view);

  stored[0] = { ...stored[0], partner: { ...stored[0].partner, nickname: 'Renamed' } };
  stored[1] = { ...stored[1], left: true };
  stored[20] = { ...stored[20], unreadCount: 0 };
  api.queries = [];
  await comeBack({ list, view });
  await pass(TIMING.recountMs);

  expect(ids(view.shown())).toEqual(ids(api.listed({})));
  expect(view.shown().at(-1).partner.nickname).toBe('Renamed');
  expect(api.queries).toHaveLength(1);
  expect(list.store.getState().unreadTotal).toBe(10 * PAGE - 2);
});

test('a pull to refresh under a chip asks the server, even with every room loaded', async () => {
  const stored = manyRooms(2);
  const { open } = await startList(stored);
  const unread = open({ show: 'unread' });
  await unread.load();
  stored[0] = { ...stored[0], unreadCount: 1 };
  await unread.refresh();
  expect(ids(unread.shown())).toEqual(['room-0']);
});

test('a chip that was scrolled offline keeps its rows when its first page comes', async () => {
  const { api, list, open } = await startList(manyRooms(4 * PAGE));
  await open({}).loadMore();
  await open({}).loadMore();
  api.isOffline = true;
  const chip = open({ show: 'new' });
  await chip.load();
  const counts = new Set();
  chip.store.subscribe(({ items }) => counts.add(items.length));
  api.isOffline = false;
  await list.reload();
  expect(counts).toEqual(new Set([3 * PAGE]));
});

test('a message that lifts an unchecked room to the top has it fetched', async () => {
  const stored = manyRooms(2 * PAGE, { unreadCount: 1 });
  const { api, rooms, list, open } = await startList(stored);
  const view = open({});
  await view.loadMore();
  stored[0] = { ...stored[0], unreadCount: 0, partner: { id: 'member-0', nickname: 'Renamed' } };
  rooms.startAgain();
  await list.reload();

  const message = { roomId: 'room-0', seq: 2, senderId: 'member-0', createdAt: timeAt(100) };
  stored[0] = withMessage(stored[0], message, 'me');
  rooms.addMessage(message);
  await pass(TIMING.recountMs);
  expect([view.shown()[0], list.store.getState().unreadTotal]).toEqual([stored[0], api.unread()]);
});

test('the unread total counts missed messages once, also when their page is reached', async () => {
  const stored = manyRooms(3 * PAGE);
  const { list, open } = await startList(stored);
  const view = open({});
  await scrollToEnd(view);
  stored[8] = { ...stored[8], unreadCount: 5, lastSeq: 6, lastMessageAt: timeAt(100) };
  const totals = new Set();
  list.store.subscribe(({ unreadTotal }) => totals.add(unreadTotal));
  await list.reload();
  await pass(TIMING.recountMs);
  await lookAtEveryRow(view);
  expect(totals).toEqual(new Set([0, 5]));
});

test('a room that the server no longer has leaves the list', async () => {
  const stored = manyRooms(2, { unreadCount: 1 });
  const { list, open } = await startList(stored);
  stored.pop();
  await list.reload();
  await pass();
  expect([ids(open({}).shown()), list.store.getState().unreadTotal]).toEqual([['room-0'], 1]);
});

test('a page that was cut off, or wanted during a refresh, still comes', async () => {
  const { api, list, open } = await startList(manyRooms(3 * PAGE));
  const view = open({});
  api.isOffline = true;
  await view.loadMore();
  api.isOffline = false;
  await list.reload();
  expect(view.shown()).toHaveLength(2 * PAGE);

  await Promise.all([view.refresh(), view.loadMore()]);
  expect(view.shown()).toHaveLength(3 * PAGE);
});

test('a list that failed is tried again unaided, and shows its error until it comes', async () => {
  const { api, list } = await startList(manyRooms(1));
  api.isOffline = true;
  await list.reload();
  const errors = new Set();
  list.store.subscribe(({ error }) => errors.add(error?.code));
  await pass(TIMING.longestPauseMs);
  expect(errors).toEqual(new Set(['offline']));

  api.isOffline = false;
  await pass(TIMING.longestPauseMs);
  expect(list.store.getState().error).toBeNull();
});

test('the unread total does not jump as a page brings rooms that it had counted', async () => {
  const { list, open } = await startList(manyRooms(3 * PAGE, { unreadCount: 1 }));
  await pass();
  const totals = new Set();
  list.store.subscribe(({ unreadTotal }) => totals.add(unreadTotal));
  await scrollToEnd(open({}));
  await pass(TIMING.recountMs);
  expect(totals).toEqual(new Set([3 * PAGE]));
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
        await lookAtEveryRow(view);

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

test('whatever changed while the socket was away, scrolling shows what the server has', async () => {
  const change = fc.oneof(
    fc.record({ lastMessageAt: fc.integer({ min: 100, max: 130 }).map(timeAt) }),
    fc.record({ favorite: fc.boolean() }),
    fc.record({ unreadCount: fc.nat(1) }),
    fc.record({ left: fc.boolean() }),
  );
  const changes = fc.array(fc.tuple(fc.nat(19), change), { maxLength: 25, size: 'max' });
  const show = fc.constantFrom(null, 'unread');
  const property = fc.asyncProperty(changes, changes, show, fc.nat(19), async (...run) => {
    const [earlier, missed, show, place] = run;
    const stored = manyRooms(20, { unreadCount: 1 });
    const apply = ([index, fields]) => (stored[index] = { ...stored[index], ...fields });
    earlier.forEach(apply);
    const { api, rooms, list, open } = await startList(stored);
    const view = open({ show });

    async function scrollFromTopTo(end) {
      for (let index = 0; index <= Math.min(end, view.shown().length); index += 1) {
        view.setIdsOnScreen(ids(view.shown().slice(Math.max(index - 1, 0), index + 1)));
        if (index >= view.shown().length - 1) view.loadMore();
        await pass(TIMING.recountMs);
      }
    }
    await scrollFromTopTo(place);
    missed.forEach(apply);
    rooms.startAgain();
    await list.reload();
    const { id: roomId, partner } = stored[place];
    const message = { roomId, seq: 2, senderId: partner.id, createdAt: timeAt(200) };
    stored[place] = withMessage(stored[place], message, 'me');
    rooms.addMessage(message);
    await scrollFromTopTo(Infinity);

    expect(view.shown()).toEqual(api.listed({ show }));
    expect(list.store.getState().unreadTotal).toBe(api.unread());
    list.stop();
  });
  await fc.assert(property, { seed: 12, numRuns: 60 });
});
