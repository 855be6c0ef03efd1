import { File, Paths } from 'expo-file-system';
import { MAX_PHOTO_BYTES } from '../../../contract/limits';
import { decoding } from '../../testing/doubles/imageManipulator';
import { launchImageLibraryAsync, makePicture, picker } from '../../testing/doubles/imagePicker';
import { pickPhotos } from './pickPhotos';

async function pick(files, { source = 'gallery', limit = files.length } = {}) {
  Object.assign(decoding, { total: 0, mostHeld: 0 });
  picker.willChoose(...(await Promise.all(files)));
  return pickPhotos({ source, limit });
}

const metadataOf = async ({ uri }) => globalThis.host.sharp(await new File(uri).bytes()).metadata();

test.each([
  ['landscape', { width: 2000, height: 1500 }, [1080, 810]],
  ['portrait', { width: 1500, height: 2000 }, [810, 1080]],
  ['portrait, stored sideways', { width: 2000, height: 1500, orientation: 6 }, [810, 1080]],
  ['small', { width: 300, height: 200 }, [300, 200]],
  ['one pixel high', { width: 5000, height: 1 }, [1080, 1]],
])('a photo comes out upright, at most 1080 on its long side: %s', async (_, picture, sides) => {
  const [photo] = (await pick([makePicture(picture)])).photos;
  const { width, height, exif } = await metadataOf(photo);

  expect([photo.width, photo.height]).toEqual(sides);
  expect([width, height]).toEqual(sides);
  expect(exif).toBeUndefined();
});

test('bytes that the picker wrongly calls JPEG are re-encoded', async () => {
  const [photo] = (await pick([makePicture({ format: 'webp' })])).photos;
  expect((await metadataOf(photo)).format).toBe('jpeg');
});

test.each(['png', 'webp'])('a %s with a clear background is laid on white', async (format) => {
  const { sharp } = globalThis.host;
  const background = { r: 0, g: 0, b: 0, alpha: 0 };
  const clear = sharp(await makePicture())
    .ensureAlpha()
    .extend({ top: 900, background });
  const [photo] = (await pick([clear.toFormat(format).toBuffer()])).photos;
  const pixels = await sharp(await new File(photo.uri).bytes())
    .raw()
    .toBuffer();

  expect([...pixels.subarray(0, 3)]).toEqual([255, 255, 255]);
  expect(pixels.at(-3)).toBeLessThan(100);
  expect(Paths.cache.list()).toHaveLength(1);
});

test('a photo over 10 MB is refused before it is decoded, and the others are kept', async () => {
  const picture = await makePicture();
  const padded = (length) => Buffer.concat([picture], length);
  const { photos, problem } = await pick([padded(MAX_PHOTO_BYTES + 1), padded(MAX_PHOTO_BYTES)]);

  expect(problem).toBe('too_large');
  expect(photos).toHaveLength(1);
  expect(decoding.total).toBe(1);
});

test("the camera's own photo is taken, however large its file", async () => {
  const large = Buffer.concat([await makePicture()], MAX_PHOTO_BYTES + 1);
  expect(await pick([large], { source: 'camera' })).toMatchObject({ photos: [{}], problem: null });
});

test("the gallery is asked for a photo's own file, which iOS then copies unconverted", async () => {
  await pick([makePicture()]);
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ quality: 1, preferredAssetRepresentationMode: 'current' }),
  );
});

test('several photos are resized one at a time, in the order chosen', async () => {
  const { photos } = await pick(
    [600, 700, 800].map((height) => makePicture({ width: 2160, height })),
  );

  expect(photos.map(({ height }) => height)).toEqual([300, 350, 400]);
  expect(decoding).toEqual({ total: 3, held: 0, mostHeld: 1 });
});

test('only the resized photos stay on the device', async () => {
  const files = [Buffer.from('not a picture'), makePicture(), makePicture()];
  const { photos, problem } = await pick(files, { limit: 2 });

  expect(problem).toBe('unreadable');
  expect(Paths.cache.list().map(({ uri }) => uri)).toEqual([photos[0].uri]);
});

test('closing the picker is no problem', async () => {
  expect(await pick([], { limit: 1 })).toEqual({ photos: [], problem: null });
});

test.each(['camera', 'gallery'])('a refused %s permission is reported', async (source) => {
  picker.setPermitted(false);
  expect(await pick([makePicture()], { source })).toEqual({
    photos: [],
    problem: 'permission_denied',
  });
});
