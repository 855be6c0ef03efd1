import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'knownAccounts';
const MOST_KEPT = 10;

let lastChange = Promise.resolve();

async function read() {
  return JSON.parse(await AsyncStorage.getItem(KEY)) ?? [];
}

function change(edit) {
  lastChange = lastChange
    .then(async () => {
      const accounts = edit(await read());
      if (accounts.length === 0) await AsyncStorage.removeItem(KEY);
      else await AsyncStorage.setItem(KEY, JSON.stringify(accounts));
    })
    .catch(() => {
      // Storage that is full or switched off must not get in the way of signing in.
    });
  return lastChange;
}

const without = (accounts, memberId) => accounts.filter((known) => known.memberId !== memberId);

/** The accounts that signed in on this phone, latest first: `{ memberId, purchaseAccountId }`. */
export const knownAccounts = {
  list: () => lastChange.then(read).catch(() => []),
  add: (account) =>
    change((accounts) => [account, ...without(accounts, account.memberId)].slice(0, MOST_KEPT)),
  remove: (memberId) => change((accounts) => without(accounts, memberId)),
};
