import { readdirSync } from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { navigate, openAppAs, renderApp, startServer, waitForPath } from '../../testing/app';
import { APP_ROOT } from '../../testing/sources';

test('no route lies outside the guards of the root layout', () => {
  expect(readdirSync(path.join(APP_ROOT, 'app')).sort()).toEqual([
    '(auth)',
    '(member)',
    '+not-found.jsx',
    '_layout.jsx',
    'age-gate.jsx',
    'index.jsx',
    'profile-setup.jsx',
  ]);
});

test.each(['/profiles', '/profile/someone', '/no-such-screen'])(
  'signed out, a link to %s leads to Welcome',
  async (link) => {
    await startServer();
    await renderApp(link);
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  },
);

test('an account without a birth date cannot pass the Age Gate by a link', async () => {
  const server = await startServer();
  await openAppAs(await server.signUp());
  await navigate('/profiles');
  await waitForPath('/age-gate');
});
