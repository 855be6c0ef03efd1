import { router } from 'expo-router';
import { memberOf } from '../../services/cache/records';
import { knownRooms } from '../blocks/knownRooms';
import { offerToComeBack } from '../session/offerToComeBack';

export const roomRoute = (roomId) => ({ pathname: '/room/[id]', params: { id: roomId } });

/**
 * "Message" on a profile and "Talk to author" on a post. It opens the pair's room, or else
 * Compose, which moves on if there is one after all.
 */
export async function openConversation({ recipient, post }) {
  const roomId = memberOf(recipient.id)?.roomId;
  if (roomId) {
    router.navigate(roomRoute(roomId));
    return;
  }
  // Where only the server knows whether this would start a chat, Compose offers it on Send.
  const startsChat = roomId === null || knownRooms.isListed(recipient.id) === false;
  if (startsChat && !(await offerToComeBack())) return;
  const params = { recipientId: recipient.id, ...(post && { postId: post.id }) };
  router.navigate({ pathname: '/compose/[recipientId]', params });
}
