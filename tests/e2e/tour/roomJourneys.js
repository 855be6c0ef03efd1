import { FIRST_MESSAGE_COST } from '../../../contract/limits.js';
import { makeScene } from '../../../server/demo/pictures/index.js';
import { DAY } from '../../../server/platform/limits.js';
import { bubbles, chatRow, longPress } from '../support/chatSteps.js';
import { addLongestCast, addMember, longest } from './cast.js';
import { expect } from './expect.js';

async function chatting({ page, server, scene, t, ...go }) {
  const { me, friend, blocked } = await addLongestCast(server);
  await go.signIn(me);
  await go.tab('chats');
  await expect(chatRow(page, friend)).toBeVisible();
  await scene('chats');
  await longPress(page, chatRow(page, friend));
  await go.overlay('row-menu');
  await go.press('chat.search.open');
  await go.type('chat.search.field', 'zzz');
  await go.see('chat.search.emptyTitle');
  await scene('no-match');
  await go.press('chat.search.close');

  for (const [name, title, notice] of [
    ['blocked', blocked.nickname, 'room.closed.byMe'],
    ['deleted', t('chat.deletedUser'), 'room.closed.deleted'],
  ]) {
    await go.pressRow(title);
    await go.see(notice);
    await scene(`room-${name}`);
    await go.press('common.back');
  }

  await go.pressRow(friend.nickname);
  await expect(bubbles(page)).toHaveCount(3);
  await scene('room');
  await longPress(page, bubbles(page).last());
  await go.overlay('message-menu');
  await go.press('chat.menu');
  await go.overlay('room-menu');
  for (const [name, action] of [
    ['leave', 'chat.actions.leave'],
    ['block', 'blocks.block'],
  ]) {
    await go.press('chat.menu');
    await go.press(action);
    await go.overlay(`${name}-dialog`);
  }
}

async function sending({ server, scene, ...go }) {
  const me = await server.member({ points: FIRST_MESSAGE_COST });
  const roomId = await me.openRoom(await server.member({ nickname: 'Sora' }));
  await go.signIn(me);
  await go.statesOf('messages', {
    path: `/rooms/${roomId}/messages`,
    open: () => go.visit(`room/${roomId}`),
    empty: 'chat.preview.none',
  });
  await go.intercept('/photos', 'offline');
  await go.press('room.composer.photo');
  await go.choosePhoto(await makeScene('flowers', 'tour'));
  await go.see('chat.status.failed');
  await scene('failed');
  await go.press('room.remove');
  await go.type('room.composer.field', 'answer me, asshole');
  await go.press('room.send');
  await go.see('room.edit');
  await scene('refused');
}

const REQUEST_WORDS = {
  en: ['Took the slow train to the coast.', 'Hi! Which beach is that?', 'This is the one near me'],
  ko: [
    '느린 기차를 타고 바다에 다녀왔어요.',
    '안녕하세요! 어느 바다예요?',
    '여기는 저희 집 앞이에요',
  ],
};

async function receiving({ server, language, scene, ...go }) {
  const [story, greeting, followUp] = REQUEST_WORDS[language];
  const me = await addMember(server, { age: 27, turn: 7 });
  const fields = { nickname: 'Taeho', gender: 'male', statusMessage: longest('statusMessage') };
  const stranger = await addMember(server, { age: 29, turn: 23, ...fields });
  const upload = async (member, context) =>
    (await member.upload(context, await makeScene('sea', context))).id;
  const post = await me.publish({ text: story, photoIds: [await upload(me, 'post')] });
  const roomId = await stranger.openRoom(me, { text: greeting, postId: post.id });
  const socket = await stranger.connect();
  await socket.say(roomId, { kind: 'photo', photoId: await upload(stranger, 'chat') });
  await socket.say(roomId, followUp);

  await go.signIn(me);
  await go.visit(`room/${roomId}`);
  await go.see('room.covered.hint');
  await scene('request');
  await go.sceneAt('intro', 'room.origin');
  await server.suspend(stranger, server.clock.now() + DAY);
  await go.see('room.partnerSuspended');
  await scene('partner-suspended');
  await server.suspend(stranger);
  await go.see('room.closed.removed');
  await scene('partner-removed');
}

export const roomJourneys = { chatting, sending, receiving };
