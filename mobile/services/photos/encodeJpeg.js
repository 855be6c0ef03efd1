import { SaveFormat } from 'expo-image-manipulator';
import { PHOTO_LONG_SIDE } from '../../../contract/limits';
import { layOnWhite } from './layOnWhite';
import { releaseImage } from './photoFiles';
import { renderImage } from './renderImage';

const JPEG_QUALITY = 0.85;

function shrink(image) {
  const scale = PHOTO_LONG_SIDE / Math.max(image.width, image.height);
  if (scale >= 1) return image;
  const scaled = (side) => Math.max(1, Math.round(side * scale));
  const size = { width: scaled(image.width), height: scaled(image.height) };
  return renderImage(image, (context) => context.resize(size));
}

/**
 * Writes a temporary JPEG and gives `{ uri, width, height }`. Nothing that the picker says about
 * the file is used: it calls HEIC bytes JPEG, and may give the sides from before rotation.
 */
export async function encodeJpeg(uri) {
  let image = await renderImage(uri);
  try {
    for (const step of [shrink, layOnWhite]) {
      const next = await step(image, uri);
      if (next !== image) releaseImage(image);
      image = next;
    }
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri: saved.uri, width: saved.width, height: saved.height };
  } finally {
    releaseImage(image);
  }
}
