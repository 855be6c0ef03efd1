import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// Android's documents are in no backup: see app.config.js. iOS backs its documents up and may empty
// its cache while the app is closed, and expo-file-system can exempt a file from neither. So there
// the file is in the cache, and a copy is stored with its message in AsyncStorage, which is exempt.
const STORES_COPY = Platform.OS === 'ios';

const inDocuments = (...path) => new Directory(Paths.document, 'outbox', ...path);

export const unsentPhotoFolder = (memberId) =>
  STORES_COPY ? new Directory(Paths.cache, 'outbox', memberId) : inDocuments(memberId);

function createdFolder(memberId) {
  const folder = unsentPhotoFolder(memberId);
  folder.create({ intermediates: true, idempotent: true });
  return folder;
}

/** Moves a picked photo into the member's private folder, and gives its new address. */
export function keepUnsentPhoto(memberId, uri) {
  const file = new File(uri);
  file.moveSync(createdFolder(memberId));
  return file.uri;
}

/** Only the name is stored, since iOS moves the app's folders on an update. */
export async function toStoredPhoto(photo) {
  const file = new File(photo.uri);
  const hasCopy = STORES_COPY && file.exists;
  return { ...photo, uri: file.name, ...(hasCopy && { base64: await file.base64() }) };
}

export function fromStoredPhoto(memberId, { uri: name, base64, ...photo }) {
  const file = new File(base64 ? createdFolder(memberId) : inDocuments(memberId), name);
  if (base64 && !file.exists) file.write(base64, { encoding: 'base64' });
  return { ...photo, uri: file.uri };
}

/** Release 1.1.0 kept photos in iOS's documents. `storeAllAgain` gives each its copy. */
export async function migrateUnsentPhotos(storeAllAgain) {
  if (!STORES_COPY || !inDocuments().exists) return;
  await storeAllAgain();
  inDocuments().delete();
}

export function clearUnsentPhotos(memberId) {
  for (const folder of [unsentPhotoFolder(memberId), inDocuments(memberId)]) {
    if (folder.exists) folder.delete();
  }
}
