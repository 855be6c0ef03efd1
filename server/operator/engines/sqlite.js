import { sql } from 'kysely';

const ROWS_A_READ = 1000;

export const sqlite = {
  // Not a Kysely transaction, which would take the write lock and stall the server.
  beginSnapshot: sql`begin deferred`,

  tablesByAge: sql`select name from sqlite_schema
    where type = 'table' and name not like 'sqlite%' order by rowid`,

  async *streamRows(db, table) {
    const inOrder = db.selectFrom(table).select('rowid as rowid').selectAll().orderBy('rowid');
    let last = 0;
    for (;;) {
      const rows = await inOrder.where('rowid', '>', last).limit(ROWS_A_READ).execute();
      if (rows.length === 0) return;
      for (const { rowid, ...row } of rows) {
        last = rowid;
        yield row;
      }
    }
  },

  async findDamage(db) {
    const { rows } = await sql`pragma integrity_check`.execute(db);
    return rows.map((row) => row.integrity_check).filter((finding) => finding !== 'ok');
  },
};
