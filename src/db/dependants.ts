// Counts what the foreign keys would delete along with some records, by following REFERENCES.
import { type Counts, ENTITIES, type Entity, type Reference, REFERENCES } from '@/lib/entities';

import type { Session } from './database';

export type IdsByEntity = Partial<Record<Entity, string[]>>;

/** A task's target has a generated column for each kind, which carries the foreign key. */
export const keyColumnOf = ({ field, targetType }: Reference): string =>
  targetType ? `${targetType}Id` : field;

/** The condition for an entity's rows that would go; "" if none would. */
function goingWith(named: IdsByEntity, entity: Entity): string {
  const throughParents = REFERENCES[entity].map((reference) => {
    const parents = reference.onDelete === 'CASCADE' && goingWith(named, reference.to);
    return (
      parents && `${keyColumnOf(reference)} IN (SELECT id FROM ${reference.to} WHERE ${parents})`
    );
  });
  const byName = named[entity] && `id IN (SELECT value FROM json_each(?1, '$.${entity}'))`;
  return [byName, ...throughParents].filter(Boolean).join(' OR ');
}

const SHOWN: Partial<Record<Entity, string>> = { careTasks: `state = 'open'` };

/** The named records count too. Closed tasks do not, since no screen shows them. */
export async function countWithDependants(session: Session, named: IdsByEntity): Promise<Counts> {
  const counts = ENTITIES.map(
    (entity) =>
      `(SELECT count(*) FROM ${entity} WHERE (${goingWith(named, entity) || 'false'})
         AND ${SHOWN[entity] ?? 'true'}) AS ${entity}`
  );
  return (await session.first(`SELECT ${counts.join(', ')}`, JSON.stringify(named))) as Counts;
}
