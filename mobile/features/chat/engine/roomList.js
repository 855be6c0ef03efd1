import { createRefresher } from './refresher.js';
import { unreadIn } from './roomRules.js';
import { createRoomView, isComplete } from './roomView.js';

/** The Chats tab's views of the rooms, and the unread total over all of the member's rooms. */
export function createRoomList({ api, rooms, timing }) {
  const allRooms = createRoomView({ api, rooms });
  const filteredViews = new Set();
  const views = () => [allRooms, ...filteredViews];
  let recountTimer = null;
  allRooms.setState({ unreadTotal: 0 });

  const recounter = createRefresher({
    timing,
    async refresh() {
      const reply = isComplete(allRooms) ? null : await api.get('/rooms/unread');
      setUnreadTotal(reply?.count);
    },
  });

  /** A complete list counts by itself, and has no need of the `estimate`. */
  function setUnreadTotal(estimate) {
    allRooms.setState({ unreadTotal: isComplete(allRooms) ? unreadIn(rooms.all()) : estimate });
  }

  function recountSoon() {
    recountTimer ??= setTimeout(() => {
      recountTimer = null;
      recounter.request();
    }, timing.recountMs);
  }

  const reloader = createRefresher({
    timing,
    async refresh() {
      for (const view of views()) {
        await view.getState().reload();
        if (view.getState().error) throw view.getState().error;
      }
      recounter.request();
    },
  });

  const stopFollowing = rooms.store.subscribe(({ byId, cause }, previous) => {
    if (byId === previous.byId) return;
    for (const view of views()) view.getState().rearrange();

    // What a reply brings may already be in the server's total.
    const before = unreadIn(Object.values(previous.byId));
    const change = cause === 'event' ? unreadIn(rooms.all()) - before : 0;
    setUnreadTotal(Math.max(0, allRooms.getState().unreadTotal + change));
    recountSoon();
  });

  return {
    store: allRooms,
    recountSoon,
    isComplete: () => isComplete(allRooms),
    reload: () => reloader.request(),

    /** The rooms under `{ show, search }`. They are kept up to date from `follow()` until its end. */
    view(filter = {}) {
      const isFiltered = Boolean(filter.show || filter.search);
      const store = isFiltered ? createRoomView({ api, rooms, filter, allRooms }) : allRooms;
      function follow() {
        if (isFiltered) filteredViews.add(store);
        store.getState().rearrange();
        return () => filteredViews.delete(store);
      }
      return { store, follow };
    },

    stop() {
      stopFollowing();
      clearTimeout(recountTimer);
      recounter.stop();
      reloader.stop();
    },
  };
}
