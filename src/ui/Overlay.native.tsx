// A layer over the whole screen. It is a plain view, because iOS cannot dismiss a dialog and the
// sheet beneath it at the same moment if both are native modals.
import { useEffect } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import type { OverlayProps } from './Overlay';

export function Overlay({ onDismiss, children }: OverlayProps) {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);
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
