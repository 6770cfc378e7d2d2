// Milk lots, each with what the makes have left of it.
import type { Big } from 'big.js';

import { fold } from '@/lib/fold';
import { groupedBy } from '@/lib/grouped';
import { litresLeft } from '@/lib/milkUse';
import type { MakeMilk, MilkLot } from '@/lib/model';

import type { Session } from './database';
import { limitedTo, type RowRange } from './paging';
import { IN_LIST, recordsWith, selectRecords } from './records';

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

export const listLots = async (session: Session, _: null, range: RowRange) =>
  withLitresLeft(
    session,
    await selectRecords(session, 'milkLots', `${NEWEST_FIRST} ${limitedTo(range)}`)
  );

export const countLots = (session: Session) => session.count('SELECT count(*) FROM milkLots');

export const findLots = async (session: Session, ids: string[], editing?: Editing) =>
  withLitresLeft(session, await recordsWith(session, 'milkLots', 'id', ids), editing);

export const findLot = async (session: Session, { id, ...editing }: { id: string } & Editing) =>
  (await findLots(session, [id], editing))[0] ?? null;

export const newestLot = async (session: Session) =>
  (await selectRecords(session, 'milkLots', `${NEWEST_FIRST} LIMIT 1`))[0];

export async function listLotsWithMilk(
  session: Session,
  { search, makeId = '' }: { search: string } & Editing,
  range: RowRange
): Promise<LotRow[]> {
  // SQL's float total only sifts out the empty lots. The litres shown and checked are exact.
  const lots = await selectRecords(
    session,
    'milkLots',
    `WHERE instr(search, ?) AND (
       volumeL - (SELECT total(litresUsed) FROM makeMilks WHERE milkLotId = milkLots.id) > 1e-9
       OR id IN (SELECT milkLotId FROM makeMilks WHERE makeId = ?)
     ) ${NEWEST_FIRST} ${limitedTo(range)}`,
    fold(search),
    makeId
  );
  return withLitresLeft(session, lots, { makeId });
}
