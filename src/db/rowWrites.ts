// The statements that change records. They check nothing, so only src/actions may call them.
import { type Entity, type Fields, FIELDS } from '@/lib/entities';
import { fold } from '@/lib/fold';
import { labelOrder } from '@/lib/wheelLabels';

import type { Session } from './database';
import { IN_LIST } from './records';

const from = (field: string, derive: (text: string) => string) => (record: Fields) =>
  derive(String(record[field]));

/** Columns that are filled on every write, and never exported. */
const DERIVED: Partial<Record<Entity, Record<string, (record: Fields) => string>>> = {
  milkLots: { search: from('source', fold) },
  makes: { search: from('recipeName', fold) },
  caves: { search: from('name', fold) },
  wheels: { search: from('label', fold), labelOrder: from('label', labelOrder) },
};

/** Inserts or updates. One JSON parameter is many times quicker than binding each value. */
export async function writeRows(
  session: Session,
  entity: Entity,
  records: Fields[],
  fields = FIELDS[entity]
) {
  if (records.length === 0) return;
  const derived = DERIVED[entity] ?? {};
  const columns = [...fields, ...Object.keys(derived)];
  const readers = [
    ...fields.map((field) => (record: Fields) => record[field]),
    ...Object.values(derived),
  ];
  const rows = records.map((record) => readers.map((read) => read(record)));
  const updates = columns
    .filter((name) => name !== 'id')
    .map((name) => `${name} = excluded.${name}`);
  await session.run(
    `INSERT INTO ${entity} (${columns.join(', ')})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET ${updates.join(', ')}`,
    JSON.stringify(rows)
  );
}

export async function deleteRows(session: Session, entity: Entity, ids: string[]) {
  if (ids.length === 0) return;
  await session.run(`DELETE FROM ${entity} WHERE id ${IN_LIST}`, JSON.stringify(ids));
}

/** Until the commit, so that rows can be put back in any order. */
export const deferForeignKeys = (session: Session) => session.run('PRAGMA defer_foreign_keys = ON');
