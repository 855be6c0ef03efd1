import { sql } from 'kysely';
import { updateRows } from '../platform/database/rows.js';
import { newId } from '../platform/ids.js';
import { MINUTE } from '../platform/limits.js';
import { isRemoved } from './partners.js';
import { refundPayers } from './refunds.js';
import { forRoomBatches } from './roomBatches.js';

// A departure is a member's deletion or suspension for good. It is stored in the transaction that
// causes it, and its refunds follow in batches, so a crash in between loses none of them.

async function recordDeparture(tx, memberId, cause) {
  await tx.db
    .insertInto('departures')
    .values({ id: newId(), memberId, cause, createdAt: tx.clock.now() })
    .execute();
  tx.afterCommit(() => tx.jobs.run(refundJob));
}

export const recordDeletion = (tx, member) => recordDeparture(tx, member.id, 'recipient_deleted');

/** An undone removal still refunds those who paid before it, and nobody who pays afterwards. */
export async function recordRemoval(tx, before, after) {
  if (isRemoved(after)) return recordDeparture(tx, after.id, 'recipient_removed');
  if (!isRemoved(before)) return;
  await tx.db
    .updateTable('departures')
    .set({ undoneAt: tx.clock.now() })
    .where('memberId', '=', after.id)
    .where('cause', '=', 'recipient_removed')
    .where('undoneAt', 'is', null)
    .execute();
}

export async function settleDepartures(ctx) {
  const unsettled = await ctx.db
    .selectFrom('departures')
    .select(['id', 'memberId', 'cause'])
    .where('settled', '=', sql.lit(0))
    .orderBy('createdAt')
    .execute();
  for (const departure of unsettled) {
    const received = ctx.db
      .selectFrom('rooms')
      .select('id')
      .where('recipientId', '=', departure.memberId);
    await forRoomBatches(ctx, received, 'id', (rooms) => refundPayers(ctx, departure, rooms));
    await updateRows(ctx, 'departures', { id: departure.id }, { settled: 1 });
  }
}

export const refundJob = { name: 'first-message-refunds', everyMs: MINUTE, run: settleDepartures };
