import sharp from 'sharp';
import { MAX_PHOTO_PIXELS, PHOTO_LONG_SIDE } from '../../contract/limits.js';
import { Refusal } from '../platform/errors.js';
import { PHOTO_DECODING } from '../platform/limits.js';
import { createWorkQueue } from '../platform/workQueue.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const THUMB_LONG_SIDE = 540;

// No photo is decoded twice, and the cache would keep private pictures in memory.
sharp.cache(false);
const inTurn = createWorkQueue(PHOTO_DECODING);

const notJpeg = () => new Refusal('not_jpeg', 'The photo is not a readable JPEG.');
const refuseAsNotJpeg = () => Promise.reject(notJpeg());

// sharp writes no metadata unless asked, so position, camera and time are dropped here.
function shrink(image, longSide, quality) {
  return image
    .resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true });
}

async function reencode(bytes) {
  // Cameras write harmless oddities, which the default of failing on a warning would refuse.
  const upright = sharp(bytes, { failOn: 'error' }).autoOrient();
  const full = await shrink(upright, PHOTO_LONG_SIDE, 85).catch(refuseAsNotJpeg);
  const thumb = await shrink(sharp(full.data), THUMB_LONG_SIDE, 75);
  const { width, height } = full.info;
  return { width, height, files: { full: full.data, thumb: thumb.data } };
}

/** Turns untrusted bytes into an upright photo and its thumbnail. */
export async function prepareImage(bytes) {
  // Checked first, so that no other format's decoder ever sees an upload.
  if (!JPEG_SIGNATURE.equals(bytes.subarray(0, JPEG_SIGNATURE.length))) throw notJpeg();
  const header = sharp(bytes, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await header.metadata().catch(refuseAsNotJpeg);
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new Refusal('too_large', `A photo has at most ${MAX_PHOTO_PIXELS / 1e6} megapixels.`);
  }
  return inTurn(() => reencode(bytes));
}
