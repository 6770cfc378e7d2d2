// The milk and process that are not the same in every make, each value after its make's letter.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { dotted } from '@/lib/figures';
import { makeName } from '@/lib/recordNames';
import type { ComparedMake } from '@/lib/trials/comparison';
import { letterOf } from '@/lib/trials/names';
import type { TableRow } from '@/lib/trials/table';
import { spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { useColours } from '@/ui/styles';
import { Text } from '@/ui/Text';
import { useFontScale } from '@/ui/textSize';

import { OpensInFull } from './OpensInFull';

export function WhatDiffers({ rows, makes }: { rows: TableRow[]; makes: ComparedMake[] }) {
  const { t } = useTranslation();
  const { series } = useColours();
  const fontScale = useFontScale();
  const names = makes.map(({ make }) => makeName(make));

  return (
    <Card title={t('trials.differs')}>
      {rows.length === 0 && (
        <Text variant="small" tone="muted">
          {t('trials.nothingDiffers')}
        </Text>
      )}
      {rows.map(({ key, label, cells, differs }) => (
        <View key={key} style={styles.wrapping}>
          <Text variant="small" tone="muted" style={{ width: 84 * fontScale }}>
            {label}
          </Text>
          <View style={[styles.wrapping, styles.values, { flexBasis: 150 * fontScale }]}>
            {cells.map((cell, index) => (
              <View key={index} style={[styles.value, { minWidth: 68 * fontScale }]}>
                <OpensInFull cell={cell} title={`${label}: ${names[index]}`}>
                  <Text
                    variant={cell.isMissing ? 'small' : 'smallStrong'}
                    tone={cell.isMissing ? 'muted' : 'ink'}
                  >
                    <Text variant="tab" style={{ color: series[index] }}>
                      {letterOf(index)}
                    </Text>{' '}
                    {dotted(cell.brief, !differs && cell.note)}
                  </Text>
                </OpensInFull>
              </View>
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  values: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
});
