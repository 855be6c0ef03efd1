// What a browser cannot show: the styles, keyboard and network reports of a phone.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { StyleSheet, TextInput } from 'react-native';
import { COLORS } from '../constants/colors';
import { useConnectivity } from '../services/connectivity';
import { navigate, openAppAs, press, startServer } from '../testing/app';
import { network } from '../testing/doubles/network';
import { showOverlay } from './overlays/OverlayHost';
import { Sheet } from './overlays/Sheet';
import { showToast } from './overlays/Toast';
import { TextField } from './TextField';

const styleOf = (element) => StyleSheet.flatten(element.props.style);
const layOut = (element, layout) => fireEvent(element, 'layout', { nativeEvent: { layout } });

function asRgba(hex) {
  const channels = hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));
  return `rgba(${channels.join(', ')}, 1)`;
}

function closest(element, matches) {
  return element === null || matches(element) ? element : closest(element.parent, matches);
}

async function openApp() {
  const server = await startServer();
  const [member, other] = await server.members(2);
  await openAppAs(member);
  return { other };
}

afterEach(() => act(() => colorScheme.set('system')));

test('a phone gets each scheme’s colours, the web’s sizes, and only the open tab', async () => {
  const { other } = await openApp();
  await screen.findByText(other.nickname);
  await press('My', 'tab');

  const signOut = await screen.findByText('Sign out');
  for (const scheme of ['light', 'dark']) {
    act(() => colorScheme.set(scheme));
    expect(styleOf(screen.getByText('Sign out')).color).toBe(asRgba(COLORS[scheme].title));
  }
  expect(styleOf(signOut).fontSize).toBe(16);
  expect(screen.getByRole('tab', { name: 'My' })).toHaveStyle({ minHeight: 44, minWidth: 44 });

  const card = screen.getByText(other.nickname, { includeHiddenElements: true });
  expect(card).not.toBeVisible();
  // A hidden view has no place in the window to measure.
  expect(closest(card, ({ props }) => props.avoidsKeyboard).props.automaticOffset).toBeFalsy();
});

test('a toast stays above a tall footer, and only on that screen', async () => {
  const { other } = await openApp();
  const toastBottom = () =>
    styleOf(closest(screen.getByTestId('toast'), ({ props }) => props['aria-live'])).bottom;
  await navigate(`/compose/${other.id}`);
  layOut(await screen.findByTestId('footer'), { height: 150 });
  act(() => showToast('Done'));
  expect(toastBottom()).toBeGreaterThan(150);

  await navigate('/my');
  expect(toastBottom()).toBeLessThan(150);
});

test('when the keyboard shortens a sheet, the focused field scrolls into view', async () => {
  await openApp();
  await act(async () => {
    showOverlay(Sheet, { title: 'Report', children: <TextField label="Note" value="" /> });
  });
  const scrollView = closest(screen.getByLabelText('Note'), ({ instance }) => instance?.scrollTo);
  const field = { measureLayout: (_content, answer) => answer(16, 340) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(field);

  layOut(scrollView, { height: 300 });

  expect(scrollView.instance.scrollTo).toHaveBeenLastCalledWith({ y: 300, animated: false });
});

const withoutPhotoStore = ({ path }, send) =>
  path === '/health'
    ? { status: 503, text: async () => JSON.stringify({ error: { code: 'unavailable' } }) }
    : send();

test.each([
  ['a healthy server', null],
  ['a server without its photo store', withoutPhotoStore],
])('the app comes back online when %s answers, whatever the system says', async (_name, answer) => {
  await openApp();
  network.intercept(answer);
  act(() => network.reportStaleLoss());
  expect(useConnectivity.getState().hasNetwork).toBe(false);
  await waitFor(() => expect(useConnectivity.getState().hasNetwork).toBe(true));
  expect(screen.queryByText('Offline')).toBeNull();
});
