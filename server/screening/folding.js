// Each step keeps the text's length, so that a match has the same indexes in the typed text.
const PAD = '\u2060';

// Full-width, circled, boxed and mathematical letters and digits.
const STYLED = /[！-～①-⓪㉠-㉻\u{1d400}-\u{1d7ff}\u{1f130}-\u{1f149}]/gu;
const CONSONANT_AND_VOWEL = /[ㄱ-ㅎ] ?[ㅏ-ㅣ]/g;
// In Unicode's order. ㅋ and ㅎ are laughter far more often than the end of a syllable.
const FINALS = '-ㄱㄲㄳㄴㄵㄶㄷㄹㄺㄻㄼㄽㄾㄿㅀㅁㅂㅄㅅㅆㅇㅈㅊㅋㅌㅍㅎ';
const SYLLABLE_AND_FINAL = /[가-힣](?:\u2060{1,2} ?)?[ㄱ-ㅊㅌㅍ]/g;
const SPELLED_OUT = /(?<![a-z])[a-z](?:[^\p{L}\p{N}]{1,2}[a-z](?![a-z])){2,}/gu;

export const words = (text) => text.trim().split(/\s+/);

function rewrite(text, pattern, change) {
  return text.replace(pattern, (found) => change(found).padEnd(found.length, PAD));
}

function plainForm(character) {
  const plain = character.normalize('NFKC');
  return plain.length === 1 ? plain : character;
}

function addFinal(found) {
  const syllable = found.charCodeAt(0);
  const hasFinal = (syllable - '가'.charCodeAt(0)) % FINALS.length > 0;
  const final = FINALS.indexOf(found.at(-1));
  return hasFinal || final < 0 ? found : String.fromCharCode(syllable + final);
}

/** Lower case, with styled letters made plain. */
export function fold(text) {
  return rewrite(text, STYLED, plainForm).replace(/[A-Z]+/g, (run) => run.toLowerCase());
}

/** ㅎㅏㄴ becomes 한. */
function joinJamo(folded) {
  const compose = (pair) => pair.replace(' ', '').normalize('NFKC');
  return rewrite(rewrite(folded, CONSONANT_AND_VOWEL, compose), SYLLABLE_AND_FINAL, addFinal);
}

/** Gives what `find` does for the text as typed, or else with its jamo joined. */
export function findEvenInLooseJamo(folded, find) {
  const joined = joinJamo(folded);
  return find(folded) ?? (joined === folded ? null : find(joined));
}

/** "w o r d" and "w.o.r.d" become "word". */
export function joinLetters(folded) {
  return rewrite(folded, SPELLED_OUT, (run) => run.replace(/[^a-z]/g, ''));
}

/** The span of a match in folded text, with the places that folding freed at its end. */
export function spanAt(folded, start, length) {
  let end = start + length;
  while (folded[end] === PAD) end += 1;
  return { start, end };
}

export function findPattern(folded, pattern) {
  const found = pattern.exec(folded);
  return found && spanAt(folded, found.index, found[0].length);
}
