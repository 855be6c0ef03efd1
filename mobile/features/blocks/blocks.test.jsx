import { act, screen } from '@testing-library/react-native';
import { openAppAs, press, startServer } from '../../testing/app';
import { network } from '../../testing/doubles/network';

test('Block answers at once, and offers to keep the chat when the server has found it', async () => {
  const server = await startServer();
  const [member, author] = await server.members(2, { points: 50 });
  await author.openRoom(member);
  const post = await author.publish({ text: 'A walk by the river' });
  let release;
  const held = new Promise((resolve) => (release = resolve));
  network.intercept(async ({ path }, send) => {
    if (path === '/rooms' || path.startsWith('/profiles')) await held;
    return send();
  });
  await openAppAs(member, `/post/${post.id}`);

  await press('Block');
  expect(screen.getByText(`Block ${author.nickname}?`)).toBeOnTheScreen();
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Block/ })).toBeNull();

  await act(async () => release());
  await press('Block and keep chat');
  await screen.findByText(`${author.nickname} is blocked`);
  expect((await member.read('/rooms')).items).toMatchObject([{ blocked: 'by_me' }]);
});
