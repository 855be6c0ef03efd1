import { ADULT_AGE, MAX_AGE } from './limits.js';

// Korea keeps no daylight saving time, so one offset holds all year.
const SEOUL_OFFSET_MS = 9 * 60 * 60 * 1000;
const CALENDAR_DATE = /^\d{4}-\d{2}-\d{2}$/;
const FIRST_FIVE_YEAR_BAND = 25;
const LAST_BAND = 60;

/** Dates here are 'YYYY-MM-DD' strings, which sort as the dates do. */
export function dateInSeoul(epochMs) {
  return new Date(epochMs + SEOUL_OFFSET_MS).toISOString().slice(0, 10);
}

function isCalendarDate(text) {
  if (!CALENDAR_DATE.test(text)) return false;
  const midnight = Date.parse(`${text}T00:00:00Z`);
  return !Number.isNaN(midnight) && new Date(midnight).toISOString().startsWith(text);
}

/** Someone born on 29 February gains a year on 1 March when the year has no leap day. */
export function ageOn(birthDate, today) {
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hadBirthday = today.slice(5) >= birthDate.slice(5);
  return hadBirthday ? years : years - 1;
}

/** Whoever was born on or before the returned date is an adult today. For comparing only. */
export function latestAdultBirthDate(today) {
  return `${Number(today.slice(0, 4)) - ADULT_AGE}${today.slice(4)}`;
}

export function isPossibleBirthDate(birthDate, today) {
  return isCalendarDate(birthDate) && birthDate <= today && ageOn(birthDate, today) <= MAX_AGE;
}

export function ageGroupOf(age) {
  return age >= ADULT_AGE ? 'adult' : 'teen';
}

export function ageBandOf(age) {
  if (age < ADULT_AGE) return '14-18';
  if (age < FIRST_FIVE_YEAR_BAND) return '19-24';
  if (age >= LAST_BAND) return '60+';
  const start = age - (age % 5);
  return `${start}-${start + 4}`;
}
