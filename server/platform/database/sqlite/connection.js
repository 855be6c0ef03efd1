import Database from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import { DATABASE_TIMEOUT_MS } from '../../limits.js';

/** The size of log at which a server begins it again. */
export const LOG_PAGES = 8000;

const CACHED_STATEMENTS = 1000;

/** One thread's connection. `run({ sql, parameters })` gives a result as Kysely takes it. */
export function openConnection(file) {
  const database = new Database(file, { timeout: DATABASE_TIMEOUT_MS.work });
  database.pragma('journal_mode = WAL');
  // Not kept in the file: a WAL database reopens at NORMAL, which can lose acknowledged commits.
  database.pragma('synchronous = FULL');
  database.pragma('secure_delete = ON');
  // Otherwise a statement that writes many rows spills its undo log to a temporary file.
  database.pragma('temp_store = MEMORY');
  // SQLite's own, which holds up a commit, is for when a server's has fallen behind.
  database.pragma(`wal_autocheckpoint = ${4 * LOG_PAGES}`);
  const statements = new LRUCache({
    max: CACHED_STATEMENTS,
    memoMethod: (text) => database.prepare(text),
  });

  function run({ sql, parameters = [] }) {
    const statement = statements.memo(sql);
    if (statement.reader) return { rows: statement.all(parameters) };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  }

  return { database, run };
}
