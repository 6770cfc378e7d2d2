// What "Bring back" adds: the records of a family that the workspace lacks, and what they refer to.
import { idThrough, REFERENCES } from '@/lib/entities';
import { groupedBy } from '@/lib/grouped';

import type { Family } from './families';
import { type Located, parentOf } from './lineage';

/** These come only with something else, so that no make's milk changes and no schedule is doubled. */
const comesByItself = ({ entity }: Located) => entity !== 'makeMilks' && entity !== 'careTasks';

export const canBringBack = (family: Family): boolean => family.missing.some(comesByItself);

export function lackingOf(
  { members, copy }: Family,
  isLacking: (located: Located) => boolean
): Located[] {
  const milkOf = groupedBy([...copy.makeMilks.values()], 'makeId');
  const tasksOf = groupedBy([...copy.careTasks.values()], 'targetId');
  const coming = new Map<unknown, Located>();

  function bring(located: Located): void {
    const { entity, record } = located;
    if (coming.has(record) || !isLacking(located)) return;
    coming.set(record, located);
    for (const reference of REFERENCES[entity]) {
      const referred = copy[reference.to].get(idThrough(reference, record));
      if (referred) bring({ entity: reference.to, record: referred });
    }
    if (entity === 'makes')
      milkOf(record.id).forEach((use) => bring({ entity: 'makeMilks', record: use }));

    const isOfWholeMake = coming.has(copy.makes.get(record.makeId));
    for (const task of tasksOf(record.id).map((each): Located => ({
      entity: 'careTasks',
      record: each,
    }))) {
      if (
        parentOf(copy, task)?.record === record &&
        (isOfWholeMake || task.record.state === 'open')
      )
        bring(task);
    }
  }

  members.filter(comesByItself).forEach(bring);
  return [...coming.values()];
}
