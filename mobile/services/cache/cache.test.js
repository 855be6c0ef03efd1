import * as fc from 'fast-check';
import { appEvents } from '../appEvents';
import { memberStorage } from '../memberStorage';
import { cachedList } from './lists';
import { keepMembers, memberOf, MEMBERS, POSTS } from './records';
import { tick } from './session';

const page = (ids, nextCursor = null) => ({ items: [...ids].map((id) => ({ id })), nextCursor });

/** A list whose requests wait until the test answers them. */
function makeList(table) {
  const requests = [];
  const fetchPage = (cursor) =>
    new Promise((resolve, reject) => requests.push({ cursor, resolve, reject }));
  const store = cachedList(`/list-${tick()}`, { table, fetchPage });
  const settle = () => new Promise(setImmediate);
  const list = {
    requests,
    state: store.getState,
    ids: () => list.state().items.reduce((ids, { id }) => ids + id, ''),
    answer: (reply, request = requests.at(-1)) => settle(request.resolve(reply)),
    fail: (error) => settle(requests.at(-1).reject(error)),
    run(action, reply) {
      list.state()[action]();
      return list.answer(reply);
    },
  };
  return list;
}

const signOut = (reason = 'signOut') => appEvents.emit('signedOut', { memberId: 'me', reason });
afterEach(() => signOut());

test('pages join up without repeats, and end', async () => {
  const list = makeList();
  await list.run('load', page('ab', 'after-b'));
  await list.run('loadMore', page('bc'));
  list.state().loadMore();

  expect(list.requests.map(({ cursor }) => cursor)).toEqual([null, 'after-b']);
  expect(list.ids()).toBe('abc');
  expect(list.state()).toMatchObject({ status: 'ready', hasMore: false, loadingMore: false });
});

test('rows that come back unchanged stay the same objects, and a changed one is replaced', async () => {
  const list = makeList();
  await list.run('load', page('ab'));
  const before = list.state().items;

  await list.run('revalidate', page('ab'));
  expect(list.state().items).toBe(before);

  await list.run('revalidate', { items: [{ id: 'a' }, { id: 'b', text: 'edited' }] });
  expect(list.state().items[0]).toBe(before[0]);
  expect(list.state().items[1]).toEqual({ id: 'b', text: 'edited' });
});

test('a row that has moved up from a later page shows its new copy', async () => {
  const list = makeList();
  await list.run('load', page('ab', 'after-b'));
  await list.run('loadMore', page('cd'));
  const moved = { id: 'd', text: 'edited' };
  await list.run('load', { items: [moved, { id: 'a' }], nextCursor: 'after-a' });
  expect([list.ids(), list.state().items[0]]).toEqual(['dabc', moved]);
});

test('a failed first load is an error, and a failed refresh keeps the items', async () => {
  const list = makeList();
  const error = new Error('offline');
  list.state().load();
  await list.fail(error);
  expect(list.state()).toMatchObject({ status: 'error', error });

  await list.run('refresh', page('a'));
  list.state().refresh();
  await list.fail(error);
  expect(list.state()).toMatchObject({ status: 'ready', error, refreshing: false });
  expect(list.ids()).toBe('a');
});

test('the last refresh wins, in whatever order the replies arrive', async () => {
  const orders = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 });
  const property = fc.asyncProperty(orders, async (order) => {
    const list = makeList();
    order.forEach(() => list.state().refresh());
    for (const index of order) await list.answer(page(String(index)), list.requests[index]);
    expect(list.ids()).toBe('3');
  });
  await fc.assert(property, { seed: 1, numRuns: 30 });
});

test('a slow reply does not bring back an item that was removed meanwhile', async () => {
  const list = makeList();
  await list.run('load', page('ab'));
  list.state().refresh();
  list.state().removeItems(({ id }) => id === 'a');
  await list.answer(page('abc'), list.requests[1]);
  expect(list.ids()).toBe('b');
  await list.answer(page('bc'));
  expect(list.ids()).toBe('bc');
});

test('signing out empties the list, and a late reply does not fill it', async () => {
  const list = makeList();
  await list.run('load', page('a', 'after-a'));
  list.state().loadMore();
  signOut();
  await list.answer(page('b'));
  expect(list.state()).toMatchObject({ items: [], status: 'loading', hasMore: false });
});

