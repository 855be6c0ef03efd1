import { FRAME } from '../../../../contract/events.js';
import { backoffMs } from '../../../services/socket/backoff.js';
import { isRetryable, TRIES_PER_MESSAGE } from './policy.js';

const NO_ANSWER = { code: 'offline' };

function frameOf({ roomId, clientId, kind, text }, photo) {
  const content = kind === 'photo' ? { photoId: photo.id } : { text };
  return { type: FRAME.messageSend, roomId, clientId, kind, ...content };
}

/**
 * The tries of one outbox entry, from now until `cancel()` or `onGivenUp(error)`. The ack is the
 * outbox's business, since it counts however late it comes.
 */
export function startDelivery({ entry, socket, upload, timing, onUploaded, onGivenUp }) {
  let photo = entry.uploadedPhoto;
  // The server drops an upload that waits for a day, which only its refusal tells us.
  let photoMayBeGone = Boolean(photo);
  let failures = 0;
  let awaitingAck = false;
  let cancelled = false;
  let timer = null;

  function send() {
    if (awaitingAck) socket.send(frameOf(entry, photo));
  }

  function sendAndWait() {
    awaitingAck = true;
    timer = setTimeout(() => {
      socket.wake();
      fail(NO_ANSWER);
    }, timing.answerMs);
    send();
  }

  function attempt() {
    if (entry.kind !== 'photo' || photo) return sendAndWait();
    upload().then((uploaded) => {
      if (cancelled) return;
      photo = uploaded;
      onUploaded(uploaded);
      sendAndWait();
    }, fail);
  }

  function fail(error) {
    if (cancelled) return;
    clearTimeout(timer);
    awaitingAck = false;
    failures += 1;
    const askedPauseMs = (error.retryAfter ?? 0) * 1000;
    // The member is told of a long wait, which "Sending" would hide.
    const isWorthWaiting = isRetryable(error) && askedPauseMs <= timing.longestPauseMs;
    if (!isWorthWaiting || failures >= TRIES_PER_MESSAGE) return onGivenUp(error);
    timer = setTimeout(attempt, Math.max(askedPauseMs, backoffMs(failures, timing)));
  }

  attempt();

  return {
    clientId: entry.clientId,

    /** For a socket that has just opened. It costs no try. */
    resend: send,

    reject(error) {
      if (!awaitingAck) return;
      if (!photoMayBeGone || error.field !== 'photoId') return fail(error);
      clearTimeout(timer);
      awaitingAck = false;
      photo = null;
      photoMayBeGone = false;
      attempt();
    },

    cancel() {
      cancelled = true;
      clearTimeout(timer);
    },
  };
}
