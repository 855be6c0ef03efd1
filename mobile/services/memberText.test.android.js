// Nothing here depends on the preset, so it runs under one of them.
import * as fc from 'fast-check';
import { i18n } from './i18n';
import { hasStackedMarks, isolate } from './memberText';

test.each([
  ['Mina', 'Mina is blocked'],
  ['<b>&$1', '<b>&$1 is blocked'],
  ['\u202Eanim', 'anim is blocked'],
  ['\u2069שרה', '\u200E\u2068שרה\u2069 is blocked'],
])('the name %j does not reorder its sentence', (name, sentence) => {
  expect(i18n.t('blocks.blocked', { name })).toBe(sentence);
});

test('whatever a name holds, its direction ends where it does', () => {
  const pieces = [...'a가1 שم\u200F\u202A\u202B\u202C\u202D\u202E\u2066\u2067\u2068\u2069'];
  const isContained = (text) =>
    /^[a가1 ]*$|^\u200E\u2068[a가1 שم\u200F]+\u2069$/.test(isolate(text));
  fc.assert(fc.property(fc.string({ unit: fc.constantFrom(...pieces) }), isContained), {
    seed: 18,
  });
});

test.each([
  ['a pile', `a${'\u0301'.repeat(200)}`, true],
  ['a pile with joiners', `ก${'\u0E49\u200D'.repeat(50)}`, true],
  ['Thai', 'น้ำผึ้งที่กี่ปื๊ด', false],
  ['Vietnamese', 'Nguyễn Thị Ngọc Hậu'.normalize('NFD'), false],
  ['emoji', '❤️‍🔥1️⃣👨‍👩‍👧', false],
])('only stacked marks are clipped: %s', (_, text, isClipped) => {
  expect(hasStackedMarks(text)).toBe(isClipped);
});
