import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** A device without a motor simply stays still. */
export function pulseSuccess(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => {});
}
