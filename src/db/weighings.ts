// A wheel's weight history.
import type { WeightRecord, Wheel } from '@/lib/model';

import type { Session } from './database';
import { limitedTo, type RowRange } from './paging';
import { columnsOf, type Owner } from './records';

export type WeighingRow = WeightRecord & Pick<Wheel, 'originalMassG' | 'formedOn'>;

/** Which weighing is the later: by date, then by when it was entered, then by id. */
export const weighingOrder = (direction: 'ASC' | 'DESC'): string =>
  `ORDER BY ${['at', 'createdAt', 'id'].map((column) => `weightRecords.${column} ${direction}`).join(', ')}`;

export const listWeighings = (session: Session, wheel: Owner, range: RowRange) =>
  session.all<WeighingRow>(
    `SELECT ${columnsOf('weightRecords')}, originalMassG, formedOn
     FROM weightRecords JOIN wheels ON wheels.id = wheelId
     WHERE wheelId = ? ${weighingOrder('DESC')} ${limitedTo(range)}`,
    wheel.id
  );

/** For each weighing, when the last of its wheel's weighings on the same date was entered. */
export const lastEnteredBeside = (session: Session, weighings: WeightRecord[]) =>
  session.all<{ id: string; createdAt: string | null }>(
    `SELECT value ->> 0 AS id, (
       SELECT max(createdAt) FROM weightRecords WHERE wheelId = value ->> 1 AND at = value ->> 2
     ) AS createdAt FROM json_each(?)`,
    JSON.stringify(weighings.map(({ id, wheelId, at }) => [id, wheelId, at]))
  );
