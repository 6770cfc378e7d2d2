// Yield as bars from zero, in the table's order. Nothing is ranked.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { yieldFigure } from '@/lib/figures';
import type { ComparedMake } from '@/lib/trials/comparison';
import { makeName } from '@/lib/trials/table';
import { spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { Marker } from '@/ui/chart/Marker';
import { themed } from '@/ui/styles';
import { Text } from '@/ui/Text';

import { shortNames } from './shortNames';

export function YieldBars({ makes }: { makes: ComparedMake[] }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const names = shortNames(makes);
  const yields = makes.map((make) => make.yield.kgPer10L?.toNumber() ?? 0);
  const highest = Math.max(...yields) || 1;
  const spoken = makes.map((each) => `${makeName(each.make)}: ${yieldFigure(each.yield)}`);
  return (
    <Card title={t('trials.bars')} isFilled>
      <View
        accessible
        role="img"
        aria-label={`${t('trials.bars')}. ${spoken.join('; ')}`}
        style={styles.bars}
      >
        {makes.map((each, index) => (
          <View key={each.make.id} style={styles.make}>
            <View style={styles.words}>
              <Marker series={index} />
              <Text variant="smallStrong" tone="onFill" numberOfLines={2} style={styles.name}>
                {names[index]}
              </Text>
              <Text
                variant={each.yield.kgPer10L ? 'figureLarge' : 'small'}
                tone="onFill"
                style={styles.figure}
              >
                {yieldFigure(each.yield)}
              </Text>
            </View>
            <View style={[styles.bar, { width: `${(100 * (yields[index] ?? 0)) / highest}%` }]} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themed((colour) => ({
  bars: { gap: spacing.sm },
  make: { gap: 2 },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  name: { flexGrow: 1, flexBasis: '55%' },
  figure: { marginLeft: 'auto' },
  bar: { height: 14, borderRadius: 5, backgroundColor: colour.onFill },
}));
