// The rows of a comparison: what each is called, and what it says of one make.
import { t } from '@/i18n';

import { UNITS } from '../entities';
import { litres, percent, percentChange, PLACES, yieldFigure } from '../figures';
import { careSection, climateSection, wheelSection } from './agingRows';
import {
  agesText,
  type CellValue,
  figure,
  missing,
  row,
  type RowKey,
  type RowSpec,
  type SectionSpec,
  words,
} from './cells';
import type { AgedChange, ComparedMake, Comparison, Composition } from './comparison';
import { toleranceAt } from './sameAge';
import { stepSection } from './stepRows';

function change(aged: AgedChange | null, make: ComparedMake, whenNone: string): CellValue {
  if (!aged) return missing(whenNone);
  const coverage = t('trials.coverage', { weighed: aged.weighed, count: make.wheels.length });
  return {
    ...figure(aged.pct, t('trials.points'), PLACES.percent),
    text: percentChange(aged.pct),
    note: `${agesText(aged.ages)}, ${coverage}`,
  };
}

function share(part: Composition | null, make: ComparedMake): CellValue {
  if (!part) return missing();
  const whole = make.yield.litres;
  const note = t('trials.partOfMilk', { part: litres(part.litres), whole: litres(whole) });
  return {
    ...figure(part.pct, t('trials.points'), PLACES.percent),
    text: percent(part.pct),
    note: part.litres.eq(whole) ? undefined : note,
  };
}

const input = (key: RowKey, read: RowSpec['read']): RowSpec => ({
  ...row(key, read),
  isInput: true,
});

const processFigure = (key: 'setTempC' | 'cutMinutes' | 'cookTempC' | 'millingPh') =>
  input(key, ({ make }) => figure(make[key], UNITS[key]));

const yieldRows = (): RowSpec[] => [
  row('kgPer10L', ({ yield: result }) =>
    result.kgPer10L ? figure(result.kgPer10L, '', PLACES.yield) : missing(yieldFigure(result))
  ),
  row('litres', ({ yield: result }) =>
    result.reason === 'noMilk' ? missing() : figure(result.litres, 'L')
  ),
  row('mass', (make) =>
    make.wheels.length > 0 ? figure(make.yield.massKg, 'kg', PLACES.kg) : missing()
  ),
  row('wheels', (make) => figure(make.wheels.length, '')),
  row('meanWheel', (make) => figure(make.meanWheelG, 'g', PLACES.meanWheel)),
];

function changeRows(day: number | null): RowSpec[] {
  const latest = row('latest', (make) => change(make.latest, make, t('yield.notWeighed')));
  if (day === null) return [latest];
  const none = t('trials.noneNear', { within: toleranceAt(day) });
  const read = (make: ComparedMake) => change(make.nearDay, make, none);
  return [latest, { key: 'nearDay', label: t('trials.nearDay', { day }), read }];
}

const inputRows = (): RowSpec[] => [
  input('source', (make) => words(...make.sources)),
  input('animal', (make) => words(...make.animals.map((animal) => t(`animals.${animal}`)))),
  input('treatment', ({ treatments }) => {
    const known = treatments.filter((treatment) => treatment !== 'unknown');
    const value = words(...known.map((treatment) => t(`treatments.${treatment}`)));
    const isPartial = known.length > 0 && known.length < treatments.length;
    return { ...value, note: isPartial ? t('trials.partUnknown') : undefined };
  }),
  input('fat', (make) => share(make.fat, make)),
  input('protein', (make) => share(make.protein, make)),
  input('culture', ({ make }) => words(make.cultureNotes)),
  // The amount grows with the batch, so it is the dose that is marked.
  row('rennet', ({ make }) => figure(make.rennetMl, UNITS.rennetMl)),
  input('rennetPer10L', (make) => figure(make.rennetPer10L, UNITS.rennetMl, PLACES.rennet)),
  processFigure('setTempC'),
  processFigure('cutMinutes'),
  processFigure('cookTempC'),
  processFigure('millingPh'),
  input('notes', ({ make }) => words(make.notes)),
];

export function sectionsOf({ makes, day, climate }: Comparison): SectionSpec[] {
  return [
    { key: 'yield', rows: yieldRows() },
    { key: 'change', rows: changeRows(day) },
    { key: 'inputs', rows: inputRows() },
    stepSection(makes),
    careSection(makes),
    wheelSection(makes),
    ...(climate ? [climateSection(climate)] : []),
  ];
}
