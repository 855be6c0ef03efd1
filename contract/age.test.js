import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  ageBandOf,
  ageGroupOf,
  ageOn,
  dateInSeoul,
  isPossibleBirthDate,
  latestAdultBirthDate,
} from './age.js';

test('the date turns at midnight in Seoul', () => {
  assert.equal(dateInSeoul(Date.parse('2030-06-30T14:59:59.999Z')), '2030-06-30');
  assert.equal(dateInSeoul(Date.parse('2030-06-30T15:00:00.000Z')), '2030-07-01');
});

test('someone born on 29 February gains a year on 1 March', () => {
  assert.equal(ageOn('2012-02-29', '2026-02-28'), 13);
  assert.equal(ageOn('2012-02-29', '2026-03-01'), 14);
  assert.equal(ageOn('2012-02-29', '2028-02-29'), 16);
});

test('bands cover every age', () => {
  const bands = [14, 18, 19, 24, 25, 29, 30, 59, 60, 120].map(ageBandOf).join(' ');
  assert.equal(bands, '14-18 14-18 19-24 19-24 25-29 25-29 30-34 55-59 60+ 60+');
});

test('a birth date is a real date of the last 120 years', () => {
  const isPossible = (date) => isPossibleBirthDate(date, '2030-06-15');
  assert.ok(['2030-06-15', '1909-06-16', '2000-02-29'].every(isPossible));
  const impossible = ['2030-06-16', '1909-06-15', '2001-02-29', '2001-13-01', '01-02-03', ''];
  assert.deepEqual(impossible.filter(isPossible), []);
});

test('comparing with the latest adult birth date agrees with counting the age', () => {
  const nearLeapDay = (firstYear) =>
    fc
      .tuple(fc.integer({ min: firstYear, max: firstYear + 4 }), fc.integer({ min: 27, max: 31 }))
      .map(([year, day]) => new Date(Date.UTC(year, 1, day)).toISOString().slice(0, 10));
  fc.assert(
    fc.property(nearLeapDay(2008), nearLeapDay(2027), (birthDate, today) => {
      const isAdult = ageGroupOf(ageOn(birthDate, today)) === 'adult';
      assert.equal(birthDate <= latestAdultBirthDate(today), isAdult);
    }),
    { seed: 2, numRuns: 2000 },
  );
});
