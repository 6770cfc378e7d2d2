// A screen's main action, under the thumb at the bottom corner.
import { StyleSheet } from 'react-native';

import { corners, spacing } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { useLayout } from './useLayout';

/** The space that a list leaves at its end, so that the button never hides the last row. */
export const useFloatingClearance = (): number => 72 + 28 * useLayout().fontScale;

export function FloatingButton(props: ButtonProps) {
  return <Button look="main" icon="plus" {...props} style={styles.floating} />;
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    right: spacing.xl,
    bottom: spacing.xl,
    minHeight: 56,
    maxWidth: '88%',
    paddingHorizontal: spacing.xl,
    borderRadius: corners.sheet,
  },
});
