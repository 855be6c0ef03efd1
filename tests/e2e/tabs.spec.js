import { button, expect, openTab, signIn, test } from './support/index.js';

test('a tab keeps its place when the bar becomes a sidebar, and back', async ({ page, server }) => {
  await page.setViewportSize({ width: 700, height: 500 });
  await signIn(page, await server.member());
  await openTab(page, 'My');
  await expect(page.getByTestId('profile-grid')).toBeHidden();
  await button(page, 'Sign out').scrollIntoViewIfNeeded();
  const isSidebar = async () => (await page.getByRole('tablist').boundingBox())?.x === 0;

  for (const width of [1024, 700]) {
    await page.setViewportSize({ width, height: 500 });
    await expect.poll(isSidebar).toBe(width === 1024);
    await expect(button(page, 'Sign out')).toBeInViewport();
    await expect(button(page, 'Edit profile')).not.toBeInViewport();
  }
});
