import { createStore } from 'zustand/vanilla';
import { claim, tick } from '../../../services/cache/session.js';
import { createRefresher } from './refresher.js';
import { withMessage, withOwnRead, withPartnerRead } from './roomRules.js';

/**
 * Every room that this session has met. Socket events change a room at once, and whatever they
 * cannot tell is fetched. A reply and an event may overtake each other, so the changes made
 * while a request was under way are applied to its reply again.
 */
export function createRooms({ api, memberId, timing, onFetched }) {
  const store = createStore(() => ({ byId: {}, errorById: {} }));
  const roomOf = (roomId) => store.getState().byId[roomId];
  const put = (rooms, cause) =>
    store.setState(({ byId }) => ({ byId: { ...byId, ...rooms }, cause }));

  const requestsUnderWay = new Set();
  // Where several chats run in one process, each has its own news of a room.
  const keyPrefix = `rooms-${tick()}`;
  // The rooms fetched since the socket opened. Any other may have changed unseen.
  const checkedIds = new Set();
  let connectedAt = 0;
  // Rooms with a receipt that the server has yet to confirm.
  const unconfirmedReads = new Map();

  const refresher = createRefresher({
    timing,
    async refresh(roomId) {
      await fetchRooms(async () => ({ items: [await api.get(`/rooms/${roomId}`)] }));
      setError(roomId, null);
    },
    onError(roomId, error) {
      setError(roomId, error);
      // After a restore, the server may no longer have it.
      if (error.code === 'not_found') assign(roomId, { left: true });
    },
  });

  function setError(roomId, error) {
    const { errorById } = store.getState();
    if (error || errorById[roomId])
      store.setState({ errorById: { ...errorById, [roomId]: error } });
  }

  /** `send()` gives `{ items }` of rooms. */
  async function fetchRooms(send) {
    const request = { askedAt: tick(), changes: [] };
    requestsUnderWay.add(request);
    const reply = await send().finally(() => requestsUnderWay.delete(request));

    const fresh = {};
    for (const room of reply.items) {
      if (!claim(`${keyPrefix}.${room.id}`, request.askedAt)) continue;
      fresh[room.id] = room;
      if (request.askedAt > connectedAt) checkedIds.add(room.id);
      if (unconfirmedReads.has(room.id)) unconfirmedReads.get(room.id).needsRecount = true;
    }
    for (const { roomId, apply } of request.changes) {
      if (fresh[roomId]) fresh[roomId] = apply(fresh[roomId]);
    }
    onFetched(reply.items, request.askedAt);
    put(fresh, 'reply');
    return reply;
  }

  function change(roomId, apply) {
    for (const request of requestsUnderWay) request.changes.push({ roomId, apply });
    const room = roomOf(roomId);
    if (room) put({ [roomId]: apply(room) }, 'event');
  }

  const assign = (roomId, fields) => change(roomId, (room) => ({ ...room, ...fields }));

  return {
    store,
    roomOf,
    all: () => Object.values(store.getState().byId),
    fetchRooms,
    refresh: refresher.request,
    stop: refresher.stop,

    /** Gives a promise when the room has to be fetched. */
    addMessage(message) {
      const room = roomOf(message.roomId);
      const followsOn =
        checkedIds.has(room?.id) && !room.blocked && message.seq <= room.lastSeq + 1;
      // No frame says that a suspension has run out.
      const partnerIsBack = room?.partnerSuspended && message.senderId !== memberId;
      change(message.roomId, (current) => withMessage(current, message, memberId));
      return followsOn && !partnerIsBack ? null : refresher.request(message.roomId);
    },

    markRead(roomId, seq) {
      const { count = 0, needsRecount } = unconfirmedReads.get(roomId) ?? {};
      const isPartial = seq < roomOf(roomId).lastSeq;
      unconfirmedReads.set(roomId, { count: count + 1, needsRecount: needsRecount || isPartial });
      change(roomId, (room) => withOwnRead(room, seq));
    },

    /** A reply made before the receipt was stored still counts those messages as unread. */
    confirmRead(roomId) {
      const reads = unconfirmedReads.get(roomId);
      if (!reads) return;
      reads.count -= 1;
      if (reads.count === 0) unconfirmedReads.delete(roomId);
      if (reads.needsRecount || requestsUnderWay.size > 0) refresher.request(roomId);
    },

    /** For a new socket, before which events and receipts may have been lost. */
    startAgain() {
      connectedAt = tick();
      checkedIds.clear();
      unconfirmedReads.clear();
    },

    markPartnerRead: (roomId, seq) => change(roomId, (room) => withPartnerRead(room, seq)),

    setBlocked(roomId, blocked) {
      assign(roomId, { blocked });
      refresher.request(roomId);
    },

    /** Shows at once, and is taken back if the server cannot be told. */
    async setFavorite(roomId, favorite) {
      assign(roomId, { favorite });
      try {
        await api.patch(`/rooms/${roomId}`, { favorite });
      } catch (error) {
        assign(roomId, { favorite: !favorite });
        throw error;
      } finally {
        refresher.request(roomId);
      }
    },

    async leave(roomId) {
      try {
        await api.post(`/rooms/${roomId}/leave`);
        assign(roomId, { left: true, favorite: false, unreadCount: 0 });
      } finally {
        refresher.request(roomId);
      }
    },
  };
}
