import { Refusal, unavailable } from '../../platform/errors.js';
import { SECOND } from '../../platform/limits.js';

const TIMEOUT_MS = 10 * SECOND;

/** A refunded share counts thousandths of a percent, as Apple does. */
export const WHOLE_SHARE = 100_000;

export const receiptInvalid = (
  message = 'The store knows no such purchase for this app.',
  reason,
) => new Refusal('receipt_invalid', message, { reason });

/** The member is told to try again; `cause` is for the operator, and must hold no receipt. */
export function storeUnavailable(ctx, store, cause) {
  ctx.log.warn({ store, cause }, 'a store gave no usable answer');
  return unavailable('The store could not be asked. Try again shortly.');
}

/** Gives the reply's status and its JSON body, which is null when there is none. */
export async function callStore(ctx, store, url, options) {
  try {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const response = await fetch(url, { ...options, signal, redirect: 'error' });
    return { status: response.status, body: await response.json().catch(() => null) };
  } catch (error) {
    throw storeUnavailable(ctx, store, error.cause?.code ?? error.name);
  }
}

/** Reads a reply by a zod schema. One that failed or does not fit says nothing of the receipt. */
export function readAnswer(ctx, store, schema, { status, body }) {
  if (status !== 200) throw storeUnavailable(ctx, store, `status ${status}`);
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  throw storeUnavailable(ctx, store, `unexpected field: ${result.error.issues[0].path.join('.')}`);
}

/** Gives null where the store knows no such purchase. */
export function unlessUnknown(asking) {
  return asking.catch((error) => {
    if (error.code === 'receipt_invalid') return null;
    throw error;
  });
}
