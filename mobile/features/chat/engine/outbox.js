import { createStore } from 'zustand/vanilla';
import { startDelivery } from './delivery.js';
import { isRetryable } from './policy.js';
import {
  isWhole,
  isWithdrawn,
  nextToSend,
  restored,
  withAllWithdrawn,
  withFailure,
  withFields,
  withRetry,
} from './queueRules.js';

/** The picker may give a photo's sides from before rotation, so its bubble starts as a square. */
const NOT_RESIZED = { width: 1, height: 1 };

function errorToKeep({ code, reason, match, until, retryAfter }) {
  const retryAt = retryAfter && Date.now() + retryAfter * 1000;
  // Only a photo's file that can no longer be read fails without a code.
  return { code: code ?? 'not_jpeg', reason, match, until, retryAt };
}

/** The queue of each room, by its id: see queueRules.js. A room sends one message at a time. */
export function createOutbox({ socket, storage, uploadPhoto, newClientId, timing, onGivenUp }) {
  const store = createStore(() => ({}));
  const queueOf = (roomId) => store.getState()[roomId] ?? [];
  const entries = () => Object.values(store.getState()).flat();
  const roomIdOf = new Map();
  const entryOf = (clientId) =>
    queueOf(roomIdOf.get(clientId)).find((entry) => entry.clientId === clientId);

  const deliveries = new Map();
  const gates = { restored: false, hasNetwork: false, running: true };
  let lastQueuedAt = 0;

  function changeQueue(roomId, change) {
    store.setState({ [roomId]: change(queueOf(roomId)) });
    sendNext(roomId);
  }

  function changeQueueAndKeep(roomId, change) {
    changeQueue(roomId, change);
    for (const entry of queueOf(roomId)) storage.keep(entry);
  }

  function update(clientId, fields) {
    const roomId = roomIdOf.get(clientId);
    if (roomId) store.setState({ [roomId]: withFields(queueOf(roomId), clientId, fields) });
  }

  function updateAndKeep(clientId, fields) {
    update(clientId, fields);
    storage.keep(entryOf(clientId));
  }

  function upload({ clientId, localPhoto }) {
    const onProgress = (progress) => update(clientId, { progress });
    return uploadPhoto({ uri: localPhoto.uri, context: 'chat', onProgress });
  }

  function endDelivery(roomId) {
    deliveries.get(roomId)?.cancel();
    deliveries.delete(roomId);
  }

  function giveUp({ roomId, clientId }, cause) {
    const error = errorToKeep(cause);
    endDelivery(roomId);
    if (isRetryable(error)) changeQueue(roomId, (queue) => withFailure(queue, clientId, error));
    else updateAndKeep(clientId, { status: 'refused', error });
    onGivenUp({ roomId, error });
    sendNext(roomId);
  }

  function sendNext(roomId) {
    if (!Object.values(gates).every(Boolean) || deliveries.has(roomId)) return;
    const entry = nextToSend(queueOf(roomId));
    if (!entry) return;
    const delivery = startDelivery({
      entry,
      socket,
      timing,
      upload: () => upload(entry),
      onUploaded: (uploadedPhoto) => updateAndKeep(entry.clientId, { uploadedPhoto }),
      onGivenUp: (error) => giveUp(entry, error),
    });
    deliveries.set(roomId, delivery);
  }

  function setGates(changes) {
    Object.assign(gates, changes);
    const isHalted = !gates.hasNetwork || !gates.running;
    Object.keys(store.getState()).forEach(isHalted ? endDelivery : sendNext);
  }

  function enqueue(roomId, content) {
    // Rises even if the phone's clock is put back, since it is the order after a restart.
    lastQueuedAt = Math.max(Date.now(), lastQueuedAt + 1);
    const clientId = newClientId();
    const entry = { roomId, clientId, queuedAt: lastQueuedAt, status: 'sending', ...content };
    roomIdOf.set(clientId, roomId);
    storage.keep(entry);
    changeQueue(roomId, (queue) => [...queue, entry]);
    return clientId;
  }

  function remove(clientId) {
    const entry = entryOf(clientId);
    if (!entry) return;
    const { roomId } = entry;
    if (deliveries.get(roomId)?.clientId === clientId) endDelivery(roomId);
    roomIdOf.delete(clientId);
    storage.discard(entry);
    changeQueue(roomId, (queue) => queue.filter((each) => each !== entry));
  }

  function retry(clientId) {
    const entry = entryOf(clientId);
    if (entry?.status !== 'failed') return;
    const change = isWithdrawn(entry) ? changeQueueAndKeep : changeQueue;
    change(entry.roomId, (queue) => withRetry(queue, entry.failedWith));
  }

  /**
   * Gives a picked photo its bubble and its turn. Call the function that it gives with the
   * resized photo, whose file it takes over, or with null to give the place up.
   */
  function reservePhoto(roomId) {
    const clientId = enqueue(roomId, { kind: 'photo', localPhoto: NOT_RESIZED });
    return (photo) => {
      if (!photo) return remove(clientId);
      const isWanted = gates.running && entryOf(clientId);
      if (!isWanted) return storage.discard({ clientId, localPhoto: photo });
      updateAndKeep(clientId, { localPhoto: storage.adoptPhoto(photo) });
      sendNext(roomId);
    };
  }

  return {
    store,
    queueOf,
    entryOf,
    remove,
    retry,
    reservePhoto,
    unsentCount: () => entries().filter(({ status }) => status !== 'refused').length,

    sendText: (roomId, text) => enqueue(roomId, { kind: 'text', text }),

    sendPhoto: (roomId, resized) => reservePhoto(roomId)(resized),

    /** For a message that the server has stored. If it had failed, so had others for no reason. */
    confirm(clientId) {
      const entry = entryOf(clientId);
      remove(clientId);
      if (entry?.status === 'failed')
        changeQueue(entry.roomId, (queue) => withRetry(queue, clientId));
    },

    withdrawRoom(roomId) {
      endDelivery(roomId);
      changeQueueAndKeep(roomId, withAllWithdrawn);
    },

    /** Newest first, so that removing one does not start the next. */
    clearRoom: (roomId) =>
      [...queueOf(roomId)].reverse().forEach(({ clientId }) => remove(clientId)),

    /** What was left from the member's last session goes before anything written since. */
    async restore() {
      const kept = (await storage.load())
        .filter(isWhole)
        .filter(({ clientId }) => !roomIdOf.has(clientId))
        .map(restored);
      kept.sort((first, second) => first.queuedAt - second.queuedAt);
      const queues = {};
      for (const entry of [...kept, ...entries()]) {
        (queues[entry.roomId] ??= []).push(entry);
        roomIdOf.set(entry.clientId, entry.roomId);
        lastQueuedAt = Math.max(lastQueuedAt, entry.queuedAt);
      }
      store.setState(queues);
      setGates({ restored: true });
    },

    reject(clientId, error) {
      const delivery = deliveries.get(roomIdOf.get(clientId));
      if (delivery?.clientId === clientId) delivery.reject(error);
    },

    resumeOnNewConnection() {
      for (const delivery of deliveries.values()) delivery.resend();
      for (const entry of entries()) if (!isWithdrawn(entry)) retry(entry.clientId);
    },

    setNetwork: (hasNetwork) => setGates({ hasNetwork }),
    stop: () => setGates({ running: false }),
  };
}
