// Salt for a cheese or a brine. A brine's strength is salt as a share of the finished brine.
import { Big } from 'big.js';
import { z } from 'zod';

import { between } from './fieldTypes';
import type { SaltCalc } from './model';

type SaltInput = Pick<SaltCalc, 'mode' | 'baseMassG' | 'pct'>;

const inputFor = (mode: SaltCalc['mode'], pct: z.ZodNumber) =>
  z.object({ mode: z.literal(mode), baseMassG: z.number().positive(), pct });

export const saltInput = z.discriminatedUnion('mode', [
  inputFor('dry', between(0.5, 5)),
  inputFor('brine', between(1, 26)),
]);

export function saltFor({ mode, baseMassG, pct }: SaltInput): Big {
  const baseShare = mode === 'dry' ? 100 : new Big(100).minus(pct);
  return new Big(baseMassG).times(pct).div(baseShare);
}
