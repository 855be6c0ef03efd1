import { useEffect, useState } from 'react';
import { api } from '../../services/api';
import { currentChat } from '../chat/chatSession';
import { knownRoomWith } from '../chat/openConversation';

/** Null when only the server knows: the room may be in a part of the list that is not loaded. */
function answerAtHand(member) {
  const known = knownRoomWith(member.id);
  if (known) return !known.left;
  if (member.roomId !== undefined) return member.roomId !== null;
  const { status, hasMore } = currentChat().roomList.store.getState();
  return status === 'ready' && !hasMore ? false : null;
}

/** Whether Chats lists a room with `member`; null while the server is being asked. */
export function useHasListedRoom(member) {
  const [hasRoom, setHasRoom] = useState(() => answerAtHand(member));

  useEffect(() => {
    if (hasRoom !== null) return;
    api.get(`/profiles/${member.id}`).then(
      (profile) => setHasRoom(Boolean(profile.roomId)),
      () => setHasRoom(false),
    );
  }, [hasRoom, member.id]);

  return hasRoom;
}
