import { findMember } from '../members/members.js';
import { loadPhotos } from '../photos/attachments.js';
import { findMessage } from './messages.js';
import { isBlocked, roomOfMember, roomOfPair } from './pairs.js';
import { showsPartnerPhoto } from './roomViews.js';

export async function maySeeChatPhoto(ctx, viewer, photo) {
  const message = await findMessage(ctx, photo.attachedTo);
  if (!message || message.hidden) return false;
  const room = await roomOfMember(ctx, viewer.id, message.roomId).executeTakeFirst();
  return room !== undefined && (!isBlocked(room) || message.senderId === viewer.id);
}

/** A room's partner keeps their main photo there, even when their profile is out of reach. */
export async function maySeePartnerPhoto(ctx, viewer, photo) {
  const room = await roomOfPair(ctx, viewer.id, photo.ownerId).executeTakeFirst();
  if (!room || !showsPartnerPhoto(room, await findMember(ctx, photo.ownerId))) return false;
  const [main] = (await loadPhotos(ctx, [photo.ownerId])).rowsOf(photo.ownerId);
  return main?.id === photo.id;
}
