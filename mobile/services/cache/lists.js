import { create } from 'zustand';
import { api } from '../api';
import { rowsOf } from './pages';
import { paging } from './paging';
import { markGone, records } from './records';
import { resetAtSignOut } from './session';

const lists = new Map();

/**
 * The one store of a paged list, for a PagedList or as a hook.
 *
 *   query      more of the request; each query has a list of its own
 *   table      MEMBERS or POSTS, which then keeps the rows, and the list's items are `{ id }`
 *   fetchPage  `(cursor) => ({ items, nextCursor })`, for a list that is not a plain GET of `path`
 */
export function cachedList(path, { query = {}, table, fetchPage } = {}) {
  const key = `${path}${JSON.stringify(query)}`;
  if (!lists.has(key)) {
    const getPage = fetchPage ?? ((cursor) => api.get(path, { ...query, cursor }));
    const list = table ? createIdList(table, query, getPage) : create(paging({ getPage }));
    lists.set(key, resetAtSignOut(list));
  }
  return lists.get(key);
}

function createIdList(table, query, getRecords) {
  async function getPage(cursor, askedAt) {
    const { items, nextCursor } = await getRecords(cursor);
    table.keep(items, askedAt);
    return { items: items.map(({ id }) => ({ id })), nextCursor };
  }
  const arrange = (pages) => ({ rows: rowsOf(pages).filter(({ id }) => table.isVisible(id)) });
  function onMissing(ids, askedAt) {
    // A filtered list also loses rows that have merely changed.
    if (!Object.values(query).some(Boolean)) markGone(table, ids, askedAt);
  }

  const list = create(paging({ getPage, arrange, onMissing }));
  records.subscribe(list.getState().rearrange);
  return list;
}
