import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** The tap that a phone gives when something is confirmed. */
export function feelConfirmed(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}
