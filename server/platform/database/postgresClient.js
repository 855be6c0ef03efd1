import pg from 'pg';
import { holdUntilNextTick } from '../corking.js';
import { SEND_AHEAD } from './queries.js';

const NAMED_STATEMENTS = 1000;
const NO_RESULT = { rows: [] };

const statementNames = new Map();

/** A named statement is planned once for each connection. */
function nameOf(text) {
  if (!statementNames.has(text) && statementNames.size < NAMED_STATEMENTS) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

/**
 * Saves round trips inside a transaction: BEGIN and statements marked SEND_AHEAD do not wait for
 * their answers. If one fails, its error is thrown by the next statement that does wait, at the
 * latest by COMMIT, and PostgreSQL has aborted the transaction either way.
 */
export class PipeliningClient extends pg.Client {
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
