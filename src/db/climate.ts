// A cave's readings, and the series that its charts draw. A long series is thinned to the lowest
// and highest value of each short stretch of time, so that no spike is lost.
import times from 'lodash/times';

import { DAY_MS, daysAfter, LAST_DAY, startOf } from '@/lib/days';

import type { Session } from './database';
import { limitedTo, type RowRange } from './paging';
import { type Owner, selectRecords } from './records';

export interface ClimatePoint {
  /** Milliseconds since 1970. */
  time: number;
  value: number;
}

export interface ClimateSeries {
  tempC: ClimatePoint[];
  humidityPct: ClimatePoint[];
}

const MOST_POINTS = 400;

export const listReadings = (session: Session, cave: Owner, range: RowRange) =>
  selectRecords(
    session,
    'climateReadings',
    `WHERE caveId = ? ORDER BY at DESC, rowid DESC ${limitedTo(range)}`,
    cave.id
  );

type Sample = { time: number } & Record<keyof ClimateSeries, number | null>;

async function thinned(
  session: Session,
  caveId: string,
  from: string,
  until: string
): Promise<Sample[]> {
  const last = await session.first<{ at: string }>(
    'SELECT max(at) AS at FROM climateReadings WHERE caveId = ? AND at < ?',
    caveId,
    until
  );
  const start = Date.parse(from);
  const buckets = MOST_POINTS / 2;
  const end = Date.parse(last?.at ?? from);
  const width = Math.ceil((end + 1 - start) / buckets);
  const edge = (index: number) => new Date(start + index * width).toISOString();

  // One walk along the index for each bucket; GROUP BY would sort every reading first.
  const rows = await session.all<{ extremes: string }>(
    `SELECT (
       SELECT json_array(min(tempC), min(humidityPct), max(tempC), max(humidityPct))
       FROM climateReadings WHERE caveId = ? AND at >= value ->> 0 AND at < value ->> 1
     ) AS extremes FROM json_each(?)`,
    caveId,
    JSON.stringify(times(buckets, (index) => [edge(index), edge(index + 1)]))
  );
  return rows.flatMap((row, index) => {
    const [lowC, lowPct, highC, highPct] = JSON.parse(row.extremes) as (number | null)[];
    // Spread from the first reading to the last, each time within its own bucket.
    const time = start + (index * (end - start)) / (buckets - 1);
    const unlessSame = (high?: number | null, low?: number | null) =>
      high === low ? null : (high ?? null);
    return [
      { time, tempC: lowC ?? null, humidityPct: lowPct ?? null },
      { time, tempC: unlessSame(highC, lowC), humidityPct: unlessSame(highPct, lowPct) },
    ];
  });
}

/** The last `days` days, to the end of today, or with null every reading. */
export async function climateSeries(
  session: Session,
  { caveId, days }: { caveId: string; days: number | null }
): Promise<ClimateSeries> {
  const since =
    days === null ? '' : new Date(Date.parse(session.now) - days * DAY_MS).toISOString();
  const until = days === null ? `${LAST_DAY}T24` : startOf(daysAfter(session.today, 1));
  const readings = await session.all<Omit<Sample, 'time'> & { at: string }>(
    `SELECT at, tempC, humidityPct FROM climateReadings WHERE caveId = ? AND at >= ? AND at < ?
     ORDER BY at LIMIT ${MOST_POINTS + 1}`,
    caveId,
    since,
    until
  );
  const samples =
    readings[0] && readings.length > MOST_POINTS
      ? await thinned(session, caveId, readings[0].at, until)
      : readings.map((reading) => ({ ...reading, time: Date.parse(reading.at) }));

  const pointsOf = (measure: keyof ClimateSeries) =>
    samples.flatMap(({ time, [measure]: value }) => (value === null ? [] : { time, value }));
  return { tempC: pointsOf('tempC'), humidityPct: pointsOf('humidityPct') };
}
