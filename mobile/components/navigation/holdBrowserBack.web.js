const holds = [];

window.navigation?.addEventListener('navigate', (event) => {
  const hold = holds.at(-1);
  // The router goes through the history too, after a screen has closed.
  if (!hold || event.navigationType !== 'traverse' || !event.userInitiated) return;
  if (event.cancelable) {
    event.preventDefault();
    hold.onBack();
  } else {
    hold.onOverruled?.();
  }
});

/**
 * The router answers the browser's back button by resetting every screen, which no guard can stop.
 * Until released, the newest hold cancels that move and calls `onBack` instead. A browser lets a
 * page do so once after each tap or key; the next press goes back, and calls `onOverruled`.
 */
export function holdBrowserBack(onBack, onOverruled) {
  const hold = { onBack, onOverruled };
  holds.push(hold);
  return () => {
    holds.splice(holds.indexOf(hold), 1);
  };
}
