// Finding records by id in a workspace that is in memory, and what each is a part of.
import countBy from 'lodash/countBy';
import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';

import {
  type AnyRecord,
  byEntity,
  type Counts,
  type Entity,
  idThrough,
  REFERENCES,
  sameValues,
  type Workspace,
} from '@/lib/entities';
import { eachBatch } from '@/lib/pace';

export type Index = Record<Entity, Map<unknown, AnyRecord>>;

export interface Located {
  entity: Entity;
  record: AnyRecord;
}

export async function indexed(workspace: Workspace): Promise<Index> {
  const index: Index = byEntity(() => new Map());
  await eachBatch(workspace, (entity, records) =>
    records.forEach((record) => index[entity].set(record.id, record))
  );
  return index;
}

/** The nearest first. Care that is on no wheel is its cave's. */
const PARENTS = mapValues(REFERENCES, (references, entity) =>
  sortBy(
    references.filter(
      ({ onDelete, to }) => onDelete === 'CASCADE' || (entity === 'careEvents' && to === 'caves')
    ),
    ({ to }) => to !== 'wheels'
  )
);

export function parentOf(index: Index, { entity, record }: Located): Located | null {
  for (const reference of PARENTS[entity]) {
    const parent = index[reference.to].get(idThrough(reference, record));
    if (parent) return { entity: reference.to, record: parent };
  }
  return null;
}

/** The make or cave that a record belongs to, or else the record itself. */
export function rootOf(index: Index, located: Located): Located {
  const parent = parentOf(index, located);
  return parent ? rootOf(index, parent) : located;
}

export const countLocated = (records: Located[]): Counts => ({
  ...byEntity(() => 0),
  ...countBy(records, 'entity'),
});

export type Standing = 'missing' | 'different' | 'same';

/** How a record stands in the best of these workspaces. */
export function standingIn(indexes: Index[], { entity, record }: Located): Standing {
  let standing: Standing = 'missing';
  for (const index of indexes) {
    const twin = index[entity].get(record.id);
    if (twin && sameValues(entity, record, twin)) return 'same';
    if (twin) standing = 'different';
  }
  return standing;
}
