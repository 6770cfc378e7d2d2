// What appears unasked is spoken directly: VoiceOver has no live regions, and on Android `Text`
// does not pass `aria-live` on. In a browser this does nothing, and the live region speaks.
import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export function announce(message: string): void {
  if (Platform.OS === 'web') return;
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
}
