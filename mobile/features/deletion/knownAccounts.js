import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSerialQueue } from '../../services/serialQueue';

const KEY = 'knownAccounts';
const MOST_KEPT = 10;

const enqueue = createSerialQueue();

async function read() {
  return JSON.parse(await AsyncStorage.getItem(KEY)) ?? [];
}

function change(edit) {
  return enqueue(async () => {
    const accounts = edit(await read());
    if (accounts.length === 0) await AsyncStorage.removeItem(KEY);
    else await AsyncStorage.setItem(KEY, JSON.stringify(accounts));
  }).catch(() => {
    // Storage that is full or switched off must not get in the way of signing in.
  });
}

const without = (accounts, memberId) => accounts.filter((known) => known.memberId !== memberId);

/** The accounts that signed in on this phone, latest first: `{ memberId, purchaseAccountId }`. */
export const knownAccounts = {
  list: () => enqueue(read).catch(() => []),
  add: (account) =>
    change((accounts) => [account, ...without(accounts, account.memberId)].slice(0, MOST_KEPT)),
  remove: (memberId) => change((accounts) => without(accounts, memberId)),
};
