// The sections about what came after the make: care, caves and tastings.
import compact from 'lodash/compact';
import find from 'lodash/find';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { t } from '@/i18n';
import { formatNumber } from '@/i18n/numbers';
import { formatDay } from '@/lib/days';
import { describeReading, PLACES } from '@/lib/figures';
import { CARE_TYPES, STATUSES } from '@/lib/model';

import {
  agesText,
  type CellValue,
  figure,
  missing,
  row,
  type RowSpec,
  type SectionSpec,
  words,
} from './cells';
import type { CaveClimate } from './climate';
import type { ComparedMake } from './comparison';

/** Only the kinds of care that some make has had. */
export function careSection(makes: ComparedMake[]): SectionSpec {
  const rows = CARE_TYPES.filter((type) => makes.some(({ care }) => care[type])).map(
    (type): RowSpec => ({
      key: type,
      label: t(`careTypes.${type}`),
      read: ({ care, wheels }) =>
        wheels.length === 0
          ? missing(t('yield.noWheels'))
          : {
              ...figure(care[type]?.count ?? 0, ''),
              note: care[type] && t('trials.last', { day: formatDay(care[type].lastOn) }),
            },
    })
  );
  return {
    key: 'care',
    rows,
    note: compact([rows.length === 0 && t('trials.noCare'), t('trials.careNote')]).join(' '),
  };
}

const latestTastingRows = (): RowSpec[] => [
  row('latestTasting', ({ latestTasting: tasting }) =>
    tasting
      ? {
          ...(tasting.score === null ? missing(t('trials.noScore')) : figure(tasting.score, '')),
          note: t('trials.day', { from: tasting.ageDays }),
        }
      : missing()
  ),
  ...(['texture', 'flavour', 'aroma'] as const).map((key) =>
    row(key, (make) => words(make.latestTasting?.[key]))
  ),
];

export const wheelSection = (makes: ComparedMake[]): SectionSpec => ({
  key: 'wheels',
  rows: [
    row('status', ({ statuses }) =>
      words(
        ...STATUSES.flatMap((status) => {
          const count = statuses[status];
          return count ? `${formatNumber(count)} ${t(`statuses.${status}`).toLowerCase()}` : [];
        })
      )
    ),
    row('caves', (make) => words(...make.caves)),
    row('tasting', ({ tasting }) =>
      tasting
        ? {
            ...figure(tasting.score, '', PLACES.score),
            note: `${t('counted.tastingNotes', { count: tasting.count })}, ${agesText(tasting.ages)}`,
          }
        : missing()
    ),
    ...(makes.some((make) => make.latestTasting) ? latestTastingRows() : []),
  ],
});

function climateCell({ from, to, readings, tempC, humidityPct }: CaveClimate): CellValue {
  const days = t('trials.fromTo', { from: formatDay(from), to: formatDay(to) });
  if (readings === 0) return { ...missing(t('trials.noReadings')), note: days };
  return {
    text: describeReading({ tempC, humidityPct }),
    note: `${t('counted.climateReadings', { count: readings })}, ${days}`,
  };
}

export function climateSection(climate: CaveClimate[]): SectionSpec {
  const rows = sortBy(uniqBy(climate, 'caveId'), 'caveName').map(
    ({ caveId, caveName }): RowSpec => ({
      key: `cave ${caveId}`,
      label: t('trials.readingsOf', { cave: caveName }),
      read({ make }) {
        const stay = find(climate, { caveId, makeId: make.id });
        return stay ? climateCell(stay) : missing(t('trials.notInCave'));
      },
    })
  );
  return {
    key: 'climate',
    rows,
    note: t(rows.length > 0 ? 'trials.climateNote' : 'trials.noCaves'),
  };
}
