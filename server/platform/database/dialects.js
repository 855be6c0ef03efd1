import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Kysely, PostgresDialect, SqliteAdapter, SqliteDialect, sql } from 'kysely';
import { openPostgresPool } from './postgresPool.js';
import { createSqliteDriver } from './sqlite/driver.js';
import { takeServerLock } from './sqlite/serverLock.js';

// Everything in which SQLite and PostgreSQL differ. Both give the same helpers:
//
//   connect(config, log)      Kysely's dialect
//   commitLanes               how many group commits of one kind may be in flight at once
//   textType                  a text column that compares byte by byte
//   rowsOf(json, columns)     a JSON array of objects as a table
//   valuesOf(json)            a JSON array of strings as the right side of `in`
//   lock(query, table)        holds the selected rows until the transaction ends
//   encodingOf(db)            the name of the database's character encoding
//   inTurn(db, work)          runs `work` while no other server is running any through this
//   forMigration(db, config, log, work)  runs `work(db)` with no deadline, unless another server
//                             would keep this one from starting
//   isOutage(error)           whether the same work may succeed later
//   lostRace(error)           whether another transaction stored the same row first
//   scrubDeletedRows(db)      removes deleted rows' bytes from the files, where that is possible

export const SQLITE_FILE = 'profile-chat.sqlite';

const SCRUB = { tries: 10, pauseMs: 20 };
const DISK_OUTAGE = /^(ENOSPC|EDQUOT|EMFILE|EIO|EROFS|ESTALE|ENOTCONN)$/;

class AtomicMigrationAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

const sqlite = {
  name: 'sqlite',
  connect: ({ dataDir, mode }, log) =>
    Object.assign(new SqliteDialect({}), {
      createDriver: () =>
        createSqliteDriver({ file: path.join(dataDir, SQLITE_FILE), isServer: Boolean(mode), log }),
      createAdapter: () => new AtomicMigrationAdapter(),
    }),
  commitLanes: 2,
  textType: 'text',
  encodingOf: async () => 'UTF8',
  rowsOf(json, columns) {
    const fields = Object.keys(columns).map(
      (name) => sql`value ->> ${sql.lit(name)} as ${sql.id(name)}`,
    );
    return sql`(select ${sql.join(fields)} from jsonb_each(${json}))`;
  },
  valuesOf: (json) => sql`(select value from json_each(${json}))`,
  // A transaction already holds the only write lock.
  lock: (query) => query,
  // There is only one server.
  inTurn: (_db, work) => work(),
  forMigration(db, { dataDir }, _log, work) {
    const lock = takeServerLock(dataDir);
    return work(db).finally(() => lock.close());
  },
  isOutage: ({ code }) => /^SQLITE_(BUSY|FULL|IOERR|CANTOPEN)/.test(code) || DISK_OUTAGE.test(code),
  lostRace: () => false,
  async scrubDeletedRows(db) {
    // This server's own reads can be in the way, but only for a moment.
    for (let tries = 0; tries < SCRUB.tries; tries += 1) {
      const { rows } = await sql`pragma wal_checkpoint(truncate)`.execute(db);
      if (rows[0].busy === 0) return true;
      await sleep(SCRUB.pauseMs);
    }
    return false;
  },
};

// Connection, rollback, resource, operator and system classes of SQLSTATE, a transaction that was
// left idle for too long, then the network's.
const POSTGRES_OUTAGE =
  /^((08|40|53|57|58)\w{3}|25P03|ECONN\w+|E(HOST|NET)UNREACH|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)$/;
const UNIQUE_VIOLATION = '23505';
// node-postgres gives these failures no code.
const LOST_CONNECTION = /Connection terminated|not queryable|when trying to connect/;

// Any number that no other advisory lock in this database uses.
const TURN_LOCK = 1_886_546_288;
// Asked for again and again, since a turn may last longer than one statement may wait.
const TURN_POLL_MS = 100;

const postgres = {
  name: 'postgres',
  connect: (config, log) => new PostgresDialect({ pool: openPostgresPool(config, log) }),
  commitLanes: 3,
  textType: sql`text collate "C"`,
  encodingOf: async (db) => (await sql`show server_encoding`.execute(db)).rows[0].server_encoding,
  rowsOf(json, columns) {
    const fields = Object.entries(columns).map(
      ([name, type]) => sql`${sql.id(name)} ${sql.raw(type)}`,
    );
    return sql`(select * from json_to_recordset(${json}) as fields(${sql.join(fields)}))`;
  },
  valuesOf: (json) => sql`(select json_array_elements_text(${json}))`,
  // NO KEY lets other transactions go on inserting rows that refer to the locked one.
  lock: (query, table) => query.modifyEnd(sql`for no key update of ${sql.id(table)}`),
  async inTurn(db, work) {
    await db.connection().execute(async (connection) => {
      const tryLock = sql`select pg_try_advisory_lock(${sql.lit(TURN_LOCK)}) as taken`;
      while (!(await tryLock.execute(connection)).rows[0].taken) await sleep(TURN_POLL_MS);
      await work().finally(() =>
        sql`select pg_advisory_unlock(${sql.lit(TURN_LOCK)})`.execute(connection),
      );
    });
  },
  forMigration(_db, config, log, work) {
    const db = new Kysely({ dialect: postgres.connect({ ...config, hasDeadlines: false }, log) });
    return work(db).finally(() => db.destroy());
  },
  isOutage: ({ code, message }) =>
    POSTGRES_OUTAGE.test(code) || DISK_OUTAGE.test(code) || LOST_CONNECTION.test(message),
  lostRace: ({ code }) => code === UNIQUE_VIOLATION,
  // Old row versions go with autovacuum, and from the write-ahead log as it is recycled.
  scrubDeletedRows: async () => true,
};

export function dialectFor(config) {
  return config.databaseUrl ? postgres : sqlite;
}
