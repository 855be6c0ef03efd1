import { act, screen, waitFor } from '@testing-library/react-native';
import { reportTokenRefused, sessionToken } from '../../../services/api';
import { appEvents } from '../../../services/appEvents';
import { navigate, openAppAs, press, signIn, startServer, waitForPath } from '../../../testing/app';
import { network } from '../../../testing/doubles/network';
import { useSession } from '../../session/useSession';

const shownNicknames = () =>
  screen
    .queryAllByTestId('profile-card')
    .map((card) => card.props.accessibilityLabel.split(',')[0]);

const expectCards = (...nicknames) =>
  waitFor(() => expect(shownNicknames().sort()).toEqual(nicknames.sort()));

/** Opens the grid, which holds Jun and Mina. */
async function openGrid() {
  const server = await startServer();
  const jun = await server.member({ nickname: 'Jun', gender: 'male', regionCode: 'KR-26' });
  const mina = await server.member({ nickname: 'Mina', gender: 'female', regionCode: 'KR-11' });
  const viewer = await server.member({ nickname: 'Viewer', gender: 'female' });
  await openAppAs(viewer);
  await expectCards('Jun', 'Mina');
  return { server, jun, mina, viewer };
}

test('region and gender combine, and an empty result can be reset', async () => {
  await openGrid();

  await press(/^Region/);
  await press('Busan', 'radio');
  await expectCards('Jun');
  await press('Female', 'radio');
  await screen.findByText('No profiles match');

  await press('Reset filters');
  await expectCards('Jun', 'Mina');
});

test('a failed load is not shown as an empty list, and can be tried again', async () => {
  await openGrid();
  const failure = JSON.stringify({ error: { code: 'internal' } });
  network.intercept(({ path }, send) =>
    path === '/profiles' ? { status: 500, text: async () => failure } : send(),
  );

  await press('Male', 'radio');
  await screen.findByText('Could not load this');
  expect(screen.queryByText('No profiles match')).toBeNull();

  network.intercept(null);
  await press('Try again');
  await expectCards('Jun');
});

test('a blocked member leaves every cached filter at once, and returns when unblocked', async () => {
  const { mina, viewer } = await openGrid();
  await press('Female', 'radio');
  await expectCards('Mina');

  await viewer.put(`/blocks/${mina.id}`, {});
  await act(async () => network.setConnected(false));
  await act(async () => appEvents.emit('memberBlocked', { memberId: mina.id }));
  expect(shownNicknames()).toEqual([]);
  await press('All', 'radio');
  expect(shownNicknames()).toEqual(['Jun']);

  await act(async () => network.setConnected(true));
  await viewer.delete(`/blocks/${mina.id}`);
  await act(async () => appEvents.emit('memberUnblocked', { memberId: mina.id }));
  await navigate('/my');
  await navigate('/profiles');
  await expectCards('Jun', 'Mina');
  await press('Female', 'radio');
  await expectCards('Mina');
});

test('a profile that has gone says so, and its card goes too', async () => {
  const { mina, viewer } = await openGrid();
  await mina.put(`/blocks/${viewer.id}`, {});

  await press(/^Mina/);
  await screen.findByText('This profile is not available');
  await act(async () => network.setConnected(false));
  await press('Go back');

  await expectCards('Jun');
});

test('the filter outlasts a session that has expired', async () => {
  const { viewer } = await openGrid();
  await press('Male', 'radio');
  await act(async () => reportTokenRefused(sessionToken()));
  await signIn(viewer);

  await screen.findByRole('radio', { name: 'Male', checked: true });
  await expectCards('Jun');
});

test('a profile shows activity and the latest posts, and its line breaks are limited', async () => {
  const { mina } = await openGrid();
  await mina.put('/me/profile', { ...mina.profile, statusMessage: `a${'\n'.repeat(54)}b\nc\nd` });
  for (const text of ['One', 'Two', 'Three', 'Four']) await mina.publish({ text });

  await press(/^Mina.*Active today/);
  await screen.findByText('Four');
  expect(screen.queryByText('One')).toBeNull();
  expect((await screen.findByText('a b c d')).props.children).toBe('a\n\nb c d');
});

test('the next member to sign in sees neither the cards nor the filter of the last', async () => {
  const { server } = await openGrid();
  await server.member({ nickname: 'Teen', birthDate: `${new Date().getFullYear() - 16}-01-01` });
  const teenager = await server.member({ birthDate: `${new Date().getFullYear() - 16}-01-01` });
  await press('Male', 'radio');
  await expectCards('Jun');

  const warnings = jest.spyOn(console, 'error');
  await act(async () => useSession.getState().signOut());
  await waitForPath('/welcome');
  await signIn(teenager);

  expect(shownNicknames()).not.toContain('Jun');
  await expectCards('Teen');
  expect(warnings.mock.calls.join()).not.toContain('the same key');
});
