import { FIRST_MESSAGE_COST } from '../../../contract/limits.js';
import { makeScene } from '../../../server/demo/pictures/index.js';
import { bubbles, chatRow, longPress } from '../support/chatSteps.js';
import { addLongestCast } from './cast.js';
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
}

export const roomJourneys = { chatting, sending };
