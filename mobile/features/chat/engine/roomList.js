import { createRefresher } from './refresher.js';
import { unreadIn } from './roomRules.js';
import { createRoomView } from './roomView.js';

/** The Chats tab's views of the rooms, and the unread total over all of the member's rooms. */
export function createRoomList({ api, rooms, timing }) {
  const allRooms = createRoomView({ api, rooms });
  const { store } = allRooms;
  const filteredViews = new Set();
  const views = () => [allRooms, ...filteredViews];
  const knownUnread = () => unreadIn(rooms.all());
  let unknownUnread = 0;
  let recountTimer = null;
  store.setState({ unreadTotal: 0 });

  function publish(fields) {
    if (allRooms.isComplete()) unknownUnread = 0;
    allRooms.publish({ ...fields, unreadTotal: knownUnread() + unknownUnread });
    for (const view of filteredViews) view.publish(fields);
  }

  const recounter = createRefresher({
    timing,
    async refresh() {
      if (!store.getState().hasMore) return;
      const { count } = await api.get('/rooms/unread');
      unknownUnread = Math.max(0, count - knownUnread());
      publish();
    },
  });

  /** Only a list with pages still to load has unread messages that it cannot count by itself. */
  function recountSoon() {
    if (!store.getState().hasMore || recountTimer) return;
    recountTimer = setTimeout(() => {
      recountTimer = null;
      recounter.request();
    }, timing.recountMs);
  }

  /** One reply for all the views, since a room that it leaves out is no longer shown in any. */
  async function fetchViewsAgain() {
    const fetched = [await allRooms.fetchAgain()];
    const others = fetched[0].isLast ? [] : [...filteredViews];
    fetched.push(...(await Promise.all(others.map((view) => view.fetchAgain()))));
    return { fetched, items: fetched.flatMap(({ items }) => items) };
  }

  const reloader = createRefresher({
    timing,
    async refresh() {
      const { fetched } = await rooms.fetchRooms(fetchViewsAgain, { isWholeList: true });
      for (const { show } of fetched) show();
      publish({ error: null });
      recounter.request();
    },
    onError(_, error) {
      for (const view of views()) {
        view.store.setState(({ status }) => ({
          error,
          status: status === 'ready' ? status : 'error',
        }));
      }
    },
  });

  const stopFollowing = rooms.store.subscribe(({ byId }, previous) => {
    if (byId === previous.byId) return;
    publish();
    recountSoon();
  });

  /** For pull to refresh and retry. */
  async function refresh(view) {
    const isShown = view.store.getState().status === 'ready';
    view.store.setState(isShown ? { refreshing: true } : { status: 'loading' });
    await reloader.request();
    view.store.setState({ refreshing: false });
  }

  async function loadMore(view) {
    if (!(await view.loadMore())) return;
    // The page's unread messages were counted as unknown until now.
    recounter.request();
    publish();
  }

  return {
    store,
    reload: () => reloader.request(),

    /** The rooms under `{ show, search }`. They are kept up to date from `follow()` until its end. */
    view(filter = {}) {
      const isFiltered = Boolean(filter.show || filter.search);
      const view = isFiltered ? createRoomView({ api, rooms, filter, allRooms }) : allRooms;
      if (isFiltered) view.publish();
      return {
        store: view.store,
        refresh: () => refresh(view),
        loadMore: () => loadMore(view),
        follow() {
          if (isFiltered) filteredViews.add(view);
          view.publish();
          return () => filteredViews.delete(view);
        },
      };
    },

    stop() {
      stopFollowing();
      clearTimeout(recountTimer);
      recounter.stop();
      reloader.stop();
    },
  };
}
