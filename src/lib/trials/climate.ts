// The climate of the caves that a make's wheels are in, or were last in.
import type { Big } from 'big.js';
import flatMap from 'lodash/flatMap';
import map from 'lodash/map';
import min from 'lodash/min';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import { dayOf, daysAfter, laterOf } from '@/lib/days';
import { mean } from '@/lib/decimal';

import type { MakeHistory } from './comparison';

export interface Stay {
  makeId: string;
  caveId: string;
  caveName: string;
  from: string;
  to: string;
}

/** How often each value was read, from the lowest to the highest. */
export type Tally = [value: number, times: number][];

export interface CaveClimate extends Stay {
  readings: number;
  tempC: Big | null;
  humidityPct: Big | null;
}

/** From the first wheel to the compared age or, with none, to the last thing recorded. */
export const staysOf = (histories: MakeHistory[], age: number | null): Stay[] =>
  histories.flatMap(({ make, wheels, care, tastings }) => {
    const from = min(map(wheels, 'formedOn')) ?? make.date;
    const recordedOn = [
      ...map(flatMap(wheels, 'weighings'), 'at'),
      ...[...map(care, 'lastAt'), ...map(tastings, 'at')].map(dayOf),
    ];
    const to = age === null ? recordedOn.reduce(laterOf, from) : daysAfter(from, age);
    return uniqBy(wheels, 'caveId').flatMap(({ caveId, caveName }) =>
      caveId && caveName ? { makeId: make.id, caveId, caveName, from, to } : []
    );
  });

export function medianOf(tally: Tally): Big | null {
  const middle = (sumBy(tally, ([, times]) => times) - 1) / 2;
  const valueAt = (position: number) => {
    let passed = 0;
    return tally.find(([, times]) => (passed += times) > position)?.[0] ?? [];
  };
  return mean([Math.floor(middle), Math.ceil(middle)].flatMap(valueAt));
}
