import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** A device with nothing to vibrate stays still. */
export function feelOutcome(outcome: 'done' | 'refused'): void {
  notificationAsync(outcome === 'done' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error).catch(
    () => undefined,
  );
}
