import { AppState } from 'react-native';

/** Calls `listener` each time the app comes to the front. Gives a function that stops listening. */
export function onForeground(listener) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
