import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { renderApp } from '../../testing/app';

// In a file of its own, since the app's modules load once in each.
test('photos that a crashed app left on the disk go at the next launch', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  await renderApp();
  await screen.findByRole('button', { name: 'Sign in' });
  expect(clearDiskCache).toHaveBeenCalledTimes(1);
});
