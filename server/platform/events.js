import { EventEmitter } from 'node:events';
import { createPostgresRelay } from './relays/postgres.js';
import { createSqliteRelay } from './relays/sqlite.js';

// A relay carries events between the processes that share a database. Both kinds give:
//
//   join()         makes this process a server, which hears the others from then on
//   send(event)    passes an event on, in order, if anybody is there to hear it
//   hasServer()    whether a server is running on this database
//   close()        sends what is left, and leaves
const RELAYS = { postgres: createPostgresRelay, sqlite: createSqliteRelay };

/**
 * Tells members' open sockets, on every server, what has been committed. An event is one of:
 *
 *   { memberId, frame, exceptSocketId? }   send this frame
 *   { memberId, endedSessionIds }          close these sessions' sockets
 *
 * Events are hints: a client that misses one catches up from the database. `onGap` listeners are
 * called whenever this server may have missed some.
 */
export function createEvents(config, dialect, log) {
  const emitter = new EventEmitter();
  const deliver = (event) => emitter.emit('event', event);
  const reportGap = () => emitter.emit('gap');
  const { send, ...relay } = RELAYS[dialect.name]({ config, log, deliver, reportGap });
  return {
    ...relay,
    publish(event) {
      deliver(event);
      send(event);
    },
    subscribe: (listener) => emitter.on('event', listener),
    onGap: (listener) => emitter.on('gap', listener),
  };
}
