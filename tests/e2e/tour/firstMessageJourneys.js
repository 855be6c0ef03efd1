import { FIRST_MESSAGE_COST } from '../../../contract/limits.js';
import { addMember } from './cast.js';
import { expect } from './expect.js';

async function paying({ page, server, scene, ...go }) {
  const me = await server.member({ points: 30 });
  const stranger = await addMember(server, { nickname: 'Sora', age: 30, turn: 33 });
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
  await letThrough();
  await go.toast('bought', () => go.press('points.checkAgain'));
  await go.sceneAt('history', 'points.gained.admin');

  await go.press('common.back');
  await go.type('chat.compose.field', 'Hello');
  await go.setOffline(true);
  await go.see('chat.compose.offline');
  await scene('compose-offline');
  await go.setOffline(false);
  await go.intercept('/rooms/first', 'offline');
  await go.press('chat.compose.send', { cost: FIRST_MESSAGE_COST });
  await go.see('chat.compose.unconfirmedTitle');
  await scene('unconfirmed');
}

export const firstMessageJourneys = { paying };
