import { expect } from '@playwright/test';
import { dialog } from './steps.js';

// The grids of the last few filters stay in the page, hidden.
const grid = (page) => page.getByTestId('profile-grid').filter({ visible: true });

/** The cards that are mounted, which is more than those on screen. */
export const cards = (page) => grid(page).getByTestId('profile-card');

export const cardOf = (page, { nickname }) => cards(page).filter({ hasText: nickname });

/** The list recycles its rows, so their order in the page is not their order on screen. */
export function nicknamesInOrder(page) {
  return cards(page).evaluateAll((elements) =>
    elements
      .map((element) => ({ label: element.ariaLabel, box: element.getBoundingClientRect() }))
      .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
      .map(({ label }) => label.split(',')[0]),
  );
}

export function expectCards(page, members) {
  return expect.poll(() => nicknamesInOrder(page)).toEqual(members.map(({ nickname }) => nickname));
}

export const chooseGender = (page, name) => page.getByRole('radio', { name, exact: true }).click();

export async function chooseRegion(page, name) {
  await page.getByRole('button', { name: /^Region:/ }).click();
  await dialog(page).getByRole('radio', { name, exact: true }).click();
}

export const scrollOffset = (page) => grid(page).evaluate((element) => element.scrollTop);

/** Resolves once the browser has sent its scroll event. */
export function scrollGridTo(page, offset) {
  return grid(page).evaluate(async (element, top) => {
    element.scrollTop = top;
    await new Promise(globalThis.requestAnimationFrame);
    await new Promise(globalThis.requestAnimationFrame);
  }, offset);
}

export const scrollToEnd = (page) => scrollGridTo(page, 10_000_000);

/** Scrolls through the pages as they load, until `locator` is mounted. */
export function scrollUntilMounted(page, locator) {
  const step = async () => {
    await scrollToEnd(page);
    return locator.count();
  };
  return expect.poll(step, { intervals: [10], timeout: 100_000 }).toBe(1);
}
