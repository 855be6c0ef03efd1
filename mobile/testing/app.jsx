import path from 'node:path';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { store as routerStore } from 'expo-router/build/global-state/router-store';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { useSession } from '../features/session/useSession';
import { APP_ROOT } from './sources';

export { startServer } from './server';

export const currentPath = () => routerStore.getRouteInfo().pathname;

export const waitForPath = (expected) => waitFor(() => expect(currentPath()).toBe(expected));

/** Draws the whole app from its real routes, on real timers. */
export async function renderApp(url = '/') {
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  render(<ExpoRoot context={getMockContext(path.join(APP_ROOT, 'app'))} location={url} />);
  await act(async () => {});
}

/** Signs in a member from `server.member()`, without the form. */
export const signIn = (member) => act(() => useSession.getState().signIn(member));

export const navigate = (url) => act(async () => router.navigate(url));

/** Draws the app with `member` signed in, at their first screen or at `url`. */
export async function openAppAs(member, url) {
  await signIn(member);
  await renderApp();
  if (url) await navigate(url);
}

/** Waits for a control that can be pressed, and presses it. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => {
    fireEvent.press(control);
  });
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
