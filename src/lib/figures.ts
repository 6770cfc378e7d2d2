// Figures with their units, as every screen and report shows them.
import pick from 'lodash/pick';
import union from 'lodash/union';

import { t } from '@/i18n';
import { type Amount, formatNumber, formatSigned, rounded } from '@/i18n/numbers';

import { type Counts, ENTITIES, type Entity, totalOf } from './entities';
import type { MilkLot } from './model';
import type { WeightChange } from './weightChange';
import type { Yield } from './yield';

export const PLACES = {
  yield: 2,
  kg: 2,
  percent: 1,
  salt: 1,
  rennet: 2,
  meanWheel: 0,
  score: 1,
} as const;

export const withUnit = (figure: string, unit: string): string =>
  unit ? `${figure} ${unit}` : figure;

export const measure = (value: Amount, unit: string, places?: number): string =>
  withUnit(formatNumber(value, places), unit);

export const litres = (value: Amount): string => measure(value, 'L');
export const grams = (value: Amount): string => measure(value, 'g');
export const kilograms = (value: Amount): string => measure(value, 'kg', PLACES.kg);
export const percent = (value: Amount): string => measure(value, '%', PLACES.percent);
export const celsius = (value: Amount): string => measure(value, '°C');
export const saltGrams = (value: Amount): string => grams(rounded(value, PLACES.salt));

export const yieldFigure = (result: Yield): string =>
  result.kgPer10L ? formatNumber(result.kgPer10L, PLACES.yield) : t(`yield.${result.reason}`);

export const yieldWithUnit = (result: Yield): string =>
  withUnit(yieldFigure(result), result.kgPer10L ? t('yield.unit') : '');

export const percentChange = (pct: Amount): string =>
  withUnit(formatSigned(pct, PLACES.percent), '%');

export const gramsChange = (change: Amount): string => withUnit(formatSigned(change), 'g');

export const changeFigure = (change: WeightChange | null): string =>
  change ? `${gramsChange(change.grams)} (${percentChange(change.pct)})` : t('yield.notWeighed');

export function fileSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1024 ? measure(kilobytes, 'kB') : measure(bytes / 1024 ** 2, 'MB', 1);
}

type Phrase = string | null | undefined | false;

/** Short facts on one line. Those that do not apply are left out. */
export const dotted = (...phrases: Phrase[]): string => phrases.filter(Boolean).join(' · ');

/** "12.1 °C · 90 %" */
export const describeReading = ({
  tempC,
  humidityPct,
}: Record<'tempC' | 'humidityPct', Amount | null>): string =>
  dotted(tempC !== null && celsius(tempC), humidityPct !== null && measure(humidityPct, '%'));

/** "a, b and c" */
export function listed(phrases: string[]): string {
  if (phrases.length < 2) return phrases.join('');
  return t('common.and', { most: phrases.slice(0, -1).join(', '), last: phrases.at(-1) ?? '' });
}

/** "a, b and 3 more", when only the first of `total` names are given. */
export function firstOf(shown: string[], total: number, separator = ', '): string {
  const names = shown.join(separator);
  const count = total - shown.length;
  return count > 0 ? t('common.andMore', { names, count }) : names;
}

/** Starting with what people care about most. */
export const BY_WEIGHT = union<Entity>(['makes', 'wheels', 'weightRecords'], ENTITIES);

/** "4 makes", "31 weighings" and so on. */
export const countPhrases = (counts: Partial<Counts>): string[] =>
  BY_WEIGHT.flatMap((entity) => {
    const count = counts[entity];
    return count ? t(`counted.${entity}`, { count }) : [];
  });

export const countedRecords = (counts: Partial<Counts>): string => listed(countPhrases(counts));

/** "1 make, 3 wheels and 6 other records" */
export function countedBriefly(counts: Counts): string {
  const leading = countPhrases(pick(counts, 'makes', 'wheels'));
  if (leading.length === 0 || countPhrases(counts).length <= 3) return countedRecords(counts);
  return listed([
    ...leading,
    t('counted.others', { count: totalOf(counts) - counts.makes - counts.wheels }),
  ]);
}

export const lotName = (lot: Pick<MilkLot, 'source' | 'animal'>): string =>
  lot.source || t(`milk.ofAnimal.${lot.animal}`);
