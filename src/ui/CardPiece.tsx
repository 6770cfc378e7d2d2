// One slice of a card whose rows are the items of a long list.
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { corners, sizes, spacing } from '@/theme';

import { themed } from './styles';

export interface PieceProps {
  isFirst: boolean;
  isLast: boolean;
}

export function CardPiece({
  isFirst,
  isLast,
  isRuled = true,
  children,
}: PieceProps & { isRuled?: boolean; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.piece, isFirst && styles.first, isLast && styles.last]}>
      <View style={isRuled && !isFirst && styles.ruled}>{children}</View>
    </View>
  );
}

const useStyles = themed((colour) => ({
  piece: {
    paddingHorizontal: spacing.md,
    borderLeftWidth: sizes.outline,
    borderRightWidth: sizes.outline,
    borderColor: colour.edge,
    backgroundColor: colour.card,
  },
  first: {
    borderTopWidth: sizes.outline,
    borderTopLeftRadius: corners.card,
    borderTopRightRadius: corners.card,
  },
  last: {
    marginBottom: spacing.md,
    borderBottomWidth: sizes.outline,
    borderBottomLeftRadius: corners.card,
    borderBottomRightRadius: corners.card,
  },
  ruled: { borderTopWidth: 1, borderTopColor: colour.rule },
}));
