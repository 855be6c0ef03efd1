import { finishAll, openStore, usualPlace } from './stores/index.js';

// A photo's files in a store. Each function takes the store, since a backup has one of its own.

export const PHOTO_SIZES = ['full', 'thumb'];

export const openPhotoStore = ({ config }) => openStore(config, usualPlace(config, 'photos'));
export const photoStore = (ctx) => ctx.instance(openPhotoStore);

// An id ends in random digits, which spread the files evenly over 256 folders.
export const photoKey = (photoId, size) => `${photoId.slice(-2)}/${photoId}.${size}.jpg`;
export const photoKeys = (photoId) => PHOTO_SIZES.map((size) => photoKey(photoId, size));
export const isPhotoKey = (key) => key.endsWith('.jpg');

/** Gives `{ full, thumb }`, or null unless both are there. */
export async function readFiles(store, photoId) {
  const [full, thumb] = await Promise.all(photoKeys(photoId).map(store.read));
  return full && thumb && { full, thumb };
}

export async function hasFiles(store, photoId) {
  return (await Promise.all(photoKeys(photoId).map(store.has))).every(Boolean);
}

export function writeFiles(store, photoId, files) {
  return finishAll(PHOTO_SIZES.map((size) => store.write(photoKey(photoId, size), files[size])));
}

export function removeFiles(store, photoId) {
  return Promise.all(photoKeys(photoId).map(store.remove));
}

export async function hasKey(store, isWanted) {
  for await (const key of store.keys()) if (isWanted(key)) return true;
  return false;
}
