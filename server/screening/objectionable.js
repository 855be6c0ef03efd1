import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
} from 'obscenity';
import { findEvenInLooseJamo, findPattern, joinLetters, spanAt, words } from './folding.js';
import { ORDINARY, PATTERNS, WORDS } from './koreanWords.js';

const anyOf = (patterns, flags) =>
  new RegExp(patterns.map(({ source }) => source).join('|'), flags);

const WORD_START = '(?<![가-힣\\d])(?=[a-z가-힣ㄱ-ㅣ])';
const WORD_END = '(?=(?:[아야이들년놈]|새끼){0,3}(?![가-힣]))';
const longestFirst = [...new Set(WORDS)].sort((one, other) => other.length - one.length);
const wordsWith = (gap) => `(?:${longestFirst.map((word) => [...word].join(gap)).join('|')})`;

const ORDINARY_WORD = anyOf(ORDINARY, 'g');
const KOREAN = [
  // ㅡ is typed as a dash.
  new RegExp(WORD_START + wordsWith('[^a-z가-힣ㄱ-ㅠㅢㅣ\\s]{0,4}')),
  anyOf(PATTERNS),
  // With spaces in it, a word must also end where the text's word does: 병 신고 is innocent.
  new RegExp(WORD_START + wordsWith('[^a-z가-힣ㄱ-ㅣ]{0,8}') + WORD_END),
];

// Names, and words for who a member is or for what happened to them.
const HARMLESS_ENGLISH = words('dick sex rape anal tit cum negro scat ass abo');
// In obscenity's notation, where | is the edge of a word.
const ENGLISH_PHRASES = [
  ...['|asshole', '|dickhead', 'suck my dick', '|my dick|', '|dick pic', '|rape you|', '|rape u|'],
  ...['|have sex|', '|want sex|', '|wanna sex|', '|for sex|', '|sex chat', '|sex partner'],
  ...['|sexting|', '|tits|', '|nudes|', '|send nude|', '|horny|', '|onlyfans|', '|fwb|'],
  ...['|sugar daddy|', '|sugar baby|', '|kill yourself|', '|kys|', '|stfu|', '|biatch', '|phuck'],
];
const ORDINARY_ENGLISH = [
  ...words('fukuoka fukushima fukui shiitake shitzu cockpit pussycat retardant booboo foodporn'),
  ...['food porn', 'pussy willow', 'no fwb', 'no nudes', 'not looking for sex'],
];

function createEnglishMatcher() {
  const dataset = new DataSet()
    .addAll(englishDataset)
    .removePhrasesIf(({ metadata }) => HARMLESS_ENGLISH.includes(metadata.originalWord));
  for (const text of ENGLISH_PHRASES) {
    dataset.addPhrase((phrase) => phrase.addPattern(parseRawPattern(text)));
  }
  const { blacklistedTerms, whitelistedTerms } = dataset.build();
  return new RegExpMatcher({
    blacklistedTerms,
    whitelistedTerms: [...whitelistedTerms, ...ORDINARY_ENGLISH],
    ...englishRecommendedTransformers,
  });
}
const english = createEnglishMatcher();

function findKorean(folded) {
  const text = folded.replace(ORDINARY_WORD, (word) => '가'.repeat(word.length));
  return KOREAN.reduce((found, pattern) => found ?? findPattern(text, pattern), null);
}

function findEnglish(folded) {
  // The matcher is slow for each character, so it is given only the span that has Latin letters.
  const latin = /[a-z](?:.*[a-z])?\S*/s.exec(folded);
  if (!latin) return null;
  const text = joinLetters(latin[0]);
  const [found] = english.getAllMatches(text, true);
  if (!found) return null;
  const { start, end } = spanAt(text, found.startIndex, found.endIndex + 1 - found.startIndex);
  return { start: latin.index + start, end: latin.index + end };
}

/** Where folded text first holds abuse or sexual solicitation, as `{ start, end }`, or null. */
export function findObjectionable(folded) {
  return findEvenInLooseJamo(folded, findKorean) ?? findEnglish(folded);
}
