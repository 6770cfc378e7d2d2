// Milk lots. A lot can never hold less than its makes use.
import map from 'lodash/map';

import type { Session } from '@/db/database';
import { findLots, newestLot } from '@/db/milkLots';
import { recordsWith } from '@/db/records';
import { t } from '@/i18n';
import { litres } from '@/lib/figures';
import { groupedBy } from '@/lib/grouped';
import type { MilkLot } from '@/lib/model';
import { RuleError } from '@/lib/problems';
import { type Question, questionDay, questionMilkDate, unlessAlready } from '@/lib/questions';
import { savedSummary } from '@/lib/recordNames';

import type { Outcome } from './action';
import type { Defaults } from './blank';
import { changing, type Edit, putRecords, requireRecords } from './put';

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

async function questionDates(session: Session, edits: Edit<MilkLot>[]): Promise<Question[]> {
  const uses = await recordsWith(
    session,
    'makeMilks',
    'milkLotId',
    edits.map(({ after }) => after.id)
  );
  const makeOf = await requireRecords(session, 'makes', map(uses, 'makeId'));
  const usesOf = groupedBy(uses, 'milkLotId');
  return edits.flatMap(({ after, before = after }) => [
    ...questionDay(after.date, session.today),
    ...usesOf(after.id)
      .map(({ makeId }) => makeOf(makeId))
      .flatMap((make) =>
        unlessAlready(questionMilkDate(before, make), questionMilkDate(after, make))
      ),
  ]);
}

export async function saveLots(session: Session, lots: MilkLot[]): Promise<Outcome> {
  const edits = await putRecords(session, 'milkLots', lots);
  const overdrawn = (await findLots(session, map(lots, 'id'))).find((lot) => lot.left.lt(0));
  if (overdrawn) {
    const used = litres(overdrawn.left.neg().plus(overdrawn.volumeL));
    throw new RuleError(t('milk.belowUse', { used }), 'volumeL');
  }
  return {
    summary: savedSummary('milkLots', lots),
    questions: await questionDates(session, edits.filter(changing('date'))),
  };
}
