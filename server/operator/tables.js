import { sql } from 'kysely';
import { postgres } from './engines/postgres.js';
import { sqlite } from './engines/sqlite.js';

// Whole-table work on either engine. Each function takes anything with `db` and `dialect`.

const engineOf = ({ dialect }) => ({ postgres, sqlite })[dialect.name];

/** Runs `read(snapshot)` on the database as it is at one moment, without holding up writers. */
export function inSnapshot(ctx, read) {
  return ctx.db.connection().execute(async (db) => {
    await engineOf(ctx).beginSnapshot.execute(db);
    try {
      return await read({ ...ctx, db });
    } finally {
      await sql`rollback`.execute(db);
    }
  });
}

/** In the order of their making, so in a new database each follows those that it refers to. */
export async function listTables(ctx) {
  const { rows } = await engineOf(ctx).tablesByAge.execute(ctx.db);
  return rows.map((row) => row.name).filter((name) => !name.startsWith('kysely_'));
}

/** The snapshot can run no other query until the last row has been read. */
export function streamRows(snapshot, table) {
  return engineOf(snapshot).streamRows(snapshot.db, table);
}

export function findDamage(snapshot) {
  return engineOf(snapshot).findDamage(snapshot.db);
}
