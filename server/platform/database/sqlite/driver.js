import fs from 'node:fs/promises';
import { SelectQueryNode } from 'kysely';
import { DATABASE_TIMEOUT_MS } from '../../limits.js';
import { SEND_AHEAD } from '../queries.js';
import { startCheckpoints } from './checkpoints.js';
import { openConnection } from './connection.js';
import { startThread } from './thread.js';

// A plain BEGIN cannot wait for another process's write lock once it has read.
const BEGIN = { sql: 'begin immediate' };

/**
 * What Kysely holds for one query or one transaction. A lone select runs at once on this thread.
 * Anything else waits for a turn at the writer, and keeps it until it is released. While a
 * transaction has the write lock and has only read, both threads see the same rows, so its selects
 * run here too.
 */
export class SqliteSession {
  #reader;
  #writer;
  #endTurn = null;
  #deadline;
  #inTransaction = false;
  #hasOnlyRead = false;
  #unsent = [];
  #failure = null;

  constructor(reader, writer) {
    this.#reader = reader;
    this.#writer = writer;
  }

  async executeQuery({ query, sql, parameters }) {
    const statement = { sql, parameters };
    const isSelect = SelectQueryNode.is(query);
    if (isSelect && (!this.#endTurn || this.#hasOnlyRead)) return this.#reader.run(statement);
    this.#hasOnlyRead = false;
    if (this.#inTransaction && sql.endsWith(SEND_AHEAD)) {
      this.#unsent.push(statement);
      return { rows: [] };
    }
    const takesLock = this.#unsent.at(-1) === BEGIN;
    await this.#takeTurn();
    const result = await this.#send(statement);
    this.#hasOnlyRead = takesLock && isSelect;
    return result;
  }

  async #takeTurn() {
    // Counted from now, or those queued behind another process's lock would add up their waits.
    this.#deadline ??= Date.now() + DATABASE_TIMEOUT_MS.work;
    this.#endTurn ??= await this.#writer.takeTurn();
  }

  /** As on PostgreSQL, a failure undoes its transaction and fails all that follows in it. */
  async #send(statement) {
    if (this.#failure) throw this.#failure;
    const statements = [...this.#unsent.splice(0), statement];
    const job = { statements, inTransaction: this.#inTransaction, deadline: this.#deadline };
    try {
      return await this.#writer.perform(job);
    } catch (error) {
      if (this.#inTransaction) this.#failure = error;
      throw error;
    }
  }

  async begin() {
    await this.#takeTurn();
    this.#inTransaction = true;
    this.#hasOnlyRead = false;
    this.#unsent = [BEGIN];
  }

  async commit() {
    const committed = this.#send({ sql: 'commit' });
    // The next transaction can queue behind this commit while the disk is still syncing.
    this.release();
    await committed;
    this.#inTransaction = false;
  }

  async rollBack() {
    const isOpen = !this.#failure && this.#unsent[0] !== BEGIN;
    this.#unsent = [];
    this.#failure = null;
    this.#inTransaction = false;
    if (isOpen) await this.#send({ sql: 'rollback' });
  }

  release() {
    this.#endTurn?.();
    this.#endTurn = null;
  }
}

/** DATA_DIR may be open to other users. SQLite gives its later files the database's own mode. */
async function makePrivate(file) {
  for (const ending of ['', '-wal', '-shm']) {
    await fs.chmod(file + ending, 0o600).catch((error) => {
      if (error.code !== 'ENOENT') throw error;
    });
  }
}

/** Kysely's driver for a file that this thread reads and another writes. */
export function createSqliteDriver({ file, isServer, log }) {
  let reader;
  let writer;
  let checkpoints;
  return {
    async init() {
      reader = openConnection(file);
      if (isServer) await makePrivate(file);
      writer = startThread(file);
      if (isServer) checkpoints = await startCheckpoints({ file, reader, writer, log });
    },
    acquireConnection: async () => new SqliteSession(reader, writer),
    beginTransaction: (session) => session.begin(),
    commitTransaction: (session) => session.commit(),
    rollbackTransaction: (session) => session.rollBack(),
    releaseConnection: async (session) => session.release(),
    async destroy() {
      await checkpoints?.stop();
      reader.database.close();
      await writer.close();
      // Last, since closing any handle drops every lock that this process holds on the file.
      await checkpoints?.closeFile();
    },
  };
}
