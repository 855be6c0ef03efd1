import { makeJpeg, succeed } from '../../server/testing/index.js';
import {
  bubble,
  bubbles,
  button,
  chooseFromGallery,
  composer,
  dialog,
  expect,
  labelsInOrder,
  openRoomWith,
  openTab,
  pairInRoom,
  say,
  shownText,
  signIn,
  test,
} from './support/index.js';

const storedIn = async (member, roomId) =>
  (await member.read(`/rooms/${roomId}/messages`)).items.map(({ text, kind }) => text ?? kind);

/** Every bubble tells a screen reader its status, though only the newest writes it out. */
const withStatus = (page, status) => page.getByLabel(new RegExp(`^You: .*, ${status}$`));

async function sendPhoto(page) {
  await button(page, 'Add a photo').click();
  await chooseFromGallery(page, [await makeJpeg({ width: 800, height: 600 })]);
}

test('Acceptance check 5: Continuing a chat is free', async ({ page, server }) => {
  const { mina, joon } = await pairInRoom(server);
  await signIn(page, mina);
  await openRoomWith(page, joon);
  for (const word of ['one', 'two', 'three', 'four', 'five']) await say(page, word);

  await expect(withStatus(page, 'Sent')).toHaveCount(6);
  expect(await mina.balance()).toBe(70);
});

test('Acceptance check 8: Read receipts off', async ({ page, server, openAs }) => {
  const { mina, joon, roomId } = await pairInRoom(server);
  const minasPage = await openAs(mina);
  await openRoomWith(minasPage, joon);

  await signIn(page, joon);
  await openTab(page, 'My');
  await page.getByRole('switch', { name: 'Read receipts' }).click();
  await expect.poll(async () => (await joon.read('/me')).readReceiptsOn).toBe(false);
  await openRoomWith(page, mina);
  await expect.poll(async () => (await joon.read(`/rooms/${roomId}`)).unreadCount).toBe(0);

  // A receipt would have reached Mina before this reply does.
  await say(page, 'I have seen it');
  await expect(bubble(minasPage, 'I have seen it')).toBeVisible();
  await expect(bubble(minasPage, 'Hello')).toContainText('Sent');
  await expect(bubble(minasPage, 'Read')).toHaveCount(0);
});

test('the last syllable goes once and whole, by Enter or by Send', async ({ page, server }) => {
  const { mina, joon, roomId } = await pairInRoom(server);
  await signIn(page, mina);
  await openRoomWith(page, joon);
  const keyboard = await page.context().newCDPSession(page);
  async function typeUnfinished(finished, text) {
    await composer(page).focus();
    await page.keyboard.insertText(finished);
    await keyboard.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
    await expect(composer(page)).toHaveValue(finished + text);
  }

  await typeUnfinished('안녕하세', '요');
  const whileComposing = { type: 'rawKeyDown', key: 'Enter', windowsVirtualKeyCode: 229 };
  await keyboard.send('Input.dispatchKeyEvent', whileComposing);
  await page.keyboard.insertText('요');
  await page.keyboard.press('Enter');
  await expect(composer(page)).toHaveValue('');

  await typeUnfinished('반갑습니', '다');
  await button(page, 'Send').tap();
  await expect(withStatus(page, 'Sent')).toHaveCount(3);
  await expect(composer(page)).toHaveValue('');
  expect(await storedIn(mina, roomId)).toEqual(['Hello', '안녕하세요', '반갑습니다']);
});

test('a room opens at the end of a message that is taller than the screen', async ({
  page,
  server,
}) => {
  const { mina, joon, roomId } = await pairInRoom(server);
  await (await mina.connect()).say(roomId, 'A line\n'.repeat(60));
  await signIn(page, mina);
  await openRoomWith(page, joon);

  await expect(bubble(page, 'A line').getByText('Sent')).toBeInViewport();
});

test('a photo shows at once, reaches the partner, and opens in the viewer', async ({
  page,
  server,
  openAs,
}) => {
  const { mina, joon } = await pairInRoom(server);
  const joonsPage = await openAs(joon);
  await openRoomWith(joonsPage, mina);
  await signIn(page, mina);
  await openRoomWith(page, joon);
  await expect(bubble(page, 'Hello')).toBeInViewport({ ratio: 1 });

  await page.route('**/photos?context=chat', (route) => route.abort());
  await sendPhoto(page);
  await expect(page.getByRole('progressbar', { name: 'Uploading photo' })).toBeVisible();
  await expect(bubble(page, 'Failed')).toBeVisible();
  await page.unrouteAll();
  await expect(button(page, 'Retry')).toBeVisible();
  await withStatus(page, 'Failed').click();

  await joonsPage.getByRole('button', { name: /Tap to view$/ }).click();
  await joonsPage.getByRole('button', { name: /^Mina: Photo/ }).click();
  const fullPhoto = dialog(joonsPage).locator('img[src*="/full"]');
  await expect(fullPhoto).toHaveJSProperty('naturalWidth', 800);
  await button(dialog(joonsPage), 'Close').click();

  await test.step("the sender's deletion shows live, and takes the photo", async () => {
    await succeed(mina.post('/me/delete', { confirmation: 'DELETE' }));
    await expect(joonsPage.getByRole('heading', { name: 'Deleted user' })).toBeVisible();
    await expect(bubble(joonsPage, 'Photo removed')).toBeVisible();
    await expect(bubble(joonsPage, 'Hello')).toBeVisible();
    await expect(composer(joonsPage)).toHaveCount(0);
    await expect(page).toHaveURL(/welcome$/);
  });
});

test('text, a photo and text queued offline survive closing the app, in order', async ({
  page,
  context,
  server,
}) => {
  const { mina, joon, roomId } = await pairInRoom(server);
  await signIn(page, mina);
  await openRoomWith(page, joon);
  await expect(bubble(page, 'Hello')).toBeVisible();

  await context.setOffline(true);
  await expect(shownText(page, /^Offline$/)).toBeVisible();
  await say(page, 'before');
  await sendPhoto(page);
  await expect(bubble(page, 'Sending')).toHaveCount(2);
  await say(page, 'after');
  await expect(bubble(page, 'Sending')).toHaveCount(3);
  const keptCount = () =>
    Object.keys(globalThis.localStorage).filter((key) => /^outbox/.test(key)).length;
  await expect.poll(() => page.evaluate(keptCount)).toBe(3);

  await page.goto('about:blank');
  await context.setOffline(false);
  await signIn(page, mina);
  await openRoomWith(page, joon);

  await expect(withStatus(page, 'Sent')).toHaveCount(4);
  expect(await storedIn(mina, roomId)).toEqual(['Hello', 'before', 'photo', 'after']);
  const shown = (await labelsInOrder(bubbles(page))).map((label) => label.split(',')[0]);
  expect(shown).toEqual(['You: Hello', 'You: before', 'You: Photo', 'You: after']);
  await expect.poll(() => page.evaluate(keptCount)).toBe(0);
});
