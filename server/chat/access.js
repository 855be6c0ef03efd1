import { findMember, today } from '../members/members.js';
import { loadPhotos } from '../photos/attachments.js';
import { findMessage } from './messages.js';
import { isBlocked, roomOfMember, roomOfPair } from './pairs.js';
import { isAgeApart, showsPartnerPhoto } from './partners.js';

export async function maySeeChatPhoto(ctx, viewer, photo) {
  const message = await findMessage(ctx, photo.attachedTo);
  if (!message || message.hidden) return false;
  const room = await roomOfMember(ctx, viewer.id, message.roomId).executeTakeFirst();
  return room !== undefined && (!isBlocked(room) || message.senderId === viewer.id);
}

/** Only the main photo, which is the one that the room shows. */
export async function maySeePartnerPhoto(ctx, viewer, photo) {
  const room = await roomOfPair(ctx, viewer.id, photo.ownerId).executeTakeFirst();
  if (!room) return false;
  const partner = await findMember(ctx, photo.ownerId);
  const ageApart = isAgeApart([viewer.birthDate, partner.birthDate], today(ctx));
  if (!showsPartnerPhoto(ctx, { room, partner, ageApart })) return false;
  const [main] = (await loadPhotos(ctx, [photo.ownerId])).rowsOf(photo.ownerId);
  return main?.id === photo.id;
}
