import pg from 'pg';
import { holdUntilNextTick } from '../corking.js';
import { SEND_AHEAD } from './queries.js';

const NAMED_STATEMENTS = 1000;
const NO_RESULT = { rows: [] };
// Without it the system waits two hours before it probes, and a command has no other deadline.
const KEEP_ALIVE = { keepAlive: true, keepAliveInitialDelayMillis: 10_000 };

const statementNames = new Map();

/** A named statement is planned once for each connection. */
function nameOf(text) {
  if (!statementNames.has(text) && statementNames.size < NAMED_STATEMENTS) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

/**
 * Cuts its connection when PostgreSQL owes it an answer and has been silent for `silenceMs`, and
 * emits 'silence'. The library's own `query_timeout` leaves such a connection in use.
 */
export class DeadlineClient extends pg.Client {
  #awaited = 0;

  constructor({ silenceMs = 0, ...options }) {
    super({ ...options, ...KEEP_ALIVE });
    // A lost connection fails its own queries; without a listener it would also end the process.
    this.on('error', () => {});
    this.once('connect', () =>
      this.connection.stream.setTimeout(silenceMs).on('timeout', () => this.#cutIfAwaited()),
    );
  }

  #cutIfAwaited() {
    if (this.#awaited === 0) return;
    this.cut();
    this.emit('silence');
  }

  async #awaiting(answer) {
    this.#awaited += 1;
    try {
      return await answer;
    } finally {
      this.#awaited -= 1;
    }
  }

  cut() {
    const error = new Error('PostgreSQL did not answer in time.');
    this.connection.stream.destroy(Object.assign(error, { code: 'ETIMEDOUT' }));
  }

  query(...args) {
    return this.#awaiting(super.query(...args));
  }

  end(callback) {
    return this.#awaiting(super.end()).then(callback);
  }
}

/**
 * Saves round trips inside a transaction: BEGIN and statements marked SEND_AHEAD do not wait for
 * their answers. If one fails, its error is thrown by the next statement that does wait, at the
 * latest by COMMIT, and PostgreSQL has aborted the transaction either way.
 */
export class PipeliningClient extends DeadlineClient {
  #inTransaction = false;
  #failureAhead = null;

  constructor(options) {
    super({ ...options, pipeline: true });
  }

  async query(text, values) {
    holdUntilNextTick(this.connection.stream);
    const answer = super.query(values?.length ? { name: nameOf(text), text, values } : text);
    const isBegin = text === 'begin';
    if (isBegin || text === 'commit' || text === 'rollback') this.#inTransaction = isBegin;

    if (isBegin || (this.#inTransaction && text.endsWith(SEND_AHEAD))) {
      answer.catch((error) => (this.#failureAhead ??= error));
      return NO_RESULT;
    }

    // Answers come in order, so by now those sent ahead have had theirs.
    const [outcome] = await Promise.allSettled([answer]);
    const failureAhead = text === 'rollback' ? null : this.#failureAhead;
    this.#failureAhead = null;
    if (failureAhead || outcome.reason) throw failureAhead ?? outcome.reason;
    return outcome.value;
  }
}
