// The active wheels that a round starts from, by make and then in label order.
import { groupedBy } from '@/lib/grouped';
import type { CareEvent, CareType, Make, WeightRecord, Wheel } from '@/lib/model';

import type { Session } from './database';
import { IN_LIST } from './records';
import { weighingOrder } from './weighings';
import { IS_ACTIVE, matching, type WheelFilter } from './wheels';

export type RoundWheel = Pick<Wheel, 'id' | 'makeId' | 'label' | 'originalMassG'> & {
  lastWeighing: Pick<WeightRecord, 'massG' | 'at'> | null;
};

export type RoundMake = Pick<Make, 'id' | 'recipeName' | 'date'> & {
  formedOn: string;
  lastCare: Pick<CareEvent, 'type' | 'at'> | null;
  wheels: RoundWheel[];
};

export async function makesInRound(
  session: Session,
  filter: WheelFilter,
  alsoIds: string[]
): Promise<RoundMake[]> {
  const [where, ...ofFilter] = matching(filter);
  const params = [...ofFilter, JSON.stringify(alsoIds)];
  const chosen = `WITH chosen AS (SELECT * FROM wheels WHERE rowid IN (
    SELECT rowid FROM wheels ${where} AND ${IS_ACTIVE} UNION ALL SELECT rowid FROM wheels WHERE id ${IN_LIST}
  ))`;
  const [wheels, makes] = await Promise.all([
    session.all<Omit<RoundWheel, 'lastWeighing'> & { massG: number; at: string | null }>(
      `${chosen} SELECT chosen.id, makeId, label, originalMassG, massG, at
       FROM chosen LEFT JOIN weightRecords AS last ON last.rowid = (
         SELECT rowid FROM weightRecords WHERE wheelId = chosen.id ${weighingOrder('DESC')}
       ) ORDER BY labelOrder, chosen.id`,
      ...params
    ),
    session.all<Omit<RoundMake, 'lastCare' | 'wheels'> & { care: string | null }>(
      `${chosen} SELECT makes.id, recipeName, date, min(formedOn) AS formedOn,
         max((SELECT at || ' ' || type FROM careEvents WHERE wheelId = chosen.id ORDER BY at DESC)) AS care
       FROM chosen JOIN makes ON makes.id = makeId GROUP BY makeId ORDER BY date, makes.createdAt`,
      ...params
    ),
  ]);
  const wheelsOf = groupedBy(
    wheels.map(({ massG, at, ...wheel }) => ({
      ...wheel,
      lastWeighing: at ? { massG, at } : null,
    })),
    'makeId'
  );
  return makes.map(({ care, ...make }) => {
    const [at, type] = care?.split(' ') ?? [];
    return {
      ...make,
      lastCare: at ? { at, type: type as CareType } : null,
      wheels: wheelsOf(make.id),
    };
  });
}
