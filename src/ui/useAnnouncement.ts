// What appears unasked is spoken directly: VoiceOver has no live regions, and on Android `Text`
// does not pass `aria-live` on. In a browser this does nothing, and the live region speaks.
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export const announce = (message: string): void =>
  AccessibilityInfo.announceForAccessibility(message);

export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
}
