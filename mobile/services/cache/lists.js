import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { api } from '../api';
import { UNLOADED } from '../unloadedList';
import { replacePage, rowsOf, withoutRows } from './pages';
import { markGone, records } from './records';
import { claim, resetAtSignOut, tick } from './session';

// After this many pages of nothing but new rows, the old ones are given up.
const MOST_PAGES_TO_JOIN = 3;
const IDLE = { request: null, refreshing: false, loadingMore: false };

const lists = new Map();

/**
 * The one store of a paged list, for a PagedList or as a hook. No action throws.
 *
 *   query      more of the request; each query has a list of its own
 *   table      MEMBERS or POSTS, which then keeps the rows, and the list's items are `{ id }`
 *   fetchPage  `(cursor) => ({ items, nextCursor })`, for a list that is not a plain GET of `path`
 *
 * `status` is 'error' only while there is nothing to show. After that a failure keeps the items.
 */
export function cachedList(path, { query = {}, table, fetchPage } = {}) {
  const key = `${path}${JSON.stringify(query)}`;
  if (!lists.has(key)) {
    const isWhole = !Object.values(query).some(Boolean);
    const getPage = fetchPage ?? ((cursor) => api.get(path, { ...query, cursor }));
    lists.set(key, resetAtSignOut(createList({ key, table, isWhole, getPage })));
  }
  return lists.get(key);
}

/** The rows that may be shown, once each. What is unchanged stays the same object. */
function itemsOf(pages, table, known) {
  const knownById = new Map(known.map((item) => [item.id, item]));
  const items = new Map();
  for (const row of rowsOf(pages)) {
    if (items.has(row.id) || (table && !table.isVisible(row.id))) continue;
    const old = knownById.get(row.id);
    const isSame = old && (table || JSON.stringify(old) === JSON.stringify(row));
    items.set(row.id, isSame ? old : row);
  }
  return shallow(known, [...items.values()]) ? known : [...items.values()];
}

function createList({ key, table, isWhole, getPage }) {
  return create((set, get, store) => {
    function show(pages, fields) {
      const hasMore = Boolean(pages.at(-1)?.nextCursor);
      set({ pages, items: itemsOf(pages, table, get().items), hasMore, ...fields });
    }

    /** Fetches the page at `index`. `index` -1 starts over, and one past the last page adds one. */
    async function fetchPageAt(index, flags, pagesToJoin = MOST_PAGES_TO_JOIN) {
      const askedAt = tick();
      claim(key, askedAt);
      const { pages, status } = get();
      const cursor = pages[index]?.cursor ?? pages[index - 1]?.nextCursor ?? null;
      const shownStatus = status === 'ready' ? 'ready' : 'loading';
      set({ ...IDLE, ...flags, request: { index, flags }, status: shownStatus, error: null });

      const { page, error } = await getPage(cursor).then(
        (page) => ({ page }),
        (error) => ({ error }),
      );
      if (!claim(key, askedAt)) return;
      if (error) return set({ ...IDLE, error, status: status === 'ready' ? 'ready' : 'error' });

      table?.keep(page.items, askedAt);
      const rows = table ? page.items.map(({ id }) => ({ id })) : page.items;
      const fresh = { cursor, rows, nextCursor: page.nextCursor, isStale: false };
      const at = Math.max(index, 0);
      const replaced = replacePage(get().pages, at, fresh);
      // A filtered list also loses rows that have merely changed.
      if (table && isWhole) markGone(table, replaced.missing, askedAt);
      const keepsLater = index >= 0 && (replaced.isJoined || pagesToJoin > 1);
      const kept = keepsLater ? replaced.pages : replaced.pages.slice(0, at + 1);
      show(kept, { ...IDLE, status: 'ready' });
      await fetchNext(replaced.isJoined ? MOST_PAGES_TO_JOIN : pagesToJoin - 1);
    }

    /** Fetches what is wanted next: the first page, a stale one on screen, or one more. */
    async function fetchNext(pagesToJoin) {
      const { request, pages, items, hasMore, idsOnScreen, wantsMoreThan } = get();
      if (request) return;
      if (pages.length === 0) return fetchPageAt(0);
      const isOnScreen = ({ rows }) => rows.some(({ id }) => idsOnScreen.includes(id));
      const onScreen = pages.some(isOnScreen) ? pages.filter(isOnScreen) : [pages[0]];
      const stale = onScreen.find(({ isStale }) => isStale);
      if (stale) return fetchPageAt(pages.indexOf(stale), {}, pagesToJoin);
      if (hasMore && items.length <= wantsMoreThan) {
        return fetchPageAt(pages.length, { loadingMore: true });
      }
      if (wantsMoreThan >= 0) set({ wantsMoreThan: -1 });
    }

    /** For after a change, which a reply that is on its way may lack. */
    async function repeatRequest() {
      const { request } = get();
      if (request) await fetchPageAt(request.index, request.flags);
    }

    if (table) records.subscribe(() => show(get().pages));

    return {
      ...UNLOADED,
      pages: [],
      request: null,
      idsOnScreen: [],
      // The end of the list was reached at this length. It stays set through a failure.
      wantsMoreThan: -1,

      /** Fetches the first page, or checks again what is on screen, without losing the place. */
      load() {
        set({ pages: get().pages.map((page) => ({ ...page, isStale: true })) });
        return fetchNext();
      },

      /** As `load`, after a change. Leaves an unused list alone. */
      async revalidate() {
        const repeated = repeatRequest();
        if (get().pages.length > 0) await get().load();
        await repeated;
      },

      /** For pull to refresh: starts again from the first page. */
      refresh() {
        set({ wantsMoreThan: -1 });
        return fetchPageAt(-1, { refreshing: get().status === 'ready' });
      },

      async loadMore() {
        if (get().status !== 'ready') return;
        set({ wantsMoreThan: get().items.length });
        await fetchNext();
      },

      setIdsOnScreen(idsOnScreen) {
        // A screen that is covered may report none, and will show the same rows again.
        if (idsOnScreen.length > 0) set({ idsOnScreen });
        if (get().status === 'ready' && !get().error) fetchNext();
      },

      prependItem(item) {
        const [first, ...rest] = get().pages;
        if (first) show([{ ...first, rows: [item, ...first.rows] }, ...rest]);
        repeatRequest();
      },

      removeItems(shouldGo) {
        show(withoutRows(get().pages, shouldGo));
        repeatRequest();
      },

      reset() {
        claim(key, tick());
        set(store.getInitialState(), true);
      },
    };
  });
}
