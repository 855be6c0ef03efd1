import { button, dialog, expect, openTab, shownText, signIn, test } from './support/index.js';

async function openShop(page, member) {
  await signIn(page, member);
  await openTab(page, 'My');
  await page.getByRole('button', { name: /^Points/ }).click();
  await expect(page.getByRole('heading', { name: 'Point Shop' })).toBeVisible();
}

async function buy300(page) {
  await button(page, 'Buy 300 points for ₩5,500').click();
  await button(dialog(page), 'Buy').click();
}

const balance = (page, name) => page.getByRole('heading', { name, exact: true });

test('a purchase and a refund update the balance and the history', async ({ page, server }) => {
  const member = await server.member({ points: 120 });
  const recipient = await server.member();
  const roomId = await member.openRoom(recipient);
  await openShop(page, member);
  await expect(balance(page, '70 points')).toBeVisible();
  await expect(shownText(page, '−50')).toBeVisible();

  await buy300(page);
  await expect(balance(page, '370 points')).toBeVisible();
  await expect(shownText(page, '+300')).toBeVisible();
  expect(await member.balance()).toBe(370);

  await recipient.post('/me/delete', { confirmation: 'DELETE' });
  await expect(shownText(page, /^50 points returned/)).toBeVisible();
  await expect(balance(page, '420 points')).toBeVisible();
  await page.getByRole('button', { name: /^Points returned, \+50, Deleted user/ }).click();
  await expect(page).toHaveURL(new RegExp(`/room/${roomId}$`));
});

test('a purchase cut off by closing the app is credited at the next sign-in', async ({
  page,
  server,
}) => {
  const member = await server.member();
  await openShop(page, member);
  await page.route('**/points/verify', (route) => route.abort());
  await buy300(page);
  await expect(shownText(page, 'Your points are on their way')).toBeVisible();

  await page.goto('about:blank');
  await page.unrouteAll();
  expect(await member.balance()).toBe(0);
  await signIn(page, member);
  await expect(shownText(page, '300 points added')).toBeVisible();
  expect(await member.balance()).toBe(300);
});

test('the history scrolls on past its first page', async ({ page, server }) => {
  const member = await server.member({ points: 7777 });
  for (let entry = 0; entry < 40; entry += 1) await server.grant(member, 1);
  await openShop(page, member);
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(shownText(page, '+7,777')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
