import { impactAsync, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** The tap that a phone gives when something is confirmed. */
export function feelConfirmed(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

/** Tells a hand that its press counted, without a look at the screen. */
export function feelPressed(): void {
  void impactAsync();
}
