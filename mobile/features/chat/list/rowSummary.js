import { closedReasonOf } from '../engine/roomRules';
import { messageText } from '../wording';

/** Whose answer a room waits for: 'me', 'partner', or null, also when none can come. */
export const waitingIn = (room) => (closedReasonOf(room) ? null : room.waitingFor);

/** A row's second line. What the member has yet to send comes before the last message. */
export function previewOf({ room, queue = [], draft = '', t }) {
  if (queue.some(({ status }) => status !== 'sending')) {
    return { text: t('chat.preview.notSent'), tone: 'danger' };
  }
  if (room.blocked === 'by_me') return { text: t('chat.preview.blocked'), tone: 'muted' };

  const isUnread = room.unreadCount > 0;
  if (queue.length > 0 && !isUnread) {
    const text = queue.at(-1).text ?? t('chat.photo');
    return { text: t('chat.preview.sending', { text }), tone: 'muted' };
  }
  if (draft.trim() && !isUnread && !closedReasonOf(room)) {
    return { text: t('chat.preview.draft', { text: draft.trim() }), tone: 'link' };
  }
  const text = room.lastKind && messageText({ kind: room.lastKind, text: room.lastPreview });
  return { text: text || t('chat.preview.none'), tone: isUnread ? 'title' : 'muted' };
}
