import {
  bubble,
  button,
  dialog,
  expect,
  openRoomWith,
  pairInRoom,
  shownText,
  signIn,
  test,
} from './support/index.js';

const MARGIN = 60;

test('piled marks stay in their bubble, and a toast stays off the blocked notice', async ({
  page,
  server,
}) => {
  const { mina, joon, roomId } = await pairInRoom(server);
  const socket = await joon.connect();
  const texts = [`Pile${'\u0301'.repeat(200)}`, 'น้ำผึ้งที่ปื๊ด Nguyễn Thị Hậu'];
  await socket.say(roomId, { kind: 'text', text: texts[1] });
  await socket.say(roomId, { kind: 'text', text: texts[0] });
  await signIn(page, mina);
  await openRoomWith(page, joon);

  await test.step('hiding the pile changes nothing above it', async () => {
    const pile = bubble(page, 'Pil');
    await pile.hover();
    const { x, y, width } = await pile.boundingBox();
    const above = () => page.screenshot({ clip: { x, y: y - MARGIN, width, height: MARGIN - 1 } });
    const withPile = await above();
    await pile.evaluate((element) => element.style.setProperty('opacity', '0'));
    expect(withPile.equals(await above())).toBe(true);
    await pile.evaluate((element) => element.style.removeProperty('opacity'));
    await expect(shownText(page, texts[1])).toHaveCSS('overflow', 'visible');
  });

  await button(page, 'Chat menu').click();
  await dialog(page).getByText('Block').click();
  await dialog(page).getByRole('button', { name: /keep/ }).click();
  const notice = page.getByRole('alert').filter({ has: button(page, 'Unblock') });
  await expect(async () => {
    const toast = await page.getByTestId('toast').boundingBox();
    expect(toast.y + toast.height).toBeLessThan((await notice.boundingBox()).y);
  }).toPass({ timeout: 20_000 });
});
