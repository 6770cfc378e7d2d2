// A layer over the whole screen. It is a plain view, because iOS cannot dismiss a dialog and the
// sheet beneath it at the same moment if both are native modals.
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import type { OverlayProps } from './Overlay';

export function Overlay({ onDismiss, children }: OverlayProps) {
  // It subscribes once, since the latest subscriber is the first to hear.
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);
  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
