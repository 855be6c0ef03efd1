const listenersByEvent = new Map();

/**
 * How features tell each other what happened, without importing each other.
 *
 *   signedIn         { memberId }            the profile may still be unfinished
 *   signedOut        { memberId, reason }    reason: 'signOut', 'expired' or 'deleted'
 *   reconnected                              the server answers again after being out of reach
 *   memberBlocked    { memberId }
 *   memberUnblocked  { memberId }
 *   postPublished    { post }                by the signed-in member
 */
export const appEvents = {
  /** Gives a function that stops listening. */
  on(event, listener) {
    if (!listenersByEvent.has(event)) listenersByEvent.set(event, new Set());
    const listeners = listenersByEvent.get(event);
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  },

  emit(event, details) {
    for (const listener of [...(listenersByEvent.get(event) ?? [])]) listener(details);
  },
};
