// Makes with the same name, whatever its case and accents, are of one recipe.
import { groupedBy } from '@/lib/grouped';

import type { Session } from './database';
import { IN_LIST } from './records';

/** For a query over `makes`: the id of the latest other make of the row's recipe. */
const LAST_OF_RECIPE = `(
  SELECT id FROM makes AS other WHERE other.search = makes.search AND other.id != makes.id
  ORDER BY date DESC, createdAt DESC LIMIT 1
)`;

/** Gives a way to get, for each make, every temperature recorded on its recipe's last make. */
export async function lastTemperaturesOf(session: Session, makeIds: string[]) {
  const rows = await session.all<{ id: string; tempC: number | null }>(
    `WITH pairs AS (SELECT id, ${LAST_OF_RECIPE} AS lastId FROM makes WHERE id ${IN_LIST})
     SELECT pairs.id, setTempC AS tempC FROM pairs JOIN makes ON makes.id = lastId
     UNION SELECT pairs.id, cookTempC FROM pairs JOIN makes ON makes.id = lastId
     UNION SELECT pairs.id, tempC FROM pairs JOIN observations ON makeId = lastId`,
    JSON.stringify(makeIds)
  );
  const rowsOf = groupedBy(rows, 'id');
  return (makeId: string) => rowsOf(makeId).flatMap(({ tempC }) => tempC ?? []);
}
