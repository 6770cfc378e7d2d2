// Milk lots, and the rule that makes may not use more of a lot than it holds.
import type { Big } from 'big.js';

import { t } from '@/i18n';
import { litres } from '@/lib/figures';
import { fold } from '@/lib/fold';
import { groupedBy } from '@/lib/grouped';
import { litresLeft } from '@/lib/milkUse';
import type { MakeMilk, MilkLot } from '@/lib/model';
import { RuleError } from '@/lib/problems';

import type { Session } from './database';
import {
  draftOf,
  type DraftRequest,
  IN_LIST,
  type Page,
  paged,
  putRecord,
  selectRecords,
} from './records';

export type LotRow = MilkLot & { left: Big };

/** While a make is being edited, its own litres count as still in the lot. */
interface Editing {
  makeId?: string;
}

const NEWEST_FIRST = 'ORDER BY date DESC, createdAt DESC, id DESC';

async function withLitresLeft(session: Session, lots: MilkLot[], { makeId = '' }: Editing = {}) {
  const uses = await session.all<Pick<MakeMilk, 'milkLotId' | 'litresUsed'>>(
    `SELECT milkLotId, litresUsed FROM makeMilks WHERE milkLotId ${IN_LIST} AND makeId != ?`,
    JSON.stringify(lots.map((lot) => lot.id)),
    makeId
  );
  const usesOf = groupedBy(uses, 'milkLotId');
  return lots.map((lot): LotRow => ({ ...lot, left: litresLeft(lot, usesOf(lot.id)) }));
}

export const listLots = async (session: Session, _: null, page: Page) =>
  withLitresLeft(
    session,
    await selectRecords(session, 'milkLots', `${NEWEST_FIRST} ${paged(page)}`)
  );

export const countLots = (session: Session) => session.count('SELECT count(*) FROM milkLots');

export async function findLot(session: Session, { id, ...editing }: { id: string } & Editing) {
  const lots = await selectRecords(session, 'milkLots', 'WHERE id = ?', id);
  return (await withLitresLeft(session, lots, editing))[0] ?? null;
}

export async function listLotsWithMilk(
  session: Session,
  { search, makeId = '' }: { search: string } & Editing,
  page: Page
): Promise<LotRow[]> {
  // SQL's float total only sifts out the empty lots. The litres shown and checked are exact.
  const lots = await selectRecords(
    session,
    'milkLots',
    `WHERE instr(search, ?) AND (
       volumeL - (SELECT total(litresUsed) FROM makeMilks WHERE milkLotId = milkLots.id) > 1e-9
       OR id IN (SELECT milkLotId FROM makeMilks WHERE makeId = ?)
     ) ${NEWEST_FIRST} ${paged(page)}`,
    fold(search),
    makeId
  );
  return withLitresLeft(session, lots, { makeId });
}

/** New milk most likely comes from where the last lot did. Its figures are never assumed. */
export const draftLot = (session: Session, request: DraftRequest) =>
  draftOf(session, 'milkLots', request, async () => {
    const [last] = await selectRecords(session, 'milkLots', `${NEWEST_FIRST} LIMIT 1`);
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
  });

export async function saveLot(session: Session, lot: MilkLot): Promise<void> {
  await putRecord(session, 'milkLots', lot);
  const saved = await findLot(session, { id: lot.id });
  if (saved?.left.lt(0)) {
    const used = litres(saved.left.neg().plus(lot.volumeL));
    throw new RuleError(t('milk.belowUse', { used }), 'volumeL');
  }
}
