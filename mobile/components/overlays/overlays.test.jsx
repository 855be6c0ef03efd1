import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Modal } from 'react-native';
import { appEvents } from '../../services/appEvents';
import { press } from '../../testing/app';
import { Button } from '../Button';
import { showActionMenu } from './ActionMenu';
import { confirm } from './Dialog';
import { OverlayHost } from './OverlayHost';
import { showToast, ToastHost } from './Toast';

let backListeners;

/** As Android does: the newest listener first, until one says that it has handled the press. */
const pressBack = () => act(async () => [...backListeners].reverse().some((handle) => handle()));

/** Opens an overlay, and gives what it will resolve with as `answer`. */
async function open(show) {
  let answer;
  await act(async () => {
    answer = show();
  });
  return { answer };
}

beforeEach(() => {
  backListeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
  render(
    <>
      <OverlayHost>
        <Button label="Underneath" />
      </OverlayHost>
      <ToastHost />
    </>,
  );
});

test.each([
  ['Leave', true],
  ['Cancel', false],
])('pressing %s answers a question with %s', async (label, expected) => {
  const { answer } = await open(() => confirm({ title: 'Leave?', confirmLabel: 'Leave' }));
  expect(screen.queryByRole('button', { name: 'Underneath' })).toBeNull();

  await press(label);

  expect(await answer).toBe(expected);
  expect(screen.getByRole('button', { name: 'Underneath' })).toBeOnTheScreen();
});

test('the back button closes the top overlay first, and then is free again', async () => {
  await open(() => confirm({ title: 'First' }));
  await open(() => confirm({ title: 'Second' }));

  await pressBack();
  expect(screen.queryByText('Second')).toBeNull();
  expect(screen.getByText('First')).toBeOnTheScreen();

  await pressBack();
  expect(screen.queryByText('First')).toBeNull();
  expect(await pressBack()).toBe(false);
});

test('an overlay is announced as it opens', async () => {
  await open(() => confirm({ title: 'Block Mina?' }));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Block Mina?');
});

test('a toast makes way for an overlay', async () => {
  await act(async () => showToast('Report dismissed'));
  expect(screen.getByText('Report dismissed')).toBeOnTheScreen();
  await open(() => confirm({ title: 'Undo?' }));
  expect(screen.queryByText('Report dismissed')).toBeNull();
});

test('a menu takes a tap as soon as it is drawn', async () => {
  const actions = [{ label: 'Favorite', icon: 'star', onPress: () => 'chosen' }];
  const { answer } = await open(() => showActionMenu({ actions }));
  await act(async () => fireEvent.press(screen.getByText('Favorite')));
  expect(screen.queryByText('Favorite')).toBeNull();
  expect(await answer).toBe('chosen');
});

test('a menu is drawn in the app’s own window, and the end of the session closes it', async () => {
  const onPress = jest.fn();
  const actions = [{ label: 'Favorite', icon: 'star', onPress }, false];
  const { answer } = await open(() => showActionMenu({ title: 'Mina', actions }));
  expect(screen.getByText('Favorite')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();

  await act(async () => appEvents.emit('signedOut', { reason: 'expired' }));

  await answer;
  expect(screen.queryByText('Mina')).toBeNull();
  expect(onPress).not.toHaveBeenCalled();
  expect(await pressBack()).toBe(false);
});
