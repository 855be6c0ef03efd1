import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkCode, checkEmail, checkNewEmail } from './credentials.js';

test('a new email must be able to receive mail, and a stored one need not', () => {
  const undeliverable = [
    ...['minsu@naver.com,', 'ㅡㅑㅜ녀@naver.채ㅡ', 'minsu@naver.채ㅡ', '민수@naver.com'],
    ...['minsu@ㅜㅁㅍㄷㄱ.com', '.minsu@naver.com', 'min..su@naver.com', 'minsu.@naver.com'],
    ...['<minsu@naver.com>', 'a,b@naver.com', 'a@-naver.com', 'a@na_ver.com', 'a@naver.c'],
    ...['a@127.0.0.1', `${'a'.repeat(65)}@naver.com`],
  ];
  for (const typed of undeliverable) {
    assert.equal(checkNewEmail(typed).problem, 'not_an_email', typed);
    assert.equal(checkEmail(typed).problem, null, typed);
  }
  for (const typed of [" O'Neil+1@Mail.Example.co.kr ", 'a@회사.한국'.normalize('NFD')]) {
    assert.deepEqual(checkNewEmail(typed), checkEmail(typed));
  }
});

test('any address of the standard form is taken', () => {
  const isShortEnough = (email) => email.length <= 254;
  const isTaken = (email) => checkNewEmail(email).problem === null;
  fc.assert(fc.property(fc.emailAddress().filter(isShortEnough), isTaken), { seed: 1 });
});

test('a code is read as people paste or type it', () => {
  for (const typed of ['01234567', ' 0123 4567\n', '0123-4567', '０１２３４５６７']) {
    assert.deepEqual(checkCode(typed), { code: '01234567', problem: null });
  }
  for (const typed of ['', '0123456', '012345678', '0123456a']) {
    assert.equal(checkCode(typed).problem, 'not_a_code');
  }
});
