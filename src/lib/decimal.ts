// Exact sums and means, so that 1.1 L and 2.2 L make 3.3 L. Nothing here rounds.
import { Big } from 'big.js';

import type { Amount } from '@/i18n/numbers';

export const sum = (amounts: Amount[]): Big =>
  amounts.reduce<Big>((total, amount) => total.plus(amount), new Big(0));

export const mean = (amounts: Amount[]): Big | null =>
  amounts.length === 0 ? null : sum(amounts).div(amounts.length);
