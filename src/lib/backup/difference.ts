// What replacing one workspace with another would add, remove and change, compared by id.
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';

import { laterOf } from '@/lib/days';
import { byEntity, type Counts, countsOf, type Workspace, workspaceOf } from '@/lib/entities';
import { eachBatch } from '@/lib/pace';

import { countLocated, type Index, indexed, type Located, standingIn } from './lineage';
import { nameFirstFew } from './naming';

/** The records that would be lost: how many, and the first few by name. */
export type Loss = Record<'missing' | 'different', { counts: Counts; names: string }>;

export interface Difference {
  before: Counts;
  after: Counts;
  added: Counts;
  removed: Counts;
  changed: Counts;
  loss: Loss | null;
  /** When a record of the first workspace was last saved; "" if it has none. */
  lastSavedAt: string;
}

/** The records of `workspace` whose values are found in none of the others; null if all are. */
export async function foundOnlyIn(workspace: Workspace, others: Workspace[]): Promise<Loss | null> {
  const indexes: Index[] = [];
  for (const other of others) indexes.push(await indexed(other));
  const found = { missing: [] as Located[], different: [] as Located[] };
  await eachBatch(workspace, (entity, records) => {
    for (const record of records) {
      const standing = standingIn(indexes, { entity, record });
      if (standing !== 'same') found[standing].push({ entity, record });
    }
  });
  if (found.missing.length + found.different.length === 0) return null;

  const parents = await indexed({
    ...workspaceOf(() => []),
    ...pick(workspace, 'makes', 'wheels', 'caves'),
  });
  return mapValues(found, (records) => ({
    counts: countLocated(records),
    names: nameFirstFew(parents, records),
  }));
}

export async function differenceBetween(before: Workspace, after: Workspace): Promise<Difference> {
  const loss = await foundOnlyIn(before, [after]);
  const removed = loss?.missing.counts ?? countLocated([]);
  let lastSavedAt = '';
  await eachBatch(before, (_, records) =>
    records.forEach(({ updatedAt }) => (lastSavedAt = laterOf(lastSavedAt, updatedAt)))
  );
  return {
    before: countsOf(before),
    after: countsOf(after),
    added: byEntity((entity) => after[entity].length - before[entity].length + removed[entity]),
    removed,
    changed: loss?.different.counts ?? countLocated([]),
    loss,
    lastSavedAt,
  };
}
