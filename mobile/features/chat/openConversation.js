import { router } from 'expo-router';
import { currentChat, knownRoomWith } from './chatSession';

export const roomRoute = (roomId) => ({ pathname: '/room/[id]', params: { id: roomId } });

/**
 * "Message" on a profile and "Talk to author" on a post. `recipient` is a Profile, a Card or a
 * Person. It opens the pair's room, or else Compose, which moves on if there is one after all.
 */
export function openConversation({ recipient, post }) {
  const roomId = recipient.roomId ?? knownRoomWith(recipient.id)?.id;
  if (roomId) {
    router.navigate(roomRoute(roomId));
    return;
  }
  currentChat().firstMessages.introduce(recipient, post);
  const params = { recipientId: recipient.id, ...(post && { postId: post.id }) };
  router.navigate({ pathname: '/compose/[recipientId]', params });
}
