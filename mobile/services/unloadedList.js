/** The state that a PagedList draws from, before its first page. */
export const UNLOADED = {
  items: [],
  status: 'loading',
  error: null,
  hasMore: false,
  refreshing: false,
  loadingMore: false,
};
