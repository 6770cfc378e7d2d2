// An outlined group. A screen has at most one filled card, for what the person came to see.
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { corners, sizes, spacing } from '@/theme';

import { themed } from './styles';
import { Text } from './Text';

interface Props {
  title?: string;
  isFilled?: boolean;
  /** As the one that is open beside its list. */
  isMarked?: boolean;
  children: ReactNode;
}

export function Card({ title, isFilled, isMarked, children }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.card, isFilled && styles.filled, isMarked && styles.marked]}>
      {title && (
        <Text variant="overline" tone={isFilled ? 'onFill' : 'muted'} heading={2}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = themed((colour) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: corners.card,
    borderWidth: sizes.outline,
    borderColor: colour.edge,
    backgroundColor: colour.card,
  },
  marked: { backgroundColor: colour.marked },
  filled: { backgroundColor: colour.rind },
}));
