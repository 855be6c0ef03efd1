import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useFreshData } from '../../../hooks/useFreshData';
import { getIfVisible } from '../../../services/api';
import { useChat } from '../chatSession';
import { NEW_DRAFT } from '../engine/firstMessages';
import { roomWith } from '../engine/roomRules';
import { roomRoute } from '../openConversation';
import { noteComposing } from './outcomeToast';

function useSubject(recipientId, postId) {
  const [subject, setSubject] = useState(null);

  const load = useCallback(async () => {
    const [recipient, post] = await Promise.all([
      getIfVisible('profiles', recipientId),
      postId ? getIfVisible('posts', postId) : null,
    ]);
    setSubject({ recipient, post: post?.author.id === recipientId ? post : null });
  }, [recipientId, postId]);

  return { subject, ...useFreshData(load) };
}

/**
 * Compose's state. `recipient` and `post` are undefined until known, and null when they are gone.
 * As soon as the pair has a room, whoever opened it, the screen gives way to that room.
 */
export function useFirstMessage({ recipientId, postId }) {
  const { firstMessages, rooms } = useChat();
  const draft = useStore(firstMessages.store, (drafts) => drafts[recipientId] ?? NEW_DRAFT);
  const { subject, error: loadError, reload } = useSubject(recipientId, postId);
  const { recipient, post } = subject ?? draft;

  const knownRoomId = useStore(rooms.store, ({ byId }) => roomWith(byId, recipientId)?.id);
  const existingRoomId = knownRoomId ?? recipient?.roomId;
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
    if (error?.code === 'not_found') reload();
    return error;
  }

  const edit = (text) => firstMessages.edit(recipientId, text);
  return { draft, recipient, post, loadError, reload, edit, send };
}
