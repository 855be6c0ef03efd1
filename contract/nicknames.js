import { disassemble } from 'es-hangul';
import { searchKey } from './text.js';

const PRODUCT = '(profilechat|프로필챗|프로필채팅)';
const STAFF = [
  '운영자|운영진|운영팀|관리자|관리팀|고객센터|고객지원|모더레이터|공지사항',
  'moderator|admin|administrator|operator|staff|support|helpdesk',
].join('|');
const OFFICIAL = '(공식|official|팀|team)';
const GONE = '(탈퇴한?|삭제된)(회원|사용자|계정)|deleted(user|member|account)';
const RESERVED = new RegExp(
  `^(${OFFICIAL}?(${PRODUCT}(${STAFF})?|${STAFF})${OFFICIAL}?|${GONE})(님|입니다)?$`,
);
const NOT_A_LETTER = /[\P{L}\p{Default_Ignorable_Code_Point}]/gu;
const HANGUL = /[가-힣ㄱ-ㅣ]/g;
const ONLY_CONSONANTS = /^[ㄱ-ㅎ]+$/;

// Kept for each letter, because one search may spell out thousands of names.
const knownKeystrokes = {};
const keystrokesOf = (letter) => (knownKeystrokes[letter] ??= disassemble(letter));
const initialOf = (letter) => keystrokesOf(letter)[0];

/** Whether a nickname poses as the staff, the product or a deleted account. */
export function isReservedNickname(nickname) {
  return RESERVED.test(nickname.normalize('NFKC').toLowerCase().replace(NOT_A_LETTER, ''));
}

/**
 * Gives a test of nicknames against a search that may be half typed. A Korean keyboard shows 김성
 * on the way to 김서연, so the two are compared as keystrokes. Consonants alone are initials.
 */
export function nameMatcher(typed) {
  const keystrokes = searchKey(typed).replace(HANGUL, keystrokesOf);
  const spell = ONLY_CONSONANTS.test(keystrokes) ? initialOf : keystrokesOf;
  return (nickname) => nickname.toLowerCase().replace(HANGUL, spell).includes(keystrokes);
}
