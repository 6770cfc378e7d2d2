// A wheel's mass against its age, once it has been weighed twice.
import map from 'lodash/map';
import { useTranslation } from 'react-i18next';

import { listWeighings } from '@/db/weighings';
import { formatNumber } from '@/i18n/numbers';
import { daysBetween } from '@/lib/days';
import { grams } from '@/lib/figures';
import type { Wheel } from '@/lib/model';
import { usePagedRows } from '@/state/queries';
import { Card } from '@/ui/Card';
import { LineChart } from '@/ui/chart/LineChart';
import { extentOf, roundTicks } from '@/ui/chart/scale';

const EVERY_WEIGHING = 2000;

export function WeightCurve({ wheel }: { wheel: Wheel }) {
  const { t } = useTranslation();
  const { rows = [] } = usePagedRows(
    listWeighings,
    { kind: 'wheel', id: wheel.id },
    EVERY_WEIGHING
  );
  if (rows.length < 2) return null;

  const weighed = rows.map(({ at, massG }) => ({ x: daysBetween(wheel.formedOn, at), y: massG }));
  const line = [{ x: 0, y: wheel.originalMassG }, ...weighed.reverse()];
  return (
    <Card title={t('wheels.curve')}>
      <LineChart
        label={`${t('wheels.curve')}: ${t('wheels.nowFrom', { now: grams(rows[0]?.massG ?? 0), original: grams(wheel.originalMassG) })}`}
        series={[{ index: 0, lines: [line] }]}
        xTicks={roundTicks(extentOf(map(line, 'x')), 5, 1)}
        formatX={formatNumber}
        formatY={grams}
        yAxis={{ leastSpan: wheel.originalMassG / 20 }}
        height={180}
      />
    </Card>
  );
}
