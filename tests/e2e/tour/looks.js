/* global document, getComputedStyle, requestAnimationFrame */

const HEIGHT_BY_WIDTH = { 320: 640, 390: 844, 1024: 768 };

export const WIDTHS = Object.keys(HEIGHT_BY_WIDTH).map(Number);

/** What a journey's steps are taken in. */
export const USUAL_LOOK = { width: 390, scheme: 'light' };

/**
 * Runs in the page. Does what a phone's text size setting does: it enlarges text alone, not icons
 * or spacing, and no further than a Text's props allow, which only React knows.
 */
function scaleText(scale) {
  function limitOf(element) {
    const key = Object.keys(element).find((name) => name.startsWith('__reactFiber'));
    for (let fiber = element[key]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  const texts = [...document.querySelectorAll('#root :is([dir="auto"], input, textarea)')].filter(
    (element) => !element.style.fontFamily.includes('ionicons'),
  );
  for (const text of texts) {
    text.ownSizes ??= { fontSize: text.style.fontSize, lineHeight: text.style.lineHeight };
    Object.assign(text.style, text.ownSizes);
  }
  if (scale === 1) return;

  const enlarged = texts.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const factor = Math.min(scale, limitOf(element));
    const times = (size) => (size.endsWith('px') ? `${parseFloat(size) * factor}px` : size);
    return { fontSize: times(fontSize), lineHeight: times(lineHeight) };
  });
  texts.forEach(({ style }, index) => Object.assign(style, enlarged[index]));
}

/**
 * Runs in the page. Resolves when the photos have come, a marked landmark is in view, and nothing
 * has moved for some frames.
 */
async function settle() {
  const STILL_FRAMES = 4;
  const describe = () =>
    [
      ...document.querySelectorAll(
        '#root :is([role], [style*="opacity"]):not([role=progressbar] *)',
      ),
    ]
      .map((element) => JSON.stringify(element.getBoundingClientRect()) + element.style.opacity)
      .join();
  const isLoading = (image) => !image.complete && image.loading !== 'lazy';

  let before = null;
  for (let stillFrames = 0; stillFrames < STILL_FRAMES;) {
    document.querySelector('[data-landmark]')?.scrollIntoView({ block: 'center' });
    await new Promise(requestAnimationFrame);
    const now = describe();
    stillFrames = now === before && ![...document.images].some(isLoading) ? stillFrames + 1 : 0;
    before = now;
  }
}

/** Shows whatever is on the page at another width, scheme and text size. */
export async function showIn(page, { width, scheme, textScale = 1 }) {
  await page.setViewportSize({ width, height: HEIGHT_BY_WIDTH[width] });
  await page.emulateMedia({ colorScheme: scheme });
  await page.evaluate(scaleText, 1);
  await page.evaluate(settle);
  if (textScale === 1) return;
  await page.evaluate(scaleText, textScale);
  await page.evaluate(settle);
}
