import { sql } from 'kysely';
import { FRAME } from '../../contract/events.js';
import { notFound } from '../platform/errors.js';
import { batchQuery } from '../platform/database/queries.js';
import { isBlocked, membershipKeyOf } from './pairs.js';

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
    if (!read.membership?.readSeq || isBlocked(read.membership)) continue;
    const seqSoFar = furthest.get(membershipKeyOf(read))?.membership.readSeq ?? 0;
    if (read.membership.readSeq > seqSoFar) furthest.set(membershipKeyOf(read), read);
  }
  return furthest;
}

/** Each read is `{ roomId, memberId, messageId, socketId, membership }`. Gives null or a Refusal for each. */
export async function recordReads(tx, reads) {
  const furthest = furthestReads(reads);
  const rows = [...furthest.values()].map(({ roomId, memberId, membership }) => ({
    roomId,
    memberId,
    seq: membership.readSeq,
    shared: membership.sharesReceipts,
  }));

  for (const advanced of await advanceReads(tx, rows)) {
    const { roomId, memberId, messageId, socketId, membership } = furthest.get(
      membershipKeyOf(advanced),
    );
    tx.notify(memberId, { type: FRAME.roomChanged, roomId }, socketId);
    if (!membership.sharesReceipts) continue;
    tx.notify(membership.partnerId, {
      type: FRAME.receiptUpdate,
      roomId,
      lastReadMessageId: messageId,
      lastReadSeq: membership.readSeq,
    });
  }
  return reads.map(({ membership }) => (membership?.readSeq ? null : notFound()));
}
