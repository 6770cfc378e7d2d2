// Saved salt calculations.
import map from 'lodash/map';

import type { Session } from '@/db/database';
import { recordsWith } from '@/db/records';
import { sum } from '@/lib/decimal';
import type { SaltCalc } from '@/lib/model';

import type { Outcome } from './action';
import type { Defaults } from './blank';
import { putRecords } from './put';

/** The cheese mass starts as that of the wheel, or of all the make's wheels. */
export const saltDefaults: Defaults<'saltCalcs'> = async (session, { makeId, wheelId }) => {
  const wheels = await recordsWith(session, 'wheels', wheelId ? 'id' : 'makeId', [
    wheelId ?? makeId ?? '',
  ]);
  return {
    makeId: makeId ?? null,
    wheelId: wheelId ?? null,
    mode: 'dry',
    baseMassG: sum(map(wheels, 'originalMassG')).toNumber() || null,
    pct: null,
    resultG: 0,
  };
};

export async function saveSaltCalcs(session: Session, calculations: SaltCalc[]): Promise<Outcome> {
  await putRecords(session, 'saltCalcs', calculations);
  return {};
}
