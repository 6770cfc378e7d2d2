// What replacing one workspace with another would add, remove and change, compared by id.
import {
  type AnyRecord,
  byEntity,
  type Counts,
  countsOf,
  type Entity,
  sameValues,
  type Workspace,
} from '../entities';
import type { Make } from '../model';
import { eachBatch } from '../pace';

export interface Difference {
  before: Counts;
  after: Counts;
  added: Counts;
  removed: Counts;
  changed: Counts;
  removedMakes: Make[];
  changedMakes: Make[];
  /** When a record of the first workspace was last saved; "" if it has none. */
  lastSavedAt: string;
}

type Index = Record<Entity, Map<string, AnyRecord>>;

async function indexed(workspace: Workspace): Promise<Index> {
  const index: Index = byEntity(() => new Map());
  await eachBatch(workspace, (entity, records) =>
    records.forEach((record) => index[entity].set(record.id, record))
  );
  return index;
}

export async function differenceBetween(before: Workspace, after: Workspace): Promise<Difference> {
  const incoming = await indexed(after);
  const removed = byEntity<AnyRecord[]>(() => []);
  const changed = byEntity<AnyRecord[]>(() => []);
  let lastSavedAt = '';

  const compare = (entity: Entity, records: AnyRecord[]) => {
    for (const record of records) {
      const replacement = incoming[entity].get(record.id);
      if (!replacement) removed[entity].push(record);
      else if (!sameValues(entity, record, replacement)) changed[entity].push(record);
      if (record.updatedAt > lastSavedAt) lastSavedAt = record.updatedAt;
    }
  };
  await eachBatch(before, compare);

  const kept = (entity: Entity) => before[entity].length - removed[entity].length;
  return {
    before: countsOf(before),
    after: countsOf(after),
    added: byEntity((entity) => after[entity].length - kept(entity)),
    removed: byEntity((entity) => removed[entity].length),
    changed: byEntity((entity) => changed[entity].length),
    removedMakes: removed.makes as Make[],
    changedMakes: changed.makes as Make[],
    lastSavedAt,
  };
}

/** Counts the records of `workspace` whose values are found in none of the others. */
export async function foundOnlyIn(workspace: Workspace, others: Workspace[]): Promise<Counts> {
  const indexes: Index[] = [];
  for (const other of others) indexes.push(await indexed(other));

  const counts = byEntity(() => 0);
  await eachBatch(workspace, (entity, records) => {
    for (const record of records) {
      const isElsewhere = indexes.some((index) => {
        const twin = index[entity].get(record.id);
        return twin !== undefined && sameValues(entity, record, twin);
      });
      if (!isElsewhere) counts[entity] += 1;
    }
  });
  return counts;
}
