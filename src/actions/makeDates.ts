// When a make's date is corrected, what was entered along with it can move by as many days.
import differenceBy from 'lodash/differenceBy';
import flatMap from 'lodash/flatMap';
import inRange from 'lodash/inRange';
import map from 'lodash/map';
import unionBy from 'lodash/unionBy';

import type { Session } from '@/db/database';
import { ownLotsOf } from '@/db/ownMilk';
import { recordsWith } from '@/db/records';
import { dayOf, daysAfter, daysBetween, instantAt, wallTime } from '@/lib/days';
import { groupedBy } from '@/lib/grouped';
import { isMakeDay } from '@/lib/makeDay/steps';
import type { Make, MilkLot, Observation, Wheel } from '@/lib/model';
import type { Question } from '@/lib/questions';

import { saveLots } from './milkLots';
import { saveObservations } from './observations';
import type { Edit } from './put';
import { saveWheels } from './wheels';

const MOST_DAYS_AFTER = 3;

export interface Followers {
  milkLots: MilkLot[];
  wheels: Wheel[];
  observations: Observation[];
}

/** Gives a way to get each make's own milk, and the wheels and observations of its first days. */
export async function followersOf(session: Session, makeIds: string[]) {
  const wheels = await recordsWith(session, 'wheels', 'makeId', makeIds);
  const lotsOf = groupedBy(await ownLotsOf(session, makeIds), 'makeId');
  const wheelsOf = groupedBy(wheels, 'makeId');
  const onMake = groupedBy(await recordsWith(session, 'observations', 'makeId', makeIds), 'makeId');
  const onWheel = groupedBy(
    await recordsWith(session, 'observations', 'wheelId', map(wheels, 'id')),
    'wheelId'
  );

  return ({ id, date }: Make): Followers => {
    const isEarly = (day: string) => inRange(daysBetween(date, day), MOST_DAYS_AFTER + 1);
    const observations = unionBy(
      onMake(id),
      wheelsOf(id).flatMap((wheel) => onWheel(wheel.id)),
      'id'
    );
    return {
      milkLots: lotsOf(id),
      wheels: wheelsOf(id).filter(({ formedOn }) => isEarly(formedOn)),
      observations: observations.filter(({ at, wheelId }) =>
        wheelId ? isEarly(dayOf(at)) : isMakeDay(dayOf(at), { date })
      ),
    };
  };
}

/** If one is already on the new date, it was only the make that had the wrong one. */
export const movesByDefault = ({ wheels, observations }: Followers, date: string): boolean =>
  ![...map(wheels, 'formedOn'), ...observations.map(({ at }) => dayOf(at))].includes(date);

/** The time of day stays, to the millisecond and across a clock change. */
function sameTimeAfter(at: string, days: number): string {
  const minute = instantAt(daysAfter(dayOf(at), days) + wallTime(at).slice(10));
  return minute.slice(0, 16) + at.slice(16);
}

/** Milk that is new in this save already has the new date. */
export async function moveFollowers(
  session: Session,
  edits: Edit<Make>[],
  newMilk: MilkLot[]
): Promise<Question[]> {
  if (edits.length === 0) return [];
  const followers = await followersOf(
    session,
    edits.map(({ after }) => after.id)
  );
  const moved = edits.map(({ after, before = after }): Followers => {
    const days = daysBetween(before.date, after.date);
    const { milkLots, wheels, observations } = followers(before);
    return {
      milkLots: differenceBy(milkLots, newMilk, 'id').map((lot) => ({
        ...lot,
        date: daysAfter(lot.date, days),
      })),
      wheels: wheels.map((wheel) => ({ ...wheel, formedOn: daysAfter(wheel.formedOn, days) })),
      observations: observations.map((each) => ({ ...each, at: sameTimeAfter(each.at, days) })),
    };
  });
  await saveLots(session, flatMap(moved, 'milkLots'));
  const outcomes = [
    await saveWheels(session, flatMap(moved, 'wheels')),
    await saveObservations(session, flatMap(moved, 'observations')),
  ];
  return outcomes.flatMap(({ questions = [] }) => questions);
}
