/* global document, getComputedStyle */
import axe from 'axe-core';

/** Runs in the page. */
function findLayoutFaults() {
  const SMALLEST_TARGET = 44;
  const TARGETS =
    'input, textarea, button, a, [role=button], [role=link], [role=radio], [role=switch], [role=tab]';
  const shown = (selector) =>
    [...document.querySelectorAll(`#root :is(${selector})`)].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[inert], [aria-hidden=true]'),
    );
  const nameOf = (element) => (element.ariaLabel ?? element.textContent).slice(0, 40);

  function isSmall(element) {
    const { width, height } = element.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < SMALLEST_TARGET;
  }

  /** Whether it reaches past the side of the window, or of a box that holds it. */
  function sticksOut(element) {
    const { left, right } = element.getBoundingClientRect();
    let isOutside = false;
    for (let box = element.parentElement; box; box = box.parentElement) {
      const { overflowX, display } = getComputedStyle(box);
      // The carousel is meant to go on sideways.
      if (overflowX === 'auto') return false;
      const bounds = box.getBoundingClientRect();
      isOutside ||= display !== 'contents' && (left < bounds.left - 1 || right > bounds.right + 1);
    }
    return isOutside;
  }

  function isCutOff(text) {
    const endsInDots = getComputedStyle(text).textOverflow === 'ellipsis';
    return !endsInDots && text.scrollWidth > text.clientWidth + 1;
  }

  function isTallerThanItsControl(text) {
    const control = text.closest(TARGETS);
    return control?.getBoundingClientRect().height + 1 < text.getBoundingClientRect().height;
  }

  const mustScroll = (box) => box.scrollHeight > box.clientHeight + 1;

  const texts = shown('[dir=auto]:not(input, textarea)');
  const faults = {
    'small target': shown(TARGETS).filter(isSmall),
    'sticks out': [...texts, ...shown(TARGETS)].filter(sticksOut),
    'cut off': texts.filter(isCutOff),
    'too tall': texts.filter(isTallerThanItsControl),
    'out of view': shown('[data-testid=dialog-buttons]').filter(mustScroll),
  };
  return Object.entries(faults).flatMap(([fault, elements]) =>
    elements.map((element) => `${fault}: ${nameOf(element)}`),
  );
}

/** Targets under 44 points, whatever overflows its box, and a dialog's buttons below its fold. */
export const layoutFaults = (page) => page.evaluate(findLayoutFaults);

/** What axe-core rates serious or critical. */
export async function accessFaults(page) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async () => (await globalThis.axe.run({ resultTypes: ['violations'] })).violations,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`));
}
