import { deleteRows } from '../platform/database/rows.js';
import { deleteInBatches, inBatches } from '../platform/jobs.js';
import { anyOf } from '../platform/database/queries.js';
import { reviseRoom } from './pairs.js';

const ROOMS_PER_COMMIT = 20;
const MESSAGES_PER_COMMIT = 500;

function removeMemberships(tx, memberId, roomIds) {
  return tx.db
    .deleteFrom('roomMembers')
    .where('memberId', '=', memberId)
    .where('roomId', 'in', anyOf(tx, roomIds))
    .execute();
}

/** The partner keeps the room and its text, and can send no more. */
function closeRooms(ctx, memberId, roomIds) {
  return ctx.transaction(async (tx) => {
    for (const roomId of roomIds.toSorted()) await reviseRoom(tx, roomId, { closed: 1 });
    await removeMemberships(tx, memberId, roomIds);
  });
}

/** The room goes last, so that a purge that was cut short finds it again. */
async function removeRoom(ctx, { roomId, memberId, partnerId }) {
  await reviseRoom(ctx, roomId, { closed: 1 });
  const inRoom = (messages) => messages.where('roomId', '=', roomId);
  await deleteInBatches(ctx, 'messages', inRoom, MESSAGES_PER_COMMIT);
  await ctx.transaction(async (tx) => {
    await deleteRows(tx, 'rooms', { id: roomId });
    for (const id of [memberId, partnerId]) await removeMemberships(tx, id, [roomId]);
  });
}

export function purgeRooms(ctx, memberId) {
  async function purgeSome(limit) {
    const memberships = await ctx.db
      .selectFrom('roomMembers')
      .innerJoin('members as partner', 'partner.id', 'roomMembers.partnerId')
      .select(['roomId', 'memberId', 'partnerId', 'partner.deletedAt'])
      .where('memberId', '=', memberId)
      .limit(limit)
      .execute();
    const shared = memberships
      .filter((membership) => membership.deletedAt === null)
      .map((membership) => membership.roomId);
    const abandoned = memberships.filter((membership) => membership.deletedAt !== null);
    if (shared.length > 0) await closeRooms(ctx, memberId, shared);
    for (const membership of abandoned) await removeRoom(ctx, membership);
    return memberships.length;
  }
  return inBatches(ctx, purgeSome, ROOMS_PER_COMMIT);
}
