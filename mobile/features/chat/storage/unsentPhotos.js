import { Directory, File, Paths } from 'expo-file-system';

// Not the cache folder, which the system empties when space runs low.
const folderOf = (memberId) => new Directory(Paths.document, 'outbox', memberId);

/** Moves a picked photo into the member's private folder, and gives its new address. */
export function keepUnsentPhoto(memberId, uri) {
  const folder = folderOf(memberId);
  folder.create({ intermediates: true, idempotent: true });
  const file = new File(uri);
  file.moveSync(folder);
  return file.uri;
}

/** Only the name is stored, since iOS moves the app's folders on an update. */
export const toStoredUri = (uri) => new File(uri).name;
export const fromStoredUri = (memberId, name) => new File(folderOf(memberId), name).uri;

export function clearUnsentPhotos(memberId) {
  const folder = folderOf(memberId);
  if (folder.exists) folder.delete();
}
