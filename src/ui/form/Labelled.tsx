// A control with its label above it and its error below.
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';
import { useLayout } from '../useLayout';

interface Props {
  ref?: Ref<View>;
  label: string;
  error?: string;
  hint?: string;
  children: ReactNode;
}

export function Labelled({ ref, label, error, hint, children }: Props) {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View ref={ref} style={styles.field}>
      <Text variant="smallStrong" tone="muted">
        {label}
      </Text>
      {children}
      {error && (
        <Text variant="smallStrong" tone="wax" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
      {hint && (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** Related fields side by side, as far as each can keep `least` points of width. */
export function FieldRow({ least = 150, children }: { least?: number; children: ReactNode[] }) {
  const flexBasis = least * useLayout().fontScale;
  return (
    <View style={styles.row}>
      {children.map((child, index) => (
        <View key={index} style={[styles.cell, { flexBasis }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
  cell: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
});
