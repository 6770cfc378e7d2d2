// The table's rows. Their values scroll sideways, and their labels stay: at the side on a wide
// window, and above the values on a narrow one.
import { type ReactNode, useMemo } from 'react';
import { Animated, Platform, View } from 'react-native';

import { t } from '@/i18n';
import { makeName } from '@/lib/recordNames';
import type { Comparison } from '@/lib/trials/comparison';
import type { TableSection } from '@/lib/trials/table';
import { corners, sizes, spacing } from '@/theme';
import { Tick } from '@/ui/Checkbox';
import { Pinned } from '@/ui/Pinned';
import { themed } from '@/ui/styles';
import { Text } from '@/ui/Text';
import { Touch } from '@/ui/Touch';

import { NearDayField } from './NearDayField';
import { TableCell } from './TableCell';
import type { TableFrame } from './useTableFrame';
import type { TrialChoice } from './useTrialChoice';

function Row({
  label,
  frame,
  children,
}: {
  label: string;
  frame: TableFrame;
  children: ReactNode;
}) {
  const styles = useStyles();
  const isAbove = frame.label === 0;
  return (
    <View role="row" style={[styles.row, isAbove && styles.stacked]}>
      <Pinned
        role="rowheader"
        scrollX={frame.scrollX}
        style={[
          isAbove ? styles.labelAbove : styles.label,
          { width: frame.label || frame.viewport },
        ]}
      >
        <Text variant="small" tone="muted" room={frame.labelRoom}>
          {label}
        </Text>
      </Pinned>
      <View style={styles.values}>{children}</View>
    </View>
  );
}

/** A row with one cell, as wide as what is in view. */
function Band({
  frame,
  isTitle,
  children,
}: {
  frame: TableFrame;
  isTitle?: boolean;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View role="row" style={[styles.row, isTitle && styles.title]}>
      <Pinned
        role="cell"
        scrollX={frame.scrollX}
        style={[styles.cell, frame.label > 0 && styles.band, { width: frame.viewport }]}
      >
        {children}
      </Pinned>
    </View>
  );
}

interface Props {
  comparison: Comparison;
  sections: TableSection[];
  frame: TableFrame;
  choice: TrialChoice;
}

export function TableBody({ comparison, sections, frame, choice }: Props) {
  const styles = useStyles();
  const { scrollX, body, column, noteOffset } = frame;
  const names = comparison.makes.map(({ make }) => makeName(make));
  const onScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: Platform.OS !== 'web',
        listener: noteOffset,
      }),
    [noteOffset, scrollX]
  );

  const baselineRow = (
    <Row label={t('trials.baseline')} frame={frame}>
      {comparison.makes.map(({ make }, index) => (
        <View key={make.id} role="cell" style={{ width: column }}>
          <Touch
            role="radio"
            aria-label={`${t('trials.baseline')}: ${names[index]}`}
            aria-checked={index === comparison.baseline}
            onPress={() => choice.setBaseline(make.id)}
            style={styles.baseline}
          >
            <Tick isTicked={index === comparison.baseline} isRound />
          </Touch>
        </View>
      ))}
    </Row>
  );

  const renderSection = ({ key, note, rows }: TableSection) => {
    const hasDayField = key === 'change' && comparison.day !== null;
    if (rows.length === 0 && !note && !hasDayField) return null;
    return (
      <View key={key} role="rowgroup">
        <Band frame={frame} isTitle>
          <Text variant="overline" tone="muted" heading={2}>
            {t(`trials.sections.${key}`)}
          </Text>
        </Band>
        {rows.map((row) => (
          <Row key={row.key} label={row.label} frame={frame}>
            {row.cells.map((cell, index) => (
              <TableCell
                key={index}
                {...cell}
                label={row.label}
                make={names[index] ?? ''}
                width={column}
              />
            ))}
          </Row>
        ))}
        {(hasDayField || note) && (
          <Band frame={frame}>
            {hasDayField && (
              <NearDayField
                key={choice.ids.join()}
                day={comparison.day ?? 0}
                onChange={choice.setDay}
              />
            )}
            {note && (
              <Text variant="small" tone="muted">
                {note}
              </Text>
            )}
          </Band>
        )}
      </View>
    );
  };

  return (
    <View style={styles.body}>
      <Animated.ScrollView
        ref={body}
        horizontal
        bounces={false}
        overScrollMode="never"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={1}
        onScroll={onScroll}
      >
        <View role="table" aria-label={t('trials.comparison')}>
          {baselineRow}
          {sections.map(renderSection)}
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const useStyles = themed((colour) => ({
  body: {
    overflow: 'hidden',
    borderWidth: sizes.outline,
    borderTopWidth: 0,
    borderBottomLeftRadius: corners.card,
    borderBottomRightRadius: corners.card,
    borderColor: colour.edge,
    backgroundColor: colour.card,
  },
  row: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colour.rule },
  title: { backgroundColor: colour.well },
  cell: { padding: spacing.sm },
  label: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
    backgroundColor: colour.card,
  },
  stacked: { flexDirection: 'column' },
  labelAbove: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
  values: { flexDirection: 'row' },
  band: { paddingHorizontal: spacing.md },
  baseline: { paddingHorizontal: spacing.sm },
}));
