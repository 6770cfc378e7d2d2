// Makes as lists and details read them, each with its yield.
import map from 'lodash/map';

import { sum } from '@/lib/decimal';
import { fold } from '@/lib/fold';
import { groupedBy } from '@/lib/grouped';
import type { Make, MakeMilk, MilkLot, Wheel } from '@/lib/model';
import { type Yield, yieldOf } from '@/lib/yield';

import type { Session, SqlValue } from './database';
import { limitedTo, type RowRange } from './paging';
import { columnsOf, findRecord, IN_LIST, type Owner, recordsWith, selectRecords } from './records';
import { foundBy } from './searching';

export type MakeRow = Pick<Make, 'id' | 'date' | 'recipeName'> & { yield: Yield };
export type MilkUsed = MilkLot & Pick<MakeMilk, 'makeId' | 'litresUsed'>;

export interface MakeFilter {
  search: string;
  oldestFirst?: boolean;
}

const byDate = (direction: 'ASC' | 'DESC') =>
  `ORDER BY date ${direction}, createdAt ${direction}, id ${direction}`;

const originalMasses = (session: Session, makeIds: string[]) =>
  session.all<Pick<Wheel, 'makeId' | 'originalMassG'>>(
    `SELECT makeId, originalMassG FROM wheels WHERE makeId ${IN_LIST}`,
    JSON.stringify(makeIds)
  );

/** Reads for all the makes at once, and gives a way to get each one's yield. */
export async function yieldsOf(session: Session, ids: string[]): Promise<(id: string) => Yield> {
  const [milk, wheels] = await Promise.all([
    session.all<Pick<MakeMilk, 'makeId' | 'litresUsed'>>(
      `SELECT makeId, litresUsed FROM makeMilks WHERE makeId ${IN_LIST}`,
      JSON.stringify(ids)
    ),
    originalMasses(session, ids),
  ]);
  const [milkOf, wheelsOf] = [groupedBy(milk, 'makeId'), groupedBy(wheels, 'makeId')];
  return (id) => yieldOf(milkOf(id), wheelsOf(id));
}

async function selectRows(session: Session, clauses: string, ...params: SqlValue[]) {
  const makes = await session.all<Omit<MakeRow, 'yield'>>(
    `SELECT id, date, recipeName FROM makes ${clauses}`,
    ...params
  );
  const yieldOfMake = await yieldsOf(
    session,
    makes.map(({ id }) => id)
  );
  return makes.map((make): MakeRow => ({ ...make, yield: yieldOfMake(make.id) }));
}

export const newestMake = async (session: Session) =>
  (await selectRecords(session, 'makes', `${byDate('DESC')} LIMIT 1`))[0];

export function listMakes(session: Session, { search, oldestFirst }: MakeFilter, range: RowRange) {
  const [found, ...params] = foundBy(search);
  return selectRows(
    session,
    `WHERE ${found} ${byDate(oldestFirst ? 'ASC' : 'DESC')} ${limitedTo(range)}`,
    ...params
  );
}

export const countMakes = (session: Session) => session.count('SELECT count(*) FROM makes');

export function countListedMakes(session: Session, { search }: MakeFilter) {
  const [found, ...params] = foundBy(search);
  return session.count(`SELECT count(*) FROM makes WHERE ${found}`, ...params);
}

/** Oldest first. */
export async function listMakeIds(session: Session, search: string): Promise<string[]> {
  const [found, ...params] = foundBy(search);
  return map(
    await session.all<{ id: string }>(
      `SELECT id FROM makes WHERE ${found} ${byDate('ASC')}`,
      ...params
    ),
    'id'
  );
}

/** Each with what it took from this lot. */
export async function listMakesOfLot(session: Session, lot: Owner, range: RowRange) {
  const makes = await selectRows(
    session,
    `WHERE id IN (SELECT makeId FROM makeMilks WHERE milkLotId = ?) ${byDate('DESC')} ${limitedTo(range)}`,
    lot.id
  );
  const uses = await recordsWith(session, 'makeMilks', 'makeId', map(makes, 'id'));
  const usesOf = groupedBy(
    uses.filter((use) => use.milkLotId === lot.id),
    'makeId'
  );
  return makes.map((make) => ({ ...make, taken: sum(map(usesOf(make.id), 'litresUsed')) }));
}

export const findMakeRows = (session: Session, ids: string[]) =>
  selectRows(session, `WHERE id ${IN_LIST} ${byDate('ASC')}`, JSON.stringify(ids));

export const milkUsedBy = (session: Session, makeIds: string[]) =>
  session.all<MilkUsed>(
    `SELECT ${columnsOf('milkLots')}, makeId, litresUsed
     FROM makeMilks JOIN milkLots ON milkLots.id = milkLotId
     WHERE makeId ${IN_LIST} ORDER BY makeMilks.rowid`,
    JSON.stringify(makeIds)
  );

export async function findMake(session: Session, id: string) {
  const [make, milk, wheels] = await Promise.all([
    findRecord(session, 'makes', id),
    milkUsedBy(session, [id]),
    originalMasses(session, [id]),
  ]);
  if (!make) return null;
  return { ...make, milk, yield: yieldOf(milk, wheels), wheelCount: wheels.length };
}

export type MakeDetails = NonNullable<Awaited<ReturnType<typeof findMake>>>;

/** Earlier recipe names that contain what has been typed, most recently made first. */
export async function suggestRecipes(session: Session, typed: string): Promise<string[]> {
  const recent = await session.all<Pick<Make, 'recipeName'>>(
    `SELECT recipeName FROM makes WHERE instr(search, ?) ${byDate('DESC')} LIMIT 100`,
    fold(typed)
  );
  return [...new Set(recent.map((make) => make.recipeName))].slice(0, 4);
}
