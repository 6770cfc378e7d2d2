// Weight change against age: one line for each wheel, through its real weighings. With many makes,
// the key picks one out from the rest.
import map from 'lodash/map';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumber, formatSigned } from '@/i18n/numbers';
import { dotted, percentChange, withUnit } from '@/lib/figures';
import { makeName } from '@/lib/recordNames';
import { agesText } from '@/lib/trials/cells';
import type { AgedWheel, ComparedMake } from '@/lib/trials/comparison';
import { headingsOf, letterOf } from '@/lib/trials/names';
import { changeOf } from '@/lib/weightChange';
import { Card } from '@/ui/Card';
import { LineChart, type Point } from '@/ui/chart/LineChart';
import { extentOf, roundTicks } from '@/ui/chart/scale';
import { Chip, ChipRow } from '@/ui/Chip';
import { Text } from '@/ui/Text';

import { MakeBadge } from './MakeBadge';

/** From the day the wheel was formed, when by definition nothing had changed. */
const lineOf = ({ originalMassG, weighings }: AgedWheel): Point[] =>
  [{ age: 0, massG: originalMassG }, ...weighings]
    .sort((a, b) => a.age - b.age)
    .map(({ age, massG }) => ({ x: age, y: changeOf({ originalMassG, massG }).pct.toNumber() }))
    // An imported mass can be absurd enough to overflow, and a phone cannot draw such a path.
    .filter(({ y }) => Number.isFinite(y));

export function ChangeChart({ makes }: { makes: ComparedMake[] }) {
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const title = t('trials.chart');
  const names = headingsOf(map(makes, 'make')).map(({ day, name }) => dotted(day, name));
  const weighed = makes.flatMap((each, index) =>
    each.latest ? { ...each, latest: each.latest, index } : []
  );

  if (weighed.length === 0) {
    return (
      <Card title={title}>
        <Text tone="muted">{t('trials.noWeighings')}</Text>
      </Card>
    );
  }

  const picked = weighed.find(({ make }) => make.id === chosenId);
  const series = weighed.map(({ wheels, index }) => ({
    index,
    letter: letterOf(index),
    lines: wheels.filter((wheel) => wheel.weighings.length > 0).map(lineOf),
    isDimmed: picked !== undefined && picked.index !== index,
  }));
  const ages = extentOf(series.flatMap(({ lines }) => lines.flat().map((point) => point.x)));
  const spoken = weighed.map(
    ({ make, latest, index }) =>
      `${letterOf(index)}, ${makeName(make)}: ${percentChange(latest.pct)}, ${agesText(latest.ages)}`
  );
  return (
    <Card title={title}>
      <LineChart
        label={`${title}. ${spoken.join('; ')}`}
        series={series}
        xTicks={roundTicks(ages, 5, 1)}
        formatX={formatNumber}
        formatY={(pct) => withUnit(formatSigned(pct), '%')}
        height={260}
      />
      <Text variant="small" tone="muted">
        {t('trials.chartKey')}
      </Text>
      <ChipRow>
        {weighed.map(({ make, index }) => (
          <Chip
            key={make.id}
            role="switch"
            label={names[index] ?? ''}
            aria-label={`${letterOf(index)}, ${makeName(make)}`}
            leading={<MakeBadge index={index} />}
            isChosen={make.id === chosenId}
            onPress={() => setChosenId(make.id === chosenId ? null : make.id)}
          />
        ))}
      </ChipRow>
    </Card>
  );
}
