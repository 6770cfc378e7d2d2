// pH against minutes, for one make or several. It draws nothing until there is a line to draw.
import compact from 'lodash/compact';
import map from 'lodash/map';
import uniq from 'lodash/uniq';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '@/i18n/numbers';
import { dotted } from '@/lib/figures';
import { duration } from '@/lib/makeDay/wording';
import { Card } from '@/ui/Card';
import { LineChart, type Series } from '@/ui/chart/LineChart';
import { extentOf, roundTicks } from '@/ui/chart/scale';
import { Text } from '@/ui/Text';

export function PhChart({ from, series }: { from: string; series: Series[] }) {
  const { t } = useTranslation();
  const points = series.flatMap(({ lines }) => lines.flat());
  if (points.length < 2) return null;

  const title = t('makeDay.chart', { step: from });
  const spoken = series.map(({ letter, lines: [line = []] }) =>
    dotted(
      letter,
      ...uniq(compact([line[0], line.at(-1)])).map(
        ({ x, y }) => `${formatNumber(y)} (${duration(x)})`
      )
    )
  );
  return (
    <Card>
      {/* A card's own title is in capitals, which would misspell pH. */}
      <Text variant="smallStrong" tone="muted" heading={2}>
        {title}
      </Text>
      <LineChart
        label={`${title}. ${spoken.join('; ')}`}
        series={series}
        xTicks={roundTicks(extentOf(map(points, 'x')), 4, 1)}
        formatX={formatNumber}
        formatY={(ph) => formatNumber(ph, 1)}
        yAxis={{ leastSpan: 0.4 }}
        height={200}
      />
    </Card>
  );
}
