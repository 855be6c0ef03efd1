import { sql } from 'kysely';
import { FRAME } from '../../contract/events.js';
import { messagesSeenBy } from './messages.js';
import {
  blockFlagOf,
  blockedStateFor,
  isBlocked,
  lockRoom,
  reviseRoom,
  roomOfPair,
  updateRoomMember,
} from './pairs.js';
import { unreadAfter } from './receipts.js';

/** Makes a member's preview, time and count match the messages that they now see. */
async function refreshView(tx, room, memberId) {
  const latest = await messagesSeenBy(tx, room, memberId)
    .select(['seq', 'createdAt'])
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  await updateRoomMember(tx, room.id, memberId, {
    lastSeq: latest?.seq ?? 0,
    lastMessageAt: latest?.createdAt ?? room.createdAt,
    unreadCount: isBlocked(room) ? 0 : unreadAfter(room.id, memberId, sql`"lastReadSeq"`),
  });
  const blocked = blockedStateFor(room, memberId);
  tx.notify(memberId, { type: FRAME.roomBlocked, roomId: room.id, blocked });
}

export async function applyBlockToRoom(tx, change) {
  const { blockerId, blockedId, keepRoom } = change;
  const room = await lockRoom(tx, roomOfPair(tx, blockerId, blockedId));
  if (!room) return;

  const placement = keepRoom ? 'listed' : 'blocked';
  await updateRoomMember(tx, room.id, blockerId, {
    placement: sql`case placement when 'left' then placement else ${placement} end`,
  });

  const flag = blockFlagOf(room, blockerId);
  if (Boolean(room[flag]) === change.isBlocked) {
    tx.notify(blockerId, { type: FRAME.roomChanged, roomId: room.id });
    return;
  }
  const changes = { [flag]: Number(change.isBlocked) };
  // It outlasts the block, because it ends the payer's claim to a refund on deletion.
  if (change.isBlocked && blockerId === room.recipientId) changes.recipientHasBlocked = 1;
  const revised = await reviseRoom(tx, room.id, changes);
  await refreshView(tx, revised, blockerId);
  await refreshView(tx, revised, blockedId);
}
