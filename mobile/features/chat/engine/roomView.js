import { createStore } from 'zustand/vanilla';
import { rowsOf } from '../../../services/cache/pages.js';
import { paging } from '../../../services/cache/paging.js';
import { inListOrder, roomFilter } from './roomRules.js';

/** Whether a view holds every room that it could show, with none still to be checked. */
export function isComplete(view) {
  const { pages, hasMore } = view.getState();
  return pages.length > 0 && !hasMore && !pages.some(({ isStale }) => isStale);
}

/** Takes the rooms up to a page's end off the front of `sorted`. The last page has no cursor. */
function takeUpTo(cursor, sorted) {
  const isWithin = (room) => !cursor || inListOrder(room, cursor.lastRoom) <= 0;
  return sorted.splice(0, sorted.findLastIndex(isWithin) + 1);
}

/**
 * The paged list of Chats under one `filter`, which is `{ show, search }`. Its rows are the known
 * rooms that match, so they answer at once, offline too, and follow every event. A filtered view
 * is given `allRooms`, and needs no first page from the server if that is complete.
 */
export function createRoomView({ api, rooms, filter = {}, allRooms }) {
  const isMatch = roomFilter(filter);
  const matches = () => rooms.all().filter(isMatch).sort(inListOrder);
  const isKnownWhole = () => allRooms && isComplete(allRooms);

  async function getPage(cursor) {
    if (view.getState().pages.length === 0 && isKnownWhole()) return { items: matches() };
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
      return { rows: known, ...(allRooms && { status: 'ready', hasMore: !isKnownWhole() }) };
    }
    const filled = pages.map((page) => ({ ...page, rows: takeUpTo(page.nextCursor, known) }));
    return { pages: filled, rows: rowsOf(filled) };
  }

  const view = createStore(paging({ getPage, arrange }));
  view.getState().rearrange();
  return view;
}
