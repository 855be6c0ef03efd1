import { createStore } from 'zustand/vanilla';
import { cleanText } from '../../../../contract/text.js';
import { isRetryable } from './policy.js';

/**
 * `unconfirmed` is the request that the server may have carried out without our hearing of it.
 * `roomId` is set once the conversation is known to have begun.
 */
export const NEW_DRAFT = { text: '', sending: false, unconfirmed: null, error: null, roomId: null };

/**
 * First-message drafts, by recipient id. A draft keeps one clientId through every retry and
 * edit, so however many replies are lost, it is paid for once.
 */
export function createFirstMessages({ api, rooms, roomDrafts, newClientId, onSent }) {
  const store = createStore(() => ({}));
  const draftOf = (recipientId) => store.getState()[recipientId] ?? NEW_DRAFT;
  const update = (recipientId, fields) =>
    store.setState({ [recipientId]: { ...draftOf(recipientId), ...fields } });

  /** Whatever was typed but not sent stays, as the room's draft. */
  function finish(recipientId, { roomId, text: sentText = '' }) {
    const draft = draftOf(recipientId);
    if (draft.roomId) return;
    if (draft.text && cleanText(draft.text) !== sentText)
      roomDrafts.setState({ [roomId]: draft.text });
    update(recipientId, { ...NEW_DRAFT, roomId });
  }

  async function submit(request) {
    const { recipientId, clientId } = request;
    update(recipientId, { clientId, sending: true, error: null });
    try {
      const reply = await rooms.fetchRooms(async () => {
        const sent = await api.post('/rooms/first', request);
        return { ...sent, items: [sent.room] };
      });
      finish(recipientId, reply.message);
      onSent(reply);
    } catch (error) {
      if (draftOf(recipientId).roomId) return;
      update(recipientId, {
        sending: false,
        error,
        unconfirmed: isRetryable(error) ? request : null,
      });
    }
  }

  return {
    store,

    /** Keeps what the last screen knew of the recipient and the post, to be shown at once. */
    introduce: (recipient, post) => update(recipient.id, { recipient, post, error: null }),

    edit: (recipientId, text) => update(recipientId, { text, error: null }),

    /** Never throws: the outcome is the draft's `roomId` or `error`. */
    async send({ recipientId, postId }) {
      const { text, sending, roomId, clientId = newClientId() } = draftOf(recipientId);
      if (!sending && !roomId)
        await submit({ recipientId, clientId, postId, text: cleanText(text) });
    },

    /** For a pair that turns out to have a room, which may be the work of an unconfirmed send. */
    async moveToRoom(recipientId, roomId) {
      const { sending, unconfirmed } = draftOf(recipientId);
      if (sending) return;
      if (unconfirmed) await submit(unconfirmed);
      else finish(recipientId, { roomId });
    },

    /** The socket may bring the member's own first message when the reply to it was lost. */
    noticeOwnMessage(message) {
      const drafts = Object.entries(store.getState());
      const [recipientId] = drafts.find(([, draft]) => draft.clientId === message.clientId) ?? [];
      if (recipientId) finish(recipientId, message);
    },
  };
}
