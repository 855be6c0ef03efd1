import { CLOSE_CODE, FRAME } from '../../../contract/events.js';
import { backoffMs } from './backoff.js';

/**
 * One session's socket, which replaces itself whenever it closes or falls silent.
 * `connect()` gives a new WebSocket. It does nothing until `wake()`.
 */
export function createSocket({ connect, timing, onOpen, onFrame, onUnreachable, onSessionEnded }) {
  let wire = null;
  let isOpen = false;
  let awaitingAnswer = false;
  let failures = 0;
  // The one thing that is due: a new connection, a ping, or giving up on an answer.
  let timer = null;

  function schedule(action, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(action, delayMs);
  }

  function dial() {
    const dialled = connect();
    const whileCurrent = (handle) => (event) => wire === dialled && handle(event);
    wire = dialled;
    wire.onopen = whileCurrent(handleOpen);
    wire.onmessage = whileCurrent(handleMessage);
    wire.onclose = whileCurrent(handleClose);
    wire.onerror = () => {
      // A close always follows.
    };
    schedule(redialLater, timing.connectMs);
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
    if (code !== CLOSE_CODE.sessionEnded) return redialLater();
    hangUp();
    onSessionEnded();
  }

  function redialLater() {
    if (!isOpen) onUnreachable();
    hangUp();
    failures += 1;
    schedule(dial, backoffMs(failures, timing));
  }

  function hangUp() {
    const abandoned = wire;
    clearTimeout(timer);
    wire = null;
    isOpen = false;
    awaitingAnswer = false;
    abandoned?.close();
  }

  /** A dead connection can look open for minutes, so ask it for a sign of life. */
  function probe() {
    if (!isOpen || awaitingAnswer) return;
    awaitingAnswer = true;
    schedule(redialLater, timing.answerMs);
    send({ type: FRAME.ping });
  }

  /** Gives false when there is no open connection to send on. */
  function send(frame) {
    if (isOpen) wire.send(JSON.stringify(frame));
    return isOpen;
  }

  /** Connects without waiting out a pause, or makes sure that the connection is alive. */
  function wake() {
    if (wire) probe();
    else dial();
  }

  return { wake, hangUp, send };
}
