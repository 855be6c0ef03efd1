import { findPattern } from './folding.js';

const ZERO = '[0o공영빵]';
const ONE = '(?:[1li일]|하나)';
const DIGIT = '(?:[\\doli공영빵일이삼사오육륙칠팔구]|하나|둘|셋|넷|다섯|여섯|일곱|여덟|아홉)';
const GAP = '(?:[^a-z\\d가-힣:]|[에의]|다시){0,4}';
const digits = (count) => `(?:${GAP}${DIGIT}){${count}}(?!\\d)`;

const PHONE_NUMBERS = [
  `(?<!\\d[./-]?)(?:${ZERO}|\\+82${GAP}0?)${GAP}${ONE}${GAP}${ZERO}${digits(8)}`,
  '(?<![\\d.-])0(?:2|[3-7]\\d)[ ).-]{0,2}\\d{3,4}[ .-]\\d{4}(?!\\d)',
  '\\+\\d{1,3}(?:[ ().-]{0,2}\\d){9,11}(?!\\d)',
];

const spaced = (names) => names.map((name) => [...name].join('[^a-z가-힣ㄱ-ㅣ]{0,2}')).join('|');
const KOREAN_MESSENGER = spaced([
  ...[
    '카카오톡',
    '카카오',
    '카톡',
    '까톡',
    '깨톡',
    '갠톡',
    'ㅋㅌ',
    '라인',
    '텔레그램',
    '텔레',
    '텔그',
  ],
  ...[
    '인스타그램',
    '인스타',
    '인별',
    '디스코드',
    '디코',
    '위챗',
    '왓츠앱',
    '트위터',
    '틱톡',
    '아이디',
  ],
]);
const ENGLISH_MESSENGER =
  'kakao ?talk|kakao|katalk|line|telegram|instagram|insta|ig|discord|wechat|whatsapp|snapchat|snap|id';
const LEAD_IN = '(?:[^a-z\\d가-힣]|아이디|아디|id\\b|친추|추가|주소|계정|[은는이가로])';
const ID = '(?=[\\d._-]{0,20}[a-z])[a-z\\d][\\w.-]{3,30}';
// After an English word, only a digit or a mark tells an id from the rest of the sentence.
const MARKED_ID = `(?=[a-z]{0,30}[\\d_]|[a-z]{2,30}\\.[a-z])(?!\\d+(?:st|nd|rd|th|[ap]m)\\b)${ID}`;

const MESSENGER_IDS = [
  `(?<![가-힣])(?:${KOREAN_MESSENGER})${LEAD_IN}{0,8}${ID}`,
  `(?<![\\w.-])${MARKED_ID}[^a-z\\d가-힣]{1,3}(?:${KOREAN_MESSENGER})`,
  `\\b(?:${ENGLISH_MESSENGER})(?: id)?(?: ?[:=@] ?@?${ID}|(?: is| me)?[^a-z\\d가-힣]{1,3}${MARKED_ID})`,
  `\\b(?:kakao ?talk|kakao|katalk|line|telegram|wechat) id (?:is )?${ID}`,
  `(?<![\\w.-])[\\w.-]{1,64}@[a-z\\d-]{2,30}\\.[a-z]{2,10}|@${MARKED_ID}`,
];

const DOT = ' ?(?:\\.|점|닷|\\(?dot\\)?) ?';
const CHAT_HOSTS = [
  ...['open.kakao', 'qr.kakao', 'pf.kakao', 't.me', 'telegram.me', 'line.me', 'lin.ee', 'wa.me'],
  ...['discord.gg', 'discord.com/invite', 'instagram.com', 'chat.whatsapp', 'linktr.ee'],
  // A shortened link could hide any of the others.
  ...['bit.ly', 'tinyurl.com', 'url.kr', 'han.gl', 'vo.la'],
];
const LINKS = [
  `\\b(?:${CHAT_HOSTS.join('|').replaceAll('.', DOT)})(?:${DOT}com)?(?: ?/\\S*|(?<=kakao|com))`,
  '(?:오픈 ?(?:채팅|카톡|톡|챗)|옾[챗톡챝카])방?[^.!?\\n]{0,20}?(?:검색|들어와|들어오세|오세요|주세요)',
];

const CONTACT_DETAILS = new RegExp([...LINKS, ...PHONE_NUMBERS, ...MESSENGER_IDS].join('|'));

/** Where folded text first holds a phone number, messenger id or chat link, or null. */
export function findContactDetails(folded) {
  return findPattern(folded, CONTACT_DETAILS);
}
