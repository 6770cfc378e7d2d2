// A flat target of at least 48 pt that dims while it is pressed.
import type { KeyboardEvent } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { sizes } from '@/theme';

import { useTap } from './useTap';

export interface TouchProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
  /** For a control that takes its twin's place, and may be tapped in quick succession. */
  sharedId?: string;
}

/** In a browser, Space presses only buttons unless other roles ask for it too. */
export function spaceKeyFor(role: PressableProps['role'], onPress: () => void) {
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  };
  return role === 'button' ? {} : { onKeyDown };
}

export function Touch({ style, role = 'button', onPress, sharedId, ...rest }: TouchProps) {
  return (
    <Pressable
      role={role}
      onPress={useTap(onPress, rest.accessibilityHint, sharedId)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...spaceKeyFor(role, onPress)}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
