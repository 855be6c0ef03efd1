import { findEvenInLooseJamo, findPattern, words } from './folding.js';

const ZERO = '[0oㅇ공영빵]';
const ONE = '(?:[1liㅣ일]|하나)';
const DIGIT = '(?:[\\doli공영빵일이삼사오육륙칠팔구]|하나|둘|셋|넷|다섯|여섯|일곱|여덟|아홉)';
const GAP = '(?:[^a-z\\d가-힣:]|[에의]|다시){0,5}';
const digits = (count) => `(?:${GAP}${DIGIT}){${count}}(?!\\d)`;

const PHONE_NUMBERS = [
  `(?<!\\d[./-]?)(?:${ZERO}|\\+?82${GAP}0?)${GAP}${ONE}${GAP}${ZERO}${digits(8)}`,
  '(?<![\\d.-])0(?:1[016-9]|2|[3-7]\\d)[ ).-]{0,2}\\d{3,4}[ .-]?\\d{4}(?!\\d)',
  '\\+\\d{1,3}(?:[ ().-]{0,2}\\d){9,11}(?!\\d)',
];

const spaced = (name) => [...name].join('[^a-z가-힣ㄱ-ㅣ]{0,2}');
const KOREAN_MESSENGER = words(`
  카카오톡 카카오 카톡 까톡 깨톡 카똑 갠톡 ㅋㅌ ㅋ톡 톡디 톡 라인 텔레그램 텔레 텔그 ㅌㄹ 인스타그램 인스타 인별
  디스코드 디코 위챗 왓츠앱 트위터 틱톡 페북 페메 아이디
`)
  .map(spaced)
  .join('|');
const ENGLISH_MESSENGER = [
  'kakao ?talk|kakao|katalk|katok|kkt|telegram|instagram|insta|ig|discord|wechat|whatsapp',
  'snapchat|snap|id|(?<!(?:bottom|up|first|last|finish) )line',
].join('|');
const LEAD_IN = '[^a-z\\d가-힣]|아이디|아디|id\\b|친추|추가|주소|계정|[은는이가로]';
const INVITATION = '으로|연락|문의|주세요|줘|해요?|하자|맞팔|팔로우|환영';

// English that follows a messenger's name in everyday writing, and the MBTI types.
const NOT_AN_ID = words(`
  reels story live feed vlog shorts challenge friends bank page dance game nitro private nono sorry
  [ei][ns][tf][jp]
`).join('|');
const ID = `(?!(?:${NOT_AN_ID})(?![\\w.]))(?=[\\d._-]{0,20}[a-z])[a-z\\d][\\w.-]{3,30}`;
// Where any word could stand, only a digit or a mark tells an id. 2nd and 40mins are none.
const MARKED_ID = `(?=[a-z]{0,30}[\\d_]|[a-z]{2,30}\\.[a-z])(?!\\d+[a-z]{1,4}\\b)${ID}`;

const NAMED_IN_KOREAN = `(?<![가-힣])[제내]?(?:${KOREAN_MESSENGER})`;
const MESSENGER_IDS = [
  `${NAMED_IN_KOREAN}(?:(?:${LEAD_IN}){0,8}${ID}|(?:${LEAD_IN}|${INVITATION}){0,8}${MARKED_ID})`,
  `(?<![\\w.-])${MARKED_ID}로?[^a-z\\d가-힣]{1,4}(?:${KOREAN_MESSENGER}|친추)(?=(?:${INVITATION})?(?![가-힣]))`,
  `\\b(?:${ENGLISH_MESSENGER})(?: id)?(?: ?[:=@] ?@?${ID}|(?: is| me)?[^a-z\\d가-힣]{1,3}${MARKED_ID})`,
  `\\b(?:kakao ?talk|kakao|katalk|line|telegram|wechat) id (?:is )?${ID}`,
  `(?<![\\w.-])[\\w.-]{1,64}(?:@| ?골뱅이 ?)[a-z\\d-]{2,30}\\.[a-z]{2,10}|@${MARKED_ID}`,
];

const DOT = ' ?(?:\\.|점|닷|\\(?dot\\)?) ?';
const CHAT_HOSTS = [
  ...['open.kakao', 'qr.kakao', 'pf.kakao', 't.me', 'telegram.me', 'line.me', 'lin.ee', 'wa.me'],
  ...['discord.gg', 'discord.com/invite', 'instagram.com', 'chat.whatsapp', 'linktr.ee'],
  ...['facebook.com', 'tiktok.com', 'x.com'],
  // A shortened link could hide any of the others.
  ...['bit.ly', 'tinyurl.com', 'url.kr', 'han.gl', 'vo.la'],
];
const NO_WARNING = '(?:(?!말[고아]|사절|조심|금지)[^.!?\\n]){0,20}?';
const LINKS = [
  `\\b(?:${CHAT_HOSTS.join('|').replaceAll('.', DOT)})(?:${DOT}com)?(?: ?/\\S*|(?<=kakao|com))`,
  // The end of an open chat's link is enough to find it.
  '/o/[gs][a-z\\d]{5,}',
  `(?:오픈 ?(?:채팅|카톡|톡|챗)|옾[챗톡챝카])방?${NO_WARNING}(?:검색|들어와|들어오세|오세요|주세요)`,
];

const CONTACT_DETAILS = new RegExp([...LINKS, ...PHONE_NUMBERS, ...MESSENGER_IDS].join('|'));

/** Where folded text first holds a phone number, messenger id or chat link, or null. */
export function findContactDetails(folded) {
  return findEvenInLooseJamo(folded, (text) => findPattern(text, CONTACT_DETAILS));
}
