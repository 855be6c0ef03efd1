import AsyncStorage from '@react-native-async-storage/async-storage';
import { discardPhotoFile } from '../../../services/photos/photoFiles';
import { createSerialQueue } from '../../../services/serialQueue';
import { keysStartingWith } from '../../../services/storage';
import {
  clearUnsentPhotos,
  fromStoredPhoto,
  keepUnsentPhoto,
  migrateUnsentPhotos,
  toStoredPhoto,
} from './unsentPhotos';

const enqueue = createSerialQueue();

/** Storage that is full or switched off must not stop a message, which is still in memory. */
const inTurn = (task, fallback) => enqueue(task).catch(() => fallback);

/** A photo has no file until it has been resized. */
const hasFile = ({ localPhoto }) => Boolean(localPhoto?.uri);

async function write(key, entry) {
  const localPhoto = hasFile(entry) ? await toStoredPhoto(entry.localPhoto) : entry.localPhoto;
  await AsyncStorage.setItem(key, JSON.stringify({ ...entry, localPhoto }));
}

/** Gives null for an entry that cannot be read, so that it hides no other. */
async function read(key) {
  const [, memberId] = key.split(':');
  try {
    const entry = JSON.parse(await AsyncStorage.getItem(key));
    if (!hasFile(entry)) return entry;
    return { ...entry, localPhoto: fromStoredPhoto(memberId, entry.localPhoto) };
  } catch {
    return null;
  }
}

async function storeAllAgain() {
  for (const key of await keysStartingWith('outbox:')) {
    const entry = await read(key);
    if (entry) await write(key, entry);
  }
}

/** One member's outbox on this device, with one key for each message. */
export function createOutboxStorage(memberId) {
  const prefix = `outbox:${memberId}:`;

  async function readAll() {
    const entries = await Promise.all((await keysStartingWith(prefix)).map(read));
    return entries.filter(Boolean);
  }

  return {
    adoptPhoto: (picked) => ({ ...picked, uri: keepUnsentPhoto(memberId, picked.uri) }),

    load() {
      inTurn(() => migrateUnsentPhotos(storeAllAgain));
      return inTurn(readAll, []);
    },

    keep: (entry) => inTurn(() => write(prefix + entry.clientId, entry)),

    discard: (entry) =>
      inTurn(async () => {
        await AsyncStorage.removeItem(prefix + entry.clientId);
        if (hasFile(entry)) discardPhotoFile(entry.localPhoto.uri);
      }),

    clear: () =>
      inTurn(async () => {
        clearUnsentPhotos(memberId);
        await AsyncStorage.multiRemove(await keysStartingWith(prefix));
      }),
  };
}
