import { maySeeChatPhoto, maySeePartnerPhoto } from './access.js';
import { applyBlockToRoom } from './blocking.js';
import { roomOfPair } from './pairs.js';
import { purgeRooms } from './purge.js';
import { routes } from './routes.js';
import { attachSocket } from './socket.js';

async function roomIdOfPair(ctx, oneId, otherId) {
  const room = await roomOfPair(ctx, oneId, otherId).executeTakeFirst();
  return room?.id ?? null;
}

export const chat = {
  routes,
  attach: attachSocket,
  photoAccess: { chat: maySeeChatPhoto, profile: maySeePartnerPhoto },
  fates: {
    rooms: 'Closed, and kept for the partner. Purged when both members are gone.',
    roomMembers: "The member's own are purged.",
    messages: 'Their text stays with the partner. Purged with the room.',
  },
  describeProfile: async (ctx, ...pair) => ({ roomId: await roomIdOfPair(ctx, ...pair) }),
  hasMet: async (ctx, ...pair) => (await roomIdOfPair(ctx, ...pair)) !== null,
  onBlockChanged: applyBlockToRoom,
  purge: purgeRooms,
};
