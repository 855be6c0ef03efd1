import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const NAME = 'deviceKey';
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
// The iOS keychain outlives the app and AsyncStorage does not, so a reinstall loses this mark.
const MARK = 'hasDeviceKey';

/** Gives what `writeDeviceKey` stored in this installation, or null. */
export async function readDeviceKey() {
  if (await AsyncStorage.getItem(MARK)) {
    return JSON.parse(await SecureStore.getItemAsync(NAME, OPTIONS));
  }
  await SecureStore.deleteItemAsync(NAME, OPTIONS);
  return null;
}

/** Stores the device key with what belongs to it, as JSON. Null removes it. */
export async function writeDeviceKey(value) {
  if (value) {
    await SecureStore.setItemAsync(NAME, JSON.stringify(value), OPTIONS);
    await AsyncStorage.setItem(MARK, 'yes');
  } else {
    await AsyncStorage.removeItem(MARK);
    await SecureStore.deleteItemAsync(NAME, OPTIONS);
  }
}
