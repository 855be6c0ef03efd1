import { act, screen, waitFor } from '@testing-library/react-native';
import { i18n } from '../../services/i18n';
import { memberStorage } from '../../services/memberStorage';
import {
  navigate,
  openAppAs,
  press,
  renderApp,
  startServer,
  type,
  waitForPath,
} from '../../testing/app';
import { makePicture, picker } from '../../testing/doubles/imagePicker';
import { network } from '../../testing/doubles/network';
import { saveSettings } from '../session/saveSettings';

let member;
let author;

beforeEach(async () => {
  [member, author] = await (await startServer()).members(2, { points: 50 });
});

const publishedTexts = async () => (await member.read('/posts')).items.map(({ text }) => text);

async function publishLosingTheReply(text) {
  await openAppAs(member, '/board');
  await press('Write');
  await type('Your story', text);
  let isLost = false;
  network.intercept(async ({ method, path }, send) => {
    const reply = await send();
    if (isLost || method !== 'POST' || path !== '/posts') return reply;
    isLost = true;
    throw new Error('The reply was lost.');
  });
  await press('Publish');
  await screen.findByText('No connection. Check your network and try again.');
}

test('publishing again after a lost reply makes one post', async () => {
  await publishLosingTheReply('Once');
  await press('Publish');
  await waitForPath('/board');
  expect(await publishedTexts()).toEqual(['Once']);
});

test('an edit made after a lost reply is kept, and the member is told what went out', async () => {
  await publishLosingTheReply('Draft');
  await type('Your story', 'Better');
  await press('Publish');

  await screen.findByText('Your earlier try was published after all');
  expect(screen.getByLabelText('Your story')).toHaveDisplayValue('Better');
  await press('Publish');
  await waitForPath('/board');
  expect(await publishedTexts()).toEqual(['Better', 'Draft']);
});

test('a draft can be published after its earlier try went out and was deleted', async () => {
  await publishLosingTheReply('Regretted');
  const [post] = (await member.read('/posts')).items;
  await member.delete(`/posts/${post.id}`);
  await type('Your story', 'Better');
  await press('Publish');

  await screen.findByText('Your post is published');
  expect(await publishedTexts()).toEqual(['Better']);
});

test('a photo alone is enough for a post', async () => {
  await openAppAs(member, '/board');
  await press('Write');
  picker.willChoose(await makePicture());
  await press('Add photo');
  await press('Take a photo');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await press('Publish');

  await waitForPath('/board');
  expect((await member.read('/posts')).items).toMatchObject([{ text: '', photos: [{}] }]);
});

test('a post that has been deleted since the feed was loaded says so', async () => {
  const post = await author.publish({ text: 'Soon gone' });
  await openAppAs(member, '/board');
  await screen.findByText('Soon gone');
  await author.delete(`/posts/${post.id}`);

  await press(/Soon gone/);
  await screen.findByText('This post is not available');
  await press('Go back');
  expect(await screen.findByText('Be the first to share today')).toBeOnTheScreen();
});

test('a post that left the board while its tab was away does not open offline', async () => {
  await author.publish({ text: 'Still here' });
  const post = await author.publish({ text: 'Soon gone' });
  await openAppAs(member, '/board');
  await screen.findByText('Soon gone');
  await navigate('/my');
  await author.delete(`/posts/${post.id}`);
  await navigate('/board');
  await waitFor(() => expect(screen.queryByText('Soon gone')).toBeNull());

  act(() => network.setConnected(false));
  await navigate(`/post/${post.id}`);
  await screen.findByText('This post is not available');
  expect(screen.queryByText('Soon gone')).toBeNull();
});

test('going back during a slow upload calls Publish off, and Discard drops the draft', async () => {
  let finishUpload;
  const held = new Promise((resolve) => (finishUpload = resolve));
  network.intercept(async ({ path }, send) => (path === '/photos' ? held.then(send) : send()));
  await openAppAs(member, '/board');
  await press('Write');
  await type('Your story', 'Second thoughts');
  picker.willChoose(await makePicture());
  await press('Add photo');
  await press('Take a photo');
  await screen.findByRole('progressbar', { name: 'Uploading photo 1' });
  await press('Publish');

  await press('Back');
  finishUpload();
  const draft = () => memberStorage(member.id).read('postDraft');
  await waitFor(async () => expect((await draft()).photos).toHaveLength(1));
  await press('Discard');
  await waitForPath('/board');
  expect([await publishedTexts(), await draft()]).toEqual([[], null]);
});

test('a draft outlasts the app, and so does the photo that the camera was taking', async () => {
  await openAppAs(member, '/write-post');
  await type('Your story', 'Call 010-1234-5678');
  await screen.unmountAsync();
  await memberStorage(member.id).write('openPicker', { purpose: 'post', source: 'camera' });
  picker.keepsPending(await makePicture());
  await act(() => saveSettings({ paused: true }));

  await renderApp();
  await navigate('/write-post');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await press('Publish');
  await press(i18n.t('settings.break.comeBack'));
  await screen.findByText(/Remove “010-1234-5678”/);
  await type('Your story', 'Hello');
  await press('Publish');
  await screen.findByText('Your post is published');
  expect((await member.read('/posts')).items).toMatchObject([{ text: 'Hello', photos: [{}] }]);
  expect(await memberStorage(member.id).read('postDraft')).toBeNull();
});
