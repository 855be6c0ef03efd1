import { maySeeChatPhoto, maySeePartnerPhoto } from './access.js';
import { applyBlockToRoom } from './blocking.js';
import { recordDeletion, recordRemoval, refundJob } from './departures.js';
import { findRoomIds, roomOfPair } from './pairs.js';
import { announceJob, announceToPartners } from './partnerNotices.js';
import { pointHistoryRoute } from './pointHistory.js';
import { purgeRooms } from './purge.js';
import { routes } from './routes.js';
import { attachSocket } from './socket.js';

export const chat = {
  routes: [...routes, pointHistoryRoute],
  jobs: [refundJob, announceJob],
  attach: attachSocket,
  photoAccess: { chat: maySeeChatPhoto, profile: maySeePartnerPhoto },
  deletionPolicy: {
    // The partner keeps a closed room with its text, until both members are gone.
    rooms: { memberA: 'kept', memberB: 'kept', openerId: 'kept', recipientId: 'kept' },
    messages: { senderId: 'kept' },
    roomMembers: { memberId: 'removed', partnerId: 'kept' },
    // An id and a time, which account for the refunds in other members' ledgers.
    departures: { memberId: 'kept' },
  },
  findRoomIds,
  hasMet: async (ctx, ...pair) => Boolean(await roomOfPair(ctx, ...pair).executeTakeFirst()),
  onBlockChanged: applyBlockToRoom,
  onProfileEdited: (tx, memberId) => announceToPartners(tx, memberId),
  async onSuspensionChanged(tx, before, after) {
    await recordRemoval(tx, before, after);
    announceToPartners(tx, after.id);
  },
  onSettingsChanged(tx, before, after) {
    const isSeenInRooms = (setting) => before[setting] !== after[setting];
    if (['readReceiptsOn', 'pausedAt'].some(isSeenInRooms)) announceToPartners(tx, after.id);
  },
  onCameOfAge(tx, memberIds) {
    for (const memberId of memberIds) announceToPartners(tx, memberId, { tellsSelf: true });
  },
  erase: recordDeletion,
  purge: purgeRooms,
};
