import { sql } from 'kysely';
import { FRAME } from '../../contract/events.js';
import { FIRST_MESSAGE_COST, FIRST_MESSAGE_REFUND_DAYS } from '../../contract/limits.js';
import { lockMembers } from '../members/members.js';
import { FOREVER } from '../members/suspension.js';
import { anyOf } from '../platform/database/queries.js';
import { DAY } from '../platform/limits.js';
import { changeBalances, isRoomRefunded } from '../points/ledger.js';

const REFUND_WINDOW_MS = sql.lit(FIRST_MESSAGE_REFUND_DAYS * DAY);

/** Whether a departure earns a room's opener their points back, on the tables of those names. */
export const earnsRefund = sql`(
  departures."memberId" = rooms."recipientId"
  and departures."createdAt" - rooms."createdAt" <= ${REFUND_WINDOW_MS}
  and rooms."createdAt" <= coalesce(departures."undoneAt", rooms."createdAt")
  and (departures.cause = 'recipient_removed'
    or (rooms."answeredSeq" is null and rooms."recipientHasBlocked" = 0)))`;

function findOwedRooms(ctx, departure, roomIds) {
  return ctx.db
    .selectFrom('rooms')
    .innerJoin('members as payer', 'payer.id', 'rooms.openerId')
    .innerJoin('departures', (join) => join.on('departures.id', '=', departure.id))
    .select(['rooms.id', 'rooms.openerId'])
    .where('rooms.id', 'in', anyOf(ctx, roomIds))
    .where(earnsRefund)
    .where(sql`not (${isRoomRefunded})`)
    .where('payer.deletedAt', 'is', null)
    .where('payer.suspendedUntil', '!=', FOREVER)
    .execute();
}

async function lockRooms(tx, departure, roomIds) {
  const rooms = tx.db.selectFrom('rooms').select('id').where('id', 'in', anyOf(tx, roomIds));
  await tx.dialect.lock(rooms.orderBy('id'), 'rooms').execute();
  if (departure.cause !== 'recipient_deleted') return;
  // An answer that was sent just before the deletion may be waiting for these locks.
  await tx.db
    .updateTable('rooms')
    .set({ closed: 1 })
    .where('id', 'in', anyOf(tx, roomIds))
    .execute();
}

/** Refunds those of these rooms that the departure owes, in one transaction. Safe to repeat. */
export async function refundPayers(ctx, departure, rooms) {
  const everyRoomId = rooms.map((room) => room.id);
  const candidates = await findOwedRooms(ctx, departure, everyRoomId);
  if (candidates.length === 0) return;
  const roomIds = candidates.map((room) => room.id);
  const payerIds = candidates.map((room) => room.openerId);

  await ctx.transaction(async (tx) => {
    await lockMembers(tx, payerIds);
    await lockRooms(tx, departure, roomIds);
    // Asked again under the locks: another server may have paid, or a payer may have left.
    const owed = await findOwedRooms(tx, departure, roomIds);
    const refunds = owed.map(({ id, openerId }) => ({
      memberId: openerId,
      delta: FIRST_MESSAGE_COST,
      reason: 'refund',
      refId: id,
      cause: departure.cause,
      unseen: 1,
    }));
    await changeBalances(tx, refunds);
    for (const { id, openerId } of owed) {
      tx.notify(openerId, { type: FRAME.roomChanged, roomId: id });
    }
  });
}
