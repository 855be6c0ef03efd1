import { createStore } from 'zustand/vanilla';
import { startDelivery } from './delivery.js';
import { isRetryable } from './policy.js';

/**
 * The messages that the server has not acknowledged, by room id, oldest first. Each room sends
 * one at a time. An entry's `status` is:
 *   sending   on its way, or waiting its turn or a network
 *   failed    out of tries; it holds back later ones until it is retried or removed
 *   refused   final, with the `error` that says why; it holds nothing back
 */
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

  function update(clientId, fields) {
    const entry = entryOf(clientId);
    if (!entry) return;
    const queue = queueOf(entry.roomId).map((each) =>
      each === entry ? { ...entry, ...fields } : each,
    );
    store.setState({ [entry.roomId]: queue });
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
    // Only a photo's file that can no longer be read fails without a code.
    const error = { code: cause.code ?? 'not_jpeg', until: cause.until };
    endDelivery(roomId);
    if (isRetryable(error)) update(clientId, { status: 'failed', error });
    else updateAndKeep(clientId, { status: 'refused', error });
    onGivenUp({ roomId, error });
    sendNext(roomId);
  }

  function sendNext(roomId) {
    if (!Object.values(gates).every(Boolean) || deliveries.has(roomId)) return;
    const entry = queueOf(roomId).find(({ status }) => status !== 'refused');
    if (entry?.status !== 'sending') return;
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
    store.setState({ [roomId]: [...queueOf(roomId), entry] });
    sendNext(roomId);
  }

  function remove(clientId) {
    const entry = entryOf(clientId);
    if (!entry) return;
    const { roomId } = entry;
    if (deliveries.get(roomId)?.clientId === clientId) endDelivery(roomId);
    roomIdOf.delete(clientId);
    storage.discard(entry);
    store.setState({ [roomId]: queueOf(roomId).filter((each) => each !== entry) });
    sendNext(roomId);
  }

  function retry(clientId) {
    const entry = entryOf(clientId);
    if (entry?.status !== 'failed') return;
    update(clientId, { status: 'sending', error: null });
    sendNext(entry.roomId);
  }

  return {
    store,
    entryOf,
    remove,
    retry,
    unsentCount: () => entries().filter(({ status }) => status !== 'refused').length,

    sendText: (roomId, text) => enqueue(roomId, { kind: 'text', text }),

    /** Takes over the picked photo's file. */
    sendPhoto: (roomId, picked) =>
      enqueue(roomId, { kind: 'photo', localPhoto: storage.adoptPhoto(picked) }),

    /** What was left from the member's last session goes before anything written since. */
    async restore() {
      const kept = (await storage.load()).filter(({ clientId }) => !roomIdOf.has(clientId));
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
      for (const { clientId } of entries()) retry(clientId);
    },

    setNetwork: (hasNetwork) => setGates({ hasNetwork }),
    stop: () => setGates({ running: false }),
  };
}
