import * as fc from 'fast-check';
import { appEvents } from './appEvents';
import { createPagedStore } from './pagedStore';

const page = (ids, nextCursor = null) => ({ items: [...ids].map((id) => ({ id })), nextCursor });

/** A list whose requests wait until the test answers them. */
function makeList() {
  const requests = [];
  const store = createPagedStore(
    (cursor) => new Promise((resolve, reject) => requests.push({ cursor, resolve, reject })),
  );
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
  await list.answer(page('abc'));
  expect(list.ids()).toBe('bc');
});

test('signing out empties the list, and a late reply does not fill it', async () => {
  const list = makeList();
  await list.run('load', page('a', 'after-a'));
  list.state().loadMore();
  appEvents.emit('signedOut', { reason: 'signOut' });
  await list.answer(page('b'));
  expect(list.state()).toMatchObject({ items: [], status: 'loading', hasMore: false });
});

test('a returning connection refreshes lists in use and keeps their later pages', async () => {
  const [list, unopened] = [makeList(), makeList()];
  await list.run('load', page('bc', 'after-c'));
  await list.run('loadMore', page('de', 'after-e'));
  appEvents.emit('reconnected');
  await list.answer(page('ab', 'after-b'));
  list.state().loadMore();

  expect(list.ids()).toBe('abcde');
  expect(list.requests.at(-1).cursor).toBe('after-e');
  expect(unopened.requests).toEqual([]);
});
