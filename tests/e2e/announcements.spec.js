/* global document, MutationObserver */
import { expect, pairInRoom, signIn, openTab, test } from './support/index.js';

/** Gives a function for all that has since been added to a region that a screen reader follows. */
async function listen(page) {
  await page.evaluate(() => {
    globalThis.heard = [];
    for (const region of document.querySelectorAll('[role=log], [aria-live=polite]')) {
      const hear = () => globalThis.heard.push(region.textContent);
      new MutationObserver(hear).observe(region, { childList: true, subtree: true });
    }
  });
  return () => page.evaluate(() => globalThis.heard.join());
}

test('a new message and a failure are announced on any tab', async ({ page, server }) => {
  const { mina, joon, roomId } = await pairInRoom(server);
  await signIn(page, mina);
  await openTab(page, 'Chats');
  await expect(page.getByTestId('chat-row')).toBeVisible();
  await openTab(page, 'My');
  const heard = await listen(page);

  await (await joon.connect()).say(roomId, 'Are you there?');
  await expect.poll(heard).toContain('New message from Joon');

  await page.route('**/me/settings', (route) =>
    route.fulfill({ status: 500, json: { error: { code: 'internal' } } }),
  );
  await page.getByRole('switch', { name: /^Read receipts/ }).click();
  await expect.poll(heard).toContain('Something went wrong.');
});
