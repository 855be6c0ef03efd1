import { FRAME } from '../../../../contract/events.js';

/** Tells the server what the member has seen: only the room on screen, in the foreground. */
export function createReceipts({ socket, rooms, histories }) {
  const lastSentSeqOf = new Map();
  let shown = null;
  let inForeground = true;

  function sendIfDue() {
    const room = rooms.roomOf(shown?.roomId);
    const history = histories.historyOf(shown?.roomId);
    if (!inForeground || !room?.unreadCount || history?.status !== 'ready') return;
    const newest = history.messages.at(-1);
    const showsEverything = newest && history.syncedSeq >= room.lastSeq;
    if (!showsEverything || lastSentSeqOf.get(room.id) >= newest.seq) return;

    if (!socket.send({ type: FRAME.receiptRead, roomId: room.id, messageId: newest.id })) return;
    lastSentSeqOf.set(room.id, newest.seq);
    rooms.markRead(room.id, history.syncedSeq);
  }

  rooms.store.subscribe(sendIfDue);
  histories.store.subscribe(sendIfDue);

  return {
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

    setForeground(isInForeground) {
      inForeground = isInForeground;
      sendIfDue();
    },

    /** What was sent on an earlier connection may never have arrived. */
    startAgain() {
      lastSentSeqOf.clear();
      rooms.forgetUnconfirmedReads();
      sendIfDue();
    },
  };
}
