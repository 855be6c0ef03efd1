import { ERROR_STATUS } from '../../contract/errors.js';

const RETRY_AFTER_SECONDS = 2;

/** A refusal that the caller is meant to see. `details` joins the error's JSON. */
export class Refusal extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }

  get status() {
    return ERROR_STATUS[this.code];
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

/** A mistake by the operator: the command line prints its message and no stack. */
export class OperatorError extends Error {}

export const invalid = (field, message, reason) =>
  new Refusal('invalid', message, { field, reason });

/** One answer for what does not exist and for what the caller may not see. */
export const notFound = () => new Refusal('not_found', 'Not found.');

export const unauthorized = () => new Refusal('unauthorized', 'Sign in to continue.');

export const rateLimited = (waitMs) =>
  new Refusal('rate_limited', 'Too many attempts. Try again later.', {
    retryAfter: Math.max(1, Math.ceil(waitMs / 1000)),
  });

export const unavailable = (message = 'The server is busy. Try again shortly.') =>
  new Refusal('unavailable', message, { retryAfter: RETRY_AFTER_SECONDS });

/** What to tell the caller about any error. The cause of a fault goes to the log alone. */
export function toRefusal(ctx, error) {
  if (error instanceof Refusal) return error;
  if (ctx.dialect.isOutage(error)) {
    ctx.log.warn({ err: error }, 'storage is unavailable');
    return unavailable('Storage is unavailable. Try again shortly.');
  }
  ctx.log.error({ err: error }, 'unexpected fault');
  return new Refusal('internal', 'Something went wrong on the server.');
}
