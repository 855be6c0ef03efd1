import * as ImagePicker from 'expo-image-picker';
import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '../../../contract/limits';
import { createSerialQueue } from '../serialQueue';
import { encodeJpeg } from './encodeJpeg';
import { discardPhotoFile } from './photoFiles';

// At any lower quality, Android's picker decodes the photo itself, however large it is.
const UNTOUCHED_IMAGES = { mediaTypes: ['images'], quality: 1 };

async function openCamera() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { problem: 'permission_denied' };
  return ImagePicker.launchCameraAsync(UNTOUCHED_IMAGES);
}

/** The system's picker shows the gallery without giving us all of it, so we do not ask first. */
async function openGallery(limit) {
  try {
    return await ImagePicker.launchImageLibraryAsync({
      ...UNTOUCHED_IMAGES,
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
      // Otherwise iOS may turn a small HEIC into a JPEG that passes our limit.
      preferredAssetRepresentationMode: 'current',
    });
  } catch (error) {
    const { status } = await ImagePicker.getMediaLibraryPermissionsAsync();
    if (status === 'denied') return { problem: 'permission_denied' };
    throw error;
  }
}

// A decoded photo takes up to 256 MB, so there is only ever one.
const enqueue = createSerialQueue();

async function prepare({ uri, fileSize, width, height }, source) {
  // The member has no say in the size of the camera's file: iOS writes it at full quality.
  if (source !== 'camera' && fileSize > MAX_PHOTO_BYTES) return { problem: 'too_large' };
  if (width * height > MAX_PHOTO_PIXELS) return { problem: 'too_many_pixels' };
  return enqueue(() => encodeJpeg(uri)).then(
    (photo) => ({ photo }),
    () => ({ problem: 'unreadable' }),
  );
}

async function prepareAll(picked, { source, limit = 1, onPicked, onPrepared }) {
  const assets = picked?.assets ?? [];
  const photos = [];
  let problem = picked?.problem ?? null;

  if (assets.length > 0) onPicked?.(Math.min(assets.length, limit));
  for (const [index, asset] of assets.entries()) {
    const result = index < limit ? await prepare(asset, source) : { problem: 'too_many' };
    // The picker's copy still holds the place where the photo was taken.
    discardPhotoFile(asset.uri);
    if (result.photo) photos.push(result.photo);
    else problem ??= result.problem;
    if (index < limit) onPrepared?.(result.photo ?? null);
  }
  return { photos, problem };
}

/**
 * Opens the `source`, 'camera' or 'gallery', and gives `{ photos, problem }`. Each photo is a
 * temporary JPEG, `{ uri, width, height }`, for the caller to upload and then discard. `problem` is
 * null, or why some or all were left out: 'permission_denied', 'unavailable', 'too_large',
 * 'too_many_pixels', 'unreadable' or 'too_many'. `onPicked(count)` comes before the resizing, and
 * `onPrepared(photo)` after each of that count, with null for one that is left out.
 * Screens use `choosePhotos` in features/photos, which asks for the source and explains problems.
 */
export async function pickPhotos(options) {
  const opening = options.source === 'camera' ? openCamera() : openGallery(options.limit ?? 1);
  return prepareAll(await opening.catch(() => ({ problem: 'unavailable' })), options);
}

/** As `pickPhotos`, for what was picked while Android had ended the app. It gives them once. */
export async function pickPendingPhotos(options) {
  return prepareAll(await ImagePicker.getPendingResultAsync().catch(() => null), options);
}
