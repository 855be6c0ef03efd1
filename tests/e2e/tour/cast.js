import { TEXT_RULES } from '../../../contract/limits.js';
import { makePortrait, makeScene } from '../../../server/demo/pictures/index.js';
import { markRead } from '../../../server/testing/conversation.js';
import { succeed } from '../../../server/testing/index.js';
import { report } from '../../../server/testing/reports.js';

const WORDS = {
  en: {
    names: ['Harin', 'Taeho', 'Yeseul', 'Gunwoo'],
    status: 'Weekend walks by the sea, and always one more café',
    story: 'Took the slow train to the coast. Worth every minute.',
    greeting: 'Hi! That lighthouse looks lovely. Where is it?',
    chat: ['Hi! Is that your cat in the photo?', 'Yes, that is Bori', 'So cute! How old is she?'],
    reply: 'Three next month, and she runs the house',
  },
  ko: {
    names: ['하린', '태호', '예슬', '건우'],
    status: '주말엔 바닷가 산책, 그리고 카페 한 곳 더',
    story: '느린 기차를 타고 바다에 다녀왔어요. 가길 잘했어요.',
    greeting: '안녕하세요! 등대 사진이 참 예뻐요. 어디예요?',
    chat: ['안녕하세요! 사진 속 고양이 키우세요?', '네, 보리예요', '너무 귀여워요! 몇 살이에요?'],
    reply: '다음 달에 세 살이에요. 우리 집 대장이죠',
  },
};

const WIDEST_WORDS = `${'W'.repeat(24)} 띄어쓰기없이끝까지이어지는아주긴낱말이에요 and a few short ones `;

/** As many characters as a rule allows, in words too wide for a line. */
export const longest = (rule) => ''.padEnd(TEXT_RULES[rule].max, WIDEST_WORDS);

/** A member with a portrait, which `turn` picks. */
export async function addMember(server, { age, turn, scenes = [], ...fields }) {
  const birthDate = `${new Date().getFullYear() - age}-01-01`;
  const member = await server.member({ birthDate, points: 320, ...fields });
  const portrait = await makePortrait({ gender: member.gender, age, turn });
  const photoIds = [(await member.upload('profile', portrait)).id];
  photoIds.push(...(await uploadScenes(member, 'profile', scenes)));
  await succeed(member.put('/me/profile', { ...member.profile, photoIds }));
  return member;
}

async function uploadScenes(member, context, scenes) {
  const ids = [];
  for (const name of scenes) {
    ids.push((await member.upload(context, await makeScene(name, 'tour'))).id);
  }
  return ids;
}

async function publish(author, text, scenes) {
  return author.publish({ text, photoIds: await uploadScenes(author, 'post', scenes) });
}

async function sendPhoto(sender, roomId, scene) {
  const [photoId] = await uploadScenes(sender, 'chat', [scene]);
  const socket = await sender.connect();
  await socket.say(roomId, { kind: 'photo', photoId });
}

/** Adults with everyday names and texts. */
export async function addEverydayCast(server, language) {
  const { names, status, story, greeting, chat, reply } = WORDS[language];
  const add = (index, fields) =>
    addMember(server, { nickname: names[index], age: 27, statusMessage: status, ...fields });
  const me = await add(0, { turn: 7 });
  const admirer = await add(3, { turn: 29, gender: 'male', regionCode: 'KR-41' });
  const friend = await add(1, { turn: 23, gender: 'male' });
  const stranger = await add(2, { turn: 24, regionCode: 'KR-26', scenes: ['sea', 'cafe'] });

  await admirer.openRoom(me, { text: greeting });
  const roomId = await me.openRoom(friend, { text: chat[0] });
  await friend.openRoom(me, { text: chat[1] });
  await sendPhoto(friend, roomId, 'cat');
  const { message } = await succeed(me.sendFirst(friend, { text: chat[2] }));
  await markRead(await friend.connect(), roomId, message.id);
  await friend.openRoom(me, { text: reply });
  await succeed(me.patch(`/rooms/${roomId}`, { favorite: true }));
  const post = await publish(stranger, story, ['sea', 'mountains', 'cafe']);
  return { me, friend, stranger, post, roomId, greeting };
}

/** Every name and text at its limit. They are teenagers, so the adults' screens never show them. */
export async function addLongestCast(server) {
  const statusMessage = longest('statusMessage');
  const add = (nickname, turn, fields) =>
    addMember(server, { nickname, turn, age: 17, statusMessage, regionCode: 'KR-47', ...fields });
  const me = await add('WWWWWWWWWWWM', 20, { points: 99_950 });
  const blocked = await add('차단당한열두글자닉네임임', 21);
  const leaver = await add('곧떠나는열두글자닉네임임', 22);
  const friend = await add('세상에서가장긴닉네임이야', 23, { gender: 'male' });
  const stranger = await add('WWWWWWWWWWWW', 24, { scenes: ['city'] });

  for (const partner of [blocked, leaver, friend]) await me.openRoom(partner);
  await succeed(me.put(`/blocks/${blocked.id}`, { keepRoom: true }));
  await succeed(leaver.post('/me/delete', { confirmation: 'DELETE' }));
  await friend.openRoom(me, { text: longest('firstMessage') });
  await friend.openRoom(me, { text: statusMessage });

  const ownPost = await publish(me, statusMessage, []);
  const post = await publish(stranger, longest('post'), ['city', 'dog', 'flowers', 'cat']);
  await report(me, 'profile', friend.id, { reason: 'underage', note: longest('reportNote') });
  return { me, friend, stranger, blocked, post, ownPost };
}
