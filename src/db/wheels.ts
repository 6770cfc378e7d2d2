// Wheels as lists and details read them, each with its latest weight change.
import { Big } from 'big.js';
import map from 'lodash/map';

import { sum } from '@/lib/decimal';
import { fold } from '@/lib/fold';
import { ACTIVE_STATUSES, type Status, type Wheel } from '@/lib/model';
import { changeOf, type WeightChange } from '@/lib/weightChange';

import type { Session, SqlValue } from './database';
import { limitedTo, type RowRange } from './paging';
import { columnsOf, IN_LIST, type Owner, selectRecords } from './records';
import type { Condition } from './searching';
import { weighingOrder } from './weighings';

export type WheelRow = Wheel & {
  recipeName: string;
  makeDate: string;
  caveName: string | null;
  change: WeightChange | null;
};

export interface WheelFilter {
  search: string;
  /** "active" is every wheel not yet consumed or discarded. */
  status: Status | 'active' | 'all';
  makeId?: string;
  caveId?: string;
  order?: WheelOrder;
}

/** A cave holds only these; a finished wheel keeps its cave as history. */
export const IS_ACTIVE = `status IN (${ACTIVE_STATUSES.map((status) => `'${status}'`).join(', ')})`;

const ORDERS = {
  newest: 'ORDER BY formedOn DESC, labelOrder, id',
  oldest: 'ORDER BY formedOn, labelOrder, id',
  label: 'ORDER BY labelOrder, id',
};
export type WheelOrder = keyof typeof ORDERS;
export const BY_LABEL = ORDERS.label;

const LATEST_MASS = `(SELECT massG FROM weightRecords WHERE wheelId = wheels.id ${weighingOrder('DESC')})`;

async function selectWheels(session: Session, clauses: string, ...params: SqlValue[]) {
  const rows = await session.all<Omit<WheelRow, 'change'> & { massG: number | null }>(
    `SELECT ${columnsOf('wheels')},
       (SELECT recipeName FROM makes WHERE id = makeId) AS recipeName,
       (SELECT date FROM makes WHERE id = makeId) AS makeDate,
       (SELECT name FROM caves WHERE id = caveId) AS caveName,
       ${LATEST_MASS} AS massG
     FROM wheels ${clauses}`,
    ...params
  );
  return rows.map(({ massG, ...wheel }): WheelRow => {
    const { originalMassG } = wheel;
    return { ...wheel, change: massG === null ? null : changeOf({ originalMassG, massG }) };
  });
}

export function matching({ search, status, makeId, caveId }: WheelFilter): Condition {
  const conditions = [status === 'active' ? IS_ACTIVE : 'true'];
  const params: SqlValue[] = [];
  const add = (condition: string, ...values: SqlValue[]) => {
    conditions.push(condition);
    params.push(...values);
  };
  const folded = fold(search);
  if (status !== 'active' && status !== 'all') add('status = ?', status);
  if (makeId) add('makeId = ?', makeId);
  if (caveId) add('caveId = ?', caveId);
  if (folded) {
    const byRecipe = 'makeId IN (SELECT id FROM makes WHERE instr(makes.search, ?))';
    const byCave = 'caveId IN (SELECT id FROM caves WHERE instr(caves.search, ?))';
    add(`(instr(search, ?) OR ${byRecipe} OR ${byCave})`, folded, folded, folded);
  }
  return [`WHERE ${conditions.join(' AND ')}`, ...params];
}

export function listWheels(session: Session, filter: WheelFilter, range: RowRange) {
  const [where, ...params] = matching(filter);
  return selectWheels(
    session,
    `${where} ${ORDERS[filter.order ?? 'newest']} ${limitedTo(range)}`,
    ...params
  );
}

export const countWheels = (session: Session) => session.count('SELECT count(*) FROM wheels');

export function countListedWheels(session: Session, filter: WheelFilter) {
  const [where, ...params] = matching(filter);
  return session.count(`SELECT count(*) FROM wheels ${where}`, ...params);
}

/** The latest mass of the active ones, in grams. SQL only tallies, since its sums are not exact. */
export async function massOfListedWheels(session: Session, filter: WheelFilter): Promise<Big> {
  const [where, ...params] = matching(filter);
  const tally = await session.all<{ massG: number; wheels: number }>(
    `SELECT coalesce(${LATEST_MASS}, originalMassG) AS massG, count(*) AS wheels
     FROM wheels ${where} AND ${IS_ACTIVE} GROUP BY 1`,
    ...params
  );
  return sum(tally.map(({ massG, wheels }) => new Big(massG).times(wheels)));
}

const OF_OWNER: Partial<Record<Owner['kind'], string>> = {
  cave: `caveId = ? AND ${IS_ACTIVE} ${ORDERS.newest}`,
  make: `makeId = ? ${BY_LABEL}`,
  lot: `makeId IN (SELECT makeId FROM makeMilks WHERE milkLotId = ?) ${ORDERS.newest}`,
};

export const listWheelsOf = (session: Session, owner: Owner, range: RowRange) =>
  selectWheels(session, `WHERE ${OF_OWNER[owner.kind]} ${limitedTo(range)}`, owner.id);

export async function finishedAmong(session: Session, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  return map(
    await session.all<{ id: string }>(
      `SELECT id FROM wheels WHERE id ${IN_LIST} AND NOT ${IS_ACTIVE}`,
      JSON.stringify(ids)
    ),
    'id'
  );
}

export const findWheel = async (session: Session, id: string) =>
  (await selectWheels(session, 'WHERE id = ?', id))[0] ?? null;

export async function countWheelsIn(session: Session, caveIds: string[]) {
  const counts = await session.first<{ active: number; finished: number }>(
    `SELECT total(${IS_ACTIVE}) AS active, total(NOT ${IS_ACTIVE}) AS finished
     FROM wheels WHERE caveId ${IN_LIST}`,
    JSON.stringify(caveIds)
  );
  return counts ?? { active: 0, finished: 0 };
}

export const newestWheel = async (session: Session) =>
  (await selectRecords(session, 'wheels', 'ORDER BY formedOn DESC LIMIT 1'))[0];

export async function lastAddedWheel(session: Session, makeId: string) {
  const clauses = 'WHERE makeId = ? ORDER BY createdAt DESC, rowid DESC LIMIT 1';
  return (await selectRecords(session, 'wheels', clauses, makeId))[0];
}

/** Among labels that have a digit after this initial. ":" sorts just after "9". */
export const highestLabelNumber = (session: Session, initial: string) =>
  session.count(
    `SELECT max(CAST(substr(search, 2, 6) AS INTEGER)) FROM wheels WHERE search >= ? AND search < ?`,
    `${initial}0`,
    `${initial}:`
  );
