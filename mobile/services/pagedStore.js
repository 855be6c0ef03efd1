import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { appEvents } from './appEvents';
import { UNLOADED } from './unloadedList';

function withoutRepeats(items) {
  const seenIds = new Set();
  return items.filter(({ id }) => !seenIds.has(id) && seenIds.add(id));
}

/** A row that comes back unchanged stays the same object, and so is not drawn again. */
function reusing(known, items) {
  const knownById = new Map(known.map((item) => [item.id, item]));
  const reused = items.map((item) => {
    const cached = knownById.get(item.id);
    return cached === item || JSON.stringify(cached) === JSON.stringify(item) ? cached : item;
  });
  return shallow(known, reused) ? known : reused;
}

/**
 * Makes the zustand store of one paged list. `fetchPage(cursor)` gives `{ items, nextCursor }`:
 *
 *   const usePosts = createPagedStore((cursor) => api.get('/posts', { cursor }));
 *
 * `status` is 'error' only while there is nothing to show. Once a list is 'ready', a failure
 * keeps its items and sets `error`. No action throws.
 */
export function createPagedStore(fetchPage) {
  let nextCursor = null;
  let wanted = false;
  // The one request whose reply still counts, with the changes made since it was sent.
  let pending = null;

  const store = create((set, get) => {
    async function fetchInto(cursor, flags, combine) {
      const request = { changes: [] };
      pending = request;
      wanted = true;
      const status = get().status === 'ready' ? 'ready' : 'loading';
      set({ status, error: null, refreshing: false, loadingMore: false, ...flags });

      let outcome;
      try {
        const page = await fetchPage(cursor);
        if (pending !== request) return;
        const combined = combine(page);
        const items = request.changes.reduce((list, change) => change(list), combined.items);
        nextCursor = combined.nextCursor;
        outcome = {
          items: reusing(get().items, withoutRepeats(items)),
          status: 'ready',
          hasMore: Boolean(nextCursor),
        };
      } catch (error) {
        if (pending !== request) return;
        outcome = { error, status: status === 'ready' ? 'ready' : 'error' };
      }
      pending = null;
      set({ ...outcome, refreshing: false, loadingMore: false });
    }

    /** Keeps the later pages when the fresh first page joins up with them. */
    function keepLaterPages(page) {
      const { items } = get();
      const seam = items.findIndex(({ id }) => id === page.items.at(-1)?.id);
      if (!page.nextCursor || seam === -1) return page;
      return { items: [...page.items, ...items.slice(seam + 1)], nextCursor };
    }

    return {
      ...UNLOADED,

      /** For a screen that opens: fetches the first page, unless it is here or on its way. */
      async load() {
        if (get().status !== 'ready' && !pending) await get().refresh();
      },

      /** For pull to refresh and retry: starts again from the first page. */
      refresh: () => fetchInto(null, { refreshing: get().status === 'ready' }, (page) => page),

      /** Brings a list that is in use up to date, with no spinner and no loss of place. */
      async revalidate() {
        if (wanted) await fetchInto(null, {}, keepLaterPages);
      },

      async loadMore() {
        if (pending || !nextCursor) return;
        await fetchInto(nextCursor, { loadingMore: true }, (page) => ({
          items: [...get().items, ...page.items],
          nextCursor: page.nextCursor,
        }));
      },

      /** `change` is also applied to a reply that is on its way, so it must be safe to repeat. */
      changeItems(change) {
        pending?.changes.push(change);
        set({ items: withoutRepeats(change(get().items)) });
      },

      prependItem(item) {
        get().changeItems((items) => [item, ...items]);
      },

      removeItems(shouldGo) {
        get().changeItems((items) => items.filter((item) => !shouldGo(item)));
      },

      reset() {
        nextCursor = null;
        wanted = false;
        pending = null;
        set(UNLOADED);
      },
    };
  });

  appEvents.on('signedOut', () => store.getState().reset());
  appEvents.on('reconnected', () => {
    // A request in flight is often the very one that found the server again.
    if (!pending) store.getState().revalidate();
  });
  return store;
}
