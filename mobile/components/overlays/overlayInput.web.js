const dismissers = [];

function dismissOnEscape(event) {
  if (event.key === 'Escape' && !event.isComposing) dismissers.at(-1)?.();
}

// On the way down, since a text field keeps its keys from bubbling.
document.addEventListener('keydown', dismissOnEscape, { capture: true });

/** Escape dismisses the overlay that opened last. */
export function onDismissKey(dismiss) {
  dismissers.push(dismiss);
  return () => dismissers.splice(dismissers.indexOf(dismiss), 1);
}

export function rememberFocus() {
  const element = document.activeElement;
  // The element cannot take focus until its layer has been uncovered.
  return () =>
    requestAnimationFrame(() => {
      if (document.activeElement === document.body) element.focus({ preventScroll: true });
    });
}

/** Moves keyboard focus into a new overlay, and keeps the end of a long press from tapping it. */
export function takeInput(element) {
  if (!element.contains(document.activeElement)) {
    element.tabIndex = -1;
    element.focus({ preventScroll: true });
  }
  const swallow = (event) => event.cancelable && event.preventDefault();
  const stopSwallowing = () => document.removeEventListener('touchend', swallow, true);
  document.addEventListener('touchend', swallow, { capture: true, once: true, passive: false });
  document.addEventListener('touchstart', stopSwallowing, { capture: true, once: true });
}
