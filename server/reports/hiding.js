import { FRAME } from '../../contract/events.js';
import { findMessage } from '../chat/messages.js';
import { reviseRoom } from '../chat/pairs.js';
import { findMember, updateMember } from '../members/members.js';

/** Sets a row's flag if the row is still there and differs. `beforeChange` gets that row. */
async function setHidden(tx, table, id, hiddenBy, beforeChange) {
  const hidden = Number(hiddenBy !== null);
  const row = await tx.db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();
  if (!row || row.hidden === hidden) return;
  await beforeChange?.(tx, row);
  await tx.db.updateTable(table).set({ hidden }).where('id', '=', id).execute();
}

async function reviseRoomOf(tx, message) {
  if (message) await reviseRoom(tx, message.roomId);
}

async function announcePhoto(tx, { context, ownerId, attachedTo }) {
  if (context === 'profile') tx.notify(ownerId, { type: FRAME.meChanged });
  if (context === 'chat') await reviseRoomOf(tx, await findMessage(tx, attachedTo));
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
