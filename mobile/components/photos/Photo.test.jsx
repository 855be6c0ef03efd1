import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { useSession } from '../../features/session/useSession';
import { serverUrl } from '../../services/api';
import { signIn, startServer } from '../../testing/app';
import { moveAppTo } from '../../testing/appState';
import { network } from '../../testing/doubles/network';
import { Photo } from './Photo';

const PAST_EVERY_LINK_MS = 11 * 60 * 1000;

const pictures = () => screen.UNSAFE_queryAllByType(Image).map(({ props }) => props);
const failToLoad = () => act(() => pictures()[0].onError());

async function ownPhoto() {
  const server = await startServer();
  const member = await server.member();
  await signIn(member);
  return { server, member, photo: useSession.getState().me.photos[0] };
}

test('an expired link is renewed, and the photo stays cached under its id', async () => {
  const { server, photo } = await ownPhoto();
  render(<Photo photo={photo} />);
  const expired = pictures()[0].source;
  server.clock.advance(PAST_EVERY_LINK_MS);
  expect((await fetch(expired.uri)).status).toBe(404);

  await failToLoad();

  const renewed = pictures()[0].source;
  expect((await fetch(renewed.uri)).status).toBe(200);
  expect(renewed.cacheKey).toBe(expired.cacheKey);
  expect(renewed.cacheKey).toContain(photo.id);
});

test('newer links for a photo on screen do not reload it', async () => {
  const { server, member, photo } = await ownPhoto();
  render(<Photo photo={photo} />);
  server.clock.advance(PAST_EVERY_LINK_MS);

  screen.rerender(<Photo photo={await member.read(`/photos/${photo.id}`)} />);

  expect(pictures()[0].source.uri).toBe(serverUrl(photo.thumbUrl));
});

test('a photo that keeps failing is renewed once, and tried again on reconnecting', async () => {
  const { photo } = await ownPhoto();
  const renewals = [];
  network.intercept(({ path }, send) => {
    if (path.startsWith('/photos/')) renewals.push(path);
    return send();
  });
  render(<Photo photo={photo} />);

  await failToLoad();
  await failToLoad();
  expect(renewals).toHaveLength(1);
  expect(pictures()).toEqual([]);

  await act(async () => network.setConnected(false));
  await act(async () => network.setConnected(true));
  await waitFor(() => expect(pictures()).toHaveLength(1));
});

test('a recycled view is kept, and a late renewal of its last photo leaves it alone', async () => {
  const { server, photo } = await ownPhoto();
  const [nextPhoto] = (await (await server.member()).read('/me')).photos;
  render(<Photo photo={photo} />);
  const view = screen.UNSAFE_getByType(Image);
  const renewal = view.props.onError();

  screen.rerender(<Photo photo={nextPhoto} />);
  await act(() => renewal);

  expect(screen.UNSAFE_getByType(Image)).toBe(view);
  expect(view.props.source.uri).toBe(serverUrl(nextPhoto.thumbUrl));
  expect(view.props.recyclingKey).toContain(nextPhoto.id);
});

test('a private photo is kept off the disk in both sizes', async () => {
  const { photo } = await ownPhoto();
  render(<Photo private photo={photo} size="full" />);
  expect(pictures().map(({ cachePolicy }) => cachePolicy)).toEqual(['memory', 'memory']);
});

test('signing out leaves no photo on the disk', async () => {
  await ownPhoto();
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  useSession.getState().signOut();
  expect(clearDiskCache).toHaveBeenCalledTimes(1);
});

test('no photo is left on the disk once the app can be closed', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockClear();
  await moveAppTo('background');
  expect(clearDiskCache).toHaveBeenCalledTimes(1);
});
