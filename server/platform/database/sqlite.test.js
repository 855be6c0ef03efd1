import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import fc from 'fast-check';
import { sql } from 'kysely';
import { startConversation } from '../../testing/conversation.js';
import { assertRefused, onPostgres } from '../../testing/index.js';
import { serverForTest } from '../../testing/suite.js';
import { SQLITE_FILE } from './dialects.js';
import { DATABASE_TIMEOUT_MS } from '../limits.js';
import { batchInsert } from './queries.js';
import { LOG_PAGES } from './sqlite/connection.js';

const PAGE_BYTES = 4096;

const fileOf = (server) => path.join(server.settings.DATA_DIR, SQLITE_FILE);

describe('SQLite, with its writer on another thread', { skip: onPostgres }, () => {
  test('reads and pings are answered while a message waits for the write lock', async (t) => {
    const server = await serverForTest(t);
    const { a, roomId } = await startConversation(server);
    const otherProcess = new Database(fileOf(server));
    otherProcess.exec('begin immediate');

    const sending = a.socket.say(roomId, 'Waiting');
    assert.deepEqual(await a.socket.received('message.ack'), []);
    assert.equal((await a.read(`/rooms/${roomId}`)).lastSeq, 1);

    otherProcess.close();
    assert.equal((await sending).seq, 2);
  });

  test('writes behind a lock that stays are refused together, and health is answered', async (t) => {
    const server = await serverForTest(t);
    const member = await server.member();
    const otherProcess = new Database(fileOf(server));
    otherProcess.exec('begin immediate');

    const writes = Array.from({ length: 3 }, () => member.patch('/me/settings', { pushOn: false }));
    const health = member.get('/health');
    assert.equal((await Promise.race([health, ...writes])).status, 200);

    await Promise.race(writes);
    await sleep(DATABASE_TIMEOUT_MS.work / 5);
    // One that was still waiting would now succeed.
    otherProcess.close();
    for (const write of writes) await assertRefused(write, 503, 'unavailable');
  });

  test('of transactions that queue behind each other, exactly the sound ones are stored', async (t) => {
    const { ctx } = await serverForTest(t);
    await sql`create table notes (
      id integer primary key,
      parent integer references notes deferrable initially deferred
    )`.execute(ctx.db);
    const insert = (tx, id, parent) => tx.db.insertInto('notes').values({ id, parent }).execute();
    const endings = {
      commits: () => {},
      throws: () => Promise.reject(new Error('Abandoned')),
      'fails in a statement': (tx, id) => insert(tx, id, null),
      'hides a failed statement': (tx, id) => insert(tx, id, null).catch(() => {}),
      'fails in its commit': (tx, id) => insert(tx, id + 1000, -1),
    };

    async function runTogether(chosen) {
      await ctx.db.deleteFrom('notes').execute();
      const outcomes = await Promise.allSettled(
        chosen.map((ending, id) =>
          ctx.transaction(async (tx) => {
            await insert(tx, id, null);
            await endings[ending](tx, id);
          }),
        ),
      );
      const sound = [...chosen.keys()].filter((id) => chosen[id] === 'commits');
      const told = [...outcomes.keys()].filter((id) => outcomes[id].status === 'fulfilled');
      const rows = await ctx.db.selectFrom('notes').select('id').orderBy('id').execute();
      assert.deepEqual([told, rows.map(({ id }) => id)], [sound, sound]);
    }

    const anyEndings = fc.array(fc.constantFrom(...Object.keys(endings)), { maxLength: 10 });
    await fc.assert(fc.asyncProperty(anyEndings, runTogether), { seed: 6, numRuns: 50 });
  });

  test('a transaction reads the commit before it, and then its own writes', async (t) => {
    const { ctx } = await serverForTest(t);
    await sql`create table notes (id integer primary key)`.execute(ctx.db);
    const count = async (tx) => (await tx.db.selectFrom('notes').selectAll().execute()).length;
    const insertAhead = batchInsert('notes', { id: 'integer' });
    const inserts = [
      (tx, id) => tx.db.insertInto('notes').values({ id }).execute(),
      (tx, id) => insertAhead(tx, [{ id }]),
    ];

    async function countAroundInsert(tx, id) {
      const before = [await count(tx), await count(tx)];
      await inserts[id % 2](tx, id);
      return [...before, await count(tx), await count(tx)];
    }

    const ids = [0, 1, 2, 3];
    assert.deepEqual(
      await Promise.all(ids.map((id) => ctx.transaction((tx) => countAroundInsert(tx, id)))),
      ids.map((id) => [id, id, id + 1, id + 1]),
    );
  });

  test('a long log is copied into the database, and begins again', async (t) => {
    const server = await serverForTest(t);
    const { db } = server.ctx;
    const logPages = async () => (await sql`pragma wal_checkpoint(noop)`.execute(db)).rows[0].log;
    const bytes = LOG_PAGES * PAGE_BYTES;
    await sql`create table filler as select zeroblob(${sql.lit(bytes)}) as bytes`.execute(db);

    for (let tries = 0; (await logPages()) >= LOG_PAGES; tries += 1) {
      assert.ok(tries < 300, 'the log never began again');
      await sleep(50);
      await db.insertInto('filler').values({ bytes: null }).execute();
    }

    await server.restart();
    const stored = await sql`select max(length(bytes)) as bytes from filler`.execute(server.ctx.db);
    assert.deepEqual(stored.rows, [{ bytes }]);
  });
});
