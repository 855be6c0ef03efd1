import { z } from 'zod';
import { CLIENT_ID_PATTERN } from '../../contract/limits.js';
import { checkText } from '../../contract/text.js';
import { invalid } from './errors.js';

export const id = z.string().regex(/^[\w-]{1,64}$/, { error: 'is not an id' });

export const clientId = z
  .string()
  .regex(CLIENT_ID_PATTERN, { error: 'must be 1 to 64 letters, digits, "_" or "-"' });

export const idParams = z.object({ id });

export const distinctIds = (min, max) =>
  z
    .array(id)
    .min(min)
    .max(max)
    .refine((ids) => new Set(ids).size === ids.length, { error: 'lists an id twice' });

/** For settings and command arguments, which arrive as text. */
export function wholeNumber(min, max) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

/** A query parameter that may be left out or left empty. */
export const optionalParam = (schema) =>
  z.preprocess((value) => (value === '' ? undefined : value), schema.optional());

/** A string that passes one of the contract's checks, which gives `{ [key]: cleaned, problem }`. */
export function checkedString(check, key, complaints) {
  return z.string().transform((typed, context) => {
    const { [key]: cleaned, problem } = check(typed);
    if (!problem) return cleaned;
    context.addIssue({ code: 'custom', message: complaints[problem], params: { problem } });
    return z.NEVER;
  });
}

export function text(rule) {
  return checkedString((typed) => checkText(typed, rule), 'text', {
    empty: 'is empty',
    too_short: `needs at least ${rule.min} characters`,
    too_long: `takes at most ${rule.max} characters`,
    control_character: 'holds a control character',
    line_break: 'must be one line',
  }).describe(`${rule.min} to ${rule.max} characters`);
}

export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [{ path, message, params }] = result.error.issues;
  const [field] = path;
  throw invalid(field, field ? `${field}: ${message}` : message, params?.problem);
}
