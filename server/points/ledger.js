import { sql } from 'kysely';
import { FRAME } from '../../contract/events.js';
import { lockCaller } from '../members/members.js';
import { newId } from '../platform/ids.js';
import { readPage } from '../platform/paging.js';
import { batchQuery, batchWrite } from '../platform/database/queries.js';

const ENTRY = {
  id: 'text',
  memberId: 'text',
  delta: 'bigint',
  reason: 'text',
  refId: 'text',
  cause: 'text',
  unseen: 'integer',
  createdAt: 'bigint',
};

export const ROOM_REFUND_CAUSES = ['recipient_deleted', 'recipient_removed'];

/** A condition on the table `rooms`. With the causes as literals it can use the index oneRefundPerRoom. */
export const isRoomRefunded = sql`(select 1 from ledger where "refId" = rooms.id
  and cause in (${sql.join(ROOM_REFUND_CAUSES.map((cause) => sql.lit(cause)))})) is not null`;

const addToBalances = batchQuery(ENTRY, ({ db, batch }) =>
  db
    .updateTable('members')
    .from(batch)
    .set({ pointBalance: sql`"pointBalance" + batch.delta` })
    .whereRef('members.id', '=', 'batch.memberId')
    .returning(['members.id', 'pointBalance']),
);

const insertEntries = batchWrite(ENTRY, ({ db, batch }) => {
  const nextPosition = sql`(
    select coalesce(max(position), 0) + 1 from ledger where ledger."memberId" = batch."memberId"
  )`;
  const columns = Object.keys(ENTRY);
  return db
    .insertInto('ledger')
    .columns([...columns, 'position'])
    .expression(db.selectFrom(batch).select([...columns, nextPosition.as('position')]));
});

/**
 * The one function that changes a balance. Takes `{ memberId, delta, reason, refId }` entries for
 * different members, whose rows are locked, and gives the new balances by member id. A refund
 * also has a `cause`. The database refuses a balance below 0.
 */
export async function changeBalances(tx, changes) {
  const createdAt = tx.clock.now();
  const entries = changes.map((change) => ({ unseen: 0, ...change, id: newId(), createdAt }));
  const changed = await addToBalances(tx, entries);
  if (changed.length !== entries.length) throw new Error('Each entry needs a member of its own.');
  await insertEntries(tx, entries);
  for (const { id, pointBalance } of changed) {
    tx.notify(id, { type: FRAME.pointsChanged, balance: pointBalance });
  }
  return new Map(changed.map(({ id, pointBalance }) => [id, pointBalance]));
}

/** Gives points that nobody paid for, and gives back the new balance. */
export function grantPoints(ctx, memberId, points, refId) {
  return ctx.transaction(async (tx) => {
    await lockCaller(tx, memberId);
    const balances = await changeBalances(tx, [
      { memberId, delta: points, reason: 'admin', refId },
    ]);
    return balances.get(memberId);
  });
}

/** A deleted account's points are lost. The member's row must be locked. */
export async function forfeitPoints(tx, { id, pointBalance }) {
  if (pointBalance === 0) return;
  await changeBalances(tx, [
    { memberId: id, delta: -pointBalance, reason: 'admin', refId: 'forfeit' },
  ]);
}

export function readLedgerPage(ctx, memberId, cursor) {
  const entries = ctx.db.selectFrom('ledger').selectAll().where('memberId', '=', memberId);
  return readPage(entries, ['position', 'id'], cursor);
}
