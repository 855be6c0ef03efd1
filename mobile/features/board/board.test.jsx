import { screen } from '@testing-library/react-native';
import { openAppAs, press, startServer, type, waitForPath } from '../../testing/app';
import { makePicture, picker } from '../../testing/doubles/imagePicker';
import { network } from '../../testing/doubles/network';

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
