// Values that are legal but very unlikely: usually kilograms typed as grams, or a slipped digit.
// Each function gives the questions to ask before saving, if there are any.
import { Big } from 'big.js';

import { t } from '@/i18n';

import { dayOf, formatInstant } from './days';
import { grams, yieldFigure } from './figures';
import type { Weighed } from './weightChange';
import type { Yield } from './yield';

export type Question = string;

const SMALLEST_WHEEL_G = 20;
const HIGHEST_YIELD = 5;
const WEIGHING_SHARE = { lowest: 0.5, highest: 1.2 };

export function questionWheel(massG: number, before: Yield, after: Yield): Question[] {
  const mass = grams(massG);
  if (massG < SMALLEST_WHEEL_G) return [t('wheels.questions.tiny', { mass })];

  const isHigh = (result: Yield) => result.kgPer10L?.gt(HIGHEST_YIELD) ?? false;
  return isHigh(after) && !isHigh(before)
    ? [t('wheels.questions.highYield', { mass, figure: yieldFigure(after) })]
    : [];
}

export function questionWeighing({ originalMassG, massG }: Weighed): Question[] {
  const original = new Big(originalMassG);
  const isLikely =
    original.times(WEIGHING_SHARE.lowest).lte(massG) &&
    original.times(WEIGHING_SHARE.highest).gte(massG);
  return isLikely
    ? []
    : [t('wheels.questions.weighing', { mass: grams(massG), original: grams(originalMassG) })];
}

/** A slipped year would stand as the cave's latest reading, or a make's last care, for good. */
export const questionTime = (at: string, today: string): Question[] =>
  dayOf(at) > today ? [t('editor.futureTime', { time: formatInstant(at) })] : [];
