import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';
import { DoubleTapShield, SHIELD_MS } from './DoubleTapShield';
import { confirm } from './overlays/Dialog';
import { OverlayHost } from './overlays/OverlayHost';
import { SendButton } from './SendButton';

const HERE = { pageX: 200, pageY: 600 };
const BESIDE = { pageX: 206, pageY: 595 };
const NEXT_CONTROL = { pageX: 200, pageY: 644 };

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** As React Native does: the views round a control may capture the touch before it gets it. */
async function tap(name, nativeEvent) {
  const control = screen.getByRole('button', { name });
  const shield = screen.UNSAFE_getByType(DoubleTapShield).children[0];
  await act(async () => {
    if (!shield.props.onStartShouldSetResponderCapture({ nativeEvent })) fireEvent.press(control);
  });
}

async function draw(controls) {
  render(
    <DoubleTapShield>
      <OverlayHost>{controls}</OverlayHost>
    </DoubleTapShield>,
  );
  // The last test may have left its shield up.
  await wait(SHIELD_MS);
}

beforeEach(() => jest.useFakeTimers());

test.each([60, 250])('a second tap after %i ms does not answer what opened', async (gap) => {
  const answered = jest.fn();
  await draw(
    <Button label="Continue" onPress={() => confirm({ title: 'Sure?' }).then(answered)} />,
  );

  await tap('Continue', HERE);
  await wait(gap);
  await tap('OK', BESIDE);
  expect(answered).not.toHaveBeenCalled();

  await wait(SHIELD_MS);
  await tap('OK', BESIDE);
  expect(answered).toHaveBeenCalledWith(true);
});

test('a quick tap on the next control counts, and so does Send twice', async () => {
  const onPress = jest.fn();
  await draw(
    <>
      <Button label="Open" />
      <SendButton label="Send" onPress={onPress} />
    </>,
  );
  await tap('Open', HERE);
  await tap('Send', NEXT_CONTROL);
  await tap('Send', NEXT_CONTROL);
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a reply that comes later shields the spot again', async () => {
  const dismiss = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 2 * SHIELD_MS)));
  await draw(<Button label="Dismiss" onPress={dismiss} />);

  await tap('Dismiss', HERE);
  await wait(SHIELD_MS);
  expect(screen.queryByTestId('double-tap-shield', { includeHiddenElements: true })).toBeNull();
  await wait(SHIELD_MS);
  await tap('Dismiss', BESIDE);

  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('a press by a keyboard or TalkBack, which is no touch, passes the shield', async () => {
  const onPress = jest.fn();
  await draw(<Button label="Next" onPress={onPress} />);

  await tap('Next', HERE);
  fireEvent.press(screen.getByRole('button', { name: 'Next' }));

  expect(onPress).toHaveBeenCalledTimes(2);
  expect(screen.getByTestId('double-tap-shield', { includeHiddenElements: true })).toBeTruthy();
  expect(screen.queryByTestId('double-tap-shield')).toBeNull();
});
