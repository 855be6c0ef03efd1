// A list is kept as pages, each `{ cursor, rows, nextCursor, isStale }`, so that any one of them
// can be fetched again by itself.

export const rowsOf = (pages) => pages.flatMap(({ rows }) => rows);

export const withoutRows = (pages, shouldGo) =>
  pages.map((page) => ({ ...page, rows: page.rows.filter((row) => !shouldGo(row)) }));

/**
 * Puts a `fresh` page in the place of the one at `index`. Rows have come and gone, so it seldom
 * ends where the old one did. Old rows past its end stay, to be fetched from its cursor when they
 * are next on screen. Gives the `pages`, and the old rows that the fresh one proves `missing`.
 */
export function replacePage(pages, index, fresh) {
  const head = [...pages.slice(0, index), fresh];
  const later = pages.slice(index);
  const oldIds = rowsOf(later).map(({ id }) => id);
  const lastShared = fresh.rows.findLast(({ id }) => oldIds.includes(id));
  const passedCount = fresh.nextCursor ? oldIds.indexOf(lastShared?.id) + 1 : oldIds.length;

  const passed = new Set(oldIds.slice(0, passedCount));
  const remaining = withoutRows(later, ({ id }) => passed.has(id));
  const [next, ...rest] = remaining.filter(({ rows }) => rows.length > 0);
  const tail = next ? [{ ...next, cursor: fresh.nextCursor, isStale: true }, ...rest] : [];

  for (const { id } of rowsOf(head)) passed.delete(id);
  return { pages: [...head, ...tail], missing: [...passed], isJoined: Boolean(lastShared) };
}
