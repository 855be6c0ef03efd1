import AsyncStorage from '@react-native-async-storage/async-storage';

const ignore = () => null;

/** A string that the app can do without: with storage full or switched off, it reads as null. */
export const preference = (key) => ({
  read: () => AsyncStorage.getItem(key).catch(ignore),
  write: (value) => AsyncStorage.setItem(key, value).catch(ignore),
  remove: () => AsyncStorage.removeItem(key).catch(ignore),
});

export async function keysStartingWith(prefix) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
