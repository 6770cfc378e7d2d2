// The one delete. The foreign keys take a record's dependants; the rules here add what they cannot
// know: when a record must stay, and what else goes with it.
import compact from 'lodash/compact';
import difference from 'lodash/difference';
import map from 'lodash/map';
import omit from 'lodash/omit';
import uniqBy from 'lodash/uniqBy';

import { careOfCavesAlone, wheelTurnsOf } from '@/db/careEvents';
import type { Session } from '@/db/database';
import { countWithDependants, type IdsByEntity } from '@/db/dependants';
import { whollyUsedLotsOf } from '@/db/ownMilk';
import { recordsWith } from '@/db/records';
import { deleteRows } from '@/db/rowWrites';
import { countWheelsIn } from '@/db/wheels';
import { t } from '@/i18n';
import { ENTITIES, type Entity } from '@/lib/entities';
import { countPhrases, listed } from '@/lib/figures';
import { RuleError } from '@/lib/problems';
import { nameOfRecords } from '@/lib/recordNames';

import type { Outcome } from './action';
import { isCaveTurn } from './caveTurns';

interface Consequences {
  alsoTakes?: IdsByEntity;
  /** What changes without being deleted. */
  remark?: string;
}

/** Throws a RuleError if the records must stay. */
type DeleteRule = (session: Session, ids: string[]) => Promise<Consequences>;

const RULES: Partial<Record<Entity, DeleteRule>> = {
  async makes(session, ids) {
    const milkLots = map(await whollyUsedLotsOf(session, ids), 'id');
    const used = map(await recordsWith(session, 'makeMilks', 'makeId', ids), 'milkLotId');
    const remark = difference(used, milkLots).length > 0 ? t('records.milkStays') : undefined;
    return { alsoTakes: { milkLots }, remark };
  },

  async careEvents(session, ids) {
    const turns = (await recordsWith(session, 'careEvents', 'id', ids)).filter(isCaveTurn);
    return { alsoTakes: { careEvents: map(await wheelTurnsOf(session, turns), 'id') } };
  },
  async milkLots(session, ids) {
    const count = uniqBy(
      await recordsWith(session, 'makeMilks', 'milkLotId', ids),
      'makeId'
    ).length;
    if (count > 0) throw new RuleError(t('milk.inUse', { count }));
    return {};
  },

  async caves(session, ids) {
    const { active, finished } = await countWheelsIn(session, ids);
    if (active > 0) throw new RuleError(t('caves.holdsWheels', { count: active }));
    return {
      // Care recorded on a wheel outlives the cave, so this is not left to a cascade.
      alsoTakes: { careEvents: map(await careOfCavesAlone(session, ids), 'id') },
      remark: finished > 0 ? t('records.loseCave', { count: finished }) : undefined,
    };
  },
};

async function consequencesOf(session: Session, entity: Entity, ids: string[]) {
  const { alsoTakes = {}, remark } = (await RULES[entity]?.(session, ids)) ?? {};
  const named: IdsByEntity = { ...alsoTakes, [entity]: [...ids, ...(alsoTakes[entity] ?? [])] };
  return { named, remark };
}

/** Says what a delete would take with it. Throws a RuleError if it is not allowed. */
export async function describeDelete(
  session: Session,
  entity: Entity,
  ids: string[]
): Promise<string> {
  const { named, remark } = await consequencesOf(session, entity, ids);
  const counts = await countWithDependants(session, named);
  counts[entity] = Math.max(counts[entity] - ids.length, 0);
  const others = listed([
    ...countPhrases(omit(counts, 'milkLots', 'makeMilks')),
    ...(counts.milkLots > 0 ? [t('makes.itsMilk')] : []),
  ]);
  return (
    compact([others && t('records.deleteWith', { others }), remark]).join(' ') ||
    t('records.deleteAlone')
  );
}

export async function deleteRecords(
  session: Session,
  entity: Entity,
  ids: string[]
): Promise<Outcome> {
  const what = nameOfRecords(entity, await recordsWith(session, entity, 'id', ids));
  const { named } = await consequencesOf(session, entity, ids);
  for (const each of [...ENTITIES].reverse()) await deleteRows(session, each, named[each] ?? []);
  return { summary: t('changes.deleted', { what }) };
}
