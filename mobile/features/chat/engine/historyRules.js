/**
 * A history holds a stretch of a room's messages, oldest first, with none missing up to
 * `syncedSeq`. Messages past that arrived live after a gap, which is still to be fetched.
 */
export function emptyHistory(revision) {
  return {
    revision,
    messages: [],
    syncedSeq: 0,
    status: 'loading',
    error: null,
    hasOlder: false,
    loadingOlder: false,
  };
}

export function withMessages(history, arrivals, syncedSeq = history.syncedSeq) {
  const bySeq = new Map([...arrivals, ...history.messages].map((each) => [each.seq, each]));
  let nextSeq = Math.max(syncedSeq, history.syncedSeq) + 1;
  while (bySeq.has(nextSeq)) nextSeq += 1;
  const messages = [...bySeq.values()].sort((first, second) => first.seq - second.seq);
  return { ...history, messages, syncedSeq: nextSeq - 1 };
}

/** Starts again from the newest page, keeping only what arrived live after it. */
export function withNewestPage(history, page, syncedSeq) {
  const later = history.messages.filter(({ seq }) => seq > syncedSeq);
  const restarted = { ...history, messages: later, status: 'ready', hasOlder: page.hasMore };
  return withMessages(restarted, page.items, syncedSeq);
}

export function withLiveMessage(history, message) {
  const isKnown = history.status === 'ready' && message.seq <= history.syncedSeq;
  return isKnown ? history : withMessages(history, [message]);
}

export function trimmedTo(history, count) {
  if (history.messages.length <= count) return history;
  return { ...history, messages: history.messages.slice(-count), hasOlder: true };
}
