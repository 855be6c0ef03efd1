import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assemble, disassemble } from 'es-hangul';
import fc from 'fast-check';
import { isReservedNickname, nameMatcher } from './nicknames.js';

test('names of the staff, the product and deleted accounts are reserved however they are written', () => {
  const reserved = [
    ...['운영자', '관리자', 'Moderator', 'Profile Chat', 'Deleted user', '탈퇴한 회원'],
    ...['운 영 자', '[관리자]', '【운영자】', 'ＡＤＭＩＮ', 'mOdErAtOr', '운영자1', '★관리자님★'],
    ...['프로필챗 운영팀', '공식 운영자', '운\u3164영\u200b자', '관리자'.normalize('NFD')],
  ];
  assert.deepEqual(reserved.filter(isReservedNickname), reserved);
});

test('an ordinary name that contains such a word is free', () => {
  const ordinary = ['카페운영자', '체중관리자', 'Badminton', 'Staffan', '프로필', '팀장', '1004'];
  assert.deepEqual(ordinary.filter(isReservedNickname), []);
});

test('a search finds a name at each step of typing it, and by its initials', () => {
  for (const typed of ['ㄱ', '기', '김ㅅ', '김성', '김서여', '김서연', 'ㄱㅅㅇ', 'ㄳㅇ', '서연']) {
    assert.ok(nameMatcher(typed)('김서연'), typed);
  }
  assert.ok(nameMatcher(' 서연'.normalize('NFD'))('김서연'));
  assert.ok(nameMatcher('MIN')('Minji'));
  assert.ok(nameMatcher('ㅋㅋ')('ㅋㅋ루'));
  for (const typed of ['박', '김수', 'ㄱㅇ', 'ㅁ', '%']) {
    assert.ok(!nameMatcher(typed)('김서연'), typed);
  }
});

test('whatever a keyboard shows on the way to a name finds that name', () => {
  const syllable = fc.integer({ min: 0xac00, max: 0xd7a3 }).map(String.fromCharCode);
  fc.assert(
    fc.property(fc.string({ unit: syllable, minLength: 2, maxLength: 4 }), (name) => {
      const keys = [...disassemble(name)];
      const shown = keys.map((key, index) => assemble(keys.slice(0, index + 1)));
      assert.ok(shown.every((typed) => nameMatcher(typed)(name)));
    }),
    { seed: 1, numRuns: 200 },
  );
});
