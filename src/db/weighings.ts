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
