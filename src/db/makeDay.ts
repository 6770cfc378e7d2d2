// A make's day, and that of the last earlier make of its recipe on which anything was logged.
import compact from 'lodash/compact';

import { groupedBy } from '@/lib/grouped';
import { timelineOf } from '@/lib/makeDay/steps';
import type { Make } from '@/lib/model';

import type { Session } from './database';
import { recordsWith, selectRecords } from './records';

/** Reads for all the makes at once, and gives a way to get each one's timeline. */
export async function timelinesOf(session: Session, ids: string[]) {
  const observationsOf = groupedBy(
    await recordsWith(session, 'observations', 'makeId', ids),
    'makeId'
  );
  return (make: Make) => timelineOf(make, observationsOf(make.id));
}

export async function findMakeDay(session: Session, id: string) {
  const [make, last] = await selectRecords(
    session,
    'makes',
    `JOIN makes AS this ON this.id = ? AND makes.search = this.search
     WHERE (makes.date, makes.createdAt, makes.id) <= (this.date, this.createdAt, this.id)
     AND (makes.id = this.id OR EXISTS (SELECT 1 FROM observations WHERE makeId = makes.id))
     ORDER BY makes.date DESC, makes.createdAt DESC, makes.id DESC LIMIT 2`,
    id
  );
  if (!make) return null;
  const timelineOfMake = await timelinesOf(session, compact([id, last?.id]));
  return { make, timeline: timelineOfMake(make), lastTime: last ? timelineOfMake(last) : [] };
}

export type MakeDay = NonNullable<Awaited<ReturnType<typeof findMakeDay>>>;
