// The one delete. The foreign keys take a record's dependants; the rules here add what they cannot
// know: when a record must stay, and what else goes with it.
import map from 'lodash/map';
import uniqBy from 'lodash/uniqBy';

import { careOfCavesAlone } from '@/db/careEvents';
import type { Session } from '@/db/database';
import { countWithDependants, type IdsByEntity } from '@/db/dependants';
import { recordsWith } from '@/db/records';
import { deleteRows } from '@/db/rowWrites';
import { countWheelsIn } from '@/db/wheels';
import { t } from '@/i18n';
import { type Counts, ENTITIES, type Entity } from '@/lib/entities';
import { RuleError } from '@/lib/problems';

import type { Outcome } from './action';

/** Throws a RuleError if the records must stay, and otherwise gives what else goes. */
type DeleteRule = (session: Session, ids: string[]) => Promise<IdsByEntity>;

const RULES: Partial<Record<Entity, DeleteRule>> = {
  async milkLots(session, ids) {
    const count = uniqBy(
      await recordsWith(session, 'makeMilks', 'milkLotId', ids),
      'makeId'
    ).length;
    if (count > 0) throw new RuleError(t('milk.inUse', { count }));
    return {};
  },

  async caves(session, ids) {
    const { active } = await countWheelsIn(session, ids);
    if (active > 0) throw new RuleError(t('caves.holdsWheels', { count: active }));
    // Care recorded on a wheel outlives the cave, so this is not left to a cascade.
    return { careEvents: map(await careOfCavesAlone(session, ids), 'id') };
  },
};

async function everythingNamed(session: Session, entity: Entity, ids: string[]) {
  const others = (await RULES[entity]?.(session, ids)) ?? {};
  return { ...others, [entity]: [...ids, ...(others[entity] ?? [])] } as IdsByEntity;
}

/** Counts what a delete would take with it. Throws a RuleError if it is not allowed. */
export async function planDelete(session: Session, entity: Entity, ids: string[]): Promise<Counts> {
  const counts = await countWithDependants(session, await everythingNamed(session, entity, ids));
  return { ...counts, [entity]: Math.max(counts[entity] - ids.length, 0) };
}

export async function deleteRecords(
  session: Session,
  entity: Entity,
  ids: string[]
): Promise<Outcome> {
  const named = await everythingNamed(session, entity, ids);
  for (const each of [...ENTITIES].reverse()) await deleteRows(session, each, named[each] ?? []);
  return {};
}
