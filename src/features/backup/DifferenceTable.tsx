// Each entity's count now and afterwards, and what would be removed, changed and added.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumber } from '@/i18n/numbers';
import type { Difference } from '@/lib/backup/difference';
import { ENTITIES, type Entity } from '@/lib/entities';
import { corners, sizes, spacing } from '@/theme';
import { themed } from '@/ui/styles';
import { Text } from '@/ui/Text';
import { useLayout } from '@/ui/useLayout';

/** With less room than this for its size of text, a row's name or change takes a line of its own. */
const LEAST_ROOM = { name: 390, change: 260 };
const EFFECTS = ['removed', 'changed', 'added'] as const;

export function DifferenceTable({
  difference,
  isCopy,
}: {
  difference: Difference;
  isCopy: boolean;
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { width, fontScale } = useLayout();
  const room = Math.min(width, sizes.column) / fontScale;
  const nameStyle = [styles.name, room < LEAST_ROOM.name && styles.above];
  const changeStyle = [styles.change, room < LEAST_ROOM.change && styles.below];
  const now = t('backup.table.now');
  const other = t(isCopy ? 'backup.table.copy' : 'backup.table.file');

  const renderRow = (entity: Entity) => {
    const name = t(`plural.${entity}`);
    const before = formatNumber(difference.before[entity]);
    const after = formatNumber(difference.after[entity]);
    const effects = EFFECTS.filter((effect) => difference[effect][entity] > 0).map((effect) =>
      t(`backup.table.${effect}`, { count: difference[effect][entity] })
    );
    const isAtRisk = difference.removed[entity] + difference.changed[entity] > 0;
    const change = effects.join('\n') || t('backup.table.same');
    return (
      <View
        key={entity}
        accessible
        role="row"
        aria-label={`${name}: ${now} ${before}, ${other} ${after}, ${change}`}
        style={[styles.row, styles.ruled]}
      >
        <Text role="rowheader" variant="small" tone="muted" style={nameStyle}>
          {name}
        </Text>
        <Text role="cell" variant="figureSmall" style={styles.count}>
          {before}
        </Text>
        <Text role="cell" variant="figureSmall" style={styles.count}>
          {after}
        </Text>
        <Text
          role="cell"
          variant={effects.length > 0 ? 'smallStrong' : 'small'}
          tone={effects.length > 0 ? 'ink' : 'muted'}
          style={[changeStyle, isAtRisk && styles.marked]}
        >
          {change}
        </Text>
      </View>
    );
  };

  const headings = [
    { text: t('backup.table.records'), style: nameStyle },
    { text: now, style: styles.count },
    { text: other, style: styles.count },
    { text: t('backup.table.change'), style: changeStyle },
  ];
  return (
    <View role="table" style={styles.table}>
      <View role="row" style={styles.row}>
        {headings.map(({ text, style }) => (
          <Text key={text} role="columnheader" variant="smallStrong" style={style}>
            {text}
          </Text>
        ))}
      </View>
      {ENTITIES.map(renderRow)}
    </View>
  );
}

const cell = { paddingVertical: spacing.sm, paddingLeft: spacing.sm, flexBasis: 0 };

const useStyles = themed((colour) => ({
  table: {
    overflow: 'hidden',
    borderWidth: sizes.outline,
    borderRadius: corners.card,
    borderColor: colour.edge,
    backgroundColor: colour.card,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', paddingLeft: spacing.sm },
  ruled: { borderTopWidth: 1, borderTopColor: colour.rule },
  name: { ...cell, flexGrow: 5.5, paddingLeft: spacing.xs },
  below: { flexBasis: '100%', paddingLeft: spacing.xs },
  above: { flexBasis: '100%', paddingBottom: 0 },
  count: { ...cell, flexGrow: 4, paddingLeft: spacing.xs },
  change: { ...cell, flexGrow: 5 },
  marked: { backgroundColor: colour.marked },
}));
