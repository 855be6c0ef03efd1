import { z } from 'zod';
import { ERROR_STATUS } from '../../contract/errors.js';

// A shape describes a reply for the OpenAPI document. Tests check real replies against it; a
// running server does not.

export const named = (name, fields) => z.object(fields).meta({ id: name });

export const id = z.string();
export const time = z.iso.datetime();
export const count = z.int().min(0);

export const pageOf = (item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
export const runOf = (item) => z.object({ items: z.array(item), hasMore: z.boolean() });

export const errorShape = named('Error', {
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS)),
    message: z.string(),
    field: z.string().optional(),
    reason: z.string().optional(),
    match: z.string().optional().describe('The part of a refused text to change'),
    retryAfter: count.optional().describe('Seconds'),
    until: time.nullish().describe('The end of a suspension; null if it has none'),
  }),
});
