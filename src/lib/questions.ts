// Values that are legal but very unlikely: kilograms typed as grams, Fahrenheit typed as Celsius,
// or a slipped digit. Each function gives the questions to ask before saving, if there are any.
import { Big } from 'big.js';

import { t } from '@/i18n';

import { dayOf, formatDay, formatInstant } from './days';
import { fromFahrenheit } from './fahrenheit';
import { celsius, grams, lotName, yieldFigure } from './figures';
import type { Make, MilkLot, Wheel } from './model';
import type { Yield } from './yield';

export interface Question {
  message: string;
  /** What was probably meant, which can be saved instead. */
  correction?: { field: string; value: number; shown: string };
}

const SMALLEST_MASS_G = 20;
const HIGHEST_YIELD = 5;
const WEIGHING_SHARE = { lowest: 0.5, highest: 1.2 };
const LIKELY_PH = { lowest: 3, highest: 8 };
const MOST_YEARS = { back: 20, due: 5 };
const HOTTEST_C = { setTempC: 45, cookTempC: 60, tempC: 60, targetTempC: 30 };
const USUAL_WITHIN_C = 5;

/** The message is worded only if it is needed, since a save may check thousands of values. */
export const askIf = (isUnlikely: boolean, message: () => string): Question[] =>
  isUnlikely ? [{ message: message() }] : [];

export const questionMass = (massG: number): Question[] =>
  askIf(massG < SMALLEST_MASS_G, () => t('questions.tiny', { mass: grams(massG) }));

/** `typed` is the figure that lifted it. */
export function questionYield(typed: string, before: Yield, after: Yield): Question[] {
  const isHigh = (result: Yield) => result.kgPer10L?.gt(HIGHEST_YIELD) ?? false;
  return askIf(isHigh(after) && !isHigh(before), () =>
    t('questions.highYield', { typed, figure: yieldFigure(after) })
  );
}

export function questionWeighing(
  { label, originalMassG }: Pick<Wheel, 'label' | 'originalMassG'>,
  massG: number
): Question[] {
  const original = new Big(originalMassG);
  const isLikely =
    original.times(WEIGHING_SHARE.lowest).lte(massG) &&
    original.times(WEIGHING_SHARE.highest).gte(massG);
  return askIf(!isLikely, () =>
    t('questions.weighing', { label, mass: grams(massG), original: grams(originalMassG) })
  );
}

/** A slipped year would stand as the cave's latest reading, or a make's last care, for good. */
export const questionTime = (at: string, today: string): Question[] =>
  askIf(dayOf(at) > today, () => t('questions.futureTime', { time: formatInstant(at) }));

const yearsAfter = (day: string, years: number) =>
  `${Number(day.slice(0, 4)) + years}${day.slice(4)}`;

export const questionDay = (day: string, today: string): Question[] => [
  ...askIf(day > today, () => t('questions.futureDay', { day: formatDay(day) })),
  ...askIf(day < yearsAfter(today, -MOST_YEARS.back), () =>
    t('questions.longAgo', { day: formatDay(day), years: MOST_YEARS.back })
  ),
];

export const questionDueDate = (day: string, today: string): Question[] =>
  askIf(day < yearsAfter(today, -MOST_YEARS.due) || day > yearsAfter(today, MOST_YEARS.due), () =>
    t('questions.farDue', { day: formatDay(day), years: MOST_YEARS.due })
  );

export const questionMilkDate = (lot: MilkLot, make: Make): Question[] =>
  askIf(lot.date > make.date, () =>
    t('questions.milkAfterMake', {
      milk: lotName(lot),
      day: formatDay(lot.date),
      made: formatDay(make.date),
    })
  );

export const questionWheelDate = ({ label, formedOn }: Wheel, make: Make): Question[] =>
  askIf(formedOn < make.date, () =>
    t('questions.wheelBeforeMake', { label, day: formatDay(formedOn), made: formatDay(make.date) })
  );

export const questionPh = (ph: number): Question[] =>
  askIf(ph < LIKELY_PH.lowest || ph > LIKELY_PH.highest, () =>
    t('questions.ph', { ph, ...LIKELY_PH })
  );

/** Ricotta really is made that hot, so a value passes near a `usual` one, or one agreed `before`. */
export function questionTemperature(
  field: keyof typeof HOTTEST_C,
  tempC: number | null,
  usual: number[] = [],
  before?: number | null
): Question[] {
  if (tempC === null || tempC <= HOTTEST_C[field]) return [];
  const agreed = before && before > HOTTEST_C[field] ? [before] : [];
  if ([...usual, ...agreed].some((each) => new Big(tempC).minus(each).abs().lte(USUAL_WITHIN_C)))
    return [];
  const value = fromFahrenheit(tempC);
  const shown = celsius(value);
  const message = t('questions.hot', { name: t(`fields.${field}`), typed: tempC });
  if (value <= 0) return [{ message }];
  const hint = t('problems.fahrenheit', { typed: tempC, shown });
  return [{ message: `${message} ${hint}`, correction: { field, value, shown } }];
}

/** Only what this save causes: nothing is asked if it was already so before. */
export const unlessAlready = (before: Question[] | undefined, after: Question[]): Question[] =>
  before?.length ? [] : after;
