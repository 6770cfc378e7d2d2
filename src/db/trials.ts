// Everything stored about the makes in a comparison.
import { groupedBy } from '@/lib/grouped';
import type { MakeHistory } from '@/lib/trials/comparison';

import type { Session } from './database';
import { milkUsedBy } from './makes';
import { IN_LIST, selectRecords } from './records';
import { weighingOrder } from './weighings';
import { AS_ADDED, selectWheels } from './wheels';

type Of<Key extends string, Rows extends unknown[]> = Record<Key, string> & Rows[number];

/** Makes that no longer exist are left out. */
export async function makeHistories(session: Session, ids: string[]): Promise<MakeHistory[]> {
  const list = JSON.stringify(ids);
  const ofTheirWheels = `JOIN wheels ON wheels.id = wheelId WHERE makeId ${IN_LIST}`;

  const makes = await selectRecords(session, 'makes', `WHERE id ${IN_LIST}`, list);
  const milk = await milkUsedBy(session, ids);
  const wheels = await selectWheels(session, `WHERE makeId ${IN_LIST} ${AS_ADDED}`, list);
  const weighings = await session.all<{ wheelId: string; at: string; massG: number }>(
    `SELECT wheelId, at, massG FROM weightRecords ${ofTheirWheels} ${weighingOrder('ASC')}`,
    list
  );
  const care = await session.all<Of<'makeId', MakeHistory['care']>>(
    `SELECT makeId, type, count(*) AS count, max(at) AS lastAt FROM careEvents ${ofTheirWheels}
     GROUP BY makeId, type`,
    list
  );
  const tastings = await session.all<Of<'makeId', MakeHistory['tastings']>>(
    `SELECT makeId, score, ageDays FROM tastingNotes ${ofTheirWheels}`,
    list
  );

  const weighingsOf = groupedBy(weighings, 'wheelId');
  return makes.map((make) => {
    const ofMake = <Row extends { makeId: string }>(rows: Row[]) =>
      rows.filter((row) => row.makeId === make.id);
    return {
      make,
      milk: ofMake(milk),
      wheels: ofMake(wheels).map((wheel) => ({ ...wheel, weighings: weighingsOf(wheel.id) })),
      care: ofMake(care),
      tastings: ofMake(tastings),
    };
  });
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
