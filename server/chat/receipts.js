import { sql } from 'kysely';
import { FRAME } from '../../contract/events.js';
import { notFound } from '../platform/errors.js';
import { batchQuery } from '../platform/queries.js';
import { isBlocked, seatKeyOf } from './pairs.js';

/** How many of the partner's messages come after `seq`. Each argument is a value or an expression. */
export function unreadAfter(roomId, memberId, seq) {
  return sql`(select count(*) from messages
    where messages."roomId" = ${roomId} and messages.seq > ${seq} and "senderId" != ${memberId})`;
}

// `sharedReadSeq` moves only with reads made while both members had receipts on,
// so switching them on later reveals nothing.
const advanceReads = batchQuery(
  { roomId: 'text', memberId: 'text', seq: 'integer', shared: 'integer' },
  ({ db, batch }) =>
    db
      .updateTable('roomMembers')
      .from(batch)
      .set({
        lastReadSeq: sql`batch.seq`,
        sharedReadSeq: sql`case when batch.shared = 1 then batch.seq else "sharedReadSeq" end`,
        unreadCount: unreadAfter(sql`batch."roomId"`, sql`batch."memberId"`, sql`batch.seq`),
      })
      .whereRef('roomMembers.roomId', '=', 'batch.roomId')
      .whereRef('roomMembers.memberId', '=', 'batch.memberId')
      .whereRef('roomMembers.lastReadSeq', '<', 'batch.seq')
      .returning(['roomMembers.roomId', 'roomMembers.memberId']),
);

function furthestReads(reads) {
  const furthest = new Map();
  for (const read of reads) {
    if (!read.seat?.readSeq || isBlocked(read.seat)) continue;
    const seqSoFar = furthest.get(seatKeyOf(read))?.seat.readSeq ?? 0;
    if (read.seat.readSeq > seqSoFar) furthest.set(seatKeyOf(read), read);
  }
  return furthest;
}

/** Each read is `{ roomId, memberId, messageId, socketId, seat }`. Gives null or a Refusal for each. */
export async function recordReads(tx, reads) {
  const furthest = furthestReads(reads);
  const rows = [...furthest.values()].map(({ roomId, memberId, seat }) => ({
    roomId,
    memberId,
    seq: seat.readSeq,
    shared: seat.sharesReceipts,
  }));

  for (const advanced of await advanceReads(tx, rows)) {
    const { roomId, memberId, messageId, socketId, seat } = furthest.get(seatKeyOf(advanced));
    tx.notify(memberId, { type: FRAME.roomChanged, roomId }, socketId);
    if (!seat.sharesReceipts) continue;
    tx.notify(seat.partnerId, {
      type: FRAME.receiptUpdate,
      roomId,
      lastReadMessageId: messageId,
      lastReadSeq: seat.readSeq,
    });
  }
  return reads.map(({ seat }) => (seat?.readSeq ? null : notFound()));
}
