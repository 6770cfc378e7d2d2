// The figures of a comparison, worked out once. The table, the charts, the CSV and the summary all
// read from this, so they cannot disagree.
import { Big } from 'big.js';
import countBy from 'lodash/countBy';
import max from 'lodash/max';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import type { DayEntry } from '@/lib/makeDay/steps';

import { dayOf, daysBetween } from '../days';
import { mean, sum } from '../decimal';
import type { CareType, Make, MilkLot, Status, TastingNote, Wheel } from '../model';
import { totalChange } from '../weightChange';
import { type Yield, yieldOf } from '../yield';
import type { CaveClimate } from './climate';
import { bestCoveredAge, type Weighing, weighingNear } from './sameAge';

export const TRIAL_SIZE = { least: 2, most: 10 };

/** What is stored about one make. */
export interface MakeHistory {
  make: Make;
  timeline: DayEntry[];
  milk: (MilkLot & { litresUsed: number })[];
  /** Weighings run from first to latest. */
  wheels: (Wheel & { caveName: string | null; weighings: { at: string; massG: number }[] })[];
  care: { type: CareType; count: number; lastAt: string }[];
  /** From first to latest. */
  tastings: TastingNote[];
}

export interface Span {
  from: number;
  to: number;
}

export interface AgedChange {
  pct: Big;
  ages: Span;
  weighed: number;
}

/** A mean weighted by litres, over the litres that have a figure. */
export interface Composition {
  pct: Big;
  litres: Big;
}

export interface AgedWheel {
  label: string;
  originalMassG: number;
  weighings: Weighing[];
}

export interface ComparedMake {
  make: Make;
  timeline: DayEntry[];
  yield: Yield;
  wheels: AgedWheel[];
  meanWheelG: Big | null;
  statuses: Partial<Record<Status, number>>;
  caves: string[];
  latest: AgedChange | null;
  nearDay: AgedChange | null;
  sources: string[];
  animals: MilkLot['animal'][];
  treatments: MilkLot['treatment'][];
  fat: Composition | null;
  protein: Composition | null;
  rennetPer10L: Big | null;
  care: Partial<Record<CareType, { count: number; lastOn: string }>>;
  tasting: { score: Big; count: number; ages: Span } | null;
  latestTasting?: TastingNote;
}

export interface Comparison {
  /** Oldest first. */
  makes: ComparedMake[];
  baseline: number;
  /** The age of the same-age row; null when nothing has been weighed. */
  day: number | null;
  /** Absent until it has been read. */
  climate?: CaveClimate[];
}

const spanOf = (ages: number[]): Span => ({ from: min(ages) ?? 0, to: max(ages) ?? 0 });

const distinct = <Text extends string>(texts: (Text | null)[]): Text[] =>
  uniq(texts.flatMap((text) => (text ? [text] : []))).sort();

const agedWheels = ({ wheels }: MakeHistory): AgedWheel[] =>
  wheels.map(({ label, originalMassG, formedOn, weighings }) => ({
    label,
    originalMassG,
    weighings: weighings.map(({ at, massG }) => ({ age: daysBetween(formedOn, at), massG })),
  }));

function agedChange(
  wheels: AgedWheel[],
  choose: (weighings: Weighing[]) => Weighing | undefined
): AgedChange | null {
  const weighed = wheels.flatMap(({ originalMassG, weighings }) => {
    const weighing = choose(weighings);
    return weighing ? [{ originalMassG, ...weighing }] : [];
  });
  const change = totalChange(weighed);
  const ages = spanOf(weighed.map(({ age }) => age));
  return change && { pct: change.pct, ages, weighed: weighed.length };
}

function composition(milk: MakeHistory['milk'], key: 'fatPct' | 'proteinPct'): Composition | null {
  const measured = milk.filter((lot) => lot[key] !== null);
  if (measured.length === 0) return null;
  const litres = sum(measured.map((lot) => lot.litresUsed));
  const weighted = sum(measured.map((lot) => new Big(lot.litresUsed).times(lot[key] ?? 0)));
  return { pct: weighted.div(litres), litres };
}

export function meanScoreOf(tastings: MakeHistory['tastings']): ComparedMake['tasting'] {
  const scored = tastings.filter((tasting) => tasting.score !== null);
  const score = mean(scored.map((tasting) => tasting.score ?? 0));
  const ages = spanOf(scored.map((tasting) => tasting.ageDays));
  return score && { score, count: scored.length, ages };
}

function figuresOf(history: MakeHistory, wheels: AgedWheel[], day: number | null): ComparedMake {
  const { make, milk } = history;
  const result = yieldOf(milk, wheels);
  return {
    make,
    timeline: history.timeline,
    yield: result,
    wheels,
    meanWheelG: mean(wheels.map((wheel) => wheel.originalMassG)),
    statuses: countBy(history.wheels, 'status'),
    caves: distinct(history.wheels.map((wheel) => wheel.caveName)),
    latest: agedChange(wheels, (weighings) => weighings.at(-1)),
    nearDay: day === null ? null : agedChange(wheels, (weighings) => weighingNear(weighings, day)),
    sources: distinct(milk.map((lot) => lot.source)),
    animals: distinct(milk.map((lot) => lot.animal)),
    treatments: distinct(milk.map((lot) => lot.treatment)),
    fat: composition(milk, 'fatPct'),
    protein: composition(milk, 'proteinPct'),
    rennetPer10L:
      make.rennetMl === null || result.litres.eq(0)
        ? null
        : new Big(make.rennetMl).times(10).div(result.litres),
    care: Object.fromEntries(
      history.care.map(({ type, count, lastAt }) => [type, { count, lastOn: dayOf(lastAt) }])
    ),
    tasting: meanScoreOf(history.tastings),
    latestTasting: history.tastings.at(-1),
  };
}

/** The age is the best-covered one, unless one is chosen or null. The baseline is the oldest make. */
export function compareMakes(histories: MakeHistory[], chosenDay?: number | null): Comparison {
  const ordered = sortBy(histories, ['make.date', 'make.createdAt', 'make.id']).map((history) => ({
    history,
    wheels: agedWheels(history),
  }));
  const day =
    chosenDay !== undefined
      ? chosenDay
      : bestCoveredAge(ordered.map(({ wheels }) => wheels.map((w) => w.weighings)));
  const makes = ordered.map(({ history, wheels }) => figuresOf(history, wheels, day));
  return { makes, baseline: 0, day };
}

export function withBaseline(comparison: Comparison, makeId?: string): Comparison {
  const baseline = comparison.makes.findIndex(({ make }) => make.id === makeId);
  return { ...comparison, baseline: Math.max(baseline, 0) };
}
