// The rows of a comparison: what each is called, and what it says of one make.
import { Big } from 'big.js';

import { t } from '@/i18n';
import type { en } from '@/i18n/en';
import { type Amount, formatNumber, rounded } from '@/i18n/numbers';

import { formatDay } from '../days';
import { UNITS } from '../entities';
import { litres, measure, percent, percentChange, PLACES, yieldFigure } from '../figures';
import { CARE_TYPES, STATUSES } from '../model';
import type { AgedChange, ComparedMake, Comparison, Composition, Span } from './comparison';
import { toleranceAt } from './sameAge';

export interface CellValue {
  text: string;
  /** Set where there is nothing to compare: the text then says why. */
  isMissing?: boolean;
  /** The figure as shown, so that differences add up for the reader. */
  shown?: { value: Big; places?: number; unit: string };
  note?: string;
}

export interface RowSpec {
  key: string;
  label: string;
  read(make: ComparedMake): CellValue;
  /** A choice of milk or process, marked where it is not the baseline's. */
  isInput?: boolean;
}

export interface SectionSpec {
  key: keyof typeof en.trials.sections;
  note?: string;
  rows: RowSpec[];
}

const missing = (text: string = t('trials.notRecorded')): CellValue => ({ text, isMissing: true });

const words = (...texts: string[]): CellValue =>
  texts.some(Boolean) ? { text: texts.join(', ') } : missing();

function figure(amount: Amount | null, unit: string, places?: number): CellValue {
  if (amount === null) return missing();
  const value = places === undefined ? new Big(amount) : rounded(amount, places);
  return { text: measure(value, unit, places), shown: { value, places, unit } };
}

export const agesText = ({ from, to }: Span): string =>
  from === to ? t('trials.day', { from }) : t('trials.days', { from, to });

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

type RowKey = keyof typeof en.trials.rows;

const row = (key: RowKey, read: RowSpec['read']): RowSpec => ({
  key,
  label: t(`trials.rows.${key}`),
  read,
});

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

/** Only the kinds of care that some make has had. */
const careRows = (makes: ComparedMake[]): RowSpec[] =>
  CARE_TYPES.filter((type) => makes.some(({ care }) => care[type])).map((type) => ({
    key: type,
    label: t(`careTypes.${type}`),
    read: ({ care }) => ({
      ...figure(care[type]?.count ?? 0, ''),
      note: care[type] && t('trials.last', { day: formatDay(care[type].lastOn) }),
    }),
  }));

const wheelRows = (): RowSpec[] => [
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
];

export function sectionsOf({ makes, day }: Comparison): SectionSpec[] {
  const care = careRows(makes);
  const careNote = `${care.length > 0 ? '' : `${t('trials.noCare')} `}${t('trials.careNote')}`;
  return [
    { key: 'yield', rows: yieldRows() },
    { key: 'change', rows: changeRows(day) },
    { key: 'inputs', rows: inputRows() },
    { key: 'care', note: careNote, rows: care },
    { key: 'wheels', rows: wheelRows() },
  ];
}
