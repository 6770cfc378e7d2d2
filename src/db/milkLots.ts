// Milk lots, each with what the makes have left of it.
import type { Big } from 'big.js';

import { groupedBy } from '@/lib/grouped';
import { litresLeft } from '@/lib/milkUse';
import type { MakeMilk, MilkLot } from '@/lib/model';
import { kindsOfMilkIn } from '@/lib/search';

import type { Session } from './database';
import { limitedTo, type RowRange } from './paging';
import { IN_LIST, recordsWith, selectRecords } from './records';
import { type Condition, foundBy } from './searching';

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

const inSourceOrKind = (words: string): Condition => {
  const kinds = JSON.stringify(kindsOfMilkIn(words));
  return [`instr(search, ?) OR animal ${IN_LIST} OR treatment ${IN_LIST}`, words, kinds, kinds];
};

export async function listLots(session: Session, { search }: { search: string }, range: RowRange) {
  const [found, ...params] = foundBy(search, inSourceOrKind);
  const clauses = `WHERE ${found} ${NEWEST_FIRST} ${limitedTo(range)}`;
  return withLitresLeft(session, await selectRecords(session, 'milkLots', clauses, ...params));
}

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
  const [found, ...params] = foundBy(search, inSourceOrKind);
  // SQL's float total only sifts out the empty lots. The litres shown and checked are exact.
  const lots = await selectRecords(
    session,
    'milkLots',
    `WHERE ${found} AND (
       volumeL - (SELECT total(litresUsed) FROM makeMilks WHERE milkLotId = milkLots.id) > 1e-9
       OR id IN (SELECT milkLotId FROM makeMilks WHERE makeId = ?)
     ) ${NEWEST_FIRST} ${limitedTo(range)}`,
    ...params,
    makeId
  );
  return withLitresLeft(session, lots, { makeId });
}

/** Those dated within the days given, or added since the instant. */
export async function recentLots(
  session: Session,
  { from, to }: { from: string; to: string },
  addedSince: string
) {
  const clauses = `WHERE date BETWEEN ? AND ? OR createdAt BETWEEN ? AND ? ${NEWEST_FIRST}`;
  return withLitresLeft(
    session,
    await selectRecords(session, 'milkLots', clauses, from, to, addedSince, session.now)
  );
}
