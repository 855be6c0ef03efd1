import { sql } from 'kysely';
import { waitAtMost } from '../photos/stores/index.js';
import { anyOf } from '../platform/database/queries.js';
import { newId } from '../platform/ids.js';
import { JOB_BATCH_SIZE, SECOND } from '../platform/limits.js';
import { dateOf, findJournal } from './journals.js';

// An entry is committed with its change, into a queue that is emptied before the answer. After a
// crash in between, or while the journal's disk is full, it waits there and is written later.

const APPEND_TIMEOUT_MS = 5 * SECOND;

/** The time, but always later than the subject's last entry, whatever the servers' clocks say. */
async function nextPosition(tx, subjectId) {
  const last = sql.ref('journalPositions.at');
  const later = sql`case when excluded.at > ${last} then excluded.at else ${last} + 1 end`;
  const { at } = await tx.db
    .insertInto('journalPositions')
    .values({ subjectId, at: tx.clock.now() })
    .onConflict((conflict) => conflict.column('subjectId').doUpdateSet({ at: later }))
    .returning('at')
    .executeTakeFirstOrThrow();
  return at;
}

// The change is stored by then, so the member is told so even if the append fails.
const appendBeforeAnswer = (ctx) => waitAtMost(APPEND_TIMEOUT_MS, ctx.jobs.run(appendJob));

/** `change` holds ids, numbers and fixed words only, since it outlives a deleted account. */
export async function record(tx, kind, subjectId, change) {
  if (tx.isReplaying) return;
  const entry = JSON.stringify({ at: await nextPosition(tx, subjectId), kind, subjectId, change });
  await tx.db.insertInto('journalQueue').values({ id: newId(), entry }).execute();
  tx.beforeAnswer(appendBeforeAnswer);
}

async function appendBatch(ctx) {
  const queue = ctx.db.selectFrom('journalQueue').selectAll().where('id', '>', '');
  const rows = await queue.orderBy('id').limit(JOB_BATCH_SIZE).execute();
  if (rows.length === 0) return 0;

  const { store, name, isThere } = await findJournal(ctx);
  if (!isThere) throw new Error(`The journal is missing from ${store.place}.`);
  const lines = rows.map(({ entry }) => `${entry}\n`).join('');
  await store.write(`${name}/${dateOf(Date.now())}/${newId()}.jsonl`, lines);

  const ids = rows.map(({ id }) => id);
  await ctx.db.deleteFrom('journalQueue').where('id', 'in', anyOf(ctx, ids)).execute();
  return rows.length;
}

/** Two servers may write the same entry, which a replay then applies once. */
async function appendQueued(ctx) {
  let appended;
  do appended = await appendBatch(ctx);
  while (appended === JOB_BATCH_SIZE && !ctx.jobs.stopped);
}

export const appendJob = { name: 'journal', everyMs: 5 * SECOND, run: appendQueued };

export async function countQueued(ctx) {
  const queue = ctx.db.selectFrom('journalQueue').select(sql`count(*)`.as('count'));
  return (await queue.executeTakeFirstOrThrow()).count;
}
