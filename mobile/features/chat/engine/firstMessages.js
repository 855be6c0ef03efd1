import { createStore } from 'zustand/vanilla';
import { FIRST_MESSAGE_COST } from '../../../../contract/limits.js';
import { cleanText } from '../../../../contract/text.js';
import { isRetryable } from './policy.js';
import { createRefresher } from './refresher.js';
import { addToDraft } from './drafts.js';

/**
 * `unconfirmed` says that the server may have carried out a send without our hearing of it.
 * `roomId` is set once the conversation is known to have begun.
 */
export const NEW_DRAFT = {
  text: '',
  sending: false,
  unconfirmed: false,
  error: null,
  roomId: null,
};

/** The server gives these before it looks for the clientId, so they say nothing of an earlier try. */
const EARLY_REFUSALS = ['rate_limited', 'invalid'];

export const mayHaveArrived = (error) => isRetryable(error) && !EARLY_REFUSALS.includes(error.code);

/**
 * First-message drafts, by recipient id. A draft keeps one clientId through every retry and
 * edit, so however many replies are lost, it is paid for once. Only `send` ever sends it.
 * `onOutcome` gets `{ recipientId, charged }` or `{ recipientId, error, unconfirmed }`.
 */
export function createFirstMessages(options) {
  const { api, rooms, roomDrafts, newClientId, timing, onSent, onOutcome } = options;
  const store = createStore(() => ({}));
  const draftOf = (recipientId) => store.getState()[recipientId] ?? NEW_DRAFT;
  const update = (recipientId, fields) =>
    store.setState({ [recipientId]: { ...draftOf(recipientId), ...fields } });
  const foundRoomIdOf = new Map();

  /** Whatever was typed but not `sent` stays, as the room's draft. */
  function finish(recipientId, roomId, sent) {
    const { text, roomId: finishedIn } = draftOf(recipientId);
    if (finishedIn) return;
    const unsent = cleanText(text);
    if (unsent && unsent !== sent?.text) addToDraft(roomDrafts, roomId, text);
    update(recipientId, { ...NEW_DRAFT, roomId });
    // Only the message that made the room was paid for.
    if (sent) onOutcome({ recipientId, charged: sent.seq === 1 ? FIRST_MESSAGE_COST : 0 });
  }

  /** An unconfirmed message that did arrive is among the first of its room. */
  const mover = createRefresher({
    timing,
    async refresh(recipientId) {
      const roomId = foundRoomIdOf.get(recipientId);
      const { unconfirmed, clientId } = draftOf(recipientId);
      const page = unconfirmed ? await api.get(`/rooms/${roomId}/messages`, { after: 0 }) : null;
      const sent = page?.items.find((message) => message.clientId === clientId);
      if (!draftOf(recipientId).sending) finish(recipientId, roomId, sent);
    },
  });

  function fail(recipientId, error) {
    const draft = draftOf(recipientId);
    if (draft.roomId) return;
    const staysUnconfirmed = draft.unconfirmed && EARLY_REFUSALS.includes(error.code);
    const unconfirmed = staysUnconfirmed || mayHaveArrived(error);
    update(recipientId, { sending: false, error, unconfirmed });
    onOutcome({ recipientId, error, unconfirmed });
    if (foundRoomIdOf.has(recipientId)) mover.request(recipientId);
  }

  return {
    store,
    draftOf,
    stop: mover.stop,

    edit: (recipientId, text) => update(recipientId, { text, error: null }),

    /** Never throws: the outcome is the draft's `roomId` or `error`. */
    async send({ recipientId, postId }) {
      const { text, sending, roomId, clientId = newClientId() } = draftOf(recipientId);
      if (sending || roomId) return;
      update(recipientId, { clientId, sending: true, error: null });
      const request = { recipientId, clientId, postId, text: cleanText(text) };
      try {
        const reply = await rooms.fetchRooms(async () => {
          const sent = await api.post('/rooms/first', request);
          return { ...sent, items: [sent.room] };
        });
        finish(recipientId, reply.room.id, reply.message);
        onSent(reply);
      } catch (error) {
        fail(recipientId, error);
      }
    },

    /** For a pair that turns out to have a room, which may be the work of an unconfirmed send. */
    moveToRoom(recipientId, roomId) {
      foundRoomIdOf.set(recipientId, roomId);
      return mover.request(recipientId);
    },

    /** The socket may bring the member's own first message when the reply to it was lost. */
    noticeOwnMessage(message) {
      const drafts = Object.entries(store.getState());
      const [recipientId] = drafts.find(([, draft]) => draft.clientId === message.clientId) ?? [];
      if (recipientId) finish(recipientId, message.roomId, message);
    },

    /** Takes a draft from an earlier session, unless another has been begun since. */
    restore(recipientId, kept) {
      if (draftOf(recipientId).text) return;
      update(recipientId, { ...kept, roomId: null });
      if (foundRoomIdOf.has(recipientId)) mover.request(recipientId);
    },
  };
}
