import { Directory, File, Paths } from 'expo-file-system';
import { appEvents } from '../appEvents';

/** Where expo-image-picker and expo-image-manipulator write, on both platforms. */
const TEMPORARY_FOLDERS = ['ImagePicker', 'ImageManipulator'];

export function readPhotoBytes(uri) {
  return new File(uri).bytes();
}

export function discardPhotoFile(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** For what a form left behind when the app was closed in the middle of it. */
export function discardTemporaryPhotos() {
  for (const name of TEMPORARY_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

appEvents.on('signedOut', discardTemporaryPhotos);

export function releaseImage(image) {
  image.release();
}
