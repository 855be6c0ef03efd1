import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { useMember, usePost, useProfile } from '../../../hooks/useRecords';
import { useChat } from '../chatSession';
import { NEW_DRAFT } from '../engine/firstMessages';
import { roomRoute } from '../openConversation';
import { noteComposing } from './outcomeToast';

/**
 * Compose's state. `recipient` and `post` are undefined until known, and null when they are gone.
 * As soon as the pair has a room, whoever opened it, the screen gives way to that room.
 */
export function useFirstMessage({ recipientId, postId }) {
  const { firstMessages } = useChat();
  const draft = useStore(firstMessages.store, (drafts) => drafts[recipientId] ?? NEW_DRAFT);
  const { profile: recipient, isWhole, error: loadError, reload } = useProfile(recipientId);
  const linked = usePost(postId);
  const post = linked.post && linked.post.author.id !== recipientId ? null : linked.post;

  const existingRoomId = useMember(recipientId)?.roomId;
  useEffect(() => {
    if (existingRoomId) firstMessages.moveToRoom(recipientId, existingRoomId);
  }, [firstMessages, recipientId, existingRoomId]);

  useFocusEffect(useCallback(() => noteComposing(recipientId), [recipientId]));

  // Not from under the Point Shop, which it would replace instead.
  useFocusEffect(
    useCallback(() => {
      if (draft.roomId) router.replace(roomRoute(draft.roomId));
    }, [draft.roomId]),
  );

  /** Gives the error, if there was one. */
  async function send() {
    await firstMessages.send({ recipientId, postId: post === null ? undefined : postId });
    const { error } = firstMessages.draftOf(recipientId);
    if (error?.code === 'not_found') {
      reload();
      linked.reload();
    }
    return error;
  }

  const edit = (text) => firstMessages.edit(recipientId, text);
  // A post's author comes without the activity that Compose may have to warn of.
  const isChecking = !isWhole && !recipient?.activity && !loadError;
  return { draft, isChecking, recipient, post, loadError, reload, edit, send };
}
