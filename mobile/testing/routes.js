import { screen, waitFor } from '@testing-library/react-native';
import { navigate, openAppAs, renderApp, startServer, waitForPath } from './app';
import { appSources } from './sources';

const NO_SCREEN_OF_ITS_OWN = /(^app\/index|\/_layout|\/\+not-found)\.jsx$/;
const PARAMETER = /\[\w+\]/;

/** Every screen under app/, as `{ file, path }`, so that a test covers those added after it. */
export const ROUTES = appSources()
  .filter(({ file }) => file.startsWith('app/') && !NO_SCREEN_OF_ITS_OWN.test(file))
  .map(({ file }) => ({ file, path: file.replace(/^app|\/\(\w+\)|(\/index)?\.jsx$/g, '') }));

/** For a route with a parameter, by its first segment: makes what it shows, and gives the id. */
const ID_MAKERS = {
  profile: ({ other }) => other.id,
  compose: ({ other }) => other.id,
  room: ({ me, other }) => me.openRoom(other),
  post: async ({ other }) => (await other.publish()).id,
  async moderation({ me, other, path }) {
    const report = { targetType: 'profile', targetId: other.id, reason: 'spam' };
    const { body } = await me.post('/reports', report);
    return path.includes('/target/') ? other.id : body.id;
  },
};

/** The address at which `me` can open a route's `path`, about `other` if it takes a parameter. */
export async function urlOf(path, { me, other }) {
  const id = PARAMETER.test(path) && (await ID_MAKERS[path.split('/')[1]]({ me, other, path }));
  return path.replace(PARAMETER, id);
}

async function accountAt(path, server) {
  const account = await server.signUp();
  if (path === '/profile-setup') await account.put('/me/birth-date', { birthDate: '1996-05-17' });
  return account;
}

async function openMemberRoute(path, server) {
  const me = await server.member({ points: 200, role: 'moderator' });
  const [other, contact] = await server.members(2);
  await me.openRoom(contact);

  const url = await urlOf(path, { me, other });
  await openAppAs(me);
  await navigate(url);
  await waitForPath(url);
}

/** Opens one of ROUTES on a new server, as someone who may see it, and waits until it has loaded. */
export async function openRoute({ file, path }) {
  const server = await startServer();
  if (file.includes('(member)')) {
    await openMemberRoute(path, server);
  } else {
    if (file.includes('(auth)')) await renderApp(path);
    else await openAppAs(await accountAt(path, server));
    await waitForPath(path);
  }
  await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0));
}
