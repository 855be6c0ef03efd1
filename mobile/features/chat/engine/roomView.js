import { createStore } from 'zustand/vanilla';
import { rowsOf } from '../../../services/cache/pages.js';
import { paging } from '../../../services/cache/paging.js';
import { inListOrder, roomFilter } from './roomRules.js';

const hasEveryPage = (view) => view.getState().pages.length > 0 && !view.getState().hasMore;

/** Whether a view holds every room that it could show, with none still to be checked. */
export function isComplete(view) {
  return hasEveryPage(view) && !view.getState().pages.some(({ isStale }) => isStale);
}

/** Takes the rooms up to a page's end off the front of `sorted`. The last page has no cursor. */
function takeUpTo(cursor, sorted) {
  const end = cursor ? sorted.findIndex((room) => inListOrder(room, cursor.lastRoom) > 0) : -1;
  return sorted.splice(0, end === -1 ? sorted.length : end);
}

/**
 * The paged list of Chats under one `filter`, which is `{ show, search }`. Its rows are the known
 * rooms that match, so they answer at once, offline too, and follow every event. A filtered view
 * is given `allRooms`, and while that is complete asks the server only at a pull to refresh.
 */
export function createRoomView({ api, rooms, filter = {}, allRooms }) {
  const isMatch = roomFilter(filter);
  const matches = () => rooms.all().filter(isMatch).sort(inListOrder);

  async function getPage(cursor) {
    const isKnown = allRooms && isComplete(allRooms) && !view.getState().refreshing;
    if (isKnown && !cursor) return { items: matches() };
    const query = { ...filter, cursor: cursor?.token };
    const { items, nextCursor: token } = await rooms.fetchRooms(() => api.get('/rooms', query));
    const nextCursor = token && { token, lastRoom: items.at(-1) };

    // A known room that belongs on this page, but did not come, has changed unseen.
    const known = matches();
    if (cursor) takeUpTo(cursor, known);
    for (const { id } of takeUpTo(nextCursor, known)) {
      if (!items.some((room) => room.id === id)) rooms.refresh(id);
    }
    return { items, nextCursor };
  }

  /** Rooms move between pages. Those past the last wait, or the next would come in above them. */
  function arrange(pages) {
    const known = matches();
    if (pages.length === 0) {
      return {
        rows: known,
        ...(allRooms && { status: 'ready', hasMore: !hasEveryPage(allRooms) }),
      };
    }
    const filled = pages.map((page) => ({ ...page, rows: takeUpTo(page.nextCursor, known) }));
    // What the list of all rooms has loaded need not wait.
    const endOfAll = allRooms?.getState().pages.at(-1);
    if (endOfAll) filled.at(-1).rows.push(...takeUpTo(endOfAll.nextCursor, known));
    return { pages: filled, rows: rowsOf(filled) };
  }

  const view = createStore(paging({ getPage, arrange }));
  view.getState().rearrange();
  return view;
}
