import { appEvents } from '../appEvents.js';

let lastTick = 0;
let signedOutAt = 0;
const changedAtByKey = new Map();
const resets = [];

/** A moment in the order of events. Take one just before a request is sent. */
export const tick = () => ++lastTick;

export const hasSignedOutSince = (moment) => moment < signedOutAt;

/**
 * The guard against late replies. Gives true, and notes the moment, unless something newer has
 * been said about `key` or the member has signed out since.
 */
export function claim(key, moment) {
  if (hasSignedOutSince(moment) || moment < changedAtByKey.get(key)) return false;
  changedAtByKey.set(key, moment);
  return true;
}

/** Has a zustand store go back to its initial state whenever a session ends. Gives the store. */
export function resetAtSignOut(store) {
  resets.push(() => store.setState(store.getInitialState(), true));
  return store;
}

appEvents.on('signedOut', () => {
  signedOutAt = tick();
  changedAtByKey.clear();
  for (const reset of resets) reset();
});
