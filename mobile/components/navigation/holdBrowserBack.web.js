/**
 * The router answers the browser's back button by resetting every screen, which no guard can stop.
 * Until released, this cancels that move and calls `onBack` instead, where the browser lets it.
 */
export function holdBrowserBack(onBack) {
  function hold(event) {
    if (event.navigationType !== 'traverse' || !event.cancelable) return;
    event.preventDefault();
    onBack();
  }
  window.navigation?.addEventListener('navigate', hold);
  return () => window.navigation?.removeEventListener('navigate', hold);
}
