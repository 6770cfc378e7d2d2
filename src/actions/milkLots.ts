// Milk lots. A lot can never hold less than its makes use.
import map from 'lodash/map';

import type { Session } from '@/db/database';
import { findLots, newestLot } from '@/db/milkLots';
import { t } from '@/i18n';
import { litres } from '@/lib/figures';
import type { MilkLot } from '@/lib/model';
import { RuleError } from '@/lib/problems';

import type { Outcome } from './action';
import type { Defaults } from './blank';
import { putRecords } from './put';

/** New milk most likely comes from where the last lot did. Its figures are never assumed. */
export const lotDefaults: Defaults<'milkLots'> = async (session) => {
  const last = await newestLot(session);
  return {
    date: session.today,
    source: last?.source ?? '',
    animal: last?.animal ?? 'cow',
    volumeL: null,
    fatPct: null,
    proteinPct: null,
    treatment: last?.treatment ?? 'unknown',
    notes: '',
  };
};

export async function saveLots(session: Session, lots: MilkLot[]): Promise<Outcome> {
  await putRecords(session, 'milkLots', lots);
  const overdrawn = (await findLots(session, map(lots, 'id'))).find((lot) => lot.left.lt(0));
  if (overdrawn) {
    const used = litres(overdrawn.left.neg().plus(overdrawn.volumeL));
    throw new RuleError(t('milk.belowUse', { used }), 'volumeL');
  }
  return {};
}
