import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { PHOTO_LONG_SIDE } from '../../../contract/limits';
import { releaseImage } from './photoFiles';

const JPEG_QUALITY = 0.85;

async function render(source, size) {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function shrink(image) {
  const scale = PHOTO_LONG_SIDE / Math.max(image.width, image.height);
  if (scale >= 1) return image;
  const scaled = (side) => Math.max(1, Math.round(side * scale));
  try {
    return await render(image, { width: scaled(image.width), height: scaled(image.height) });
  } finally {
    releaseImage(image);
  }
}

/**
 * Writes a temporary JPEG and gives `{ uri, width, height }`. Nothing that the picker says about
 * the file is used: it calls HEIC bytes JPEG, and may give the sides from before rotation.
 */
export async function encodeJpeg(uri) {
  const image = await shrink(await render(uri));
  try {
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri: saved.uri, width: saved.width, height: saved.height };
  } finally {
    releaseImage(image);
  }
}
