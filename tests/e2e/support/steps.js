import { expect } from '@playwright/test';

/** Takes a page, or a part of one such as `dialog(page)`. */
export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

/** Screens under the one in front stay in the page, hidden; this finds only what is shown. */
export const shownText = (scope, text) => scope.getByText(text).filter({ visible: true });

export const field = (scope, label) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });

export const dialog = (page) => page.getByRole('dialog').last();

export async function openTab(page, name) {
  await page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

/** The session lives in memory, so move on by tapping: `page.goto` would sign the member out. */
export async function signIn(page, { email, password }) {
  await page.goto('sign-in');
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await expect(page).toHaveURL(/\/(profiles|age-gate|profile-setup)$/);
}

/** Answers the open "Add photo" menu with these pictures, each a Buffer. */
export async function chooseFromGallery(page, pictures, label = 'Choose from gallery') {
  const opening = page.waitForEvent('filechooser');
  await button(page, label).click();
  const files = pictures.map((buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }));
  await (await opening).setFiles(files);
}

/** Presses the browser's own button. Unlike `page.goBack`, it does not wait for a move. */
export async function pressBrowserBack(page) {
  const browser = await page.context().newCDPSession(page);
  const { currentIndex, entries } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  await browser.detach();
}
