import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import * as sharedLimits from '../../contract/limits.js';
import * as serverLimits from './limits.js';

const { SECOND, MINUTE, HOUR, DAY, ...ofServer } = serverLimits;
// These are rules of the product, and no limits on size or rate.
const {
  FIRST_MESSAGE_COST,
  FIRST_MESSAGE_REFUND_DAYS,
  MIN_AGE,
  ADULT_AGE,
  MAX_AGE,
  CLIENT_ID_PATTERN,
  ...shared
} = sharedLimits;

const UNITS = { KB: 2 ** 10, MB: 2 ** 20, second: SECOND, minute: MINUTE, hour: HOUR, day: DAY };
const PERIODS = { 'a minute': MINUTE, 'an hour': HOUR, 'a day': DAY };
const oneOf = (table) => `(?: (${Object.keys(table).join('|')}))?`;
const QUANTITY = new RegExp(`(\\d[\\d,]*)${oneOf(UNITS)}${oneOf(PERIODS)}`, 'g');

/** Sizes in bytes, times in milliseconds, and rates for each second. */
const numbersInText = (text) =>
  [...text.matchAll(QUANTITY)].map(([, digits, unit, period]) => {
    const amount = Number(digits.replaceAll(',', '')) * (UNITS[unit] ?? 1);
    return amount / ((PERIODS[period] ?? SECOND) / SECOND);
  });

/** Gives `[name, numbers]` for a limit, or for each one in a group of them. */
function numbersInCode([name, value]) {
  if (typeof value === 'number') return [[name, [value]]];
  const numbers = Object.values(value).filter((field) => typeof field === 'number');
  if (numbers.length > 0) return [[name, numbers]];
  return Object.entries(value).flatMap(([key, inner]) => numbersInCode([`${name}.${key}`, inner]));
}

test('docs/limits.md has every limit, with the values that the code uses', () => {
  const page = readFileSync(new URL('../../docs/limits.md', import.meta.url), 'utf8');
  const rows = page.matchAll(/^\|[^|]*\|([^|]*)\|(?:[^|\n]*\|)? `([\w.]+)` *\|$/gm);
  const documented = [...rows].map(([, value, name]) => [name, numbersInText(value)]);

  const inCode = Object.entries({ ...shared, ...ofServer }).flatMap(numbersInCode);

  assert.deepEqual(Object.fromEntries(documented), Object.fromEntries(inCode));
});
