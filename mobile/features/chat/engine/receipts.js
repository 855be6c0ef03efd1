import { FRAME } from '../../../../contract/events.js';

/**
 * Tells the server what the member has seen: only of the room on screen, in the foreground, and
 * only as far as they have scrolled.
 */
export function createReceipts({ socket, rooms, histories }) {
  const seenSeqOf = new Map();
  const lastSentSeqOf = new Map();
  let shown = null;
  let inForeground = true;

  function sendIfDue() {
    const room = rooms.roomOf(shown?.roomId);
    const history = histories.historyOf(shown?.roomId);
    if (!inForeground || !room?.unreadCount || history?.status !== 'ready') return;
    // Past `syncedSeq` there is a gap, whose messages nobody has seen.
    const seenSeq = Math.min(seenSeqOf.get(room.id) ?? 0, history.syncedSeq);
    const newest = history.messages.findLast(({ seq }) => seq <= seenSeq);
    if (!newest || lastSentSeqOf.get(room.id) >= newest.seq) return;

    if (!socket.send({ type: FRAME.receiptRead, roomId: room.id, messageId: newest.id })) return;
    lastSentSeqOf.set(room.id, newest.seq);
    rooms.markRead(room.id, newest.seq);
  }

  rooms.store.subscribe(sendIfDue);
  histories.store.subscribe(sendIfDue);

  return {
    isShown: (roomId) => shown?.roomId === roomId,
    isInForeground: () => inForeground,

    /** Gives the function to call when the room is no longer on screen. */
    show(roomId) {
      // Two screens of one room may come and go in either order.
      const showing = { roomId };
      shown = showing;
      sendIfDue();
      return () => {
        if (shown === showing) shown = null;
      };
    },

    /** `seq` is that of the newest message in view. */
    markSeen(roomId, seq) {
      if (seq <= seenSeqOf.get(roomId)) return;
      seenSeqOf.set(roomId, seq);
      sendIfDue();
    },

    setForeground(isInForeground) {
      inForeground = isInForeground;
      sendIfDue();
    },

    /** What was sent on an earlier connection may never have arrived. */
    startAgain() {
      lastSentSeqOf.clear();
      sendIfDue();
    },
  };
}
