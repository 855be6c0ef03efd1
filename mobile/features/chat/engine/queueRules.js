/**
 * A queue holds one room's unacknowledged messages, oldest first. An entry's `status` is:
 *   sending   on its way, or waiting for its turn, a network or its photo to be resized
 *   failed    out of tries, or behind one that was; `failedWith` is that one's clientId
 *   refused   final, with the `error` that says why
 * Only a `sending` entry holds back later ones.
 */

/** The `failedWith` of messages that were stopped by Leave. Only the member can retry them. */
const WITHDRAWN = 'withdrawn';

export const isWithdrawn = ({ failedWith }) => failedWith === WITHDRAWN;

const isResizing = ({ kind, localPhoto }) => kind === 'photo' && !localPhoto.uri;

/** What storage gives back may have been damaged. */
export function isWhole({ roomId, clientId, kind, text, localPhoto }) {
  return Boolean(roomId && clientId && (kind === 'photo' ? localPhoto : text));
}

/** A message that had failed gets fresh tries in the next session. */
export function restored(entry) {
  if (isResizing(entry)) return { ...entry, status: 'refused', error: { code: 'photo_lost' } };
  if (entry.status === 'refused' || isWithdrawn(entry)) return entry;
  return { ...entry, status: 'sending', failedWith: null };
}

export function nextToSend(queue) {
  const entry = queue.find(({ status }) => status === 'sending');
  return entry && !isResizing(entry) ? entry : null;
}

export function withFields(queue, clientId, fields) {
  return queue.map((entry) => (entry.clientId === clientId ? { ...entry, ...fields } : entry));
}

/** Whatever was written behind a message fails with it, so that a retry keeps their order. */
export function withFailure(queue, clientId, error) {
  const first = queue.findIndex((entry) => entry.clientId === clientId);
  return queue.map((entry, index) => {
    if (index < first || entry.status === 'refused') return entry;
    return { ...entry, status: 'failed', failedWith: clientId, error };
  });
}

export function withAllWithdrawn(queue) {
  return queue.map((entry) => {
    if (entry.status === 'refused') return entry;
    return { ...entry, status: 'failed', failedWith: WITHDRAWN, error: null };
  });
}

/** Retries the messages that failed together. */
export function withRetry(queue, failedWith) {
  return queue.map((entry) => {
    if (entry.failedWith !== failedWith) return entry;
    return { ...entry, status: 'sending', failedWith: null, error: null };
  });
}
