// A make's milk rows, with the lots that are entered in its editor.
import compact from 'lodash/compact';
import differenceBy from 'lodash/differenceBy';
import map from 'lodash/map';

import type { Session } from '@/db/database';
import { findLots, type LotRow, recentLots } from '@/db/milkLots';
import { whollyUsedLotsOf } from '@/db/ownMilk';
import { recordsWith } from '@/db/records';
import { deleteRows } from '@/db/rowWrites';
import { t } from '@/i18n';
import { daysAfter, startOf } from '@/lib/days';
import { sum } from '@/lib/decimal';
import { litres, lotName } from '@/lib/figures';
import { byId } from '@/lib/grouped';
import type { Make, MakeMilk, MilkLot } from '@/lib/model';
import { RuleError } from '@/lib/problems';
import type { Question } from '@/lib/questions';

import { putRecords } from './put';

export interface MilkOfMake {
  make: Make;
  /** A row has its `lot` if that is new, or the make's own. */
  milk: { use: MakeMilk; lot?: MilkLot }[];
}

const FRESH_FOR_DAYS = 3;

/** The lots with milk left that could have gone into a make on this day, newest first. */
export async function freshLots(session: Session, day: string): Promise<LotRow[]> {
  const dated = { from: daysAfter(day, -FRESH_FOR_DAYS), to: day };
  return (await recentLots(session, dated, startOf(session.today))).filter((lot) => lot.left.gt(0));
}

export const suggestLot = async (session: Session, day: string) =>
  (await freshLots(session, day))[0]?.id ?? null;

/** A draft can outlive the lot that it had chosen. */
async function refuseDeletedLots(
  session: Session,
  entries: MilkOfMake[],
  lotIds: string[]
): Promise<void> {
  const lots = byId(await recordsWith(session, 'milkLots', 'id', lotIds));
  for (const { milk } of entries) {
    const index = milk.findIndex(({ use }) => !lots.has(use.milkLotId));
    if (index >= 0) throw new RuleError(t('milk.gone'), `milk.${index}.milkLotId`);
  }
}

/** Run once all rows are in, so that two rows from one lot are summed. */
async function refuseOverdrawn(session: Session, entries: MilkOfMake[]): Promise<void> {
  const lotIds = entries.flatMap(({ milk }) => milk.map(({ use }) => use.milkLotId));
  const overdrawn = byId((await findLots(session, lotIds)).filter((lot) => lot.left.lt(0)));
  for (const { milk } of entries) {
    for (const [index, row] of milk.entries()) {
      const lot = overdrawn.get(row.use.milkLotId);
      if (!lot) continue;
      const uses = map(milk, 'use').filter((use) => use.milkLotId === lot.id);
      const used = sum(map(uses, 'litresUsed'));
      const sentences = [
        uses.length > 1 && t('milk.addedTogether', { used: litres(used) }),
        t(row.lot ? 'milk.overVolume' : 'milk.overdrawn', { left: litres(lot.left.plus(used)) }),
      ];
      throw new RuleError(compact(sentences).join(' '), `milk.${index}.litresUsed`);
    }
  }
}

export async function saveMilk(session: Session, entries: MilkOfMake[]): Promise<Question[]> {
  const makeIds = entries.map(({ make }) => make.id);
  const rows = entries.flatMap(({ milk }) => milk);
  const uses = map(rows, 'use');
  const stored = await recordsWith(session, 'makeMilks', 'makeId', makeIds);
  const inUse = new Set(map(uses, 'milkLotId'));
  const dropped = (await whollyUsedLotsOf(session, makeIds)).filter((lot) => !inUse.has(lot.id));

  await deleteRows(session, 'makeMilks', map(differenceBy(stored, uses, 'id'), 'id'));
  await putRecords(
    session,
    'milkLots',
    rows.flatMap(({ lot }) => lot ?? [])
  );
  await refuseDeletedLots(session, entries, [...inUse]);
  await putRecords(session, 'makeMilks', uses);
  await deleteRows(session, 'milkLots', map(dropped, 'id'));
  await refuseOverdrawn(session, entries);
  return dropped.map((lot) => ({
    message: t('questions.milkGoes', { milk: lotName(lot), volume: litres(lot.volumeL) }),
  }));
}
