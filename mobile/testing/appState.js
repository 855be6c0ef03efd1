import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Sends the app to 'background' or 'active'. The preset's AppState only records its listeners. */
export function moveAppTo(state) {
  const { calls, results } = AppState.addEventListener.mock;
  const listening = calls.filter(
    ([event], index) => event === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  AppState.currentState = state;
  return act(async () => listening.forEach(([, listener]) => listener(state)));
}
