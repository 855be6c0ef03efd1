import { File } from 'expo-file-system';

export function readPhotoBytes(uri) {
  return new File(uri).bytes();
}

export function discardPhotoFile(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export function releaseImage(image) {
  image.release();
}
