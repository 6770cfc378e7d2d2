// Everything stored about the makes in a comparison.
import map from 'lodash/map';

import { groupedBy } from '@/lib/grouped';
import type { TastingNote, WeightRecord, Wheel } from '@/lib/model';
import { type MakeHistory, meanScoreOf } from '@/lib/trials/comparison';

import type { Session } from './database';
import { timelinesOf } from './makeDay';
import { listMakes, type MakeFilter, milkUsedBy } from './makes';
import type { RowRange } from './paging';
import { columnsOf, IN_LIST, recordsWith } from './records';
import { weighingOrder } from './weighings';
import { BY_LABEL } from './wheels';

type Of<Key extends string, Rows extends unknown[]> = Record<Key, string> & Rows[number];

const OF_THEIR_WHEELS = `JOIN wheels ON wheels.id = wheelId WHERE makeId ${IN_LIST}`;

const WEIGHINGS = {
  all: `${OF_THEIR_WHEELS} ${weighingOrder('ASC')}`,
  latest: `WHERE rowid IN (
    SELECT (SELECT rowid FROM weightRecords WHERE wheelId = wheels.id ${weighingOrder('DESC')})
    FROM wheels WHERE makeId ${IN_LIST}
  )`,
};

async function tastingsByMake(session: Session, ids: string[]) {
  const tastings = await session.all<Of<'makeId', TastingNote[]>>(
    `SELECT makeId, ${columnsOf('tastingNotes')} FROM tastingNotes ${OF_THEIR_WHEELS}
     ORDER BY at, tastingNotes.createdAt, tastingNotes.id`,
    JSON.stringify(ids)
  );
  return groupedBy(tastings, 'makeId');
}

/** Makes that no longer exist are left out. */
export async function makeHistories(
  session: Session,
  ids: string[],
  which: keyof typeof WEIGHINGS = 'all'
): Promise<MakeHistory[]> {
  const list = JSON.stringify(ids);
  const [makes, milk, wheels, weighings, care, tastingsOf, timelineOfMake] = await Promise.all([
    recordsWith(session, 'makes', 'id', ids),
    milkUsedBy(session, ids),
    session.all<Wheel & { caveName: string | null }>(
      `SELECT ${columnsOf('wheels')}, (SELECT name FROM caves WHERE id = caveId) AS caveName
       FROM wheels WHERE makeId ${IN_LIST} ${BY_LABEL}`,
      list
    ),
    session.all<Pick<WeightRecord, 'wheelId' | 'at' | 'massG'>>(
      `SELECT wheelId, at, massG FROM weightRecords ${WEIGHINGS[which]}`,
      list
    ),
    session.all<Of<'makeId', MakeHistory['care']>>(
      `SELECT makeId, type, count(*) AS count, max(at) AS lastAt FROM careEvents ${OF_THEIR_WHEELS}
       GROUP BY makeId, type`,
      list
    ),
    tastingsByMake(session, ids),
    timelinesOf(session, ids),
  ]);
  const [milkOf, wheelsOf, careOf] = [
    groupedBy(milk, 'makeId'),
    groupedBy(wheels, 'makeId'),
    groupedBy(care, 'makeId'),
  ];
  const weighingsOf = groupedBy(weighings, 'wheelId');
  return makes.map((make) => ({
    make,
    milk: milkOf(make.id),
    wheels: wheelsOf(make.id).map((wheel) => ({ ...wheel, weighings: weighingsOf(wheel.id) })),
    timeline: timelineOfMake(make),
    care: careOf(make.id),
    tastings: tastingsOf(make.id),
  }));
}

export async function listScoredMakes(session: Session, filter: MakeFilter, range: RowRange) {
  const makes = await listMakes(session, filter, range);
  const tastingsOf = await tastingsByMake(session, map(makes, 'id'));
  return makes.map((make) => ({ ...make, score: meanScoreOf(tastingsOf(make.id))?.score }));
}

const COMPANIONS = 4;

/** A make's id, followed by those of the latest other makes of its recipe. */
export async function withSameRecipe(session: Session, id: string): Promise<string[]> {
  const others = await session.all<{ id: string }>(
    `SELECT id FROM makes WHERE search = (SELECT search FROM makes WHERE id = ?1) AND id != ?1
     ORDER BY date DESC, createdAt DESC LIMIT ${COMPANIONS}`,
    id
  );
  return [id, ...others.map((make) => make.id)];
}
