import path from 'node:path';
import Database from 'better-sqlite3';
import { OperatorError } from '../errors.js';
import { createOutbox } from './outbox.js';

// SQLite has one server. An operator's command leaves its events in a mailbox, which that empties.

const LOCK_FILE = 'server.lock';
const MAILBOX_FILE = 'events.sqlite';
const COLLECT_EVERY_MS = 200;
// Long enough to outlast a command that is only looking whether the lock is free.
const LOCK_PATIENCE_MS = 500;

/** Null if a server has it. The system frees the lock however its holder ends. */
function takeLock(dataDir, timeout) {
  const lock = new Database(path.join(dataDir, LOCK_FILE), { timeout });
  try {
    return lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    lock.close();
    if (error.code === 'SQLITE_BUSY') return null;
    throw error;
  }
}

function openMailbox(dataDir) {
  const mailbox = new Database(path.join(dataDir, MAILBOX_FILE));
  return mailbox.exec(`
    pragma secure_delete = on;
    create table if not exists batches (id integer primary key, events text not null)`);
}

export function createSqliteRelay({ config: { dataDir }, log, deliver }) {
  let lock;
  let mailbox;
  let collecting;

  function hasServer() {
    const freeLock = takeLock(dataDir, 0);
    freeLock?.close();
    return !freeLock;
  }

  const outbox = createOutbox((events) => {
    try {
      if (!hasServer()) return;
      mailbox ??= openMailbox(dataDir);
      mailbox.prepare('insert into batches (events) values (?)').run(JSON.stringify(events));
    } catch (error) {
      log.warn({ err: error }, 'could not tell the running server');
    }
  });

  function collect() {
    try {
      for (const { id, events } of mailbox.prepare('select * from batches order by id').all()) {
        JSON.parse(events).forEach(deliver);
        mailbox.prepare('delete from batches where id = ?').run(id);
      }
    } catch (error) {
      log.warn({ err: error }, "could not collect the commands' events");
    }
  }

  return {
    hasServer,
    async join() {
      await outbox.drained();
      lock = takeLock(dataDir, LOCK_PATIENCE_MS);
      if (!lock) {
        throw new OperatorError(
          `Another server is using ${dataDir}. Stop it, or set another DATA_DIR. ` +
            'Several servers can share data only on PostgreSQL (DATABASE_URL).',
        );
      }
      mailbox ??= openMailbox(dataDir);
      collect();
      collecting = setInterval(collect, COLLECT_EVERY_MS).unref();
    },
    send(event) {
      if (!lock) outbox.add(event);
    },
    async close() {
      await outbox.drained();
      clearInterval(collecting);
      mailbox?.close();
      lock?.close();
    },
  };
}
