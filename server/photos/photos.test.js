import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { MAX_PHOTO_BYTES } from '../../contract/limits.js';
import { DAY, MINUTE } from '../platform/limits.js';
import { assertRefused, makeJpeg, succeed } from '../testing/index.js';
import { serverForFile, serverForTest } from '../testing/suite.js';
import { photoKeys, photoStore } from './store.js';

const server = serverForFile();

const hasFiles = (target, { id }) => Promise.all(photoKeys(id).map(photoStore(target.ctx).has));

/** A portrait whose upright top-left corner is red, stored as a camera would with this orientation. */
async function cameraPortrait(orientation) {
  const corner = await makeJpeg({ width: 300, height: 300, background: '#f00' });
  const upright = await sharp(await makeJpeg({ width: 1200, height: 1600, background: '#00f' }))
    .composite([{ input: corner, gravity: 'northwest' }])
    .toBuffer();
  const turn = { 1: 0, 3: 180, 6: 270, 8: 90 }[orientation];
  return sharp(upright)
    .rotate(turn)
    .withMetadata({ orientation })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 59/1' } })
    .jpeg({ progressive: orientation === 8 })
    .toBuffer();
}

test('photos come back upright, at most 1080 long, and with no metadata', async () => {
  const member = await server.member();
  for (const orientation of [1, 3, 6, 8]) {
    const photo = await member.upload('profile', await cameraPortrait(orientation));
    assert.deepEqual([photo.width, photo.height], [810, 1080]);

    for (const [link, size] of [
      [photo.url, [810, 1080]],
      [photo.thumbUrl, [405, 540]],
    ]) {
      const image = sharp(await server.client().read(link));
      const { width, height, exif, icc, xmp } = await image.metadata();
      assert.deepEqual([width, height], size);
      assert.deepEqual([exif, icc, xmp], [undefined, undefined, undefined]);
      const [red, , blue] = await image.raw().toBuffer();
      assert.ok(red > 200 && blue < 50, `orientation ${orientation} is not upright`);
    }
  }
});

test('a small photo is not enlarged', async () => {
  const photo = await (
    await server.member()
  ).upload('post', await makeJpeg({ width: 9, height: 5 }));
  assert.deepEqual([photo.width, photo.height], [9, 5]);
});

test('bytes that are no JPEG are refused, whatever their label', async () => {
  const member = await server.member();
  const jpeg = await cameraPortrait(1);
  const small = sharp(await makeJpeg());
  const impostors = [
    await small.clone().heif({ compression: 'av1' }).toBuffer(),
    await small.clone().png().toBuffer(),
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    jpeg.subarray(0, jpeg.length / 2),
    jpeg.subarray(0, 3),
    Buffer.alloc(0),
  ];
  for (const bytes of impostors) {
    await assertRefused(member.post('/photos?context=chat', bytes), 415, 'not_jpeg');
  }
});

test('over 10 MB or 64 megapixels is refused before decoding', async () => {
  const member = await server.member();
  const padded = (bytes, size) => Buffer.concat([bytes], size);
  const jpeg = await makeJpeg();
  await member.upload('chat', padded(jpeg, MAX_PHOTO_BYTES));
  const heavy = member.post('/photos?context=chat', padded(jpeg, MAX_PHOTO_BYTES + 1));
  await assertRefused(heavy, 413, 'too_large');

  const sizeInHeader = jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  jpeg.writeUInt16BE(8001, sizeInHeader);
  jpeg.writeUInt16BE(8000, sizeInHeader + 2);
  await assertRefused(member.post('/photos?context=chat', jpeg), 413, 'too_large');
});

test('a link lasts 5 to 10 minutes, cannot be altered, and can be renewed', async (t) => {
  const own = await serverForTest(t);
  const member = await own.member();
  const [photo, other] = [await member.upload('chat'), await member.upload('chat')];
  const { headers } = await own.client().get(photo.url);
  assert.deepEqual(
    [headers.get('content-type'), headers.get('cache-control')],
    ['image/jpeg', 'no-store'],
  );

  for (const altered of [
    photo.url.replace(photo.id, other.id),
    photo.url.replace('expires=', 'expires=9'),
    photo.url.slice(0, -1),
    photo.url.split('?')[0],
  ]) {
    await assertRefused(own.client().get(altered), 404, 'not_found');
  }

  own.clock.advance(4.5 * MINUTE);
  await succeed(own.client().get(photo.url));
  own.clock.advance(5.5 * MINUTE);
  await assertRefused(own.client().get(photo.url), 404, 'not_found');
  await succeed(own.client().get((await member.read(`/photos/${photo.id}`)).url));
});

test('a photo is attached only by its owner, in its own context, and to one thing', async () => {
  const [member, other] = await server.members(2);
  const used = await member.upload('post');
  await member.publish({ photoIds: [used.id] });
  const [fresh, forChat] = [await member.upload('post'), await member.upload('chat')];

  for (const photo of [used, forChat, await other.upload('post'), { id: 'nothing' }]) {
    const post = { clientId: 'again', photoIds: [fresh.id, photo.id] };
    const error = await assertRefused(member.post('/posts', post), 400, 'invalid');
    assert.equal(error.field, 'photoIds');
  }
  await member.publish({ clientId: 'again', photoIds: [fresh.id] });
});

test('files go with a replaced photo, and a day after an upload that was never used', async (t) => {
  const own = await serverForTest(t);
  const member = await own.member();
  const replaced = { id: member.photoIds[0] };
  const [kept, abandoned] = [await member.upload('profile'), await member.upload('chat')];
  await succeed(member.put('/me/profile', { ...member.profile, photoIds: [kept.id] }));

  await own.runJobs();
  assert.deepEqual(await hasFiles(own, replaced), [false, false]);
  assert.deepEqual(await hasFiles(own, abandoned), [true, true]);

  own.clock.advance(DAY);
  await own.runJobs();
  assert.deepEqual(await hasFiles(own, abandoned), [false, false]);
  assert.deepEqual(await hasFiles(own, kept), [true, true]);
});
