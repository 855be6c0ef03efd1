import { useEffect, useState } from 'react';
import { fetchRecord } from '../../hooks/useRecords';
import { memberOf, MEMBERS } from '../../services/cache/records';
import { knownRooms } from './knownRooms';

/** Null when only the server knows: the room may be in a part of the list that is not loaded. */
function knownAnswer(member) {
  const isListed = knownRooms.isListed(member.id);
  if (isListed !== null || member.roomId === undefined) return isListed;
  return member.roomId !== null;
}

/** Whether Chats lists a room with `member`; null while the server is being asked. */
export function useHasListedRoom(member) {
  const [hasRoom, setHasRoom] = useState(() => knownAnswer(member));

  useEffect(() => {
    if (hasRoom !== null) return;
    const answer = () => setHasRoom(Boolean(memberOf(member.id)?.roomId));
    fetchRecord(MEMBERS, member.id).then(answer, answer);
  }, [hasRoom, member.id]);

  return hasRoom;
}
