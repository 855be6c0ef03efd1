import { File } from 'expo-file-system';
import { SaveFormat } from 'expo-image-manipulator';
import UPNG from 'upng-js';
import { discardPhotoFile, readPhotoBytes } from './photoFiles';
import { renderImage } from './renderImage';

// How PNG, GIF and WebP files begin. Cameras write none of them.
const MAY_BE_CLEAR = /^(.PNG|GIF8|RIFF)/;
const OPAQUE = 255;

/** Blends RGBA `pixels` with white, in place. Gives false if none was clear. */
function blend(pixels) {
  let wasClear = false;
  for (let start = 0; start < pixels.length; start += 4) {
    const alpha = pixels[start + 3];
    if (alpha === OPAQUE) continue;
    wasClear = true;
    for (let at = start; at < start + 3; at += 1) {
      pixels[at] = (pixels[at] * alpha) / OPAQUE + (OPAQUE - alpha);
    }
    pixels[start + 3] = OPAQUE;
  }
  return wasClear;
}

/**
 * Gives the `image` from the file at `sourceUri` with white behind it, or the same image if nothing
 * shows through. A JPEG would make clear parts black, and the manipulator fills only in a browser.
 */
export async function layOnWhite(image, sourceUri) {
  const signature = (await readPhotoBytes(sourceUri)).slice(0, 4);
  if (!MAY_BE_CLEAR.test(String.fromCharCode(...signature))) return image;

  const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
  try {
    const png = UPNG.decode(await readPhotoBytes(uri));
    const [pixels] = UPNG.toRGBA8(png);
    if (!blend(new Uint8Array(pixels))) return image;
    new File(uri).write(new Uint8Array(UPNG.encode([pixels], png.width, png.height)));
    return await renderImage(uri);
  } finally {
    discardPhotoFile(uri);
  }
}
