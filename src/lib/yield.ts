// A make's yield: what its wheels weighed when formed, per 10 litres of milk. Every wheel counts,
// whatever became of it, and no later weighing plays any part.
import type { Big } from 'big.js';

import { sum } from './decimal';

export type Yield = { litres: Big; massKg: Big } & (
  { kgPer10L: Big; reason?: undefined } | { kgPer10L: null; reason: 'noMilk' | 'noWheels' }
);

export function yieldOf(
  milk: { litresUsed: number }[],
  wheels: { originalMassG: number }[]
): Yield {
  const litres = sum(milk.map((use) => use.litresUsed));
  const massKg = sum(wheels.map((wheel) => wheel.originalMassG)).times('0.001');

  if (litres.eq(0)) return { litres, massKg, kgPer10L: null, reason: 'noMilk' };
  if (wheels.length === 0) return { litres, massKg, kgPer10L: null, reason: 'noWheels' };
  return { litres, massKg, kgPer10L: massKg.times(10).div(litres) };
}
