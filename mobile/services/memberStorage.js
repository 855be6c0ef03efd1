import AsyncStorage from '@react-native-async-storage/async-storage';
import { appEvents } from './appEvents';
import { hasSignedOutSince, tick } from './cache/session';
import { createSerialQueue } from './serialQueue';
import { keysStartingWith } from './storage';

const prefixOf = (memberId) => `member:${memberId}:`;

const enqueue = createSerialQueue();

/** Storage that is full or switched off must not stop the app, which has the value in memory. */
const inTurn = (task) => enqueue(task).catch(() => null);

/**
 * What this phone keeps for one member, such as drafts, as JSON by name. It outlasts a closed app
 * and an expired session, and goes at sign-out and deletion. AsyncStorage stays out of backups.
 */
export function memberStorage(memberId) {
  const openedAt = tick();
  const keyOf = (name) => prefixOf(memberId) + name;
  return {
    /** Gives null when there is nothing to read. */
    read: (name) => inTurn(async () => JSON.parse(await AsyncStorage.getItem(keyOf(name)))),

    /** Null removes the value. Does nothing once the session that opened the storage has ended. */
    async write(name, value) {
      if (hasSignedOutSince(openedAt)) return;
      if (value === null) await inTurn(() => AsyncStorage.removeItem(keyOf(name)));
      else await inTurn(() => AsyncStorage.setItem(keyOf(name), JSON.stringify(value)));
    },
  };
}

export function clearMemberStorage(memberId) {
  return inTurn(async () => {
    await AsyncStorage.multiRemove(await keysStartingWith(prefixOf(memberId)));
  });
}

appEvents.on('signedOut', ({ memberId, reason }) => {
  if (reason !== 'expired') clearMemberStorage(memberId);
});
