// The tour sets `window.blocksCaptures`, and sends the window a "screenshot" event.

export async function preventScreenCaptureAsync() {
  if (!window.blocksCaptures) throw new Error('The window is not attached');
}

export async function enableAppSwitcherProtectionAsync() {}

export function addScreenshotListener(listener) {
  window.addEventListener('screenshot', listener);
  return { remove: () => window.removeEventListener('screenshot', listener) };
}
