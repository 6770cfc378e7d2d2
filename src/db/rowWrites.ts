// The statements that change records. They check nothing, so only src/actions may call them.
import { type Entity, type Fields, FIELDS } from '@/lib/entities';
import { fold } from '@/lib/fold';

import type { Session } from './database';
import { IN_LIST } from './records';

const SEARCHED_FIELD: Partial<Record<Entity, string>> = {
  milkLots: 'source',
  makes: 'recipeName',
  caves: 'name',
  wheels: 'label',
};

/** Inserts or updates. One JSON parameter is many times quicker than binding each value. */
export async function writeRows(
  session: Session,
  entity: Entity,
  records: Fields[],
  fields = FIELDS[entity]
) {
  if (records.length === 0) return;
  const searched = SEARCHED_FIELD[entity];
  const columns = searched ? [...fields, 'search'] : fields;
  const rows = records.map((record) => {
    const values = fields.map((field) => record[field]);
    return searched ? [...values, fold(String(record[searched]))] : values;
  });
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
