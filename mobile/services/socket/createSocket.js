import { CLOSE_CODE, FRAME } from '../../../contract/events.js';
import { backoffMs } from './backoff.js';

/**
 * One session's socket, which replaces itself whenever it closes or falls silent.
 * `connect()` gives a new WebSocket. It does nothing until `wake()`.
 */
export function createSocket({ connect, timing, onOpen, onFrame, onUnreachable, onSessionEnded }) {
  let socket = null;
  let isOpen = false;
  let awaitingAnswer = false;
  let failures = 0;
  // The one thing that is due: a new connection, a ping, or giving up on an answer.
  let timer = null;

  function schedule(action, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(action, delayMs);
  }

  function openSocket() {
    const created = connect();
    const whileCurrent = (handle) => (event) => socket === created && handle(event);
    socket = created;
    socket.onopen = whileCurrent(handleOpen);
    socket.onmessage = whileCurrent(handleMessage);
    socket.onclose = whileCurrent(handleClose);
    socket.onerror = () => {
      // A close always follows.
    };
    schedule(reconnectLater, timing.connectMs);
  }

  function handleOpen() {
    isOpen = true;
    probe();
    onOpen();
  }

  function handleMessage({ data }) {
    // Not on opening: a server that is turning sockets away opens them first.
    failures = 0;
    awaitingAnswer = false;
    schedule(probe, timing.quietMs);
    onFrame(JSON.parse(data));
  }

  function handleClose({ code }) {
    if (code !== CLOSE_CODE.sessionEnded) return reconnectLater();
    disconnect();
    onSessionEnded();
  }

  function reconnectLater() {
    if (!isOpen) onUnreachable();
    disconnect();
    failures += 1;
    schedule(openSocket, backoffMs(failures, timing));
  }

  function disconnect() {
    const abandoned = socket;
    clearTimeout(timer);
    socket = null;
    isOpen = false;
    awaitingAnswer = false;
    abandoned?.close();
  }

  /** A dead connection can look open for minutes, so ask it for a sign of life. */
  function probe() {
    if (!isOpen || awaitingAnswer) return;
    awaitingAnswer = true;
    schedule(reconnectLater, timing.answerMs);
    send({ type: FRAME.ping });
  }

  /** Gives false when there is no open connection to send on. */
  function send(frame) {
    if (isOpen) socket.send(JSON.stringify(frame));
    return isOpen;
  }

  /** Connects without waiting out a pause, or makes sure that the connection is alive. */
  function wake() {
    if (socket) probe();
    else openSocket();
  }

  return { wake, disconnect, send };
}
