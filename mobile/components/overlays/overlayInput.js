import { BackHandler } from 'react-native';

/** Android's back button. The listener that was added last hears it first, and alone. */
export function onDismissKey(dismiss) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    dismiss();
    return true;
  });
  return () => subscription.remove();
}

/** A phone's screen reader finds its own way back when an overlay closes. */
export function rememberFocus() {
  return () => {};
}

/** On a phone, the touch that opened an overlay stays with the view where it began. */
export function takeInput() {}
