import { act, screen, waitFor } from '@testing-library/react-native';
import { BlurView } from 'expo-blur';
import { StyleSheet } from 'react-native';
import { tellOfArrival } from '../../features/chat/arrivals';
import { navigate, openAppAs, press, renderApp } from '../../testing/app';
import { prepareTour } from '../../testing/captureTour';
import { phoneWindow } from '../../testing/doubles/screenCapture';

const NOTICE = 'Screenshots are not allowed';

test('the app switcher shows the app fully blurred', async () => {
  await renderApp();
  expect(phoneWindow.switcherBlur).toBe(1);
});

test('a screenshot blurs previews, the banner, the room and the viewer under a notice, until it is dismissed', async () => {
  const { member, roomId, openerByOverlay } = await prepareTour();
  await openAppAs(member);
  const [message] = (await member.read(`/rooms/${roomId}/messages`)).items;
  async function showBanner() {
    await navigate('/board');
    act(() => tellOfArrival(message, { needsBanner: true }));
  }
  const places = [
    [() => navigate('/chats'), () => screen.queryByText('Bora')],
    [showBanner, () => screen.queryByTestId('message-banner')],
    [() => navigate(`/room/${roomId}`), () => screen.queryByText('Only for you')],
    [
      () => act(async () => void openerByOverlay.PhotoViewer()),
      () => screen.queryByLabelText('Photo viewer'),
    ],
  ];

  for (const [open, findContent] of places) {
    await open();
    await waitFor(() => expect(findContent()).not.toBeNull());

    await act(async () => phoneWindow.takeScreenshot());
    expect(screen.getByText(NOTICE)).toBeTruthy();
    expect(screen.UNSAFE_getByType(BlurView).props.style).toEqual(StyleSheet.absoluteFill);
    expect(findContent()).toBeNull();

    await press('Got it');
    expect(screen.UNSAFE_queryByType(BlurView)).toBeNull();
    expect(findContent()).not.toBeNull();
  }
});
