import { setTimeout as sleep } from 'node:timers/promises';
import { WebSocket, WebSocketServer } from 'ws';
import { BEARER_SUBPROTOCOL, CLOSE_CODE, SOCKET_PATH } from '../../contract/events.js';
import { MAX_FRAME_BYTES } from '../../contract/limits.js';
import { bearerToken, findSession } from '../members/sessions.js';
import { toRefusal } from '../platform/errors.js';
import { newId } from '../platform/ids.js';
import { SECOND, SOCKET_HEARTBEAT_MS, STOP_TIMEOUT_MS } from '../platform/limits.js';
import { createConnections, dropIfBehind, sendFrame } from './connections.js';
import { answerFrame } from './frames.js';

const DRAIN_POLL_MS = 10;

// A failed socket also emits 'close', which is where it is forgotten.
const ignoreError = () => {};

function tokenOf({ headers }) {
  const [protocol, token] = (headers['sec-websocket-protocol'] ?? '').split(/\s*,\s*/);
  return bearerToken(headers) ?? (protocol === BEARER_SUBPROTOCOL ? token : undefined);
}

function refuseUpgrade(stream, statusLine) {
  stream.end(`HTTP/1.1 ${statusLine}\r\nConnection: close\r\nContent-Length: 0\r\n\r\n`, () =>
    stream.destroy(),
  );
}

/** Serves the socket on the HTTP server's port. */
export function attachSocket(ctx, http) {
  const connections = ctx.instance(createConnections);
  const server = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: MAX_FRAME_BYTES,
    closeTimeout: 2 * SECOND,
    handleProtocols: (offered) => offered.has(BEARER_SUBPROTOCOL) && BEARER_SUBPROTOCOL,
  });

  let pendingFrames = 0;
  let isStopping = false;

  /** Notes a sign of life, and says whether the socket may go on. */
  function noteActivity(connection) {
    connection.wasHeard = true;
    if (connection.socket.readyState !== WebSocket.OPEN) return false;
    if (connections.closeIfExpired(connection)) return false;
    const isAllowed = ctx.rateLimiter.allows('frame', connection.memberId);
    if (!isAllowed) connections.close(connection, CLOSE_CODE.overLimit);
    return isAllowed;
  }

  function serve(socket, stream, { id: sessionId, expiresAt, member }) {
    const { id: memberId, birthDate, listedAt } = member;
    const connection = {
      id: newId(),
      memberId,
      // All that noting a visit needs: an idle socket should not hold the whole row.
      visitor: { id: memberId, birthDate, listedAt },
      sessionId,
      expiresAt,
      socket,
      stream,
      wasHeard: true,
    };
    socket.on('message', async (data, isBinary) => {
      // The app sends an unanswered message again after it reconnects.
      if (isStopping || !noteActivity(connection)) return;
      pendingFrames += 1;
      const answer = await answerFrame(ctx, connection, data, isBinary);
      pendingFrames -= 1;
      sendFrame(connection, answer);
    });
    socket.on('ping', () => noteActivity(connection) && dropIfBehind(connection));
    socket.on('pong', () => noteActivity(connection));
    socket.on('close', () => connections.remove(connection));
    connections.add(connection);
  }

  async function upgrade(request, stream, head) {
    stream.on('error', ignoreError);
    if (request.url.split('?')[0] !== SOCKET_PATH) return refuseUpgrade(stream, '404 Not Found');
    let session;
    try {
      session = await findSession(ctx, tokenOf(request));
    } catch (error) {
      return refuseUpgrade(stream, `${toRefusal(ctx, error).status} Unavailable`);
    }
    server.handleUpgrade(request, stream, head, (socket) => {
      socket.on('error', ignoreError);
      // A browser cannot read the status of a refused handshake, but it can read a close code.
      if (session) serve(socket, stream, session);
      else socket.close(CLOSE_CODE.sessionEnded);
    });
  }

  function checkHeartbeat(connection) {
    if (connections.closeIfExpired(connection)) return;
    if (connection.wasHeard) {
      connection.wasHeard = false;
      connection.socket.ping();
    } else {
      connection.socket.terminate();
    }
  }

  const heartbeat = setInterval(
    () => connections.all().forEach(checkHeartbeat),
    SOCKET_HEARTBEAT_MS,
  );
  heartbeat.unref();
  http.server.on('upgrade', upgrade);
  http.addHook('preClose', async () => {
    clearInterval(heartbeat);
    server.close();
    isStopping = true;
    const deadline = Date.now() + STOP_TIMEOUT_MS;
    while (pendingFrames > 0 && Date.now() < deadline) await sleep(DRAIN_POLL_MS);
    connections.restartAll();
  });
}
