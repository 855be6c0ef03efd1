import { sql } from 'kysely';
import { batchInsert, batchWrite } from '../platform/database/queries.js';

const insertMessages = batchInsert(
  'messages',
  {
    id: 'text',
    roomId: 'text',
    seq: 'integer',
    senderId: 'text',
    clientId: 'text',
    kind: 'text',
    text: 'text',
    createdAt: 'bigint',
  },
  ['senderId', 'clientId'],
);

const ROOM = { roomId: 'text', lastSeq: 'integer', answeredSeq: 'integer' };

const advanceRooms = batchWrite(ROOM, ({ db, batch }) =>
  db
    .updateTable('rooms')
    .from(batch)
    .set({ lastSeq: sql`batch."lastSeq"`, answeredSeq: sql`batch."answeredSeq"` })
    .whereRef('rooms.id', '=', 'batch.roomId'),
);

const advanceRoomMembers = batchWrite(
  { ...ROOM, memberId: 'text', received: 'integer' },
  ({ db, batch, param }) =>
    db
      .updateTable('roomMembers')
      .from(batch)
      .set({
        lastSeq: sql`batch."lastSeq"`,
        lastMessageAt: param('now'),
        unreadCount: sql`"unreadCount" + batch.received`,
        placement: sql.lit('listed'),
        waitingFor: sql`case when batch."answeredSeq" is null then "waitingFor" end`,
      })
      .whereRef('roomMembers.roomId', '=', 'batch.roomId')
      .whereRef('roomMembers.memberId', '=', 'batch.memberId'),
);

/** Three statements for any number of messages. `tallies` has each room's state after them. */
export async function storeMessages(tx, messages, tallies, now) {
  const rooms = tallies.map(({ roomId, lastSeq, answeredSeq }) => ({
    roomId,
    lastSeq,
    answeredSeq,
  }));
  const roomMembers = tallies.flatMap(({ roomId, lastSeq, answeredSeq, sides }) =>
    sides.map(({ memberId, received }) => ({ roomId, lastSeq, answeredSeq, memberId, received })),
  );
  await insertMessages(tx, messages);
  await advanceRooms(tx, rooms);
  await advanceRoomMembers(tx, roomMembers, { now });
}
