import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

function play(feedback) {
  feedback.catch(() => {
    // A device without a vibration motor has nothing to play.
  });
}

export const haptics = {
  /** A choice changed: a chip, a switch. */
  select: () => play(selectionAsync()),
  /** Something small was done: a message sent, a favorite set. */
  tap: () => play(impactAsync(ImpactFeedbackStyle.Light)),
  success: () => play(notificationAsync(NotificationFeedbackType.Success)),
  error: () => play(notificationAsync(NotificationFeedbackType.Error)),
};
