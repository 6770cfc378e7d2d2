// The key to a comparison: each make's letter, whole name, date and yield. Bars start from zero and
// keep the table's order, so nothing is ranked.
import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDay } from '@/lib/days';
import { dotted, yieldFigure } from '@/lib/figures';
import type { Comparison } from '@/lib/trials/comparison';
import { corners, spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { themed, useColours } from '@/ui/styles';
import { Text } from '@/ui/Text';
import { useFontScale } from '@/ui/textSize';

import { MakeBadge } from './MakeBadge';

export function MakesKey({ makes, baseline }: Pick<Comparison, 'makes' | 'baseline'>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { series } = useColours();
  const flexBasis = 110 * useFontScale();
  const highest = maxBy(compact(makes.map((make) => make.yield.kgPer10L)), Number);

  return (
    <Card title={t('trials.bars')} isFilled>
      {makes.map(({ make, yield: result }, index) => (
        <View key={make.id} accessible style={styles.make}>
          <MakeBadge index={index} />
          <View style={[styles.middle, { flexBasis }]}>
            <Text variant="smallStrong" tone="onFill">
              {make.recipeName}{' '}
              <Text variant="caption" tone="onFill">
                {dotted(
                  formatDay(make.date).replaceAll(' ', '\u00A0'),
                  index === baseline && t('trials.isBaseline')
                )}
              </Text>
            </Text>
            {result.kgPer10L && highest?.gt(0) && (
              <View
                style={[
                  styles.bar,
                  {
                    width: `${result.kgPer10L.times(100).div(highest).toNumber()}%`,
                    backgroundColor: series[index],
                  },
                ]}
              />
            )}
          </View>
          <Text
            variant={result.kgPer10L ? 'figureLarge' : 'small'}
            tone="onFill"
            style={styles.figure}
          >
            {yieldFigure(result)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = themed((colour) => ({
  make: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm + 2,
    minHeight: 38,
  },
  middle: { flexGrow: 1, flexShrink: 1, gap: 2 },
  // Figures of one width leave every bar the same scale.
  figure: { marginLeft: 'auto', minWidth: '17%', textAlign: 'right' },
  bar: { height: 10, borderRadius: corners.round, borderWidth: 1, borderColor: colour.onFill },
}));
