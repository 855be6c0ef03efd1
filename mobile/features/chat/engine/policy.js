import { RETRYABLE_ERRORS } from '../../../../contract/errors.js';

export const TIMING = {
  /** How long a socket may take to open. */
  connectMs: 10_000,
  /** The silence after which the socket sends a ping. */
  quietMs: 20_000,
  /** How long a pong or an ack may take. */
  answerMs: 5000,
  /** The pause after one failure, which doubles with each further one up to the longest. */
  firstPauseMs: 1000,
  longestPauseMs: 15_000,
  /** The least time between two requests for the unread total. */
  recountMs: 1000,
};

export const TRIES_PER_MESSAGE = 3;

/** Whether the same request may succeed later. */
export function isRetryable({ code }) {
  return code === 'offline' || RETRYABLE_ERRORS.includes(code);
}
