// The plainest queries. `key` is an object of columns and the values that they must equal.

// Kysely's own `and(key)` skips an undefined value, and would then match every row.
const matching = (key) => (is) =>
  is.and(Object.entries(key).map(([column, value]) => is(column, '=', value)));

export function selectRows({ db }, table, key) {
  return db.selectFrom(table).selectAll().where(matching(key));
}

export function findRow(ctx, table, key) {
  return selectRows(ctx, table, key).executeTakeFirst();
}

/** Gives the row as it then is, and throws if there is none. */
export function updateRow({ db }, table, key, changes) {
  const update = db.updateTable(table).set(changes).where(matching(key));
  return update.returningAll().executeTakeFirstOrThrow();
}

/** Gives how many there were. */
export async function updateRows({ db }, table, key, changes) {
  const result = await db.updateTable(table).set(changes).where(matching(key)).executeTakeFirst();
  return Number(result.numUpdatedRows);
}

/** Gives how many there were. */
export async function deleteRows({ db }, table, key) {
  const result = await db.deleteFrom(table).where(matching(key)).executeTakeFirst();
  return Number(result.numDeletedRows);
}

/** Inserts the rows that are not there yet. */
export async function insertNew({ db }, table, rows) {
  if (rows.length === 0) return;
  const insert = db.insertInto(table).values(rows);
  await insert.onConflict((conflict) => conflict.doNothing()).execute();
}

/** Inserts a row, or changes the one that has this unique key. */
export function upsertRow({ db }, table, key, changes) {
  return db
    .insertInto(table)
    .values({ ...key, ...changes })
    .onConflict((conflict) => conflict.columns(Object.keys(key)).doUpdateSet(changes))
    .execute();
}
