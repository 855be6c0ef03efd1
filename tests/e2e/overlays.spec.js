/* global document, MutationObserver */
import { cardOf } from './support/grid.js';
import {
  button,
  dialog,
  expect,
  field,
  openTab,
  pressBrowserBack,
  signIn,
  test,
} from './support/index.js';

const dialogs = (page) => page.locator('[role=dialog]');

async function openProfile(page, server) {
  const [member, other] = await server.members(2);
  await signIn(page, member);
  await cardOf(page, other).click();
  await expect(button(page, 'Block')).toBeVisible();
}

async function openQuestionOverSheet(page, server) {
  await openProfile(page, server);
  await button(page, 'Report').click();
  await field(page, 'Note (optional)').fill('Half a thought');
  await button(dialog(page), 'Close').click();
  await expect(dialogs(page)).toHaveCount(2);
}

test("the browser's Back closes the top overlay first, and then the screen", async ({
  page,
  server,
}) => {
  await openQuestionOverSheet(page, server);

  await pressBrowserBack(page);
  await expect(dialogs(page)).toHaveCount(1);
  await expect(page).toHaveURL(/\/profile\//);

  await button(dialog(page), 'Close').click();
  await button(dialog(page), 'Discard').click();
  await expect(dialogs(page)).toHaveCount(0);
  await pressBrowserBack(page);
  await expect(page).toHaveURL(/\/profiles$/);
});

test("over a form with edits, the browser's Back closes only the overlay", async ({
  page,
  server,
}) => {
  await signIn(page, await server.member());
  await openTab(page, 'My');
  await button(page, 'Edit profile').click();
  await field(page, 'Nickname').fill('Changed');
  await button(page, 'Add photo').click();
  await expect(dialogs(page)).toHaveCount(1);

  await pressBrowserBack(page);
  await expect(dialogs(page)).toHaveCount(0);
  await expect(field(page, 'Nickname')).toHaveValue('Changed');
});

test('a Back that the browser will not cancel leaves no overlay behind', async ({
  page,
  server,
}) => {
  await openQuestionOverSheet(page, server);

  await pressBrowserBack(page);
  await pressBrowserBack(page);
  await expect(page).toHaveURL(/\/profiles$/);
  await expect(dialogs(page)).toHaveCount(0);
});

/** Opens a sheet, and gives how many looks it went through as it faded and slid in. */
async function countStepsOfSheet(page) {
  // A stopped clock draws every frame, however busy the machine is.
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.evaluate(() => {
    globalThis.looks = new Set();
    new MutationObserver((changes) => {
      for (const { target } of changes) {
        if (target.closest('[role=dialog]'))
          globalThis.looks.add(target.style.opacity + target.style.transform);
      }
    }).observe(document.body, { subtree: true, attributeFilter: ['style'] });
  });
  await button(page, 'Report').click();
  await expect(async () => {
    await page.clock.runFor(500);
    await expect(button(dialog(page), 'Submit')).toBeInViewport({ timeout: 100 });
  }).toPass();
  return page.evaluate(() => globalThis.looks.size);
}

const STEPS_OF_A_JUMP = 6;

test('a sheet fades and slides in', async ({ page, server }) => {
  await page.clock.install();
  await openProfile(page, server);
  expect(await countStepsOfSheet(page)).toBeGreaterThan(STEPS_OF_A_JUMP);
});

test('under reduced motion a sheet is simply there', async ({ page, server }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.clock.install();
  await openProfile(page, server);
  expect(await countStepsOfSheet(page)).toBeLessThanOrEqual(STEPS_OF_A_JUMP);
});
