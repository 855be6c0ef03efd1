import { screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import { MAX_PHOTO_BYTES } from '../../../../contract/limits';
import { navigate, openAppAs, press, startServer, type, waitForPath } from '../../../testing/app';
import { makePicture, picker } from '../../../testing/doubles/imagePicker';
import { network } from '../../../testing/doubles/network';

const TWO_DAYS_MS = 2 * 24 * 60 * 60 * 1000;

let server;
let member;

beforeEach(async () => {
  server = await startServer();
  member = await server.member();
  await openAppAs(member, '/my');
  await navigate('/edit-profile');
});

async function addPhoto(source, bytes) {
  picker.willChoose(bytes ?? (await makePicture()));
  await press('Add photo');
  await press(source);
}

test.each([
  ['Take a photo', 'Allow the camera'],
  ['Choose from gallery', 'Allow access to photos'],
])('a refused permission is explained, with a link to settings: %s', async (source, title) => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockClear().mockResolvedValue();
  picker.setPermitted(false);
  await addPhoto(source);

  expect(await screen.findByText(title)).toBeOnTheScreen();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a photo over 10 MB is refused with the reason', async () => {
  await addPhoto('Choose from gallery', Buffer.concat([await makePicture()], MAX_PHOTO_BYTES + 1));
  expect(await screen.findByText(/Photos can be up to 10 MB/)).toBeOnTheScreen();
});

test('saving with a failed upload loses nothing, and works once the upload does', async () => {
  network.intercept(({ path }, send) =>
    path === '/photos' ? Promise.reject(new Error()) : send(),
  );
  await type('Nickname', 'Renamed');
  await addPhoto('Take a photo');
  await screen.findByRole('button', { name: 'Try again to upload photo 2' });

  await press('Save');
  await screen.findByText('No connection. Check your network and try again.');
  expect(await member.read('/me')).toMatchObject({ nickname: member.nickname, photos: [{}] });

  network.intercept(null);
  await press('Save');
  await waitForPath('/my');
  expect(await member.read('/me')).toMatchObject({ nickname: 'Renamed', photos: [{}, {}] });
  await waitFor(() => expect(Paths.cache.list()).toEqual([]));
});

test('saving waits for an upload that is under way, and uploads it once', async () => {
  const heldUploads = [];
  network.intercept(async ({ path }, send) => {
    if (path === '/photos') await new Promise((release) => heldUploads.push(release));
    return send();
  });
  await addPhoto('Choose from gallery');
  await screen.findByRole('progressbar', { name: 'Uploading photo 2', value: { now: 50 } });

  await press('Save');
  await type('Nickname', 'Corrected');
  heldUploads[0]();
  await waitForPath('/my');
  expect(heldUploads).toHaveLength(1);
  expect(await member.read('/me')).toMatchObject({ nickname: 'Corrected', photos: [{}, {}] });
});

test('saving tells of a failed upload while an earlier one is being tried again', async () => {
  const failures = [];
  network.intercept(({ path }, send) =>
    path === '/photos' ? new Promise((_, reject) => failures.push(reject)) : send(),
  );
  for (const count of [1, 2]) {
    await addPhoto('Take a photo');
    await waitFor(() => expect(failures).toHaveLength(count));
  }
  await press('Save');
  failures[0](new Error());
  await press('Try again to upload photo 2');
  failures[1](new Error());

  await screen.findByText('No connection. Check your network and try again.');
  failures[2](new Error());
  await screen.findByRole('button', { name: 'Try again to upload photo 2' });
});

test('a swept photo is uploaded again, and one removed elsewhere is taken out with a word', async () => {
  await addPhoto('Choose from gallery');
  await waitFor(async () => expect(await server.rows('photos')).toHaveLength(2));
  server.clock.advance(TWO_DAYS_MS);
  await server.runJobs();
  await press('Save');
  await waitForPath('/my');
  const [, added] = (await member.read('/me')).photos;

  await navigate('/edit-profile');
  await member.put('/me/profile', { ...member.profile, photoIds: [added.id] });
  await press('Save');
  await screen.findByText(/A photo is no longer available/);
  await press('Save');
  await waitForPath('/my');
  expect((await member.read('/me')).photos).toMatchObject([{ id: added.id }]);
});

test('a profile cannot be saved without a photo', async () => {
  await press('Remove photo 1');
  await press('Save');
  expect(screen.getByText('Add at least one photo.')).toBeOnTheScreen();
});
