// Times are epoch milliseconds and flags are 0 or 1, which both engines store alike.
export const required = (column) => column.notNull();
export const key = (column) => column.primaryKey().notNull();
export const startsAt = (value) => (column) => column.notNull().defaultTo(value);
export const member = (column) => column.notNull().references('members.id');

export function index(db, table, name, columns) {
  return db.schema.createIndex(name).on(table).columns(columns);
}
