// Care that was given. A cave's own events are those that belong to no wheel.
import type { CareEvent } from '@/lib/model';

import type { Session } from './database';
import { limitedTo, type RowRange } from './paging';
import { columnsOf, IN_LIST, type Owner, selectRecords } from './records';
import { IS_ACTIVE } from './wheels';

const OF_CAVE_ALONE = 'caveId = ?1 AND wheelId IS NULL';

export const listCareEvents = (session: Session, owner: Owner, range: RowRange) =>
  selectRecords(
    session,
    'careEvents',
    `WHERE ${owner.kind === 'cave' ? OF_CAVE_ALONE : 'wheelId = ?1'}
     ORDER BY at DESC, rowid DESC ${limitedTo(range)}`,
    owner.id
  );

/** For each cave and span of time, its aging wheels that were not turned in it. */
export async function unturnedWheels(
  session: Session,
  spans: { id: string; caveId: string | null; from: string; until: string; day: string }[]
) {
  if (spans.length === 0) return [];
  return session.all<{ id: string; wheelId: string }>(
    `SELECT value ->> 'id' AS id, wheels.id AS wheelId FROM json_each(?) JOIN wheels
     ON caveId = value ->> 'caveId' AND ${IS_ACTIVE} AND status = 'aging' AND formedOn <= value ->> 'day'
     WHERE NOT EXISTS (
       SELECT 1 FROM careEvents WHERE wheelId = wheels.id AND careEvents.type = 'turn'
       AND at >= value ->> 'from' AND at < value ->> 'until'
     )`,
    JSON.stringify(spans)
  );
}

/** The events that these turns of a cave put on its wheels. */
export async function wheelTurnsOf(session: Session, turns: CareEvent[]) {
  if (turns.length === 0) return [];
  return session.all<CareEvent & { turnId: string }>(
    `SELECT value ->> 'id' AS turnId, ${columnsOf('careEvents')} FROM json_each(?) JOIN careEvents
     ON caveId = value ->> 'caveId' AND at = value ->> 'at' AND createdAt = value ->> 'createdAt'
     WHERE careEvents.type = 'turn' AND wheelId NOT NULL`,
    JSON.stringify(turns)
  );
}

export const careOfCavesAlone = (session: Session, caveIds: string[]) =>
  selectRecords(
    session,
    'careEvents',
    `WHERE caveId ${IN_LIST} AND wheelId IS NULL`,
    JSON.stringify(caveIds)
  );
