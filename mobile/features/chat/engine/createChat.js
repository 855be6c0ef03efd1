import { createStore } from 'zustand/vanilla';
import { FRAME } from '../../../../contract/events.js';
import { createSocket } from '../../../services/socket/createSocket.js';
import { addToDraft, createDraftKeeper } from './drafts.js';
import { createFirstMessages } from './firstMessages.js';
import { createHistories } from './histories.js';
import { createOutbox } from './outbox.js';
import { TIMING } from './policy.js';
import { isWithdrawn } from './queueRules.js';
import { createReceipts } from './receipts.js';
import { createRoomList } from './roomList.js';
import { createRooms } from './rooms.js';

/**
 * All the chat state of one member's session, kept in step with the server. It knows nothing of
 * React or the phone, so it also runs in Node. `host` is told what matters outside it:
 * `connected()`, `sessionEnded()`, `balanceChanged(balance)`, `meChanged()`,
 * `messageArrived(message, { needsBanner })`, `partnerBlocked(memberId)`, `messageFailed(error)`,
 * `firstMessageEnded(outcome)` and `roomsFetched(rooms, askedAt)`.
 */
export function createChat(options) {
  const { memberId, api, connect, storage, uploadPhoto, newClientId, host } = options;
  const { memberStorage, timing = TIMING } = options;
  let hasNetwork = false;

  const socket = createSocket({
    connect,
    timing,
    onOpen: catchUp,
    onFrame: (frame) => frameHandlers[frame.type]?.(frame),
    // Finds out whether the server is away, and keeps up slowly where only sockets are shut out.
    onUnreachable: fetchWhatIsShown,
    onSessionEnded: host.sessionEnded,
  });
  const rooms = createRooms({
    api,
    memberId,
    timing,
    onFetched(fetched, askedAt) {
      host.roomsFetched(fetched, askedAt);
      fetched.forEach(finishLeaving);
    },
  });
  const roomList = createRoomList({ api, rooms, timing });
  const histories = createHistories({
    api,
    memberId,
    rooms,
    timing,
    onFetched: (messages) => messages.forEach(confirmIfOwn),
  });
  const receipts = createReceipts({ socket, rooms, histories });
  const roomDrafts = createStore(() => ({}));
  const outbox = createOutbox({
    socket,
    storage,
    uploadPhoto,
    newClientId,
    timing,
    onGivenUp({ roomId, error }) {
      rooms.refresh(roomId);
      host.messageFailed(error);
    },
  });
  const firstMessages = createFirstMessages({
    api,
    rooms,
    roomDrafts,
    newClientId,
    timing,
    onOutcome: host.firstMessageEnded,
    onSent({ message, balance }) {
      receive(message);
      host.balanceChanged(balance);
    },
  });
  const draftKeeper = createDraftKeeper({ memberStorage, roomDrafts, firstMessages });

  /** A stored copy of a message is as good as its ack. */
  function confirmIfOwn(message) {
    if (message.senderId !== memberId) return;
    outbox.confirm(message.clientId);
    firstMessages.noticeOwnMessage(message);
  }

  /** A Leave whose reply was lost may turn out to have worked. */
  function finishLeaving({ id, left }) {
    if (!left) return;
    for (const { clientId } of outbox.queueOf(id).filter(isWithdrawn)) outbox.remove(clientId);
  }

  function receive(message) {
    histories.addMessage(message);
    const fetchingRoom = rooms.addMessage(message);
    confirmIfOwn(message);
    return fetchingRoom;
  }

  /** The server marks a follow-up to an unanswered request as `silent`. */
  function tellOfArrival({ message, silent }) {
    const isShown = receipts.isShown(message.roomId);
    if (!rooms.roomOf(message.roomId) || (silent && !isShown)) return;
    host.messageArrived(message, { needsBanner: !isShown && receipts.isInForeground() });
  }

  function fetchWhatIsShown() {
    roomList.reload();
    histories.openRoomIds().forEach(rooms.refresh);
  }

  function catchUp() {
    host.connected();
    outbox.resumeOnNewConnection();
    rooms.startAgain();
    receipts.startAgain();
    fetchWhatIsShown();
  }

  const frameHandlers = {
    [FRAME.messageAck]({ type, ...stored }) {
      const entry = outbox.entryOf(stored.clientId);
      if (!entry) {
        // The member may have removed it as failed, and must see that it arrived after all.
        if (stored.seq > rooms.roomOf(stored.roomId)?.lastSeq) rooms.refresh(stored.roomId);
        return;
      }
      // The local photo is still on screen, and stays there while the server's copy loads.
      const { kind, text = null, uploadedPhoto: photo = null, localPhoto } = entry;
      receive({ ...stored, senderId: memberId, kind, text, photo, localPhoto, hidden: false });
    },
    async [FRAME.messageNew]({ message, silent }) {
      await receive(message);
      if (message.senderId !== memberId) tellOfArrival({ message, silent });
    },
    [FRAME.messageRejected]: ({ clientId, error }) => outbox.reject(clientId, error),
    [FRAME.receiptAck]({ roomId }) {
      rooms.confirmRead(roomId);
      roomList.recountSoon();
    },
    [FRAME.receiptUpdate]: ({ roomId, lastReadSeq }) => rooms.markPartnerRead(roomId, lastReadSeq),
    [FRAME.roomBlocked]({ roomId, blocked }) {
      const room = rooms.roomOf(roomId);
      rooms.setBlocked(roomId, blocked);
      if (blocked && room) host.partnerBlocked(room.partner.id);
    },
    [FRAME.roomChanged]: ({ roomId }) => rooms.refresh(roomId),
    [FRAME.pointsChanged]: ({ balance }) => host.balanceChanged(balance),
    [FRAME.meChanged]: () => host.meChanged(),
  };

  function wake() {
    if (hasNetwork) socket.wake();
  }

  function setNetwork(isConnected) {
    hasNetwork = isConnected;
    if (hasNetwork) socket.wake();
    else socket.disconnect();
    outbox.setNetwork(hasNetwork);
  }

  function setForeground(inForeground) {
    receipts.setForeground(inForeground);
    if (inForeground) wake();
  }

  return {
    memberId,
    rooms,
    roomList,
    histories,
    receipts,
    roomDrafts,
    outbox,
    firstMessages,
    setNetwork,
    setForeground,
    wake,

    /** Takes a refused text back into its room's composer. */
    editUnsent(clientId) {
      const entry = outbox.entryOf(clientId);
      if (!entry) return;
      addToDraft(roomDrafts, entry.roomId, entry.text);
      outbox.remove(clientId);
    },

    /** The unsent messages stop first, since one that got through would bring the room back. */
    async leave(roomId) {
      outbox.withdrawRoom(roomId);
      await rooms.leave(roomId);
      outbox.clearRoom(roomId);
    },

    start(device) {
      setNetwork(device.hasNetwork);
      setForeground(device.inForeground);
      roomList.reload();
      return Promise.all([outbox.restore(), draftKeeper.restore()]);
    },

    stop() {
      setNetwork(false);
      const parts = [draftKeeper, firstMessages, outbox, histories, roomList, rooms];
      for (const part of parts) part.stop();
    },
  };
}
