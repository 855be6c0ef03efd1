import { createStore } from 'zustand/vanilla';
import { UNLOADED } from '../../../services/unloadedList.js';
import { inListOrder, isListed, roomFilter } from './roomRules.js';

const MOST_PAGES_RELOADED = 5;
const NO_PAGES = { count: 0, nextCursor: null, lastRoom: null };

/**
 * The pages of Chats under one `filter`, which is `{ show, search }`. Its rows are the known rooms
 * that match, so they answer at once, offline too, and follow every event. The server is asked only
 * for rooms that may be missing. `allRooms` is the view with no filter, whose pages count here too.
 */
export function createRoomView({ api, rooms, filter = {}, allRooms }) {
  const store = createStore(() => UNLOADED);
  const isMatch = roomFilter(filter);
  let pages = NO_PAGES;

  const isComplete = () =>
    (pages.count > 0 && !pages.nextCursor) || Boolean(allRooms?.isComplete());

  /** Rows past the loaded pages wait, or the next page would be pushed in above them. */
  function reaches(room) {
    const isWithinPages = pages.lastRoom && inListOrder(room, pages.lastRoom) <= 0;
    return isWithinPages || allRooms?.reaches(room);
  }

  function publish(fields) {
    const matches = rooms.all().filter(isListed).filter(isMatch).sort(inListOrder);
    const showsAll = pages.count === 0 || isComplete();
    const isPaging = pages.count > 0 || Boolean(allRooms);
    store.setState({
      ...(isPaging && { status: 'ready' }),
      items: showsAll ? matches : matches.filter(reaches),
      hasMore: isPaging && !isComplete(),
      ...fields,
    });
  }

  const fetchPage = (cursor) => api.get('/rooms', { ...filter, ...(cursor && { cursor }) });

  function withPage({ count, lastRoom }, { items, nextCursor }) {
    return { count: count + 1, nextCursor, lastRoom: items.at(-1) ?? lastRoom };
  }

  return {
    store,
    isComplete,
    reaches,
    publish,

    /** Fetches as many pages as it has, from the first. `show()` puts them in place of the old. */
    async fetchAgain() {
      const wanted = Math.min(pages.count, MOST_PAGES_RELOADED);
      const items = [];
      let fresh = NO_PAGES;
      do {
        const page = await fetchPage(fresh.nextCursor);
        items.push(...page.items);
        fresh = withPage(fresh, page);
      } while (fresh.nextCursor && fresh.count < wanted);
      return { items, isLast: !fresh.nextCursor, show: () => (pages = fresh) };
    },

    /** Gives whether a page came. */
    async loadMore() {
      const before = pages;
      const { hasMore, loadingMore } = store.getState();
      if (!hasMore || loadingMore) return false;
      store.setState({ loadingMore: true, error: null });
      try {
        const page = await rooms.fetchRooms(() => fetchPage(before.nextCursor));
        if (pages === before) pages = withPage(before, page);
        publish({ loadingMore: false });
        return true;
      } catch (error) {
        store.setState({ loadingMore: false, error });
        return false;
      }
    },
  };
}
