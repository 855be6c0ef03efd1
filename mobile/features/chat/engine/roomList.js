import { createStore } from 'zustand/vanilla';
import { UNLOADED } from '../../../services/unloadedList.js';
import { createRefresher } from './refresher.js';
import { listedRooms, unreadIn } from './roomRules.js';

const MOST_PAGES_RELOADED = 5;

/** The Chats tab's pages of rooms, and the unread total over all of the member's rooms. */
export function createRoomList({ api, rooms, timing }) {
  const store = createStore(() => ({ ...UNLOADED, unreadTotal: 0 }));
  let loaded = { pageCount: 1, nextCursor: null };
  let unreadInLaterPages = 0;
  let recountTimer = null;

  function publish(fields) {
    const items = listedRooms(rooms.store.getState().byId);
    store.setState({ ...fields, items, unreadTotal: unreadIn(items) + unreadInLaterPages });
  }

  const recounter = createRefresher({
    timing,
    async refresh() {
      const { count } = await api.get('/rooms/unread');
      if (!loaded.nextCursor) return;
      unreadInLaterPages = Math.max(0, count - unreadIn(store.getState().items));
      publish();
    },
  });

  /** Only a list with pages still to load has unread messages that it cannot count by itself. */
  function recountSoon() {
    if (!loaded.nextCursor || recountTimer) return;
    recountTimer = setTimeout(() => {
      recountTimer = null;
      recounter.request();
    }, timing.recountMs);
  }

  function showPages(pageCount, nextCursor) {
    loaded = { pageCount, nextCursor };
    if (nextCursor) recounter.request();
    else unreadInLaterPages = 0;
    publish({ status: 'ready', error: null, hasMore: Boolean(nextCursor) });
  }

  async function fetchFirstPages() {
    const wanted = Math.min(loaded.pageCount, MOST_PAGES_RELOADED);
    const pages = [await api.get('/rooms')];
    while (pages.length < wanted && pages.at(-1).nextCursor) {
      pages.push(await api.get('/rooms', { cursor: pages.at(-1).nextCursor }));
    }
    return { pages, items: pages.flatMap((page) => page.items) };
  }

  const reloader = createRefresher({
    timing,
    async refresh() {
      const { pages } = await rooms.fetchRooms(fetchFirstPages, { isWholeList: true });
      showPages(pages.length, pages.at(-1).nextCursor);
    },
    onError(_, error) {
      store.setState(({ status }) => ({ error, status: status === 'ready' ? status : 'error' }));
    },
  });

  const stopFollowing = rooms.store.subscribe(({ byId }, previous) => {
    if (byId === previous.byId) return;
    publish();
    recountSoon();
  });

  return {
    store,
    reload: () => reloader.request(),

    /** For pull to refresh and retry. */
    async refresh() {
      const isShown = store.getState().status === 'ready';
      store.setState(isShown ? { refreshing: true } : { status: 'loading' });
      await reloader.request();
      store.setState({ refreshing: false });
    },

    async loadMore() {
      const before = loaded;
      if (!before.nextCursor || store.getState().loadingMore) return;
      store.setState({ loadingMore: true, error: null });
      try {
        const page = await rooms.fetchRooms(() => api.get('/rooms', { cursor: before.nextCursor }));
        if (loaded === before) showPages(before.pageCount + 1, page.nextCursor);
        store.setState({ loadingMore: false });
      } catch (error) {
        store.setState({ loadingMore: false, error });
      }
    },

    stop() {
      stopFollowing();
      clearTimeout(recountTimer);
      recounter.stop();
      reloader.stop();
    },
  };
}
