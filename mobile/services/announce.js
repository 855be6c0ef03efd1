import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say something that happened, wherever the member is. */
export function announce(text) {
  AccessibilityInfo.announceForAccessibility(text);
}
