import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'rememberedEmail';

// A convenience only: storage that is full or switched off must not get in the way of signing in.
const ignore = () => null;

export const readRememberedEmail = () => AsyncStorage.getItem(KEY).catch(ignore);
export const rememberEmail = (email) => AsyncStorage.setItem(KEY, email).catch(ignore);
export const forgetEmail = () => AsyncStorage.removeItem(KEY).catch(ignore);
