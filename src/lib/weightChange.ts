// How much wheels have lost or gained since they were formed.
import { Big } from 'big.js';

import type { Amount } from '@/i18n/numbers';

import { sum } from './decimal';

export interface WeightChange {
  grams: Big;
  pct: Big;
}

export interface Weighed {
  originalMassG: Amount;
  massG: Amount;
}

export function changeOf({ originalMassG, massG }: Weighed): WeightChange {
  const grams = new Big(massG).minus(originalMassG);
  return { grams, pct: grams.times(100).div(originalMassG) };
}

/** Against those same wheels' original mass. With none weighed there is no figure. */
export function totalChange(weighed: Weighed[]): WeightChange | null {
  if (weighed.length === 0) return null;
  return changeOf({
    originalMassG: sum(weighed.map((wheel) => wheel.originalMassG)),
    massG: sum(weighed.map((wheel) => wheel.massG)),
  });
}
