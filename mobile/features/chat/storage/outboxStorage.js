import AsyncStorage from '@react-native-async-storage/async-storage';
import { discardPhotoFile } from '../../../services/photos/photoFiles';
import { clearUnsentPhotos, fromStoredUri, keepUnsentPhoto, toStoredUri } from './unsentPhotos';

let lastTask = Promise.resolve();

/** Storage that is full or switched off must not stop a message, which is still in memory. */
function inTurn(task, fallback) {
  lastTask = lastTask.then(task).catch(() => fallback);
  return lastTask;
}

function withPhotoUri(entry, uri) {
  return { ...entry, localPhoto: { ...entry.localPhoto, uri } };
}

/** One member's outbox on this device, with one key for each message. */
export function createOutboxStorage(memberId) {
  const prefix = `outbox:${memberId}:`;
  const storedKeys = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

  async function serialise(entry) {
    if (!entry.localPhoto) return JSON.stringify(entry);
    return JSON.stringify(withPhotoUri(entry, await toStoredUri(entry.localPhoto.uri)));
  }

  function parse([, json]) {
    const entry = JSON.parse(json);
    if (!entry.localPhoto) return entry;
    return withPhotoUri(entry, fromStoredUri(memberId, entry.localPhoto.uri));
  }

  return {
    adoptPhoto: (picked) => ({ ...picked, uri: keepUnsentPhoto(memberId, picked.uri) }),

    load: () =>
      inTurn(async () => (await AsyncStorage.multiGet(await storedKeys())).map(parse), []),

    keep: (entry) =>
      inTurn(async () => AsyncStorage.setItem(prefix + entry.clientId, await serialise(entry))),

    discard: ({ clientId, localPhoto }) =>
      inTurn(async () => {
        await AsyncStorage.removeItem(prefix + clientId);
        if (localPhoto) discardPhotoFile(localPhoto.uri);
      }),

    clear: () =>
      inTurn(async () => {
        clearUnsentPhotos(memberId);
        await AsyncStorage.multiRemove(await storedKeys());
      }),
  };
}
