// What may be deleted, and what goes with it. The schema's foreign keys do the cascading; the
// conditions here count it beforehand, for the confirmation.
import { t } from '@/i18n';
import type { Counts, Entity } from '@/lib/entities';
import { RuleError } from '@/lib/problems';

import { OF_CAVE_ALONE } from './careEvents';
import type { Session } from './database';
import { OF_MAKE_OR_ITS_WHEELS } from './observations';
import { IS_ACTIVE } from './wheels';

const OF_WHEEL = 'wheelId = ?1';
const OF_MAKES_WHEELS = 'wheelId IN (SELECT id FROM wheels WHERE wheels.makeId = ?1)';

const DEPENDANTS: Partial<Record<Entity, Partial<Record<Entity, string>>>> = {
  makes: {
    makeMilks: 'makeId = ?1',
    wheels: 'makeId = ?1',
    weightRecords: OF_MAKES_WHEELS,
    careTasks: OF_MAKES_WHEELS,
    careEvents: OF_MAKES_WHEELS,
    saltCalcs: OF_MAKE_OR_ITS_WHEELS,
    observations: OF_MAKE_OR_ITS_WHEELS,
    tastingNotes: OF_MAKES_WHEELS,
  },
  wheels: {
    weightRecords: OF_WHEEL,
    careTasks: OF_WHEEL,
    careEvents: OF_WHEEL,
    saltCalcs: OF_WHEEL,
    observations: OF_WHEEL,
    tastingNotes: OF_WHEEL,
  },
  caves: { climateReadings: 'caveId = ?1', careTasks: 'caveId = ?1', careEvents: OF_CAVE_ALONE },
};

async function refuseIfInUse(session: Session, entity: Entity, id: string): Promise<void> {
  if (entity === 'milkLots') {
    const sql = 'SELECT count(DISTINCT makeId) FROM makeMilks WHERE milkLotId = ?';
    const count = await session.count(sql, id);
    if (count > 0) throw new RuleError(t('milk.inUse', { count }));
  }
  if (entity === 'caves') {
    const sql = `SELECT count(*) FROM wheels WHERE caveId = ? AND ${IS_ACTIVE}`;
    const count = await session.count(sql, id);
    if (count > 0) throw new RuleError(t('caves.holdsWheels', { count }));
  }
}

/** Counts what a delete would take with it. Throws a RuleError if it is not allowed. */
export async function planDelete(session: Session, entity: Entity, id: string) {
  await refuseIfInUse(session, entity, id);
  const counts: Partial<Counts> = {};
  for (const [dependant, condition] of Object.entries(DEPENDANTS[entity] ?? {})) {
    const sql = `SELECT count(*) FROM ${dependant} WHERE ${condition}`;
    counts[dependant as Entity] = await session.count(sql, id);
  }
  return counts;
}

export async function deleteRecord(session: Session, entity: Entity, id: string): Promise<void> {
  await refuseIfInUse(session, entity, id);
  // Care recorded on a wheel outlives the cave, so this part is not left to a cascade.
  if (entity === 'caves') await session.run(`DELETE FROM careEvents WHERE ${OF_CAVE_ALONE}`, id);
  await session.run(`DELETE FROM ${entity} WHERE id = ?`, id);
}
