import { addScreenshotListener, enableAppSwitcherProtectionAsync } from 'expo-screen-capture';

const FULL_BLUR = 1;

export function coverInAppSwitcher() {
  return enableAppSwitcherProtectionAsync(FULL_BLUR);
}

/** iOS says so only after the picture has been taken. Gives a function that stops listening. */
export function onScreenshot(listener) {
  const subscription = addScreenshotListener(listener);
  return () => subscription.remove();
}
