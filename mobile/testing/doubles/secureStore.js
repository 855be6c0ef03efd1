/** By name, each `{ value, options }`. Like the iOS keychain, it outlasts the app's other storage. */
export const keychain = new Map();

export const expoSecureStore = {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'when unlocked, this device only',
  getItemAsync: async (name) => keychain.get(name)?.value ?? null,
  async setItemAsync(name, value, options) {
    keychain.set(name, { value, options });
  },
  // Bugsnag keeps its installation's id through these two.
  getItem: (name) => keychain.get(name)?.value ?? null,
  setItem: (name, value, options) => keychain.set(name, { value, options }),
  async deleteItemAsync(name) {
    keychain.delete(name);
  },
};
