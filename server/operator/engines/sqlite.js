import { sql } from 'kysely';

export const sqlite = {
  // Not a Kysely transaction, which would take the write lock and stall the server.
  beginSnapshot: sql`begin deferred`,

  tablesByAge: sql`select name from sqlite_schema
    where type = 'table' and name not like 'sqlite%' order by rowid`,

  streamRows: (db, table) => db.selectFrom(table).selectAll().stream(),

  async findDamage(db) {
    const { rows } = await sql`pragma integrity_check`.execute(db);
    return rows.map((row) => row.integrity_check).filter((finding) => finding !== 'ok');
  },
};
