import { FIRST_MESSAGE_COST } from '../../../contract/limits.js';
import { putOnSale } from '../../../server/points/products.js';
import { addMember } from './cast.js';
import { expect } from './expect.js';

async function paying({ page, server, scene, ...go }) {
  const me = await server.member({ points: 30 });
  const stranger = await addMember(server, { nickname: 'Sora', age: 30, turn: 33 });
  await server.ctx.db
    .updateTable('memberActivity')
    .set({ lastDay: 0 })
    .where('memberId', '=', stranger.id)
    .execute();
  await go.signIn(me);
  await go.visit(`compose/${stranger.id}`);
  await go.see('common.errors.not_enough_points');
  await scene('not-enough-points');
  await go.press('chat.compose.shop');
  await go.see('points.demoStore');
  await scene('shop');
  await page.getByRole('button', { name: /₩/ }).first().click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await scene('payment-dialog');

  const letThrough = await go.intercept('/points/verify', 'error');
  await go.press('points.buy');
  await go.see('points.creditError.delayed.title');
  await scene('delayed');
  // Offline, the app's own retries cannot bring the toast before it is watched for.
  await go.setOffline(true);
  await letThrough();
  await go.toast('bought', () => go.setOffline(false));

  const scammer = await addMember(server, { nickname: 'Doyun', age: 28, turn: 34 });
  await me.openRoom(scammer);
  await go.toast('refunded', () => server.suspend(scammer));
  await go.sceneAt('history', 'points.cause.recipient_removed');

  await putOnSale(server.ctx, { storeSku: 'points_100', points: 120, priceLabel: '₩2,500' });
  await page.getByRole('button', { name: /₩2,200/ }).click();
  await go.overlay('product-changed');

  await go.press('common.back');
  await go.type('chat.compose.field', 'Hello');
  await go.setOffline(true);
  await go.see('chat.compose.offline');
  await scene('compose-offline');
  await go.setOffline(false);
  await go.see('chat.compose.awayTitle');
  await go.type('chat.compose.field', '야 씨발 안녕');
  await go.press('chat.compose.send', { cost: FIRST_MESSAGE_COST });
  await go.see('chat.compose.notCharged');
  await scene('screened');
  await go.type('chat.compose.field', 'Hello');
  await go.intercept('/rooms/first', 'offline');
  await go.press('chat.compose.send', { cost: FIRST_MESSAGE_COST });
  await go.see('chat.compose.unconfirmedTitle');
  await scene('unconfirmed');
}

async function inbox({ server, scene, ...go }) {
  const me = await addMember(server, { nickname: 'Harin', age: 27, turn: 7 });
  const add = (nickname, turn) => addMember(server, { nickname, turn, age: 28, gender: 'male' });
  const friend = await add('Taeho', 23);
  const admirer = await add('세상에서가장긴닉네임이야', 29);
  await me.openRoom(await add('Minjun', 31), { text: 'Hi! Is that your cat in the photo?' });
  const roomId = await me.openRoom(friend);
  await friend.openRoom(me, { text: 'Yes, that is Bori' });
  await go.signIn(me);
  await go.visit(`room/${roomId}`);
  await go.type('room.composer.field', 'How old is she?');

  const text = 'Hi! That lighthouse looks lovely. Where is it?';
  await go.toast('banner', () => admirer.openRoom(me, { text }), 'message-banner');
  await go.visit('chats');
  await go.see('chat.waitingFor.partner');
  await scene('rows');
  await me.openRoom(admirer);
  await go.choose('chat.chips.new');
  await go.see('chat.empty.new.title');
  await scene('no-requests');
}

export const firstMessageJourneys = { paying, inbox };
