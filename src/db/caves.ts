// Caves, each with the wheels it holds and its latest reading.
import { fold } from '@/lib/fold';
import type { Cave, ClimateReading } from '@/lib/model';

import type { Session, SqlValue } from './database';
import { limitedTo, type RowRange } from './paging';
import { columnsOf } from './records';
import { IS_ACTIVE } from './wheels';

export type CaveRow = Cave &
  Pick<ClimateReading, 'tempC' | 'humidityPct'> & { wheelCount: number; readAt: string | null };

const selectCaves = (session: Session, clauses: string, ...params: SqlValue[]) =>
  session.all<CaveRow>(
    `SELECT ${columnsOf('caves')}, latest.at AS readAt, latest.tempC, latest.humidityPct,
       (SELECT count(*) FROM wheels WHERE caveId = caves.id AND ${IS_ACTIVE}) AS wheelCount
     FROM caves LEFT JOIN climateReadings AS latest ON latest.rowid = (
       SELECT rowid FROM climateReadings WHERE caveId = caves.id ORDER BY at DESC, rowid DESC
       LIMIT 1
     ) ${clauses}`,
    ...params
  );

export const listCaves = (session: Session, { search }: { search: string }, range: RowRange) =>
  selectCaves(
    session,
    `WHERE instr(search, ?) ORDER BY search, caves.id ${limitedTo(range)}`,
    fold(search)
  );

export const countCaves = (session: Session) => session.count('SELECT count(*) FROM caves');

export const findCave = async (session: Session, id: string) =>
  (await selectCaves(session, 'WHERE caves.id = ?', id))[0] ?? null;
