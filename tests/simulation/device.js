import { randomUUID } from 'node:crypto';
import { createChat } from '../../mobile/features/chat/engine/createChat.js';
import { createMemoryStorage } from '../../mobile/features/chat/testing/memoryStorage.js';

/** The app's waits, shortened so that hours of bad luck fit into seconds. */
const TIMING = {
  connectMs: 2000,
  quietMs: 500,
  answerMs: 750,
  firstPauseMs: 20,
  longestPauseMs: 200,
  recountMs: 50,
};

const ignore = () => {};

/** A phone that runs the app's real chat code, and the things that its owner does with it. */
export function createDevice({ name, memberId, roomIds, link, onChat }) {
  const storage = createMemoryStorage();
  const host = new Proxy({}, { get: () => ignore });
  let closeRoom = ignore;

  const device = {
    name,
    memberId,
    roomIds,
    storage,
    /** The texts written on this device, in order, by room. */
    written: Object.fromEntries(roomIds.map((roomId) => [roomId, []])),
    /** For each text, those that showed as failed when it was written, and that it may overtake. */
    failedBefore: new Map(),
    /** The newest seq that has been in view, by room. */
    seenSeq: {},
    /** Whether the reader stays at the newest message, or has scrolled back. */
    followsNewest: true,

    restartApp() {
      device.chat?.stop();
      closeRoom = ignore;
      const newClientId = randomUUID;
      device.chat = createChat({
        ...link,
        memberId,
        storage,
        memberStorage: storage,
        host,
        newClientId,
        timing: TIMING,
      });
      onChat(device.chat);
      return device.chat.start({ hasNetwork: true, inForeground: true });
    },

    write(roomId) {
      const text = `${name} ${device.written[roomId].length}`;
      device.written[roomId].push(text);
      const failed = device.chat.outbox.queueOf(roomId).filter(({ status }) => status === 'failed');
      device.failedBefore.set(text, new Set(failed.map((entry) => entry.text)));
      device.chat.outbox.sendText(roomId, text);
    },

    /** Null goes back to the list. */
    lookAt(roomId) {
      closeRoom();
      const { histories, receipts } = device.chat;
      closeRoom = ignore;
      if (!roomId) return;

      function see() {
        const seq = histories.historyOf(roomId)?.messages.at(-1)?.seq;
        if (!seq || !device.followsNewest) return;
        device.seenSeq[roomId] = Math.max(seq, device.seenSeq[roomId] ?? 0);
        receipts.markSeen(roomId, seq);
      }
      const endings = [
        histories.open(roomId),
        receipts.show(roomId),
        histories.store.subscribe(see),
      ];
      see();
      closeRoom = () => endings.forEach((end) => end());
    },

    /** Finds a network, and taps every retry. */
    tryAgain() {
      device.chat.setNetwork(true);
      const { store, retry } = device.chat.outbox;
      for (const { clientId } of Object.values(store.getState()).flat()) retry(clientId);
    },
  };
  return device;
}
