import fc from 'fast-check';

const base64url = (text) => Buffer.from(text).toString('base64url');

const AWKWARD_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udc00b', '\u202e', '\u3164', '\r\n', '\\', '\\u0000'],
  ...["'", '"', '%', '_', '$1', '?', '{}', '[]', '../x', '__proto__', 'constructor', '<b>'],
  ...['-1', '0', '1.5', '1e99', '2147483648', '99999999999999999999', 'NaN', 'null'],
  ...['0000-00-00', '2001-02-30', '9999-12-31', 'a\0@example.com', '\ud800@example.com'],
  ...['x'.repeat(65), '한'.repeat(2001), `e${'\u0301'.repeat(500)}`, 'local:\0'],
  // Cursors that decode, but to places that no list gave.
  ...['999999999999999.x', '999999999999999.999999999999999.x', '1.\0', '.'].map(base64url),
];
const AWKWARD_NUMBERS = [-1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308];
const deeplyNested = JSON.parse('['.repeat(1000) + ']'.repeat(1000));

export const badValue = fc.oneof(
  { weight: 6, arbitrary: fc.constantFrom(...AWKWARD_TEXTS) },
  { weight: 1, arbitrary: fc.constantFrom(...AWKWARD_NUMBERS, null, undefined, deeplyNested) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  { weight: 1, arbitrary: fc.array(fc.constantFrom(...AWKWARD_TEXTS), { maxLength: 3 }) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
);

/** Bytes that are not the JSON object that was asked for. */
export const badBytes = fc.oneof(
  fc.uint8Array().map((bytes) => Buffer.from(bytes)),
  badValue.map((value) => Buffer.from(JSON.stringify(value) ?? '')),
  fc
    .constantFrom('{', '{"__proto__":{}}', '{"type":{"toString":1}}', '['.repeat(50_000), 'a=%')
    .map((text) => Buffer.from(text)),
);

/**
 * An object of fields that are mostly right, so that a wrong one gets past the first check.
 * `goodValues` lists the right ones for each field.
 */
export function spoiled(goodValues) {
  const fields = Object.entries(goodValues).map(([name, values]) => {
    if (values.length === 0) return [name, fc.oneof(badValue, fc.constant(undefined))];
    const good = { weight: Object.keys(goodValues).length, arbitrary: fc.constantFrom(...values) };
    return [name, fc.oneof(good, { weight: 1, arbitrary: badValue })];
  });
  return fc.record(Object.fromEntries(fields));
}
