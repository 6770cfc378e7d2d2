// How much of a lot the makes have left. Below zero, the lot is overdrawn.
import { Big } from 'big.js';

import { sum } from './decimal';

export const litresLeft = (lot: { volumeL: number }, uses: { litresUsed: number }[]): Big =>
  new Big(lot.volumeL).minus(sum(uses.map((use) => use.litresUsed)));
