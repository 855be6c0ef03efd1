import path from 'node:path';
import Database from 'better-sqlite3';
import { OperatorError } from '../../errors.js';

// SQLite has one server, which holds this lock. The system frees it however its holder ends.

const LOCK_FILE = 'server.lock';
// Long enough to outlast a command that is only looking whether the lock is free.
const LOCK_TIMEOUT_MS = 500;

function tryLock(dataDir, timeout) {
  const lock = new Database(path.join(dataDir, LOCK_FILE), { timeout });
  try {
    return lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    lock.close();
    if (error.code === 'SQLITE_BUSY') return null;
    throw error;
  }
}

export function isServerRunning(dataDir) {
  const freeLock = tryLock(dataDir, 0);
  freeLock?.close();
  return !freeLock;
}

/** Gives the lock, which `close()` frees. */
export function takeServerLock(dataDir) {
  const lock = tryLock(dataDir, LOCK_TIMEOUT_MS);
  if (lock) return lock;
  throw new OperatorError(
    `Another server is using ${dataDir}. Stop it, or set another DATA_DIR. ` +
      'Several servers can share data only on PostgreSQL (DATABASE_URL).',
  );
}
