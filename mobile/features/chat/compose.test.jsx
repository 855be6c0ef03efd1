import { screen, waitFor } from '@testing-library/react-native';
import { navigate, openAppAs, press, startServer, type, waitForPath } from '../../testing/app';
import { network } from '../../testing/doubles/network';
import { useSession } from '../session/useSession';

const SEND = 'Send for 50 points';

async function minaWritesToJoon({ aboutPost = false } = {}) {
  const server = await startServer();
  const mina = await server.member({ points: 120 });
  const joon = await server.member({ nickname: 'Joon' });
  const post = aboutPost ? await joon.publish({ text: 'A walk by the river' }) : null;
  await openAppAs(mina, `/compose/${joon.id}${post ? `?postId=${post.id}` : ''}`);
  await type('Your message', 'Where is that?');
  return { server, mina, joon, post };
}

async function expectRoomOpenedFor50(mina) {
  await screen.findByLabelText(/^You: Where is that\?/);
  const { items } = await mina.read('/rooms');
  await waitForPath(`/room/${items[0].id}`);
  await waitFor(() => expect(useSession.getState().me.pointBalance).toBe(70));
  expect([items.length, await mina.balance()]).toEqual([1, 70]);
  return items[0];
}

test("a first message about a post quotes it and records it as the room's origin", async () => {
  const { mina, post } = await minaWritesToJoon({ aboutPost: true });
  await screen.findByText('A walk by the river');
  await press(SEND);
  const room = await expectRoomOpenedFor50(mina);
  expect([room.originType, room.originPostId]).toEqual(['post', post.id]);
});

test('when the post is deleted meanwhile, the message can still be sent without it', async () => {
  const { mina, joon, post } = await minaWritesToJoon({ aboutPost: true });
  await joon.delete(`/posts/${post.id}`);
  await press(SEND);
  await screen.findByText('No points were used.');
  await waitFor(() => expect(screen.queryByText('A walk by the river')).toBeNull());

  await press(SEND);
  expect((await expectRoomOpenedFor50(mina)).originType).toBe('profile');
});

test('when the response is lost, the room opens by itself and 50 are charged once', async () => {
  const { mina } = await minaWritesToJoon();
  network.intercept(async ({ path }, send) => {
    const response = await send();
    if (path === '/rooms/first') throw new Error('Lost on the way back');
    return response;
  });
  await press(SEND);
  await expectRoomOpenedFor50(mina);
});

test('nothing is charged when the recipient has blocked the sender meanwhile', async () => {
  const { mina, joon } = await minaWritesToJoon();
  await joon.put(`/blocks/${mina.id}`, {});
  await press(SEND);
  await screen.findByText('This member cannot be messaged');
  expect(await mina.balance()).toBe(120);
});

test('a member who is suspended while writing sees until when, and cannot send', async () => {
  const { server, mina } = await minaWritesToJoon();
  await server.suspend(mina, Date.parse('2099-03-15T12:00:00Z'));
  await screen.findByText(/suspended until March 1\d, 2099/);
  expect(screen.getByRole('button', { name: SEND })).toBeDisabled();
});

test('a draft left in Compose waits in the room that the recipient opens later', async () => {
  const { server, mina, joon } = await minaWritesToJoon();
  await press('Back');
  await server.grant(joon, 50);
  await navigate(`/room/${await joon.openRoom(mina, { text: 'Hello first' })}`);

  await screen.findByText('Hello first');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Where is that?');
  expect(await mina.balance()).toBe(120);
});
