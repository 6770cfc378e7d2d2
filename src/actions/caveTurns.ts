// Turning a cave turns its wheels. Their events name the cave too, and share the time and the
// `createdAt` of the cave's own, which is how they are found again.
import map from 'lodash/map';
import partition from 'lodash/partition';
import pick from 'lodash/pick';
import uniqBy from 'lodash/uniqBy';

import { unturnedWheels, wheelTurnsOf } from '@/db/careEvents';
import type { Session } from '@/db/database';
import { deleteRows } from '@/db/rowWrites';
import { dayOf, daysAfter, startOf } from '@/lib/days';
import { byId, groupedBy } from '@/lib/grouped';
import type { CareEvent } from '@/lib/model';

import { unsaved } from './blank';
import { changedIn, type Edit, putRecords } from './put';

export const isCaveTurn = ({ type, wheelId, caveId }: CareEvent) =>
  type === 'turn' && !wheelId && caveId !== null;

/** One event for each aging wheel there that has not been turned that day. */
export async function wheelTurnsFor(session: Session, events: CareEvent[]): Promise<CareEvent[]> {
  const turns = events.filter(isCaveTurn);
  const days = turns.map(({ id, caveId, at }) => ({
    id,
    caveId,
    day: dayOf(at),
    from: startOf(dayOf(at)),
    until: startOf(daysAfter(dayOf(at), 1)),
  }));
  const wheelsOf = groupedBy(
    await unturnedWheels(
      session,
      uniqBy(days, ({ caveId, from }) => `${caveId} ${from}`)
    ),
    'id'
  );
  return turns.flatMap((turn) =>
    wheelsOf(turn.id).map(({ wheelId }) => ({
      ...turn,
      ...unsaved(session),
      wheelId,
      taskId: null,
    }))
  );
}

export async function followEditedTurns(session: Session, edits: Edit<CareEvent>[]): Promise<void> {
  const earlier = await wheelTurnsOf(
    session,
    edits.flatMap(({ before }) => (before && isCaveTurn(before) ? before : []))
  );
  const turns = byId(map(edits, 'after').filter(isCaveTurn));
  const [kept, dropped] = partition(earlier, ({ turnId }) => turns.has(turnId));
  await deleteRows(session, 'careEvents', map(dropped, 'id'));
  await putRecords(
    session,
    'careEvents',
    kept.map((event) => ({ ...event, ...pick(turns.get(event.turnId), 'at', 'note') }))
  );

  for (const turn of changedIn(edits, 'type').filter(isCaveTurn)) {
    await putRecords(
      session,
      'careEvents',
      await wheelTurnsFor(session, [turn]),
      () => turn.createdAt
    );
  }
}
