export async function readPhotoBytes(uri) {
  const response = await fetch(uri);
  return response.arrayBuffer();
}

export function discardPhotoFile(uri) {
  URL.revokeObjectURL(uri);
}

/** A browser's temporary photos go with the page. */
export function discardTemporaryPhotos() {}

/** In a browser, each rendered image also holds a full-size copy of itself. */
export function releaseImage(image) {
  URL.revokeObjectURL(image.uri);
  image.release();
}
