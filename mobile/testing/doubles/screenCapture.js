// The native half of expo-screen-capture, as its Kotlin and Swift behave. Its JavaScript is real.
const screenshotListeners = new Set();

export const phoneWindow = {
  reset() {
    Object.assign(this, { isSecure: false, wasReleased: false, switcherBlur: 0, onBlock: null });
  },
  /** Android makes a new window, without the flag, when it recreates the activity. */
  replace() {
    this.isSecure = false;
  },
  takeScreenshot: () => screenshotListeners.forEach((listener) => listener()),
  isListening: () => screenshotListeners.size > 0,
};

export const nativeScreenCapture = {
  /** A test's `phoneWindow.onBlock` may hold the call back, or throw to refuse it. */
  async preventScreenCapture() {
    await phoneWindow.onBlock?.();
    phoneWindow.isSecure = true;
  },
  async allowScreenCapture() {
    Object.assign(phoneWindow, { isSecure: false, wasReleased: true });
  },
  addListener(_event, listener) {
    screenshotListeners.add(listener);
    return { remove: () => screenshotListeners.delete(listener) };
  },
  ...(process.env.EXPO_OS === 'ios' && {
    async enableAppSwitcherProtection(blur) {
      phoneWindow.switcherBlur = blur;
    },
  }),
};
