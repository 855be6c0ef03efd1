import { maySeeChatPhoto, maySeePartnerPhoto } from './access.js';
import { applyBlockToRoom } from './blocking.js';
import { findRoomIds, roomOfPair } from './pairs.js';
import { announceJob, announceToPartners } from './partnerNotices.js';
import { purgeRooms } from './purge.js';
import { routes } from './routes.js';
import { attachSocket } from './socket.js';

async function roomIdOfPair(ctx, oneId, otherId) {
  const room = await roomOfPair(ctx, oneId, otherId).executeTakeFirst();
  return room?.id ?? null;
}

export const chat = {
  routes,
  jobs: [announceJob],
  attach: attachSocket,
  photoAccess: { chat: maySeeChatPhoto, profile: maySeePartnerPhoto },
  deletionPolicy: {
    // The partner keeps a closed room with its text, until both members are gone.
    rooms: { memberA: 'kept', memberB: 'kept', openerId: 'kept' },
    messages: { senderId: 'kept' },
    departures: { memberId: 'kept' },
    roomMembers: { memberId: 'removed', partnerId: 'kept' },
  },
  describeProfile: async (ctx, ...pair) => ({ roomId: await roomIdOfPair(ctx, ...pair) }),
  findRoomIds,
  hasMet: async (ctx, ...pair) => (await roomIdOfPair(ctx, ...pair)) !== null,
  onBlockChanged: applyBlockToRoom,
  onProfileEdited: (tx, memberId) => announceToPartners(tx, memberId),
  onSuspensionChanged: (tx, member) => announceToPartners(tx, member.id),
  onSettingsChanged(tx, before, after) {
    const isSeenInRooms = (setting) => before[setting] !== after[setting];
    if (['readReceiptsOn', 'pausedAt'].some(isSeenInRooms)) announceToPartners(tx, after.id);
  },
  onCameOfAge(tx, memberIds) {
    for (const memberId of memberIds) announceToPartners(tx, memberId, { tellsSelf: true });
  },
  purge: purgeRooms,
};
