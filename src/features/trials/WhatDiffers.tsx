// The milk and process that are not the same in every make, each value after its make's letter.
import groupBy from 'lodash/groupBy';
import map from 'lodash/map';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { dotted } from '@/lib/figures';
import { letterOf } from '@/lib/trials/names';
import type { TableRow } from '@/lib/trials/table';
import { spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { useColours } from '@/ui/styles';
import { Text } from '@/ui/Text';
import { useFontScale } from '@/ui/textSize';

import { OpensInFull } from './OpensInFull';

const MOST_SIDE_BY_SIDE = 4;

/** Makes with nothing recorded share one entry, and among many makes so do those with one value. */
function entriesIn({ cells, differs }: TableRow) {
  const lettered = cells.map((cell, index) => ({
    ...cell,
    index,
    words: dotted(cell.brief, !differs && cell.note),
  }));
  const groups = groupBy(lettered, ({ isMissing, index, words }) =>
    isMissing || cells.length > MOST_SIDE_BY_SIDE ? `of ${words}` : letterOf(index)
  );
  return Object.values(groups).flatMap((group) =>
    group[0] ? { ...group[0], makes: map(group, 'index') } : []
  );
}

function Difference({ row }: { row: TableRow }) {
  const { series } = useColours();
  const fontScale = useFontScale();
  const inFull = row.cells.map(({ text }, index) => `${letterOf(index)}: ${text}`).join('\n\n');
  return (
    <OpensInFull cells={row.cells} title={row.label} message={inFull}>
      <View style={styles.wrapping}>
        <Text variant="small" tone="muted" style={{ width: 84 * fontScale }}>
          {row.label}
        </Text>
        <View style={[styles.wrapping, styles.values, { flexBasis: 150 * fontScale }]}>
          {entriesIn(row).map(({ index, makes, isMissing, words }) => (
            <Text
              key={index}
              variant={isMissing ? 'small' : 'smallStrong'}
              tone={isMissing ? 'muted' : 'ink'}
              style={{ minWidth: 68 * fontScale }}
            >
              {makes.map((make) => (
                <Text
                  key={make}
                  variant="smallStrong"
                  style={{ color: series[make] }}
                >{`${letterOf(make)} `}</Text>
              ))}
              {words}
            </Text>
          ))}
        </View>
      </View>
    </OpensInFull>
  );
}

export function WhatDiffers({ rows }: { rows: TableRow[] }) {
  const { t } = useTranslation();
  return (
    <Card title={t('trials.differs')}>
      {rows.length === 0 && (
        <Text variant="small" tone="muted">
          {t('trials.nothingDiffers')}
        </Text>
      )}
      {rows.map((row) => (
        <Difference key={row.key} row={row} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  values: { flexGrow: 1, flexShrink: 1 },
});
