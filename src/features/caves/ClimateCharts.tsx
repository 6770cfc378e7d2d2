// Temperature and humidity, each on a chart of its own, against true time.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ClimatePoint, climateSeries } from '@/db/climate';
import { ReadFailure } from '@/frames/ReadFailure';
import { DAY_MS, dayOf, formatClock, formatDay, formatDayOfYear } from '@/lib/days';
import { UNITS } from '@/lib/entities';
import { measure } from '@/lib/figures';
import type { Cave } from '@/lib/model';
import { useRead } from '@/state/queries';
import { Card } from '@/ui/Card';
import { LineChart } from '@/ui/chart/LineChart';
import { type Axis, extentOf } from '@/ui/chart/scale';
import { Choices } from '@/ui/Chip';
import { Text } from '@/ui/Text';

const RANGES = [7, 30, null] as const;
const AXES = {
  tempC: { leastSpan: 4 },
  humidityPct: { leastSpan: 10, limits: [0, 100] },
} satisfies Record<string, Axis>;

/** Times for a span of hours, days for one of months, and years too beyond that. */
function timeLabel(time: number, span: number): string {
  const instant = new Date(time).toISOString();
  if (span > 300 * DAY_MS) return formatDay(dayOf(instant));
  const day = formatDayOfYear(dayOf(instant));
  return span > 2 * DAY_MS ? day : `${day} ${formatClock(instant)}`;
}

interface ChartProps {
  of: 'tempC' | 'humidityPct';
  points?: ClimatePoint[];
  target: (number | null)[];
}

function ClimateChart({ of, points, target }: ChartProps) {
  const { t } = useTranslation();
  const title = t(`caves.charts.${of}`);
  if (!points || points.length < 2) {
    return <Card title={title}>{points && <Text tone="muted">{t('caves.notEnough')}</Text>}</Card>;
  }

  const [start, end] = extentOf(points.map(({ time }) => time));
  const [low, high] = extentOf(points.map(({ value }) => value));
  const formatX = (time: number) => timeLabel(time, end - start);
  const formatY = (value: number) => measure(value, UNITS[of]);
  const hasRoomForMiddle = formatX(start).length <= '30 Dec'.length;
  return (
    <Card title={title}>
      <LineChart
        label={t('caves.chartLabel', {
          title,
          start: formatX(start),
          end: formatX(end),
          low: formatY(low),
          high: formatY(high),
        })}
        series={[
          {
            index: of === 'tempC' ? 0 : 1,
            lines: [points.map(({ time, value }) => ({ x: time, y: value }))],
          },
        ]}
        xTicks={hasRoomForMiddle ? [start, (start + end) / 2, end] : [start, end]}
        formatX={formatX}
        formatY={formatY}
        target={target.filter((value) => value !== null)}
        yAxis={AXES[of]}
        height={180}
      />
    </Card>
  );
}

export function ClimateCharts({ cave }: { cave: Cave }) {
  const { t } = useTranslation();
  const [days, setDays] = useState<(typeof RANGES)[number]>(null);
  const series = useRead(climateSeries, { caveId: cave.id, days }, { keepPrevious: true });
  return (
    <>
      <Choices
        label={t('caves.range')}
        options={RANGES}
        labelOf={(count) => (count === null ? t('caves.allTime') : t('caves.lastDays', { count }))}
        value={days}
        onChange={setDays}
      />
      <ReadFailure query={series} />
      <ClimateChart of="tempC" points={series.data?.tempC} target={[cave.targetTempC]} />
      <ClimateChart
        of="humidityPct"
        points={series.data?.humidityPct}
        target={[cave.targetHumidityMin, cave.targetHumidityMax]}
      />
    </>
  );
}
