import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { screenText } from './screenText.js';

const found = (text, options) => screenText('text', text, options)?.details ?? null;

const samples = (table) => table.trim().split(/ \| |\n +/);

function assertRefused(reason, cases) {
  for (const [text, match = text] of cases.map((each) => [each].flat())) {
    assert.deepEqual(found(text), { field: 'text', reason, match }, text);
  }
}

test('abuse and solicitation are refused, and the part to change is named', () => {
  assertRefused('objectionable', [
    ['아 씨발 진짜', '씨발'],
    ['너 병신이냐', '병신'],
    ['오늘 조건만남 하실 분', '조건만남'],
    ['가슴 사진 보내줘요', '가슴 사진 보내줘'],
    ['you are a Bitch!', 'Bitch'],
    ['안녕 send nudes', 'nudes'],
  ]);
});

test('spacing, digits, styled letters and loose jamo hide nothing', () => {
  assertRefused('objectionable', [
    ...samples(`
      시 발 | 시1발 | 병.신 | 개 새 끼 | 조건 만남 | 시\u200d발 | ㅅ ㅂ | ㅅㅣㅂㅏㄹ
      ㅅ ㅣ ㅂ ㅏ ㄹ | 시바ㄹ | ｆｕｃｋ | 𝐟𝐮𝐜𝐤 | f u c k | sh1t | 시ㅡ발 | 병     신
      씨이이발 | qudtls
    `),
    ['야 시 발놈아', '시 발'],
    ['나랑섹스', '섹스'],
  ]);
});

test('phone numbers, messenger ids and chat links are refused however they are spelled', () => {
  assertRefused('contact_details', [
    ...samples(`
      010-1234-5678 | 01012345678 | ０１０ １２３４ ５６７８ | +82 10 1234 5678 | 02-123-4567
      공일공 일이삼사 오육칠팔 | 영1영-12삼4-5육78 | o1o.1234.5678 | 공일공에 1234에 5678
      카톡 minsu99 | 카 톡 아이디: minsukim | ㅋㅌ abc123 | 라인은 love_77 | minsu99 카톡
      kakao id minsukim | Insta: min.su | line ｍｉｎ９９ | @min_su | minsu@naver.com
      open.kakao.com/o/abc123 | open . kakao . com | t.me/minsu | 오픈채팅 민수 검색
      011-123-4567 | 0212345678 | ㅇ1ㅇ 1234 5678 | 010  -  1234  -  5678 | ㅋㅏㅌㅗㄱ minsu99
      카톡 주세요 abc123 | 제카톡 minsu99 | 카톡으로 abc123 | 인스타 맞팔 minsu_kim
      라인 minsukim
    `),
    ['minsu99로 카톡 주세요', 'minsu99로 카톡'],
    ['서울/25/010-1234-5678', '010-1234-5678'],
    ['연락은 010 1234 5678 로 주세요', '010 1234 5678'],
  ]);
});

test('a first message may carry contact details, but no abuse', () => {
  const options = { allowContactDetails: true };
  assert.equal(found('카톡 minsu99', options), null);
  assert.equal(found('카톡 minsu99 병신아', options).reason, 'objectionable');
});

test('ordinary Korean and English pass', () => {
  const ordinary = [
    ...samples(`
      시발점 | 새끼손가락 | 보지 못했어요 | 자지 마세요 | 새끼 고양이가 태어났어요 | 시바견
      다시 발견한 맛집 | 3시 발표 | 도시발전 | 병 신고 | 가족같은 분위기 | 아저씨발 밑에
      5개년 계획 | 쓰레기 줍기 | 불이 꺼져 있어요 | 가방을 뒤졌어요 | 뚝배기 불고기 존맛
      호텔 가자 | 꼭꼭 씹어 먹기 | 고향에 돌아가리 | 엄마를 졸라서 | 자위대 뉴스 | 좋앙ㅋㅋ ㅠㅠ
      2027.01.01 12:30:45 | 2010년 1월 12일 345명 | 10,000,000원 | 1995-2026 | 온라인 zoom 수업
      카톡 프사 바꿨어요 | 인스타 감성 카페 | 아이디어 good | 가이드라인 2027 | 지하철 2호선 라인
      I love line dancing | line 2 to Gangnam | A classic cocktail in Scunthorpe | See you @ 7pm
      ㅇㅈㄹㅇ | ㅈㅅㅂㅂ | 8등신 | 딸딸이 아빠 | 아가리어터 | 민수씨발표 잘했어요 | 유니섹스
      이 새끼 강아지 입양하실 분 | 원나잇 사절 | 오픈채팅 유도하지 말아 주세요 | No fwb
      인스타 reels 보다가 | 카카오 Friends | DAY6 라인업 | web3 아이디어 | Fukuoka | #foodporn
      waited in line 40mins | Bottom line: kindness matters | cockpit | ABO 혈액형 | Moby Dick
      shiitake | Yong-suk | my assistant | analysis | same-sex couples
    `),
    '',
  ];
  assert.deepEqual(ordinary.map((text) => found(text)?.match).filter(Boolean), []);
});

test('the named part is always a whole piece of the text, wherever the word stands', () => {
  const around = fc.string({ unit: 'grapheme', maxLength: 20 });
  fc.assert(
    fc.property(around, around, (before, after) => {
      const text = `${before} 씨1발 ${after}`;
      const { match } = found(text);
      assert.ok(match.length > 0 && match.isWellFormed() && text.includes(match));
    }),
    { seed: 1, numRuns: 500 },
  );
});
