// Each cave's readings during a make's stay in it. SQL tallies them, so few rows cross over.
import zipWith from 'lodash/zipWith';

import { daysAfter, startOf } from '@/lib/days';
import { type CaveClimate, medianOf, type Stay, type Tally } from '@/lib/trials/climate';

import type { Session } from './database';

const DURING = 'caveId = value ->> 0 AND at >= value ->> 1 AND at < value ->> 2';

const tallyOf = (column: string) => `(
  SELECT json_group_array(json_array(${column}, times)) FROM (
    SELECT ${column}, count(*) AS times FROM climateReadings
    WHERE ${DURING} AND ${column} IS NOT NULL GROUP BY 1 ORDER BY 1
  )
) AS ${column}`;

export async function climateDuring(session: Session, stays: Stay[]): Promise<CaveClimate[]> {
  const rows = await session.all<{ readings: number; tempC: string; humidityPct: string }>(
    `SELECT (SELECT count(*) FROM climateReadings WHERE ${DURING}) AS readings,
       ${tallyOf('tempC')}, ${tallyOf('humidityPct')}
     FROM json_each(?) ORDER BY key`,
    JSON.stringify(
      stays.map(({ caveId, from, to }) => [caveId, startOf(from), startOf(daysAfter(to, 1))])
    )
  );
  return zipWith(stays, rows, (stay, { readings, tempC, humidityPct }) => ({
    ...stay,
    readings,
    tempC: medianOf(JSON.parse(tempC) as Tally),
    humidityPct: medianOf(JSON.parse(humidityPct) as Tally),
  }));
}
