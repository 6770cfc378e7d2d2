// Saved salt calculations.
import map from 'lodash/map';

import type { Session } from '@/db/database';
import { recordsWith } from '@/db/records';
import { sum } from '@/lib/decimal';
import type { SaltCalc } from '@/lib/model';
import { requireValid } from '@/lib/problems';
import { questionMass } from '@/lib/questions';
import { savedSummary } from '@/lib/recordNames';
import { saltFor, saltInput } from '@/lib/salt';

import type { Outcome } from './action';
import type { Defaults } from './blank';
import { changedIn, changing, putRecords } from './put';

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

/** The result always comes from the figures, which must be within the calculator's ranges. */
const workedOut = (calculation: SaltCalc): SaltCalc => ({
  ...calculation,
  resultG: saltFor(requireValid(saltInput, calculation)).toNumber(),
});

export async function saveSaltCalcs(session: Session, calculations: SaltCalc[]): Promise<Outcome> {
  const edits = await putRecords(session, 'saltCalcs', calculations);
  const changed = map(edits.filter(changing('mode', 'baseMassG', 'pct')), 'after');
  await putRecords(session, 'saltCalcs', changed.map(workedOut));
  return {
    summary: savedSummary('saltCalcs', calculations),
    questions: changedIn(edits, 'baseMassG').flatMap(({ baseMassG }) => questionMass(baseMassG)),
  };
}
