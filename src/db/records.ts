// Reading and writing records of any entity. Every write in the app, a restore included, ends in
// writeRecords.
import { t } from '@/i18n';
import { doubtTime } from '@/lib/doubts';
import {
  type AnyRecord,
  type Entity,
  type Fields,
  FIELDS,
  type RecordOf,
  sameValues,
  schemaOf,
} from '@/lib/entities';
import { fold } from '@/lib/fold';
import { check, RuleError } from '@/lib/problems';

import type { Session, SqlValue } from './database';

export interface Page {
  offset: number;
  limit: number;
}

/** The record that a log belongs to. */
export interface Owner {
  kind: 'make' | 'wheel' | 'cave' | 'lot';
  id: string;
}

export type PagedQuery<Args, Row> = (session: Session, args: Args, page: Page) => Promise<Row[]>;

/** Asks for one row more than the page holds, which tells whether another page follows. */
export async function readPage<Args, Row>(
  session: Session,
  query: PagedQuery<Args, Row>,
  args: Args,
  { offset, limit }: Page
) {
  const rows = await query(session, args, { offset, limit: limit + 1 });
  return { rows: rows.slice(0, limit), hasMore: rows.length > limit };
}

export const paged = ({ limit, offset }: Page): string => `LIMIT ${limit} OFFSET ${offset}`;

/** Bind the list with JSON.stringify. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

const SEARCHED_FIELD: Partial<Record<Entity, string>> = {
  milkLots: 'source',
  makes: 'recipeName',
  caves: 'name',
  wheels: 'label',
};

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

export async function findRecord<E extends Entity>(session: Session, entity: E, id: string | null) {
  const [record] = await selectRecords(session, entity, 'WHERE id = ?', id);
  return record ?? null;
}

export async function requireRecord<E extends Entity>(session: Session, entity: E, id: string) {
  const record = await findRecord(session, entity, id);
  if (!record) throw new RuleError(t('failures.gone'));
  return record;
}

/** Inserts or updates records that are known to be valid. One JSON parameter beats binding each value. */
export function writeRecords(session: Session, entity: Entity, records: Fields[]): Promise<void> {
  const searched = SEARCHED_FIELD[entity];
  const columns = searched ? [...FIELDS[entity], 'search'] : FIELDS[entity];
  const rows = records.map((record) => {
    const values = FIELDS[entity].map((field) => record[field]);
    return searched ? [...values, fold(String(record[searched]))] : values;
  });
  const updates = columns
    .filter((name) => name !== 'id')
    .map((name) => `${name} = excluded.${name}`);
  return session.run(
    `INSERT INTO ${entity} (${columns.join(', ')})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET ${updates.join(', ')}`,
    JSON.stringify(rows)
  );
}

/** Checks a record against the model and saves it, unless nothing in it has changed. */
export async function putRecord<E extends Entity>(
  session: Session,
  entity: E,
  record: RecordOf<E>
): Promise<void> {
  const stored: AnyRecord | null = await findRecord(session, entity, record.id);
  const stamps = { createdAt: stored?.createdAt ?? session.now, updatedAt: session.now };
  const checked = check(schemaOf(entity), { ...record, ...stamps });
  if (checked.problems) {
    const [field, problem] = Object.entries(checked.problems)[0] ?? [];
    throw new RuleError(problem ?? t('problems.invalid'), field);
  }
  if (stored && sameValues(entity, stored, checked.value)) return;
  await writeRecords(session, entity, [checked.value]);
}

export const questionTime = async (session: Session, { at }: { at: string }) =>
  doubtTime(at, session.today);

/** What every new record starts with. Its id is fixed now, so saving it twice saves it once. */
export const fresh = (session: Session) => ({
  id: session.newId(),
  createdAt: session.now,
  updatedAt: session.now,
});

/** What an editor was opened for: a stored record, or a new one on an owner. */
export interface DraftRequest {
  id?: string;
  makeId?: string;
  wheelId?: string;
  caveId?: string;
  /** The day to start on, where that is not today. */
  day?: string;
}

/** The record to edit, or null if it, or the owner of a new one, no longer exists. */
export async function draftOf<E extends Entity>(
  session: Session,
  entity: E,
  { id, makeId, wheelId, caveId }: DraftRequest,
  blank: () => Promise<BlankOf<E>>
): Promise<RecordOf<E> | null> {
  if (id) return findRecord(session, entity, id);
  if (makeId && !(await findRecord(session, 'makes', makeId))) return null;
  if (wheelId && !(await findRecord(session, 'wheels', wheelId))) return null;
  if (caveId && !(await findRecord(session, 'caves', caveId))) return null;
  return { ...fresh(session), ...(await blank()) } as RecordOf<E>;
}

/** A new record's fields. Those that must be typed start as null. */
type BlankOf<E extends Entity> = {
  [Field in Exclude<keyof RecordOf<E>, keyof ReturnType<typeof fresh>>]: RecordOf<E>[Field] | null;
};
