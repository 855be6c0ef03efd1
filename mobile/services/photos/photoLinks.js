import { Image } from 'expo-image';
import { AppState } from 'react-native';
import { api } from '../api';
import { appEvents } from '../appEvents';

// A browser caches by address, so a photo that has loaded keeps the link that it loaded from.
const loadedLinks = new Map();
const renewals = new Map();

export function photoCacheKey(photoId, size) {
  return `${photoId}:${size}`;
}

export function linkOf(photo, size) {
  return size === 'thumb' ? photo.thumbUrl : photo.url;
}

export function firstLinkToTry(photo, size) {
  return loadedLinks.get(photoCacheKey(photo.id, size)) ?? linkOf(photo, size);
}

export function rememberLoadedLink(photoId, size, link) {
  loadedLinks.set(photoCacheKey(photoId, size), link);
}

/** Gives the photo with fresh links. Views that ask at the same time share one request. */
export function renewPhoto(photoId) {
  if (!renewals.has(photoId)) {
    const renewal = api.get(`/photos/${photoId}`).finally(() => renewals.delete(photoId));
    renewals.set(photoId, renewal);
  }
  return renewals.get(photoId);
}

export function clearPhotoCaches() {
  loadedLinks.clear();
  return Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

appEvents.on('signedOut', clearPhotoCaches);

// An app is closed from the background, with no word. One that crashed is cleared at its next start.
AppState.addEventListener('change', (state) => state === 'background' && Image.clearDiskCache());
Image.clearDiskCache();
