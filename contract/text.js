import { countGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_BYTES_PER_CHARACTER = 32;
const ONLY_INVISIBLE = /^[\s\p{Default_Ignorable_Code_Point}\u2800]*$/u;
// All that draws nothing but the joiner, without which one emoji would count as several.
const INVISIBLE = /(?!\u200d)[\s\p{Default_Ignorable_Code_Point}\u2800]/gu;
// A lone surrogate (Cs) has no UTF-8 form, so it could not be stored as typed.
const FORBIDDEN_CHARACTER = /(?![\n\t])[\p{Cc}\p{Cs}]/u;
// Normalising sorts each run of marks in quadratic time, and no script stacks this many.
const PILE_OF_MARKS = /\p{M}{256}/u;
// These turn the rest of a line round, and would take our own text beside it along.
const DIRECTION_OVERRIDE = /[\u202a-\u202e\u2066-\u2069]/g;
// Joiners, variation selectors and tags are not here: they hold emoji and some scripts together.
const FILLER = /[\u00ad\u115f\u1160\u180e\u200b\u2060-\u2064\u3164\ufeff\uffa0]/g;
const LINE_BREAK = /[\n\t\u2028\u2029]/;

const utf8 = new TextEncoder();

function withoutHiddenCharacters(typed) {
  return typed.replace(DIRECTION_OVERRIDE, '').replace(FILLER, '');
}

/** The form in which text is counted, stored and compared. */
export function cleanText(typed) {
  const text = withoutHiddenCharacters(typed).replaceAll('\r\n', '\n').normalize('NFC').trim();
  return ONLY_INVISIBLE.test(text) ? '' : text;
}

export function countCharacters(typed) {
  return countGraphemes(cleanText(typed));
}

/** The form in which text is searched: cleaned, and without case. */
export function searchKey(typed) {
  return cleanText(typed).toLowerCase();
}

/**
 * Checks typed text against one of TEXT_RULES. Gives the cleaned text and a problem:
 * null, 'empty', 'too_short', 'too_long', 'control_character' or 'line_break'.
 */
export function checkText(typed, rule) {
  if (PILE_OF_MARKS.test(withoutHiddenCharacters(typed)))
    return { text: typed, problem: 'too_long' };
  const text = cleanText(typed);
  return { text, problem: findProblem(text, rule) };
}

function findProblem(text, { min, max, singleLine }) {
  if (text === '') return min > 0 ? 'empty' : null;
  if (FORBIDDEN_CHARACTER.test(text)) return 'control_character';
  if (singleLine && LINE_BREAK.test(text)) return 'line_break';
  if (isLongerThan(text, max)) return 'too_long';
  if (min > 1 && countGraphemes(text.replace(INVISIBLE, '')) < min) return 'too_short';
  return null;
}

function isLongerThan(text, max) {
  // Every character takes at least one code unit, so most text needs no segmenting.
  if (text.length <= max) return false;
  if (utf8.encode(text).length > max * MAX_BYTES_PER_CHARACTER) return true;
  return countGraphemes(text) > max;
}
