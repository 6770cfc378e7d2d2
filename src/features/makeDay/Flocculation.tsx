// The clock times at each multiple of the time to flocculation. It is arithmetic, not advice.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatClock } from '@/lib/days';
import type { DayEntry } from '@/lib/makeDay/steps';
import { flocculationOf } from '@/lib/makeDay/times';
import { duration } from '@/lib/makeDay/wording';
import { Card } from '@/ui/Card';
import { ChipRow } from '@/ui/Chip';
import { Text } from '@/ui/Text';
import { useFontScale } from '@/ui/textSize';

export function Flocculation({ timeline }: { timeline: DayEntry[] }) {
  const { t } = useTranslation();
  const minWidth = 64 * useFontScale();
  const flocculation = flocculationOf(timeline);
  if (!flocculation) return null;
  return (
    <Card title={t('makeDay.multiples', { time: duration(flocculation.minutes) })}>
      <ChipRow>
        {flocculation.multiples.map(({ factor, at }) => (
          <View key={factor} accessible style={{ minWidth }}>
            <Text variant="small" tone="muted">
              {t('makeDay.multiple', { factor })}
            </Text>
            <Text variant="figure">{formatClock(at)}</Text>
          </View>
        ))}
      </ChipRow>
      <Text variant="caption" tone="muted">
        {t('makeDay.multiplesNote')}
      </Text>
    </Card>
  );
}
