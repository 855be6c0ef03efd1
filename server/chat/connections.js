import { LRUCache } from 'lru-cache';
import { CLOSE_CODE } from '../../contract/events.js';
import { holdUntilNextTick } from '../platform/corking.js';
import { MINUTE, SOCKETS_PER_MEMBER, SOCKET_BUFFER_BYTES } from '../platform/limits.js';

const REMEMBERED_ENDINGS = 10_000;

/** Drops a socket that has stopped reading; its member catches up after reconnecting. */
export function dropIfBehind({ socket }) {
  const isBehind = socket.bufferedAmount > SOCKET_BUFFER_BYTES;
  if (isBehind) socket.terminate();
  return isBehind;
}

export function sendFrame(connection, frame) {
  if (dropIfBehind(connection)) return;
  holdUntilNextTick(connection.stream);
  connection.socket.send(JSON.stringify(frame));
}

/** This process's open sockets by member, each `{ id, memberId, sessionId, expiresAt, socket, stream }`. */
export function createConnections(ctx) {
  const byMember = new Map();
  // A session can end while its socket is still being authenticated.
  const justEnded = new LRUCache({ max: REMEMBERED_ENDINGS, ttl: MINUTE });

  function remove(connection) {
    const others = (byMember.get(connection.memberId) ?? []).filter((open) => open !== connection);
    if (others.length === 0) byMember.delete(connection.memberId);
    else byMember.set(connection.memberId, others);
  }

  function close(connection, code) {
    remove(connection);
    connection.socket.close(code);
  }

  /** Gives whether it did. */
  function closeIfExpired(connection) {
    const isExpired = connection.expiresAt <= ctx.clock.now();
    if (isExpired) close(connection, CLOSE_CODE.sessionEnded);
    return isExpired;
  }

  function add(connection) {
    const open = [...(byMember.get(connection.memberId) ?? []), connection];
    byMember.set(connection.memberId, open);
    if (justEnded.has(connection.sessionId)) close(connection, CLOSE_CODE.sessionEnded);
    else if (open.length > SOCKETS_PER_MEMBER) close(open[0], CLOSE_CODE.overLimit);
  }

  ctx.events.subscribe(({ memberId, frame, exceptSocketId, endedSessionIds }) => {
    endedSessionIds?.forEach((sessionId) => justEnded.set(sessionId, true));
    for (const connection of byMember.get(memberId) ?? []) {
      if (closeIfExpired(connection)) continue;
      if (endedSessionIds?.includes(connection.sessionId)) {
        close(connection, CLOSE_CODE.sessionEnded);
      } else if (frame && connection.id !== exceptSocketId) {
        sendFrame(connection, frame);
      }
    }
  });

  const all = () => [...byMember.values()].flat();
  /** Makes every app reconnect, which checks its session again and has it catch up. */
  const restartAll = () => all().forEach((connection) => close(connection, CLOSE_CODE.restart));
  ctx.events.onGap(restartAll);

  return { add, remove, close, closeIfExpired, all, restartAll };
}
