// Reading records of any entity.
import { type Entity, type Fields, FIELDS, type RecordOf } from '@/lib/entities';

import type { Session, SqlValue } from './database';

/** The record that a log belongs to. */
export interface Owner {
  kind: 'make' | 'wheel' | 'cave' | 'lot';
  id: string;
}

export const ENTITY_OF = {
  make: 'makes',
  wheel: 'wheels',
  cave: 'caves',
  lot: 'milkLots',
} as const;

/** Bind the list with JSON.stringify. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

export const columnsOf = (entity: Entity): string =>
  FIELDS[entity].map((field) => `${entity}.${field}`).join(', ');

export function asRecords<E extends Entity>(entity: E, rows: Fields[]): RecordOf<E>[] {
  // SQLite has no booleans.
  if (entity === 'careTasks') rows.forEach((task) => (task.notify = task.notify === 1));
  return rows as RecordOf<E>[];
}

export async function selectRecords<E extends Entity>(
  session: Session,
  entity: E,
  clauses: string,
  ...params: SqlValue[]
): Promise<RecordOf<E>[]> {
  const sql = `SELECT ${columnsOf(entity)} FROM ${entity} ${clauses}`;
  return asRecords(entity, await session.all<Fields>(sql, ...params));
}

type IdColumn = 'id' | 'makeId' | 'wheelId' | 'caveId' | 'milkLotId';

/** The records whose `column` holds one of the ids, in the order they were added. */
export async function recordsWith<E extends Entity>(
  session: Session,
  entity: E,
  column: IdColumn,
  ids: string[]
): Promise<RecordOf<E>[]> {
  if (ids.length === 0) return [];
  const clauses = `WHERE ${column} ${IN_LIST} ORDER BY rowid`;
  return selectRecords(session, entity, clauses, JSON.stringify(ids));
}

/** Those of the ids that a record has. */
export async function idsAmong(session: Session, entity: Entity, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const found = await session.first<{ json: string }>(
    `SELECT json_group_array(id) AS json FROM ${entity} WHERE id ${IN_LIST}`,
    JSON.stringify(ids)
  );
  return JSON.parse(found?.json ?? '[]') as string[];
}

export async function findRecord<E extends Entity>(session: Session, entity: E, id: string | null) {
  const [record] = await selectRecords(session, entity, 'WHERE id = ?', id);
  return record ?? null;
}
