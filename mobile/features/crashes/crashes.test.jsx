import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import { showOverlay } from '../../components/overlays/OverlayHost';
import { api, serverUrl, sessionToken } from '../../services/api';
import { reportCrash, startCrashReports } from '../../services/crashReports';
import { openAppAs, press, startServer } from '../../testing/app';
import { phoneWindow } from '../../testing/doubles/screenCapture';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
  CryptoDigestAlgorithm: { SHA1: 'sha1' },
  digestStringAsync: async (algorithm, text) => require('node:crypto').hash(algorithm, text),
}));

const MESSAGE = 'Meet me\nat the rooftop 7:30';
const deliveries = [];
const mockBugsnag = createServer(async (request, response) => {
  deliveries.push({ headers: request.headers, body: await readText(request) });
  response.writeHead(202, { connection: 'close' }).end();
});

beforeAll(() => once(mockBugsnag.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => mockBugsnag.close());

/** Makes an overlay throw as it is drawn. React prints what it catches. */
async function crashWith(error) {
  const printing = jest.spyOn(console, 'error').mockImplementation(() => {});
  await act(async () => {
    showOverlay(() => {
      throw error;
    });
  });
  await screen.findByText('Something went wrong');
  printing.mockRestore();
}

test('with no key Bugsnag is never started, and a crash offers a retry that keeps the session', async () => {
  const server = await startServer();
  await openAppAs(await server.member(), '/my');

  await crashWith(new Error('Broken'));
  expect(phoneWindow).toMatchObject({ isSecure: true, wasReleased: false });
  await press('Try again');

  await screen.findByRole('tab', { name: 'Profiles' });
  expect(require('@bugsnag/expo').isStarted()).toBe(false);
});

test('a report holds no token, email, message text or signed link', async () => {
  process.env.EXPO_PUBLIC_BUGSNAG_API_KEY = '0'.repeat(32);
  process.env.EXPO_PUBLIC_BUGSNAG_ENDPOINT = `http://127.0.0.1:${mockBugsnag.address().port}`;
  startCrashReports();
  const server = await startServer();
  const member = await server.member();
  const roomId = await (await server.member({ points: 50 })).openRoom(member, { text: MESSAGE });
  await openAppAs(member, `/room/${roomId}`);
  const link = (await api.get('/me')).photos[0].url;
  await fetch(serverUrl(link));
  const secrets = { token: sessionToken(), email: member.email, link, text: MESSAGE };
  const everything = Object.values(secrets).join('\n');

  await crashWith(new TypeError(everything, { cause: new Error(everything) }));
  reportCrash(secrets);
  reportCrash(everything);
  reportCrash(await api.get('/rooms/unknown').catch((error) => error));
  await waitFor(() => expect(deliveries).toHaveLength(4));

  const sent = JSON.stringify(deliveries);
  const leaks = [secrets.token, member.email, member.id, '/media/', 'Meet me', 'rooftop'];
  expect(leaks.filter((secret) => sent.includes(secret))).toEqual([]);

  const errors = deliveries.map(({ body }) => JSON.parse(body).events[0].exceptions[0]);
  const crash = errors.find(({ errorClass }) => errorClass === 'TypeError');
  expect(crash.stacktrace[0].file).toContain('crashes.test.jsx');
  expect(errors.map(({ message }) => message)).toContain('not_found');

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});
