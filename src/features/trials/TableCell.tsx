// One make's value in one row. It tells a screen reader which row and make those are.
import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { View } from 'react-native';

import { t } from '@/i18n';
import type { Cell } from '@/lib/trials/table';
import { spacing } from '@/theme';
import { themed } from '@/ui/styles';
import { Text } from '@/ui/Text';

const DIFFERS = '≠ ';

interface Props extends Cell {
  label: string;
  make: string;
  width: number;
}

/** There are hundreds, and a new baseline, day or view leaves most of them as they were. */
export const TableCell = memo(function TableCell({ label, make, width, ...cell }: Props) {
  const styles = useStyles();
  const spoken = [
    `${label}, ${make}: ${cell.text}`,
    cell.note,
    cell.delta
      ? t('trials.fromBaseline', { delta: cell.delta })
      : cell.isMarked && t('trials.notBaseline'),
  ];
  const room = width - 2 * spacing.sm;
  const remarks = [cell.note, cell.delta].filter(Boolean).join('\n');

  return (
    <View
      accessible
      role="cell"
      aria-label={spoken.filter(Boolean).join(', ')}
      style={[styles.cell, cell.isMarked && styles.marked, { width }]}
    >
      <Text
        variant={cell.shown ? 'figure' : cell.isMissing ? 'small' : 'smallStrong'}
        tone={cell.isMissing ? 'muted' : 'ink'}
        numberOfLines={cell.shown ? undefined : 6}
        room={room}
      >
        {cell.isMarked ? DIFFERS + cell.text : cell.text}
      </Text>
      {remarks !== '' && (
        <Text variant="caption" tone="muted" room={room}>
          {remarks}
        </Text>
      )}
    </View>
  );
}, isEqual);

const useStyles = themed((colour) => ({
  cell: { padding: spacing.sm },
  marked: { backgroundColor: colour.marked },
}));
