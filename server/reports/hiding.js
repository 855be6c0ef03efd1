import { FRAME } from '../../contract/events.js';
import { findMessage } from '../chat/messages.js';
import { reviseRoom } from '../chat/pairs.js';
import { findMember, updateMember } from '../members/members.js';
import { anyOf } from '../platform/database/queries.js';
import { findRow, updateRows } from '../platform/database/rows.js';

/** Sets a row's flag if the row is still there and differs. `beforeChange` gets that row. */
async function setHidden(tx, table, id, hiddenBy, beforeChange) {
  const hidden = Number(hiddenBy !== null);
  const row = await findRow(tx, table, { id });
  if (!row || row.hidden === hidden) return;
  await beforeChange?.(tx, row);
  await updateRows(tx, table, { id }, { hidden });
}

async function reviseRoomOf(tx, message) {
  if (message) await reviseRoom(tx, message.roomId);
}

async function announcePhoto(tx, { context, ownerId, attachedTo }) {
  if (context === 'profile') tx.notify(ownerId, { type: FRAME.meChanged });
  if (context === 'chat') await reviseRoomOf(tx, await findMessage(tx, attachedTo));
}

/** Hiding a message or a chat photo locks its room, and rooms must be locked in id order. */
export async function lockRoomsOf(tx, targetIds) {
  const ids = anyOf(tx, targetIds);
  const messagesOfPhotos = tx.db.selectFrom('photos').select('attachedTo').where('id', 'in', ids);
  const roomsOf = (messageIds) =>
    tx.db.selectFrom('messages').select('roomId').where('id', 'in', messageIds);
  const rooms = tx.db
    .selectFrom('rooms')
    .select('id')
    .where('id', 'in', roomsOf(ids).union(roomsOf(messagesOfPhotos)));
  await tx.dialect.lock(rooms.orderBy('id'), 'rooms').execute();
}

/** Hides or shows a target of each type. `hiddenBy` is 'reports', 'moderator' or null. */
export const HIDE = {
  async profile(tx, memberId, hiddenBy) {
    if ((await findMember(tx, memberId)).hiddenBy === hiddenBy) return;
    await updateMember(tx, memberId, { hiddenBy });
    tx.notify(memberId, { type: FRAME.meChanged });
  },
  post: (tx, id, hiddenBy) => setHidden(tx, 'posts', id, hiddenBy),
  photo: (tx, id, hiddenBy) => setHidden(tx, 'photos', id, hiddenBy, announcePhoto),
  message: (tx, id, hiddenBy) => setHidden(tx, 'messages', id, hiddenBy, reviseRoomOf),
};
