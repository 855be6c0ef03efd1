import { shallow } from 'zustand/vanilla/shallow';
import { replacePage, rowsOf, withoutRows } from './pages.js';
import { claim, tick } from './session.js';

// After this many pages of nothing but new rows, the old ones are given up.
const MOST_PAGES_TO_JOIN = 3;
const IDLE = { request: null, refreshing: false, loadingMore: false };

/** A row that has moved up may be on two pages. Its first copy is the newer. */
function byId(rows) {
  const unique = new Map();
  for (const row of rows) if (!unique.has(row.id)) unique.set(row.id, row);
  return unique;
}

/** A row that comes back unchanged stays the same object, and so is not drawn again. */
function reusingRows(rows, pages) {
  const known = byId(rowsOf(pages));
  const isSame = (row) => JSON.stringify(row) === JSON.stringify(known.get(row.id));
  return rows.map((row) => (isSame(row) ? known.get(row.id) : row));
}

/**
 * Makes the state and actions of a paged list, for a zustand store. No action throws. `status` is
 * 'error' only until a page has come. After that a failure keeps the items.
 *
 *   getPage    `(cursor, askedAt) => ({ items, nextCursor })`
 *   arrange    `(pages) => ({ rows })`, the rows to show; it may also give `pages`, `status`
 *              and `hasMore`, in place of the list's own
 *   onMissing  `(ids, askedAt)`, for rows that a page had and no longer has
 */
export const paging =
  ({ getPage, arrange = (pages) => ({ rows: rowsOf(pages) }), onMissing }) =>
  (set, get, store) => {
    const key = `list-${tick()}`;

    function show(pages, fields) {
      const { rows, ...arranged } = arrange(pages);
      const unique = [...byId(rows).values()];
      const items = shallow(get().items, unique) ? get().items : unique;
      set({ pages, items, hasMore: Boolean(pages.at(-1)?.nextCursor), ...arranged, ...fields });
    }

    /** Fetches the page at `index`. `index` -1 starts over, and one past the last page adds one. */
    async function fetchPageAt(index, flags, pagesToJoin = MOST_PAGES_TO_JOIN) {
      const askedAt = tick();
      claim(key, askedAt);
      const { pages, status } = get();
      const cursor = pages[index]?.cursor ?? pages[index - 1]?.nextCursor ?? null;
      set({ ...IDLE, ...flags, request: { index, flags } });

      const { page, error } = await getPage(cursor, askedAt).then(
        (page) => ({ page }),
        (error) => ({ error }),
      );
      if (!claim(key, askedAt)) return;
      if (error) return set({ ...IDLE, error, status: status === 'ready' ? 'ready' : 'error' });

      const rows = reusingRows(page.items, get().pages);
      const fresh = { cursor, rows, nextCursor: page.nextCursor, isStale: false };
      const at = Math.max(index, 0);
      const replaced = replacePage(get().pages, at, fresh);
      onMissing?.(replaced.missing, askedAt);
      const keepsLater = index >= 0 && (replaced.isJoined || pagesToJoin > 1);
      const kept = keepsLater ? replaced.pages : replaced.pages.slice(0, at + 1);
      show(kept, { ...IDLE, status: 'ready', error: null });
      await fetchNext(replaced.isJoined ? MOST_PAGES_TO_JOIN : pagesToJoin - 1);
    }

    /** Fetches what is wanted next: the first page, a stale one on screen, or one more. */
    async function fetchNext(pagesToJoin) {
      const { request, pages, items, hasMore, idsOnScreen, wantsMoreThan } = get();
      if (request) return;
      if (pages.length === 0) return fetchPageAt(0);
      const isOnScreen = ({ rows }) => rows.some(({ id }) => idsOnScreen.includes(id));
      const onScreen = pages.some(isOnScreen) ? pages.filter(isOnScreen) : [pages[0]];
      // A page that has lost all its rows would never come on screen.
      const isDue = (page) => page.isStale && (onScreen.includes(page) || page.rows.length === 0);
      if (pages.some(isDue)) return fetchPageAt(pages.findIndex(isDue), {}, pagesToJoin);
      if (hasMore && items.length <= wantsMoreThan) {
        return fetchPageAt(pages.length, { loadingMore: true });
      }
      if (wantsMoreThan >= 0) set({ wantsMoreThan: -1 });
    }

    function checkAgain() {
      set({ pages: get().pages.map((page) => ({ ...page, isStale: true })) });
      return fetchNext();
    }

    /** For after a change, which a reply that is on its way may lack. */
    async function repeatRequest() {
      const { request } = get();
      if (request) await fetchPageAt(request.index, request.flags);
    }

    function clearError() {
      set({ error: null, status: get().status === 'ready' ? 'ready' : 'loading' });
    }

    return {
      ...IDLE,
      status: 'loading',
      error: null,
      pages: [],
      items: [],
      hasMore: false,
      idsOnScreen: [],
      // The end of the list was reached at this length. It stays set through a failure.
      wantsMoreThan: -1,

      /** Fetches the first page, or checks again what is on screen, without losing the place. */
      load() {
        clearError();
        return checkAgain();
      },

      /** As `load`, after a change. An earlier failure stays on screen until a page comes. */
      reload: () => Promise.all([repeatRequest(), checkAgain()]),

      /** As `reload`, but leaves an unused list alone. */
      async revalidate() {
        if (get().pages.length > 0 || get().request) await get().reload();
      },

      /** For pull to refresh: starts again from the first page. */
      refresh() {
        clearError();
        set({ wantsMoreThan: -1 });
        return fetchPageAt(-1, { refreshing: get().status === 'ready' });
      },

      async loadMore() {
        if (get().status !== 'ready') return;
        set({ wantsMoreThan: get().items.length, ...(get().hasMore && { error: null }) });
        await fetchNext();
      },

      setIdsOnScreen(idsOnScreen) {
        // A screen that is covered may report none, and will show the same rows again.
        if (idsOnScreen.length > 0) set({ idsOnScreen });
        if (get().status === 'ready' && !get().error) fetchNext();
      },

      /** For when what `arrange` reads has changed. */
      rearrange: () => show(get().pages),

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
  };
