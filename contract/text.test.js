import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkEmail, checkPassword, isDeletionWord } from './credentials.js';
import { TEXT_RULES } from './limits.js';
import { checkText, cleanText, countCharacters } from './text.js';

const FAMILY = '👨‍👩‍👧‍👦';
const problemOf = (typed, rule = TEXT_RULES.nickname) => checkText(typed, rule).problem;

test('12 syllables make a nickname and 13 do not, composed or not', () => {
  for (const form of ['NFC', 'NFD']) {
    const twelve = checkText(` ${'한'.repeat(12)} `.normalize(form), TEXT_RULES.nickname);
    assert.deepEqual(twelve, { text: '한'.repeat(12), problem: null });
    assert.equal(problemOf('한'.repeat(13).normalize(form)), 'too_long');
    assert.equal(problemOf('한'.normalize(form)), 'too_short');
  }
});

test('a character is what a person sees as one', () => {
  assert.equal(countCharacters(`${FAMILY}🇰🇷e\u0301`), 3);
  assert.equal(problemOf(FAMILY.repeat(12)), null);
  assert.equal(problemOf(FAMILY), 'too_short');
});

test('spaces and invisible fillers alone are empty', () => {
  for (const blank of [
    '',
    ' \n\t',
    '\u3000',
    '\u3164\u3164',
    '\u200b\u2060',
    '\u115f\u1160',
    '\u2800',
  ]) {
    assert.equal(problemOf(blank), 'empty');
    assert.deepEqual(checkText(blank, TEXT_RULES.statusMessage), { text: '', problem: null });
  }
});

test('direction overrides and fillers are dropped, and nothing invisible counts as a character', () => {
  assert.equal(cleanText('\u202e민수\u2066abc\u2069'), '민수abc');
  assert.equal(cleanText('\u3164 가\u200b나'), '가나');
  for (const invisible of ['\u200b', '\u3164', '\u2800', '\u200e', '\u2060', ' \u200d']) {
    assert.equal(problemOf(`가${invisible}`), 'too_short');
  }
  for (const whole of [FAMILY, '❤️‍🔥', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', 'น้ำผึ้ง', 'Nguyễn', 'می‌خواهم']) {
    assert.equal(cleanText(whole), whole);
  }
});

test('newlines and tabs pass, and other control characters do not', () => {
  const expected = { text: 'a\nb\tc', problem: null };
  assert.deepEqual(checkText('a\r\nb\tc', TEXT_RULES.message), expected);
  for (const control of ['\0', '\r', '\x1b', '\x7f', '\x85', '\ud800']) {
    assert.equal(problemOf(`a${control}b`, TEXT_RULES.message), 'control_character');
  }
  assert.equal(problemOf('two\nlines'), 'line_break');
});

test('few characters of very many bytes are too long', () => {
  assert.equal(problemOf(`a${'\u0301'.repeat(200)}b`), 'too_long');
  assert.equal(problemOf(`a${'\u0301\u200b'.repeat(300)}`, TEXT_RULES.message), 'too_long');
  assert.equal(problemOf(`a${'\u0316\u0301'.repeat(15_000)}`, TEXT_RULES.message), 'too_long');
});

test('text gives the same result however it was composed or padded', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 20 }), (typed) => {
      const clean = checkText(typed, TEXT_RULES.nickname);
      assert.deepEqual(checkText(`\n${typed.normalize('NFD')}  `, TEXT_RULES.nickname), clean);
      assert.equal(cleanText(clean.text), clean.text);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('emails are trimmed and lose their case', () => {
  const expected = { email: 'min.ji@example.com', problem: null };
  assert.deepEqual(checkEmail('  Min.Ji@Example.COM '), expected);
  for (const typed of [
    'minji',
    'a@b',
    'a b@c.kr',
    'a@b..kr',
    'a\0@b.kr',
    `${'a'.repeat(250)}@b.kr`,
  ]) {
    assert.equal(checkEmail(typed).problem, 'not_an_email');
  }
});

test('passwords take 8 to 128 characters and keep their spaces', () => {
  assert.deepEqual(checkPassword(' 123456 '), { password: ' 123456 ', problem: null });
  assert.equal(checkPassword('1234567').problem, 'too_short');
  assert.equal(checkPassword('x'.repeat(128)).problem, null);
  assert.equal(checkPassword('x'.repeat(129)).problem, 'too_long');
  assert.equal(checkPassword('비밀번호입니다요'.normalize('NFD')).password, '비밀번호입니다요');
});

test('the deletion word is taken as people type it, in either language', () => {
  assert.ok(['DELETE', ' delete ', '탈퇴', '탈퇴'.normalize('NFD')].every(isDeletionWord));
  assert.ok(!['', 'DELET', 'yes'].some(isDeletionWord));
});
