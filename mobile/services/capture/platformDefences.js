// Android needs neither. FLAG_SECURE blanks the app switcher's picture too, and listening for
// screenshots would take the permission to read the member's whole gallery.

export async function coverInAppSwitcher() {}

export function onScreenshot() {
  return () => {};
}