test('a return checks a list in use, and keeps its later pages', async () => {
  const [list, unopened] = [makeList(), makeList()];
  await list.run('load', page('bc', 'after-c'));
  await list.run('loadMore', page('de', 'after-e'));
  await list.run('load', page('ab', 'after-b'));
  list.state().loadMore();
  unopened.state().revalidate();

  expect(list.ids()).toBe('abcde');
  expect(list.requests.at(-1).cursor).toBe('after-e');
  expect(unopened.requests).toEqual([]);
});

test('a return checks only the page on screen, and the others when they are reached', async () => {
  const list = makeList();
  await list.run('load', page('ab', 'after-b'));
  await list.run('loadMore', page('cd'));
  list.state().setIdsOnScreen(['d']);
  await list.run('load', page('d'));
  expect(list.ids()).toBe('abd');

  list.state().setIdsOnScreen(['a']);
  await list.answer(page('bd'));
  expect(list.ids()).toBe('bd');
  expect(list.requests.map(({ cursor }) => cursor)).toEqual([null, 'after-b', 'after-b', null]);
});

test('a page that was cut off, or wanted during a refresh, is still fetched', async () => {
  const list = makeList();
  await list.run('load', page('ab', 'after-b'));
  list.state().loadMore();
  await list.fail(new Error('offline'));
  await list.run('load', page('ab', 'after-b'));
  await list.answer(page('cd', 'after-d'));
  expect(list.ids()).toBe('abcd');

  list.state().refresh();
  await list.run('loadMore', page('ab', 'after-b'));
  await list.answer(page('cd', 'after-d'));
  await list.answer(page('e'));
  expect(list.ids()).toBe('abcde');
});

test('whatever came and went, scrolling through shows exactly what the server has', async () => {
  const rows = fc.subarray([...'abcdefghijklmnop']);
  const property = fc.asyncProperty(rows, rows, fc.nat(15), async (before, after, place) => {
    let stored = before;
    async function fetchPage(cursor) {
      const rest = stored.filter((id) => id > (cursor ?? ''));
      return page(rest.slice(0, 3), rest.length > 3 ? rest[2] : null);
    }
    const state = cachedList(`/list-${tick()}`, { fetchPage }).getState;
    async function scrollThrough() {
      for (let index = 0; index < state().items.length || state().hasMore; index += 1) {
        const shown = state().items.slice(Math.max(index - 1, 0), index + 1);
        state().setIdsOnScreen(shown.map(({ id }) => id));
        if (index >= state().items.length - 1) state().loadMore();
        await new Promise(setImmediate);
      }
    }
    await state().load();
    await scrollThrough();

    stored = after;
    state().setIdsOnScreen(before.slice(place, place + 2));
    await state().load();
    await scrollThrough();
    await scrollThrough();
    expect(state().items.map(({ id }) => id)).toEqual(after);
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});

test('a late reply only fills in what nothing newer has said of a member', () => {
  const askedAt = tick();
  keepMembers([{ id: 'a', nickname: 'New', roomId: 'room' }]);
  appEvents.emit('memberBlocked', { memberId: 'a' });
  MEMBERS.keep([{ id: 'a', nickname: 'Old', roomId: null, statusMessage: 'Hi' }], askedAt);

  expect(memberOf('a')).toMatchObject({ nickname: 'New', roomId: 'room', statusMessage: 'Hi' });
  expect(MEMBERS.isVisible('a')).toBe(false);
});

test('a post leaves every list with its author, or when the board has lost it', async () => {
  const posts = (ids) => ({ items: [...ids].map((id) => ({ id, author: { id: `by-${id}` } })) });
  const [board, other] = [makeList(POSTS), makeList(POSTS)];
  await board.run('load', posts('abc'));
  await other.run('load', posts('abc'));

  appEvents.emit('memberBlocked', { memberId: 'by-a' });
  await board.run('load', posts('c'));
  expect([board.ids(), other.ids(), POSTS.isVisible('b')]).toEqual(['c', 'c', false]);
});

test('what is kept for a member outlasts an expired session, but not a sign-out', async () => {
  await memberStorage('me').write('draft', { text: 'Hello' });
  signOut('expired');
  const storage = memberStorage('me');
  expect(await storage.read('draft')).toEqual({ text: 'Hello' });
  expect(await memberStorage('other').read('draft')).toBeNull();

  signOut();
  await storage.write('draft', { text: 'Too late' });
  expect(await storage.read('draft')).toBeNull();
});
