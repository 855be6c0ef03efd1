// Members' text is stored as it was typed, so the app keeps it from disturbing what is round it.

const DIRECTION_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g;
// The blocks of the right-to-left scripts, and the right-to-left mark.
const RIGHT_TO_LEFT =
  /[\u0590-\u08FF\u200F\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;
// Thai and Vietnamese put at most three on a letter. A joiner between marks does not part them.
const STACKED_MARKS = /(?:\p{M}\p{Cf}*){4}/u;

const LEFT_TO_RIGHT_MARK = '\u200E';
const START_OF_ISOLATE = '\u2068';
const END_OF_ISOLATE = '\u2069';

/**
 * Makes `text` safe to put into one of the app's sentences: it keeps its own direction, and cannot
 * turn the rest round. The mark in front keeps a sentence that starts with it left to right.
 */
export function isolate(text) {
  const plain = text.replace(DIRECTION_CONTROLS, '');
  if (!RIGHT_TO_LEFT.test(plain)) return plain;
  return `${LEFT_TO_RIGHT_MARK}${START_OF_ISOLATE}${plain}${END_OF_ISOLATE}`;
}

/** Whether a letter carries so many combining marks that they would be drawn outside its line. */
export const hasStackedMarks = (text) => STACKED_MARKS.test(text);
