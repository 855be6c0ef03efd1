import sharp from 'sharp';
import { makeJpeg } from '../../server/testing/index.js';
import {
  button,
  chooseFromGallery,
  expect,
  field,
  openTab,
  pressBrowserBack,
  shownText,
  signIn,
  test,
} from './support/index.js';

async function openEditor(page, member) {
  await signIn(page, member);
  await openTab(page, 'My');
  await button(page, 'Edit profile').click();
}

async function save(page) {
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/\/my$/);
}

test('Acceptance check 2: Photo limit', async ({ page, server }) => {
  await openEditor(page, await server.member({ photos: 3 }));
  await expect(button(page, 'Add photo')).toBeDisabled();
  await expect(shownText(page, 'Up to 3 photos')).toBeVisible();

  await button(page, 'Remove photo 3').click();
  await expect(button(page, 'Add photo')).toBeEnabled();
});

test('a sideways photo and a PNG are saved as upright JPEGs, in the chosen order', async ({
  page,
  server,
}) => {
  const member = await server.member();
  // Stored lying down with its top, the red half, at the left.
  const sideways = await sharp(await makeJpeg({ width: 800, height: 1200, background: 'red' }))
    .extend({ right: 800, background: 'blue' })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const png = await sharp(await makeJpeg({ width: 300, height: 100 }))
    .ensureAlpha()
    .extend({ top: 100, background: 'transparent' })
    .png()
    .toBuffer();

  await openEditor(page, member);
  await button(page, 'Add photo').click();
  await chooseFromGallery(page, [sideways, png]);
  await button(page, 'Make photo 2 the main photo').click();
  await button(page, 'Remove photo 2').click();
  await save(page);

  const { photos } = await member.read('/me');
  expect(photos).toMatchObject([
    { width: 810, height: 1080 },
    { width: 300, height: 200 },
  ]);
  const [red, , blue] = await sharp(await member.read(photos[0].url))
    .extract({ left: 800, top: 10, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(red).toBeGreaterThan(blue);
  const oncePng = await sharp(await member.read(photos[1].url))
    .raw()
    .toBuffer();
  expect([...oncePng.subarray(0, 3)]).toEqual([255, 255, 255]);
});

test('a failed upload offers a retry', async ({ page, server }) => {
  const member = await server.member();
  await openEditor(page, member);
  await page.route('**/photos?*', (route) => route.abort(), { times: 1 });
  await button(page, 'Add photo').click();
  await chooseFromGallery(page, [await makeJpeg()]);

  await expect(shownText(page, 'A photo was not uploaded')).toBeVisible();
  await button(page, 'Try again to upload photo 2').click();
  await save(page);
  expect((await member.read('/me')).photos).toHaveLength(2);
});

test('12 Hangul syllables save and 13 do not, and composing is never cut', async ({
  page,
  server,
}) => {
  const twelve = '가나다라마바사아자차카한';
  const member = await server.member();
  await openEditor(page, member);
  const nickname = field(page, 'Nickname');
  const keyboard = await page.context().newCDPSession(page);
  const compose = (text) =>
    keyboard.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });

  await nickname.fill(twelve.slice(0, 11));
  for (const stage of ['ㅎ', '하', '한']) await compose(stage);
  await keyboard.send('Input.insertText', { text: '한' });
  await expect(nickname).toHaveValue(twelve);

  await keyboard.send('Input.insertText', { text: '글' });
  await button(page, 'Save').click();
  await expect(shownText(page, 'Use at most 12 characters.')).toBeVisible();
  await expect(shownText(page, '13/12')).toBeVisible();
  await expect(nickname).toHaveValue(`${twelve}글`);

  await nickname.fill(twelve.normalize('NFD'));
  await save(page);
  await expect(page.getByRole('heading', { name: twelve })).toBeVisible();
  expect((await member.read('/me')).nickname).toBe(twelve);
});

test('going back asks before edits are lost', async ({ page, server }) => {
  await openEditor(page, await server.member({ nickname: 'Before' }));
  await field(page, 'Nickname').fill('After');

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Nickname')).toHaveValue('After');

  await pressBrowserBack(page);
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Nickname')).toHaveValue('After');

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'Before' })).toBeVisible();
});
