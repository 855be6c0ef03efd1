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

const advanceRooms = batchWrite({ roomId: 'text', lastSeq: 'integer' }, ({ db, batch }) =>
  db
    .updateTable('rooms')
    .from(batch)
    .set({ lastSeq: sql`batch."lastSeq"` })
    .whereRef('rooms.id', '=', 'batch.roomId'),
);

const advanceRoomMembers = batchWrite(
  { roomId: 'text', memberId: 'text', lastSeq: 'integer', received: 'integer' },
  ({ db, batch, param }) =>
    db
      .updateTable('roomMembers')
      .from(batch)
      .set({
        lastSeq: sql`batch."lastSeq"`,
        lastMessageAt: param('now'),
        unreadCount: sql`"unreadCount" + batch.received`,
        placement: sql.lit('listed'),
      })
      .whereRef('roomMembers.roomId', '=', 'batch.roomId')
      .whereRef('roomMembers.memberId', '=', 'batch.memberId'),
);

const markAnswered = batchWrite({ roomId: 'text', answeredSeq: 'integer' }, ({ db, batch }) =>
  db
    .updateTable('rooms')
    .from(batch)
    .set({ answeredSeq: sql`batch."answeredSeq"` })
    .whereRef('rooms.id', '=', 'batch.roomId'),
);

const endWaiting = batchWrite({ roomId: 'text', memberId: 'text' }, ({ db, batch }) =>
  db
    .updateTable('roomMembers')
    .from(batch)
    .set({ waitingFor: sql`null` })
    .whereRef('roomMembers.roomId', '=', 'batch.roomId')
    .whereRef('roomMembers.memberId', '=', 'batch.memberId'),
);

async function storeAnswers(tx, tallies) {
  const rooms = tallies.map(({ roomId, answeredSeq }) => ({ roomId, answeredSeq }));
  const roomMembers = tallies.flatMap(({ roomId, sides }) =>
    sides.map(({ memberId }) => ({ roomId, memberId })),
  );
  await markAnswered(tx, rooms);
  await endWaiting(tx, roomMembers);
}

/** Three statements for any number of messages, and two more if any is a room's answer. */
export async function storeMessages(tx, messages, tallies, now) {
  const rooms = tallies.map(({ roomId, lastSeq }) => ({ roomId, lastSeq }));
  const roomMembers = tallies.flatMap(({ roomId, lastSeq, sides }) =>
    sides.map(({ memberId, received }) => ({ roomId, memberId, lastSeq, received })),
  );
  await insertMessages(tx, messages);
  await advanceRooms(tx, rooms);
  await advanceRoomMembers(tx, roomMembers, { now });
  await storeAnswers(
    tx,
    tallies.filter((tally) => tally.gainsAnswer),
  );
}
