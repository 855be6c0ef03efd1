import path from 'node:path';
import Database from 'better-sqlite3';
import { isServerRunning, takeServerLock } from '../database/sqlite/serverLock.js';
import { createOutbox } from './outbox.js';

// SQLite has one server. An operator's command leaves its events in a mailbox, which that empties.

const MAILBOX_FILE = 'events.sqlite';
const COLLECT_EVERY_MS = 200;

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

  const hasServer = () => isServerRunning(dataDir);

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
      lock = takeServerLock(dataDir);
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
