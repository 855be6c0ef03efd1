import { expect, test } from './support/index.js';
import { accessFaults, layoutFaults } from './tour/audit.js';
import { createGuide } from './tour/guide.js';
import { JOURNEYS } from './tour/journeys.js';
import { showIn, USUAL_LOOK } from './tour/looks.js';

const AUDITS = [
  [{ width: 320, scheme: 'light' }, [accessFaults, layoutFaults]],
  [{ width: 320, scheme: 'light', textScale: 2 }, [layoutFaults]],
  [{ width: 1024, scheme: 'dark' }, [accessFaults, layoutFaults]],
];

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [journey, walk] of Object.entries(JOURNEYS)) {
  test(`every screen is accessible and fits: ${journey}`, async ({ page, server }) => {
    test.slow();
    const faults = [];

    async function scene(name) {
      for (const [look, audits] of AUDITS) {
        await showIn(page, look);
        const place = `${name} (${Object.values(look).join(' ')})`;
        for (const audit of audits) {
          faults.push(...(await audit(page)).map((fault) => `${place} ${fault}`));
        }
      }
      await showIn(page, USUAL_LOOK);
    }

    await walk(createGuide({ page, server, language: 'en', scene }));
    expect(faults).toEqual([]);
  });
}

test('the page names the language that it is in', async ({ page }) => {
  await page.goto('welcome');
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
  await page.getByRole('radio', { name: '한국어' }).click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ko');
});
