import { EventEmitter } from 'node:events';

/**
 * Tells members' open sockets what has been committed. An event is one of:
 *
 *   { memberId, frame, exceptSocketId? }   send this frame
 *   { memberId, endedSessionIds }          close these sessions' sockets
 *
 * Events are hints: a client that misses one catches up from the database.
 */
export function createEvents() {
  const emitter = new EventEmitter();
  return {
    publish: (event) => emitter.emit('event', event),
    subscribe: (listener) => emitter.on('event', listener),
  };
}
