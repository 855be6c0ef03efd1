import { nameMatcher } from '../../../../contract/nicknames.js';

// Each change gives the same room when applied twice, or to a room that already shows it.

export function withMessage(room, message, memberId) {
  if (message.seq <= room.lastSeq || room.blocked) return room;
  const isOwn = message.senderId === memberId;
  const isAnswer = room.waitingFor === (isOwn ? 'me' : 'partner');
  return {
    ...room,
    ...(isAnswer && { waitingFor: null, answeredSeq: message.seq }),
    lastSeq: message.seq,
    lastKind: message.kind,
    lastPreview: message.text ?? '',
    lastMessageAt: message.createdAt,
    unreadCount: room.unreadCount + (isOwn ? 0 : 1),
    left: false,
  };
}

/** Too high when some of the messages after `seq` are the member's own. */
export function withOwnRead(room, seq) {
  return { ...room, unreadCount: Math.min(room.unreadCount, Math.max(0, room.lastSeq - seq)) };
}

export function withPartnerRead(room, seq) {
  return seq > (room.partnerLastReadSeq ?? 0) ? { ...room, partnerLastReadSeq: seq } : room;
}

/** Why the room takes no messages, or null. */
export function closedReasonOf(room) {
  if (room.partner.deleted) return 'deleted';
  if (room.blocked) return room.blocked === 'by_me' ? 'byMe' : 'byPartner';
  if (room.partnerRemoved) return 'removed';
  return room.ageApart ? 'ageApart' : null;
}

/** The values of `show` in GET /rooms, with what the server means by each. */
export const ROOM_FILTERS = {
  new: (room) => room.waitingFor === 'me',
  talking: (room) => room.waitingFor === null,
  unread: (room) => room.unreadCount > 0,
};

export function roomFilter({ show, search }) {
  const hasName = search && nameMatcher(search);
  return (room) => {
    if (room.left || (show && !ROOM_FILTERS[show](room))) return false;
    return !search || (!room.partner.deleted && hasName(room.partner.nickname));
  };
}

/** Favorites first, then by last message. */
export function inListOrder(first, second) {
  if (first.favorite !== second.favorite) return first.favorite ? -1 : 1;
  if (first.lastMessageAt === second.lastMessageAt) return first.id < second.id ? 1 : -1;
  return first.lastMessageAt < second.lastMessageAt ? 1 : -1;
}

export function unreadIn(rooms) {
  return rooms.filter(({ left }) => !left).reduce((sum, room) => sum + room.unreadCount, 0);
}
