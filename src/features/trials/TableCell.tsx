// One make's value in one row. It tells a screen reader which row and make those are.
import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { View } from 'react-native';

import { t } from '@/i18n';
import type { Cell } from '@/lib/trials/table';
import { spacing } from '@/theme';
import { themed } from '@/ui/styles';
import { Text } from '@/ui/Text';

import { OpensInFull } from './OpensInFull';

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
  return (
    <View
      accessible={cell.brief === cell.text}
      role="cell"
      aria-label={spoken.filter(Boolean).join(', ')}
      style={[styles.cell, cell.isMarked && styles.marked, { width }]}
    >
      <OpensInFull cells={[cell]} message={cell.text} title={`${label}: ${make}`}>
        <Text
          variant={cell.shown ? 'figure' : cell.isMissing ? 'small' : 'smallStrong'}
          tone={cell.isMissing ? 'muted' : 'ink'}
          room={room}
        >
          {cell.isMarked ? DIFFERS + cell.brief : cell.brief}
        </Text>
      </OpensInFull>
      {cell.delta && (
        <Text variant="caption" tone="muted" room={room}>
          {cell.delta}
        </Text>
      )}
      {cell.note && (
        <Text variant="caption" tone="muted" room={room} style={styles.note}>
          {cell.note}
        </Text>
      )}
    </View>
  );
}, isEqual);

const useStyles = themed((colour) => ({
  cell: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'flex-start',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs + 2,
  },
  note: { width: '100%' },
  marked: { backgroundColor: colour.marked },
}));
